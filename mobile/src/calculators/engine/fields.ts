import type { Decimal } from '../../formatting/decimal';

/** What the user typed or chose, by field key. A missing key is a field that was not touched. */
export type RawInputs = Readonly<Record<string, string | boolean | undefined>>;

export type FieldUnit =
  | 'kwacha'
  // An amount in the currency that the tool's `currency` field chooses.
  | 'foreignCurrency'
  | 'percent'
  | 'exchangeRate'
  | 'months'
  | 'days'
  | 'years'
  | 'calendarYear'
  | 'hours'
  | 'kwh'
  | 'litres'
  | 'litresPer100Km'
  | 'km'
  | 'kg'
  | 'cc'
  | 'watts'
  | 'seats'
  | 'count';

interface FieldOptions {
  /** An empty required field is an error whenever the field is shown. */
  required?: boolean;
  /** Puts the field under More options. */
  isAdvanced?: boolean;
  /** Lets the field share a row with a half-width neighbour where there is room. */
  isHalfWidth?: boolean;
}

interface BaseField<Key extends string> extends FieldOptions {
  key: Key;
  required: boolean;
}

interface NumericOptions extends FieldOptions {
  unit?: FieldUnit;
  min?: number;
  max?: number;
  /** Refuses 0, as for a principal or a divisor. */
  isPositive?: boolean;
  /** A constant default. One that depends on the pack or on other inputs is in `Tool.defaults`. */
  defaultValue?: number;
  /** Shows the default as a placeholder, for a default that mirrors another field. */
  hasPlaceholderDefault?: boolean;
}

type NumericType = 'money' | 'number' | 'int';

export interface NumericField<Key extends string = string, Type extends NumericType = NumericType>
  extends BaseField<Key>, Omit<NumericOptions, 'required'> {
  type: Type;
  unit: FieldUnit;
  min: number;
  max: number;
}

export interface EnumField<
  Key extends string = string,
  Option extends string = string,
> extends BaseField<Key> {
  type: 'enum';
  /** The first option is the default. */
  options: readonly [Option, ...Option[]];
}

export interface BoolField<Key extends string = string> extends BaseField<Key> {
  type: 'bool';
  defaultValue: boolean;
}

export interface DateField<Key extends string = string> extends BaseField<Key> {
  type: 'date';
  min: string;
  max: string;
  /** Only the month of the date matters, so only the month is shown. */
  isMonthOnly?: boolean;
}

export type Field = NumericField | EnumField | BoolField | DateField;
export type InputValue = Decimal | number | string | boolean;

type ValueOfField<Definition> = Definition extends { type: 'int' }
  ? number
  : Definition extends { type: 'bool' }
    ? boolean
    : Definition extends { type: 'date' }
      ? string
      : Definition extends EnumField<string, infer Option>
        ? Option
        : Decimal;

/** The parsed inputs of a field list. An empty or hidden number is 0; an empty date is today. */
export type InputsOf<Fields extends readonly Field[]> = {
  readonly [Definition in Fields[number] as Definition['key']]: ValueOfField<Definition>;
};

export const MAXIMUM_MONEY = 1_000_000_000;
export const MAXIMUM_TERM_MONTHS = 360;
const MAXIMUM_PERCENT = 1000;

export function defineMoneyField<Key extends string>(
  key: Key,
  options: NumericOptions = {},
): NumericField<Key, 'money'> {
  return {
    key,
    type: 'money',
    required: false,
    unit: 'kwacha',
    min: 0,
    max: MAXIMUM_MONEY,
    ...options,
  };
}

export function defineNumberField<Key extends string>(
  key: Key,
  options: NumericOptions & { max: number },
): NumericField<Key, 'number'> {
  return { key, type: 'number', required: false, unit: 'count', min: 0, ...options };
}

export function defineIntField<Key extends string>(
  key: Key,
  options: NumericOptions & { max: number },
): NumericField<Key, 'int'> {
  return { key, type: 'int', required: false, unit: 'count', min: 0, ...options };
}

/** A rate that is typed, and passed to the tool, in percent. */
export function definePercentField<Key extends string>(
  key: Key,
  options: NumericOptions = {},
): NumericField<Key, 'number'> {
  return defineNumberField(key, { unit: 'percent', max: MAXIMUM_PERCENT, ...options });
}

/** A term of 1 to 360 months. */
export function defineTermField<Key extends string>(
  key: Key,
  options: NumericOptions = {},
): NumericField<Key, 'int'> {
  return defineIntField(key, { unit: 'months', min: 1, max: MAXIMUM_TERM_MONTHS, ...options });
}

export function defineEnumField<Key extends string, const Option extends string>(
  key: Key,
  options: readonly [Option, ...Option[]],
  fieldOptions: FieldOptions = {},
): EnumField<Key, Option> {
  return { key, type: 'enum', required: false, options, ...fieldOptions };
}

export function defineBoolField<Key extends string>(
  key: Key,
  defaultValue: boolean,
  options: FieldOptions = {},
): BoolField<Key> {
  return { key, type: 'bool', required: false, defaultValue, ...options };
}

/** An optional date defaults to today, unless `Tool.defaults` has an entry for it. */
export function defineDateField<Key extends string>(
  key: Key,
  options: FieldOptions & Partial<Pick<DateField, 'min' | 'max' | 'isMonthOnly'>> = {},
): DateField<Key> {
  return { key, type: 'date', required: false, min: '1950-01-01', max: '2099-12-31', ...options };
}
