import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeSince, describeChange } from '../../components/markets/Change';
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

/** Describes the review that set the current price, if it is not the latest one. */
function describeEarlierChange(reviews: readonly FuelReview[]): string | undefined {
  const review = reviews.filter(({ price, previous }) => !previous?.price.equals(price)).pop();
  const change = review && review !== reviews.at(-1) && computeReviewChange(review);
  return change
    ? translate('markets.fuelScreen.lastChange', {
        change: describeChange(change),
        date: formatDate(review.date),
      })
    : undefined;
}

export const FuelPriceCard = memo(function FuelPriceCard({
  fuelType,
  reviews,
  review,
  today,
}: FuelPriceCardProps) {
  const fuel = getFuelName(fuelType);
  const change = computeReviewChange(review);
  const earlierChange = describeEarlierChange(reviews);
  const points = toFuelSeries(reviews, today);
  return (
    <Card style={styles.card}>
      <View style={styles.headline}>
        <Text variant="label" color="textSecondary">
          {translate('markets.fuelScreen.perLitre', { fuel, date: formatDate(review.date) })}
        </Text>
        <HeadlineAmount>{formatMoney(review.price)}</HeadlineAmount>
        {earlierChange === undefined && change && review.previous && (
          <ChangeSince change={change} date={formatDate(review.previous.date)} />
        )}
        {earlierChange !== undefined && (
          <Text variant="caption" color="textSecondary">
            {earlierChange}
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
});

const styles = StyleSheet.create({ card: { gap: SPACING.md }, headline: { gap: 2 } });
