import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  CURRENCIES,
  type Currency,
  formatExchangeRate,
  getCurrencyText,
} from '../../calculators/exchange/currencies';
import { computePercentChange } from '../../components/markets/Change';
import { PriceRow } from '../../components/markets/PriceRow';
import {
  createStylesHook,
  ListCard,
  RADII,
  SectionHeader,
  Text,
  useScaledContentWidth,
} from '../../design-system';
import { Sparkline } from '../../design-system/charts/Sparkline';
import { formatDate } from '../../formatting/dates';
import { useRateHistory } from '../../hooks/use-rate-history';
import { translate } from '../../i18n';
import { getNewestDate } from '../../store/exchange-rate-cache';
import { selectCachedExchangeRates, selectLatestRates } from '../../store/exchange-rates-slice';
import { useAppSelector } from '../../store/hooks';

const TILE_SIZE = 36;
const SPARKLINE_WIDTH = 44;
/** Below this, a sparkline would make the longest currency name wrap. */
const MIN_WIDTH_FOR_SPARKLINES = 356;

function SignTile({ sign, isSelected }: { sign: string; isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, isSelected && styles.selectedTile]}>
      <Text variant="header" allowFontScaling={false} color={isSelected ? 'onPrimary' : 'text'}>
        {sign}
      </Text>
    </View>
  );
}

/** The last month, which is the smallest reply of the history endpoint. */
function MonthSparkline({
  currency,
  isLive,
}: {
  currency: Currency;
  isLive: boolean;
}): ReactElement {
  const { points } = useRateHistory(currency, '1M', isLive);
  return <Sparkline points={points} color="textSecondary" width={SPARKLINE_WIDTH} />;
}

interface CurrencyListProps {
  selectedCurrency: Currency;
  /** False while requests are pointless: offline, unfocused or in the background. */
  isLive: boolean;
  onSelect: (currency: Currency) => void;
}

/** Every currency. One whose rate is older than the newest shows its date. */
export const CurrencyList = memo(function CurrencyList({
  selectedCurrency,
  isLive,
  onSelect,
}: CurrencyListProps) {
  const cachedRates = useAppSelector(selectCachedExchangeRates);
  const latest = useAppSelector(selectLatestRates);
  const hasSparklines = useScaledContentWidth() >= MIN_WIDTH_FOR_SPARKLINES;
  if (!latest) return null;

  const newestDate = getNewestDate(latest);
  const title = translate('exchangeRates.list.title');
  const legend = hasSparklines && (
    <Text aria-hidden variant="caption" color="textSecondary">
      {translate('exchangeRates.list.legend')}
    </Text>
  );
  return (
    <>
      <SectionHeader title={title} trailing={legend} />
      <View role="radiogroup" aria-label={title}>
        <ListCard>
          {CURRENCIES.map((currency) => {
            const cached = cachedRates[currency];
            const isSelected = currency === selectedCurrency;
            const status = cached ? formatDate(cached.date) : translate('exchangeRates.noRate');
            const isCurrent = cached?.date === newestDate;
            return (
              <PriceRow
                key={currency}
                role="radio"
                aria-checked={isSelected}
                leading={
                  <SignTile sign={getCurrencyText(currency, 'sign')} isSelected={isSelected} />
                }
                title={getCurrencyText(currency, 'name')}
                subtitle={isCurrent ? currency : `${currency} · ${status}`}
                sparkline={hasSparklines && <MonthSparkline currency={currency} isLive={isLive} />}
                price={cached && formatExchangeRate(cached.rate)}
                change={
                  cached?.previousRate && computePercentChange(cached.previousRate, cached.rate)
                }
                onPress={() => onSelect(currency)}
              />
            );
          })}
        </ListCard>
      </View>
    </>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceRaised,
  },
  selectedTile: { backgroundColor: colors.primary },
}));
