import { Decimal } from './decimal';

export interface NumberSyntax {
  maximumDecimals: number;
  /** True for rates, which have no thousands: `3,875` is 3.875. */
  isCommaAlwaysDecimal?: boolean;
  /** Matches the unit that may surround the digits, such as `K` or `%`. */
  unitPattern?: RegExp;
}

export type ParseFailure =
  | 'tooLong'
  | 'negative'
  | 'notNumeric'
  | 'multipleDecimalMarks'
  | 'misplacedSeparator'
  | 'tooManyDecimals';

export type ParsedNumber = { value: Decimal } | { failure: ParseFailure };

export const MAXIMUM_NUMBER_LENGTH = 40;

export const MONEY_SYNTAX: NumberSyntax = {
  maximumDecimals: 2,
  unitPattern: /^(?:zmw|zk|k)\s*|\s*(?:zmw|kwacha)$/gi,
};

interface NumberPattern {
  /** Captures the integer part, separators included, and the fraction. */
  pattern: RegExp;
  hasCommaOrDotGroups: boolean;
}

/** The first match wins, so `12,500` is grouped and `12,50` has a decimal comma. */
const NUMBER_PATTERNS: readonly NumberPattern[] = [
  { pattern: /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*)|,)?$/, hasCommaOrDotGroups: true },
  { pattern: /^(\d*)(?:[.,](\d*))?$/, hasCommaOrDotGroups: false },
  { pattern: /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d*))?$/, hasCommaOrDotGroups: false },
  { pattern: /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, hasCommaOrDotGroups: true },
];

function diagnoseSeparators(digits: string, syntax: NumberSyntax): ParseFailure {
  const decimalMarks = digits.match(syntax.isCommaAlwaysDecimal ? /[.,]/g : /\./g) ?? [];
  return decimalMarks.length > 1 ? 'multipleDecimalMarks' : 'misplacedSeparator';
}

/** Parses a non-negative number as people type it: `1,250.50`, `1 250,50`, `K 1250.5`, `12.`. */
export function parseNumber(text: string, syntax: NumberSyntax): ParsedNumber {
  if (text.length > MAXIMUM_NUMBER_LENGTH) {
    return { failure: 'tooLong' };
  }
  const digits = syntax.unitPattern ? text.trim().replace(syntax.unitPattern, '') : text.trim();
  if (/^[-−–]/.test(digits)) {
    return { failure: 'negative' };
  }
  if (!/^[\d.,\s]+$/.test(digits) || !/\d/.test(digits)) {
    return { failure: 'notNumeric' };
  }
  for (const { pattern, hasCommaOrDotGroups } of NUMBER_PATTERNS) {
    const match = hasCommaOrDotGroups && syntax.isCommaAlwaysDecimal ? null : pattern.exec(digits);
    if (match) {
      const [, integer = '', fraction = ''] = match;
      // `12.0` is a whole number, but `1.000` may be a thousand.
      const isWholeNumber = /^0{1,2}$/.test(fraction);
      if (fraction.length > syntax.maximumDecimals && !isWholeNumber) {
        return { failure: 'tooManyDecimals' };
      }
      return { value: new Decimal(`0${integer.replace(/\D/g, '')}.${fraction}0`) };
    }
  }
  return { failure: diagnoseSeparators(digits, syntax) };
}
