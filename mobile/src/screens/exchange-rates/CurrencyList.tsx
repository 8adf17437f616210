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
import { createStylesHook, ListCard, RADII, Text } from '../../design-system';
import { formatDate } from '../../formatting/dates';
import { translate } from '../../i18n';
import { selectCachedExchangeRates } from '../../store/exchange-rates-slice';
import { useAppSelector } from '../../store/hooks';

const TILE_SIZE = 40;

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

interface CurrencyListProps {
  selectedCurrency: Currency;
  onSelect: (currency: Currency) => void;
}

/** Every currency with its own date, since one can lag behind the others. */
export const CurrencyList = memo(function CurrencyList({
  selectedCurrency,
  onSelect,
}: CurrencyListProps) {
  const cachedRates = useAppSelector(selectCachedExchangeRates);
  return (
    <View role="radiogroup" aria-label={translate('exchangeRates.list.title')}>
      <ListCard>
        {CURRENCIES.map((currency) => {
          const cached = cachedRates[currency];
          const isSelected = currency === selectedCurrency;
          const status = cached ? formatDate(cached.date) : translate('exchangeRates.noRate');
          return (
            <PriceRow
              key={currency}
              role="radio"
              aria-checked={isSelected}
              leading={
                <SignTile sign={getCurrencyText(currency, 'sign')} isSelected={isSelected} />
              }
              title={getCurrencyText(currency, 'name')}
              subtitle={`${currency} · ${status}`}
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
