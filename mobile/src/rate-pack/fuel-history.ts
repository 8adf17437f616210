import type { Decimal } from '../formatting/decimal';
import type { RateReader } from './rate-reader';
import { getScalesByKey } from './revisions';
import { TABLE_CATALOG } from './table-catalog';

export const FUEL_TYPES = TABLE_CATALOG['fuel-prices'].keys;
export type FuelType = (typeof FUEL_TYPES)[number];

export interface FuelReview {
  date: string;
  /** Kwacha per litre. */
  price: Decimal;
  /** The price at the review just before. Absent if that review has none for the product. */
  previous?: { date: string; price: Decimal };
  /** The date of the next review, if that review has no price for the product. */
  gapStartDate?: string;
}

/** Returns the reviews up to the reader's date that priced `fuelType`, oldest first. */
export function listFuelReviews(rates: RateReader, fuelType: FuelType): FuelReview[] {
  const reviews = rates.listRevisions('fuel-prices').map((revision) => ({
    date: revision.asOf,
    price: getScalesByKey(revision, 'price').get(fuelType)?.[0]?.figure,
  }));
  return reviews.flatMap(({ date, price }, index) => {
    const [previous, next] = [reviews[index - 1], reviews[index + 1]];
    if (!price) {
      return [];
    }
    return {
      date,
      price,
      previous: previous?.price && { date: previous.date, price: previous.price },
      gapStartDate: next?.price ? undefined : next?.date,
    };
  });
}
