import { Decimal } from './decimal';

// These functions avoid `Intl`, parts of which Hermes lacks.

type Numeric = Decimal | number;

const MINUS_SIGN = '−';

function countDecimals(digits: string): number {
  const pointIndex = digits.indexOf('.');
  return pointIndex === -1 ? 0 : digits.length - pointIndex - 1;
}

/** Returns ungrouped digits with no exponent and no negative zero, such as `-1250.50`. */
export function formatPlainNumber(
  value: Numeric,
  minimumDecimals = 0,
  maximumDecimals = minimumDecimals,
): string {
  const exact = typeof value === 'number' ? new Decimal(value) : value;
  let digits = exact.toFixed();
  if (countDecimals(digits) > maximumDecimals) {
    digits = exact.toDecimalPlaces(maximumDecimals).toFixed();
  }
  const decimalCount = countDecimals(digits);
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
  let text = formatPlainNumber(value, minimumDecimals, maximumDecimals);
  const signLength = text.startsWith('-') ? 1 : 0;
  const integerEnd = text.includes('.') ? text.indexOf('.') : text.length;
  for (let index = integerEnd - 3; index > signLength; index -= 3) {
    text = `${text.slice(0, index)},${text.slice(index)}`;
  }
  return signLength === 0 ? text : MINUS_SIGN + text.slice(1);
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
