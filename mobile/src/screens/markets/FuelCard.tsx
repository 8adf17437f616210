import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  computeReviewChange,
  getFuelName,
  toFuelSeries,
} from '../../components/markets/fuel-presentation';
import { PriceRow } from '../../components/markets/PriceRow';
import { getProvenance } from '../../components/markets/provenance';
import { Divider, SPACING, useScaledContentWidth } from '../../design-system';
import { Sparkline } from '../../design-system/charts/Sparkline';
import { formatMoney } from '../../formatting/numbers';
import { usePushScreen } from '../../hooks/use-push-screen';
import { useRateReader } from '../../hooks/use-rate-reader';
import { translate } from '../../i18n';
import { FUEL_TYPES, listFuelReviews } from '../../rate-pack/fuel-history';
import { MarketCard } from './MarketCard';

const SPARKLINE_REVIEW_COUNT = 13;
const SPARKLINE_WIDTHS = { compact: 40, regular: 64 };
const MIN_REGULAR_WIDTH = 320;

export function FuelCard(): ReactElement {
  const rates = useRateReader();
  const pushScreen = usePushScreen();
  const sparklineWidth =
    SPARKLINE_WIDTHS[useScaledContentWidth() < MIN_REGULAR_WIDTH ? 'compact' : 'regular'];
  const { asOf } = rates.getRevision('fuel-prices');
  const firstDate = rates.listRevisions('fuel-prices').slice(-SPARKLINE_REVIEW_COUNT)[0]?.asOf;
  return (
    <MarketCard
      title={translate('markets.fuel.title')}
      asOf={asOf}
      provenance={getProvenance(rates, ['fuel-prices'])}
      toolId="fuel-prices"
      actionLabel={translate('markets.fuel.action')}
    >
      <View style={styles.rows}>
        {FUEL_TYPES.map((fuelType, index) => {
          const reviews = listFuelReviews(rates, fuelType).filter(
            ({ date }) => date >= (firstDate ?? asOf),
          );
          const review = reviews.at(-1);
          return (
            <Fragment key={fuelType}>
              {index > 0 && <Divider />}
              <PriceRow
                title={getFuelName(fuelType)}
                price={formatMoney(rates.getFigure('fuel-prices', fuelType))}
                change={review && computeReviewChange(review)}
                sparkline={
                  <Sparkline
                    points={toFuelSeries(reviews, asOf)}
                    color="copper"
                    width={sparklineWidth}
                  />
                }
                onPress={() => pushScreen('Fuel', { fuelType })}
              />
            </Fragment>
          );
        })}
      </View>
    </MarketCard>
  );
}

const styles = StyleSheet.create({ rows: { marginVertical: -SPACING.sm } });
