import type { Decimal } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import { findScaleRow, type Scale, type ScaleRow } from '../../rate-pack/revisions';
import { asNumber } from '../engine/quantity';
import { InputError } from '../engine/tool';

export const MAXIMUM_GROSS_WEIGHT = 100_000;

/** The input that selects a row of a vehicle scale. */
export type SizeField = 'engineCapacity' | 'grossWeight' | 'seatCount';

/** Each body type's key in the percentage tables, and the input that its fixed duty depends on. */
export const BODY_TYPES = {
  sedan: { rateKey: 'car', sizeField: 'engineCapacity' },
  hatchback: { rateKey: 'car', sizeField: 'engineCapacity' },
  'station-wagon': { rateKey: 'car', sizeField: 'engineCapacity' },
  suv: { rateKey: 'car', sizeField: 'engineCapacity' },
  'single-cab': { rateKey: 'pick-up', sizeField: 'grossWeight' },
  'double-cab': { rateKey: 'pick-up', sizeField: 'grossWeight' },
  'panel-van': { rateKey: 'pick-up', sizeField: 'grossWeight' },
  truck: { rateKey: 'truck', sizeField: 'grossWeight' },
  bus: { rateKey: 'bus', sizeField: 'seatCount' },
} as const satisfies Record<string, { rateKey: string; sizeField: SizeField }>;

export interface Vehicle {
  bodyType: keyof typeof BODY_TYPES;
  powertrain: 'combustion' | 'hybrid' | 'electric';
  /** In completed years. */
  vehicleAge: number;
  engineCapacity: Decimal;
  grossWeight: Decimal;
  seatCount: number;
}

/** Returns true if duty and excise are fixed amounts, and false if they are percentages of CIF. */
export function hasFixedDuty(
  { powertrain, vehicleAge }: Pick<Vehicle, 'powertrain' | 'vehicleAge'>,
  rates: RateReader,
): boolean {
  const usedAge = rates.getFigure('vehicle-thresholds', 'used-age');
  return powertrain !== 'electric' && usedAge.lessThanOrEqualTo(vehicleAge);
}

/** Returns the row that covers `size`. Outside the scale, throws an `InputError` on `sizeField`. */
export function getSizeRow(scale: Scale, sizeField: SizeField, size: Decimal | number): ScaleRow {
  const row = findScaleRow(scale, size);
  if (row) {
    return row;
  }
  const minimum = scale[0]?.from;
  if (minimum?.greaterThan(size)) {
    throw new InputError(sizeField, `vehicleScale.below.${sizeField}`, {
      limit: asNumber(minimum),
    });
  }
  throw new InputError(sizeField, `vehicleScale.above.${sizeField}`, {
    limit: asNumber(scale[scale.length - 1]?.to ?? size),
  });
}
