import { Decimal, HUNDRED } from '../../formatting/decimal';
import { formatMoney, formatNumber, formatPlainNumber } from '../../formatting/numbers';
import { translateToolText } from '../../i18n';

/** The minimum and maximum number of decimals that each unit shows. */
const UNIT_DECIMALS = {
  money: [2, 2],
  kwacha: [2, 2],
  price: [2, 8],
  rate: [0, 8],
  percent: [2, 2],
  pricePerHundred: [4, 4],
  kwh: [2, 2],
  litres: [2, 2],
  number: [0, 8],
  months: [0, 2],
  days: [0, 2],
} as const;

type QuantityUnit = keyof typeof UNIT_DECIMALS;

/** An unformatted figure. Formatting is deferred, so calculations do not pay for it. */
export interface Quantity {
  unit: QuantityUnit;
  value: Decimal;
}

function createQuantityFactory(unit: QuantityUnit): (value: Decimal | number) => Quantity {
  return (value) => ({ unit, value: typeof value === 'number' ? new Decimal(value) : value });
}

/** A result: `K1,185.00`. */
export const asMoney = createQuantityFactory('money');
/** An amount in a sentence or a working, with ngwee only if it has any: `K3,000`. */
export const asKwacha = createQuantityFactory('kwacha');
/** Kwacha per unit: `K0.35`, `K22.4839`. */
export const asPrice = createQuantityFactory('price');
/** A rate that is already in percent, with all its digits: `3.875%`. */
export const asTypedRate = createQuantityFactory('rate');
/** A result in percent: `28.00%`. */
export const asPercent = createQuantityFactory('percent');
/** The price of K100 of face value: `K95.6594`. */
export const asPricePerHundred = createQuantityFactory('pricePerHundred');
export const asKwh = createQuantityFactory('kwh');
export const asLitres = createQuantityFactory('litres');
export const asNumber = createQuantityFactory('number');
export const asMonths = createQuantityFactory('months');
export const asDays = createQuantityFactory('days');

const rateCache = new WeakMap<Decimal, Quantity>();

/** A rate that is a fraction, as the pack's are: 0.395 gives `39.5%`. */
export function asRate(fraction: Decimal): Quantity {
  let quantity = rateCache.get(fraction);
  if (!quantity) {
    quantity = asTypedRate(fraction.times(HUNDRED));
    rateCache.set(fraction, quantity);
  }
  return quantity;
}

/** Results are at most K999,999,999,999,999.99. */
const MAXIMUM_EXPONENT = 14;

export function isWithinResultLimit({ value }: Quantity): boolean {
  return value.isFinite() && value.e <= MAXIMUM_EXPONENT;
}

/** Returns the figure as a plain decimal string, without unit or grouping. */
export function formatPlainQuantity({ unit, value }: Quantity): string {
  const [minimumDecimals, maximumDecimals] = UNIT_DECIMALS[unit];
  return formatPlainNumber(value, minimumDecimals, maximumDecimals);
}

export function formatQuantity({ unit, value }: Quantity): string {
  const [minimumDecimals, maximumDecimals] = UNIT_DECIMALS[unit];
  switch (unit) {
    case 'kwacha':
      return formatMoney(value, value.isInteger() ? 0 : minimumDecimals);
    case 'money':
    case 'price':
    case 'pricePerHundred':
      return formatMoney(value, minimumDecimals, maximumDecimals);
    case 'rate':
    case 'percent':
      return `${formatNumber(value, minimumDecimals, maximumDecimals)}%`;
    case 'number':
      return formatNumber(value, minimumDecimals, maximumDecimals);
    default:
      return translateToolText(`quantities.${unit}`, {
        value: formatNumber(value, minimumDecimals, maximumDecimals),
        count: Math.abs(value.toNumber()),
      });
  }
}
