import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getProvenance } from '../../components/markets/provenance';
import {
  Amount,
  createStylesHook,
  RADII,
  SPACING,
  Text,
  Touchable,
  useScaledContentWidth,
} from '../../design-system';
import { formatDate } from '../../formatting/dates';
import { useOpenTool } from '../../hooks/use-open-tool';
import { useRateReader } from '../../hooks/use-rate-reader';
import { translate } from '../../i18n';
import { MarketCard } from './MarketCard';
import { listTenorRates } from './tenor-rates';

const TOOL_ID = 'treasury-bills';
const MIN_WIDTH_FOR_FOUR_TILES = 320;

export function TreasuryBillsCard(): ReactElement {
  const styles = useStyles();
  const rates = useRateReader();
  const openTool = useOpenTool();
  const flexBasis = useScaledContentWidth() >= MIN_WIDTH_FOR_FOUR_TILES ? '20%' : '40%';
  const tableDate = rates.getRevision('treasury-bill-yields').asOf;
  return (
    <MarketCard
      title={translate('markets.bills.title')}
      asOf={tableDate}
      provenance={getProvenance(rates, ['treasury-bill-yields'])}
      toolId={TOOL_ID}
      actionLabel={translate('markets.bills.action')}
    >
      <View style={styles.tiles}>
        {listTenorRates(rates, 'treasury-bill-yields').map(({ tenor, label, rate, asOf }) => {
          const term = asOf === tableDate ? label : `${label}, ${formatDate(asOf)}`;
          return (
            <Touchable
              key={tenor}
              aria-label={translate('markets.bills.tile', { term, rate })}
              onPress={() => openTool(TOOL_ID, { tenor })}
              style={[styles.tile, { flexBasis }]}
            >
              <Amount>{rate}</Amount>
              <Text variant="caption" color="textSecondary" style={styles.term}>
                {term}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </MarketCard>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: RADII.tile,
    backgroundColor: colors.surfaceRaised,
  },
  term: { textAlign: 'center' },
}));
