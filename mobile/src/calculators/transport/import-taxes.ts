import { type Decimal, roundMoney, sumDecimals, ZERO } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import type { Scale } from '../../rate-pack/revisions';
import { createMessage, type Message } from '../engine/message';
import { asKwacha, asNumber, asRate } from '../engine/quantity';
import { describeRateOnBase } from '../engine/result-builders';
import { BODY_TYPES, getSizeRow, hasFixedDuty, type Vehicle } from './vehicle';

interface Charge {
  amount: Decimal;
  working?: Message;
}

interface Duties {
  customsDuty: Charge;
  exciseDuty: Charge;
  /** The value of the vehicle that VAT is charged on, before duty and excise. */
  valueForVat: Decimal;
}

export interface ImportTaxes extends Duties {
  vat: Charge;
  carbonTax: Charge;
  surtax: Charge;
  fees: Charge;
  total: Decimal;
}

function getFigureForSize(scale: Scale, vehicle: Vehicle): Decimal {
  const { sizeField } = BODY_TYPES[vehicle.bodyType];
  return getSizeRow(scale, sizeField, vehicle[sizeField]).figure;
}

function createPercentageCharge(base: Decimal, rate: Decimal): Charge {
  return { amount: roundMoney(base.times(rate)), working: describeRateOnBase(base, rate) };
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

function applyMinimumDuty(duty: Charge, rates: RateReader): Charge {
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
  const percentageDuty = createPercentageCharge(cif, dutyRate);
  const customsDuty = dutyKey === 'car' ? applyMinimumDuty(percentageDuty, rates) : percentageDuty;
  return {
    customsDuty,
    exciseDuty: createPercentageCharge(cif.plus(customsDuty.amount), exciseRate),
    valueForVat: cif,
  };
}

function calculateVat({ valueForVat, customsDuty, exciseDuty }: Duties, rate: Decimal): Charge {
  const base = valueForVat.plus(customsDuty.amount).plus(exciseDuty.amount);
  return {
    amount: roundMoney(base.times(rate)),
    working: createMessage('vehicle-import-duty.working.vat', {
      value: asKwacha(valueForVat),
      rate: asRate(rate),
    }),
  };
}

function getCarbonTax({ powertrain, engineCapacity }: Vehicle, rates: RateReader): Charge {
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

function getSurtax({ vehicleAge }: Vehicle, rates: RateReader): Charge {
  const surtaxAge = rates.getFigure('vehicle-thresholds', 'surtax-age');
  if (surtaxAge.greaterThan(vehicleAge)) {
    return { amount: ZERO };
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
