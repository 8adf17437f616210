import type { SeriesPoint } from '../../design-system/charts/line-geometry';
import { translateToolText } from '../../i18n';
import type { FuelReview, FuelType } from '../../rate-pack/fuel-history';
import { type ChangeView, computeChange } from './Change';

export function getFuelName(fuelType: FuelType): string {
  return translateToolText(`fuel-prices.fields.fuelType.options.${fuelType}`);
}

/** Returns undefined if the review before has no price to compare with. */
export function computeReviewChange({ price, previous }: FuelReview): ChangeView | undefined {
  return previous && computeChange(price.minus(previous.price));
}

/** Returns a step series that breaks at each gap and holds the current price until `today`. */
export function toFuelSeries(reviews: readonly FuelReview[], today: string): SeriesPoint[] {
  return reviews.map(({ date, price, gapStartDate }, index) => ({
    date,
    value: price.toNumber(),
    endDate: gapStartDate ?? (index === reviews.length - 1 ? today : undefined),
  }));
}
