import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeSince } from '../../components/markets/Change';
import {
  computeReviewChange,
  getFuelName,
  toFuelSeries,
} from '../../components/markets/fuel-presentation';
import { RangeSummary } from '../../components/markets/RangeSummary';
import { Card, Divider, HeadlineAmount, SPACING, Text } from '../../design-system';
import { LineChart } from '../../design-system/charts/LineChart';
import { formatDate } from '../../formatting/dates';
import { formatMoney } from '../../formatting/numbers';
import { translate } from '../../i18n';
import type { FuelReview, FuelType } from '../../rate-pack/fuel-history';

interface FuelPriceCardProps {
  fuelType: FuelType;
  /** Oldest first; `review` is the last. */
  reviews: readonly FuelReview[];
  review: FuelReview;
  today: string;
}

/** Returns the review that set the current price, if it is not the latest one. */
function findEarlierChange(reviews: readonly FuelReview[]): FuelReview | undefined {
  const change = reviews.filter(({ price, previous }) => !previous?.price.equals(price)).pop();
  return change === reviews.at(-1) ? undefined : change;
}

export function FuelPriceCard({
  fuelType,
  reviews,
  review,
  today,
}: FuelPriceCardProps): ReactElement {
  const fuel = getFuelName(fuelType);
  const change = computeReviewChange(review);
  const earlierChange = findEarlierChange(reviews);
  const points = toFuelSeries(reviews, today);
  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <Text variant="label" color="textSecondary">
          {translate('markets.fuelScreen.perLitre', { fuel, date: formatDate(review.date) })}
        </Text>
        <HeadlineAmount>{formatMoney(review.price)}</HeadlineAmount>
        {change && review.previous && (
          <ChangeSince change={change} date={formatDate(review.previous.date)} />
        )}
        {earlierChange?.previous && (
          <Text variant="caption" color="textSecondary">
            {translate('markets.fuelScreen.lastChange', {
              date: formatDate(earlierChange.date),
              price: formatMoney(earlierChange.previous.price),
            })}
          </Text>
        )}
      </View>
      <LineChart
        title={translate('markets.fuelScreen.chartTitle', { fuel })}
        points={points}
        variant="step"
        accent="copper"
        formatValue={formatMoney}
      />
      {reviews.some(({ gapStartDate }) => gapStartDate !== undefined) && (
        <Text variant="caption" color="textSecondary">
          {translate('markets.fuelScreen.gaps', { fuel })}
        </Text>
      )}
      <Divider />
      <RangeSummary points={points} formatValue={formatMoney} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md }, headline: { gap: 2 } });
