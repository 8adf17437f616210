import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getProvenance } from '../../components/markets/provenance';
import {
  Amount,
  SPACING,
  Text,
  Touchable,
  useFontScale,
  useIsNarrowLayout,
} from '../../design-system';
import { ProgressBar } from '../../design-system/charts/BarChart';
import { formatDate } from '../../formatting/dates';
import { useOpenTool } from '../../hooks/use-open-tool';
import { useRateReader } from '../../hooks/use-rate-reader';
import { translate } from '../../i18n';
import { MarketCard } from './MarketCard';
import { listTenorRates, type TenorRate } from './tenor-rates';

const TOOL_ID = 'government-bonds';
const RATE_COLUMN_WIDTH = 80;
const BAR_HEIGHT = 4;

interface TableRowProps {
  term: ReactNode;
  coupon: ReactNode;
  yieldRate: ReactNode;
}

/** With enlarged text, the two rate columns share a line under the term. */
function TableRow({ term, coupon, yieldRate }: TableRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const minWidth = RATE_COLUMN_WIDTH * useFontScale();
  const rateStyle = isNarrow ? styles.fill : [styles.rate, { minWidth }];
  return (
    <View style={!isNarrow && styles.row}>
      <View style={!isNarrow && styles.fill}>{term}</View>
      <View style={styles.row}>
        <View style={rateStyle}>{coupon}</View>
        <View style={rateStyle}>{yieldRate}</View>
      </View>
    </View>
  );
}

function Caption({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      {children}
    </Text>
  );
}

interface BondRowProps {
  coupon: TenorRate;
  bondYield: TenorRate;
  /** The yield that fills a bar. */
  highestYield: number;
  /** The date in the card's header. A figure with another date shows its own. */
  cardDate: string;
}

function BondRow({ coupon, bondYield, highestYield, cardDate }: BondRowProps): ReactElement {
  const openTool = useOpenTool();
  const dates = [...new Set([coupon.asOf, bondYield.asOf])];
  const ownDate = dates.some((date) => date !== cardDate)
    ? translate('markets.asOf', { date: dates.map(formatDate).join(' / ') })
    : undefined;
  const label = translate('markets.bonds.row', {
    term: coupon.label,
    coupon: coupon.rate,
    yieldRate: bondYield.rate,
  });
  return (
    <Touchable
      aria-label={ownDate ? `${label}. ${ownDate}` : label}
      onPress={() => openTool(TOOL_ID, { tenor: coupon.tenor })}
      style={styles.touchableRow}
    >
      <TableRow
        term={
          <>
            <Text>{coupon.label}</Text>
            {ownDate !== undefined && <Caption>{ownDate}</Caption>}
          </>
        }
        coupon={<Amount variant="body">{coupon.rate}</Amount>}
        yieldRate={<Amount>{bondYield.rate}</Amount>}
      />
      <ProgressBar fraction={bondYield.value / highestYield} height={BAR_HEIGHT} />
    </Touchable>
  );
}

export function BondsCard(): ReactElement {
  const rates = useRateReader();
  const isNarrow = useIsNarrowLayout();
  const cardDate = rates.getRevision('bond-yields').asOf;
  const yields = listTenorRates(rates, 'bond-yields');
  const highestYield = Math.max(...yields.map(({ value }) => value));
  return (
    <MarketCard
      title={translate('markets.bonds.title')}
      asOf={cardDate}
      provenance={getProvenance(rates, ['bond-coupons', 'bond-yields'])}
      toolId={TOOL_ID}
      actionLabel={translate('markets.bonds.action')}
    >
      <Caption>{translate('markets.bonds.help')}</Caption>
      <View>
        <View aria-hidden>
          <TableRow
            term={!isNarrow && <Caption>{translate('markets.bonds.term')}</Caption>}
            coupon={<Caption>{translate('markets.bonds.coupon')}</Caption>}
            yieldRate={<Caption>{translate('markets.bonds.yield')}</Caption>}
          />
        </View>
        {listTenorRates(rates, 'bond-coupons').map((coupon) => {
          const bondYield = yields.find(({ tenor }) => tenor === coupon.tenor);
          return (
            bondYield && (
              <BondRow
                key={coupon.tenor}
                coupon={coupon}
                bondYield={bondYield}
                highestYield={highestYield}
                cardDate={cardDate}
              />
            )
          );
        })}
      </View>
    </MarketCard>
  );
}

const styles = StyleSheet.create({
  touchableRow: { justifyContent: 'center', gap: 6, paddingVertical: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  rate: { alignItems: 'flex-end' },
});
