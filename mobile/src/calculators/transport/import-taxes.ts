import { type Decimal, roundMoney, sumDecimals } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import type { Scale } from '../../rate-pack/revisions';
import { applyRate, NO_AMOUNT, type WorkedAmount } from '../common/worked-amount';
import { createMessage } from '../engine/message';
import { asKwacha, asNumber, asRate } from '../engine/quantity';
import { BODY_TYPES, getSizeRow, hasFixedDuty, type Vehicle } from './vehicle';

interface Duties {
  customsDuty: WorkedAmount;
  exciseDuty: WorkedAmount;
  /** The value of the vehicle that VAT is charged on, before duty and excise. */
  valueForVat: Decimal;
}

export interface ImportTaxes extends Duties {
  vat: WorkedAmount;
  carbonTax: WorkedAmount;
  surtax: WorkedAmount;
  fees: WorkedAmount;
  total: Decimal;
}

function getFigureForSize(scale: Scale, vehicle: Vehicle): Decimal {
  const { sizeField } = BODY_TYPES[vehicle.bodyType];
  return getSizeRow(scale, sizeField, vehicle[sizeField]).figure;
}

function getFixedDuties(vehicle: Vehicle, rates: RateReader): Duties {
  const olderAge = rates.getFigure('vehicle-thresholds', 'older-age');
  const ageGroup = olderAge.greaterThan(vehicle.vehicleAge) ? 'newer' : 'older';
  const getAmount = (table: 'duty' | 'excise' | 'assessed-value'): Decimal => {
    const scale = rates.getScale(`used-vehicle-${table}`, `${vehicle.bodyType}/${ageGroup}`);
    return roundMoney(getFigureForSize(scale, vehicle));
  };
  const working = createMessage('vehicle-import-duty.working.fixedAmount');
  return {
    customsDuty: { amount: getAmount('duty'), working },
    exciseDuty: { amount: getAmount('excise'), working },
    valueForVat: getAmount('assessed-value'),
  };
}

function applyMinimumDuty(duty: WorkedAmount, rates: RateReader): WorkedAmount {
  if (rates.withoutRecording().getFigure('new-car-minimum-duty').lessThanOrEqualTo(duty.amount)) {
    return duty;
  }
  return {
    amount: roundMoney(rates.getFigure('new-car-minimum-duty')),
    working: createMessage('vehicle-import-duty.working.minimumDuty'),
  };
}

function calculatePercentageDuties(vehicle: Vehicle, cif: Decimal, rates: RateReader): Duties {
  const { bodyType, powertrain } = vehicle;
  const dutyKey = powertrain === 'electric' ? 'electric' : BODY_TYPES[bodyType].rateKey;
  const exciseKey = dutyKey === 'car' && powertrain === 'hybrid' ? 'hybrid-car' : dutyKey;
  const dutyRate = getFigureForSize(rates.getScale('new-vehicle-duty', dutyKey), vehicle);
  const exciseRate = getFigureForSize(rates.getScale('new-vehicle-excise', exciseKey), vehicle);
  const percentageDuty = applyRate(cif, dutyRate);
  const customsDuty = dutyKey === 'car' ? applyMinimumDuty(percentageDuty, rates) : percentageDuty;
  return {
    customsDuty,
    exciseDuty: applyRate(cif.plus(customsDuty.amount), exciseRate),
    valueForVat: cif,
  };
}

function calculateVat(
  { valueForVat, customsDuty, exciseDuty }: Duties,
  rate: Decimal,
): WorkedAmount {
  const base = valueForVat.plus(customsDuty.amount).plus(exciseDuty.amount);
  return {
    amount: roundMoney(base.times(rate)),
    working: createMessage('vehicle-import-duty.working.vat', {
      value: asKwacha(valueForVat),
      rate: asRate(rate),
    }),
  };
}

function getCarbonTax({ powertrain, engineCapacity }: Vehicle, rates: RateReader): WorkedAmount {
  const isElectric = powertrain === 'electric';
  const scale = rates.getScale('carbon-tax', isElectric ? 'electric' : 'engine');
  const capacity = asNumber(engineCapacity);
  return {
    amount: roundMoney(getSizeRow(scale, 'engineCapacity', engineCapacity).figure),
    working: isElectric
      ? undefined
      : createMessage('vehicle-import-duty.working.carbonTax', { capacity }),
  };
}

function getSurtax({ vehicleAge }: Vehicle, rates: RateReader): WorkedAmount {
  const surtaxAge = rates.getFigure('vehicle-thresholds', 'surtax-age');
  if (surtaxAge.greaterThan(vehicleAge)) {
    return NO_AMOUNT;
  }
  return {
    amount: roundMoney(rates.getFigure('vehicle-surtax')),
    working: createMessage('vehicle-import-duty.working.surtax', { age: asNumber(surtaxAge) }),
  };
}

/** Returns every charge on importing `vehicle`. `cif` is in kwacha. */
export function calculateImportTaxes(
  vehicle: Vehicle,
  cif: Decimal,
  rates: RateReader,
): ImportTaxes {
  const duties = hasFixedDuty(vehicle, rates)
    ? getFixedDuties(vehicle, rates)
    : calculatePercentageDuties(vehicle, cif, rates);
  const charges = {
    customsDuty: duties.customsDuty,
    exciseDuty: duties.exciseDuty,
    vat: calculateVat(duties, rates.getFigure('vat')),
    carbonTax: getCarbonTax(vehicle, rates),
    surtax: getSurtax(vehicle, rates),
    fees: { amount: roundMoney(rates.getFigure('vehicle-import-fees')) },
  };
  const total = sumDecimals(Object.values(charges).map(({ amount }) => amount));
  return { ...charges, valueForVat: duties.valueForVat, total };
}
