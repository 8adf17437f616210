import { formatDate, formatMonth, isIsoDate } from '../../formatting/dates';
import { Decimal } from '../../formatting/decimal';
import { formatMoney, formatNumber, formatPlainNumber } from '../../formatting/numbers';
import { MONEY_SYNTAX, type NumberSyntax, parseNumber } from '../../formatting/parse-number';
import { findToolText } from '../../i18n';
import type { DateField, Field, FieldUnit, InputValue, NumericField } from './fields';
import { createMessage, type Message } from './message';

export type ParsedField = { value: InputValue } | { error: Message };

const MAXIMUM_DECIMALS = 8;

/** The spellings of a unit that people type or paste with a number. */
const UNIT_PATTERNS: Partial<Record<FieldUnit, RegExp>> = {
  kwacha: MONEY_SYNTAX.unitPattern,
  exchangeRate: MONEY_SYNTAX.unitPattern,
  percent: /\s*%$/,
  months: /\s*months?$/i,
  days: /\s*days?$/i,
  years: /\s*(?:years?|yrs?)$/i,
  hours: /\s*(?:hours?|hrs?|h)$/i,
  kwh: /\s*(?:kwh|units?)$/i,
  litres: /\s*(?:litres?|l)$/i,
  km: /\s*km$/i,
  kg: /\s*kgs?$/i,
  cc: /\s*cc$/i,
  watts: /\s*(?:watts?|w)$/i,
  seats: /\s*seats?$/i,
};

function isRateField({ unit }: NumericField): boolean {
  return unit === 'percent' || unit === 'exchangeRate';
}

function getSyntax(field: NumericField): NumberSyntax {
  const maximumDecimals = { int: 0, money: MONEY_SYNTAX.maximumDecimals, number: MAXIMUM_DECIMALS };
  return {
    maximumDecimals: maximumDecimals[field.type],
    isCommaAlwaysDecimal: isRateField(field),
    unitPattern: UNIT_PATTERNS[field.unit],
  };
}

/** Returns the text of a number field without its unit. Parsing that text gives `value` again. */
export function formatFieldNumber(field: NumericField, value: Decimal | number): string {
  if (isRateField(field) || field.unit === 'calendarYear') {
    return formatPlainNumber(value, 0, MAXIMUM_DECIMALS);
  }
  const hasNgwee = field.type === 'money' && !new Decimal(value).isInteger();
  return formatNumber(value, hasNgwee ? 2 : 0, MAXIMUM_DECIMALS);
}

/** Returns what is drawn before and after the text of a number field. */
export function getFieldAffixes({ unit }: NumericField): { prefix?: string; suffix?: string } {
  return { prefix: findToolText(`prefixes.${unit}`), suffix: findToolText(`suffixes.${unit}`) };
}

/** Returns a number with the field's unit, such as `K40,000.00` or `60 months`. */
export function formatFieldNumberWithUnit(field: NumericField, value: Decimal | number): string {
  if (field.unit === 'kwacha') {
    return formatMoney(value);
  }
  const { prefix = '', suffix } = getFieldAffixes(field);
  const text = prefix + formatFieldNumber(field, value);
  if (suffix === undefined) {
    return text;
  }
  const singularSuffix = text === '1' ? findToolText(`singularSuffixes.${field.unit}`) : undefined;
  return field.unit === 'percent' ? text + suffix : `${text} ${singularSuffix ?? suffix}`;
}

export function formatFieldDate(field: DateField, date: string): string {
  return field.isMonthOnly ? formatMonth(date) : formatDate(date);
}

function parseNumericField(field: NumericField, text: string): ParsedField {
  const syntax = getSyntax(field);
  const parsed = parseNumber(text, syntax);
  if ('failure' in parsed) {
    const isFraction = parsed.failure === 'tooManyDecimals' && field.type === 'int';
    const key = isFraction ? 'notWhole' : parsed.failure;
    return { error: createMessage(`errors.${key}`, { count: syntax.maximumDecimals }) };
  }
  const { value } = parsed;
  if (field.isPositive && value.isZero()) {
    return { error: createMessage('errors.notPositive') };
  }
  // The limits have few digits, so comparing as floats is exact, and much faster.
  const magnitude = value.toNumber();
  if (magnitude < field.min) {
    const limit = formatFieldNumberWithUnit(field, field.min);
    return { error: createMessage('errors.belowMinimum', { limit }) };
  }
  if (magnitude > field.max) {
    const limit = formatFieldNumberWithUnit(field, field.max);
    return { error: createMessage('errors.aboveMaximum', { limit }) };
  }
  return { value: field.type === 'int' ? magnitude : value };
}

function parseDateField(field: DateField, text: string): ParsedField {
  if (!isIsoDate(text)) {
    return { error: createMessage('errors.notDate') };
  }
  if (text < field.min || text > field.max) {
    const limits = { first: formatDate(field.min), last: formatDate(field.max) };
    return { error: createMessage('errors.dateOutOfRange', limits) };
  }
  return { value: text };
}

function parseOption(options: readonly string[], text: string): ParsedField {
  const value = options.find((option) => option.toLowerCase() === text.toLowerCase());
  return value === undefined
    ? { error: createMessage('errors.unknownOption', { options: options.join(', ') }) }
    : { value };
}

/** Parses and range-checks the non-empty raw value of one field. */
export function parseFieldValue(field: Field, rawValue: string | boolean): ParsedField {
  const text = String(rawValue).trim();
  switch (field.type) {
    case 'enum':
      return parseOption(field.options, text);
    case 'bool': {
      const parsed = parseOption(['true', 'false'], text);
      return 'error' in parsed ? parsed : { value: parsed.value === 'true' };
    }
    case 'date':
      return parseDateField(field, text);
    default:
      return parseNumericField(field, text);
  }
}
