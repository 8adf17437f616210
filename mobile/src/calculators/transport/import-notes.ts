import type { Decimal } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import { asKwacha, asNumber, asPrice } from '../engine/quantity';
import type { Note } from '../engine/result';
import { createInfoNote, createWarningNote } from '../engine/result-builders';
import { BODY_TYPES, hasFixedDuty, type Vehicle } from './vehicle';

/** A typed exchange rate that differs from the reference by more than this fraction is queried. */
const EXCHANGE_RATE_TOLERANCE = 0.2;

/** Explains the fixed duty and the exceptions to it that may apply to `vehicle`. */
export function createFixedDutyNotes(
  vehicle: Vehicle,
  assessedValue: Decimal,
  rates: RateReader,
): Note[] {
  if (!hasFixedDuty(vehicle, rates)) {
    return [];
  }
  const { bodyType, engineCapacity, vehicleAge } = vehicle;
  const notes = [
    createInfoNote('vehicle-import-duty.notes.fixedDuty', {
      age: asNumber(rates.getFigure('vehicle-thresholds', 'used-age')),
      value: asKwacha(assessedValue),
    }),
  ];
  const performanceCapacity = rates.getFigure('vehicle-thresholds', 'high-performance-capacity');
  if (
    BODY_TYPES[bodyType].rateKey === 'car' &&
    engineCapacity.greaterThanOrEqualTo(performanceCapacity)
  ) {
    notes.push(
      createWarningNote('vehicle-import-duty.notes.highPerformance', {
        capacity: asNumber(performanceCapacity),
        power: asNumber(rates.getFigure('vehicle-thresholds', 'high-performance-power')),
      }),
    );
  }
  if (
    bodyType === 'hatchback' &&
    rates.getFigure('vehicle-thresholds', 'older-age').greaterThan(vehicleAge) &&
    rates.getFigure('vehicle-thresholds', 'diesel-hatchback-capacity').lessThan(engineCapacity)
  ) {
    const extra = asKwacha(rates.getFigure('diesel-hatchback-extra'));
    notes.push(createWarningNote('vehicle-import-duty.notes.dieselHatchback', { extra }));
  }
  return notes;
}

/** Catches a rate that was mistyped, or typed for another currency. */
export function createExchangeRateNotes(rate: Decimal, referenceRate: Decimal | undefined): Note[] {
  const tolerance = referenceRate?.times(EXCHANGE_RATE_TOLERANCE);
  if (!referenceRate || !tolerance?.lessThan(rate.minus(referenceRate).absoluteValue())) {
    return [];
  }
  return [
    createWarningNote('vehicle-import-duty.notes.unusualExchangeRate', {
      rate: asPrice(referenceRate),
    }),
  ];
}
