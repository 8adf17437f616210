import { Decimal } from './decimal';

// These functions avoid `Intl`, parts of which Hermes lacks.

type Numeric = Decimal | number;

const MINUS_SIGN = '−';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Returns ungrouped digits with no exponent and no negative zero, such as `-1250.50`. */
export function formatPlainNumber(
  value: Numeric,
  minimumDecimals = 0,
  maximumDecimals = minimumDecimals,
): string {
  const exact = typeof value === 'number' ? new Decimal(value) : value;
  const rounded =
    exact.decimalPlaces() > maximumDecimals ? exact.toDecimalPlaces(maximumDecimals) : exact;
  const digits = rounded.toFixed();
  const decimalCount = rounded.decimalPlaces();
  if (decimalCount >= minimumDecimals) {
    return digits;
  }
  return `${digits}${decimalCount === 0 ? '.' : ''}${'0'.repeat(minimumDecimals - decimalCount)}`;
}

/** Returns a grouped number, such as `1,250.5`. Zeros past `minimumDecimals` are dropped. */
export function formatNumber(
  value: Numeric,
  minimumDecimals = 0,
  maximumDecimals = minimumDecimals,
): string {
  const digits = formatPlainNumber(value, minimumDecimals, maximumDecimals);
  const pointIndex = digits.indexOf('.');
  const integerEnd = pointIndex === -1 ? digits.length : pointIndex;
  const integer = digits.slice(0, integerEnd).replace(THOUSANDS_BOUNDARY, ',');
  return integer.replace('-', MINUS_SIGN) + digits.slice(integerEnd);
}

/** Returns kwacha, such as `K1,234,567.89` or `−K185.00`. */
export function formatMoney(
  value: Numeric,
  minimumDecimals = 2,
  maximumDecimals = minimumDecimals,
): string {
  const text = formatNumber(value, minimumDecimals, maximumDecimals);
  return text.startsWith(MINUS_SIGN) ? `${MINUS_SIGN}K${text.slice(1)}` : `K${text}`;
}

/** Formats a value that is already in percent: 16.5 gives `16.5%`. */
export function formatPercent(percent: Numeric, minimumDecimals = 0, maximumDecimals = 2): string {
  return `${formatNumber(percent, minimumDecimals, maximumDecimals)}%`;
}
