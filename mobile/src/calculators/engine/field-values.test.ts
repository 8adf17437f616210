import { Decimal } from '../../formatting/decimal';
import { formatFieldNumber, parseFieldValue } from './field-values';
import {
  defineDateField,
  defineEnumField,
  defineIntField,
  defineMoneyField,
  defineNumberField,
  definePercentField,
  defineTermField,
} from './fields';
import { formatMessage } from './message';

const money = defineMoneyField('amount');
const rate = definePercentField('annualRate');
const exchangeRate = defineNumberField('exchangeRate', { unit: 'exchangeRate', max: 1000 });
const capacity = defineIntField('engineCapacity', { unit: 'cc', max: 20_000 });
const consumption = defineNumberField('consumption', { max: 100 });
const term = defineTermField('monthCount');

function parseToText(field, text) {
  const { value, error } = parseFieldValue(field, text);
  return error ? formatMessage(error) : String(value);
}

test.each([
  '1250.50',
  '1250,50',
  '1,250.50',
  '1 250,50',
  '1\u00a0250.50',
  '1.250,50',
  'K 1,250.50',
  'k1250.5',
  'ZMW1250.5',
  '1250.50 kwacha',
  ' 1250.5 ',
])('reads %j as K1,250.50', (text) => {
  expect(parseToText(money, text)).toBe('1250.5');
});

test.each([
  ['12,500', '12500', money],
  ['12.', '12', money],
  ['12,', '12', money],
  ['1,250,', '1250', money],
  ['.5', '0.5', money],
  ['1.250.000', '1250000', money],
  ['3,875', '3.875', rate],
  ['3.875%', '3.875', rate],
  ['22,484', '22.484', exchangeRate],
  ['1,500', '1500', capacity],
  ['1500 cc', '1500', capacity],
  ['8,5', '8.5', consumption],
  ['0,125', '0.125', consumption],
  ['12.0', '12', term],
])('reads %j as %s', (text, expected, field) => {
  expect(parseToText(field, text)).toBe(expected);
});

test.each([
  ['1.2.3', 'Use only one decimal point', money],
  ['1e5', 'Use digits only', money],
  ['5k', 'Use digits only', money],
  ['$100', 'Use digits only', money],
  ['.', 'Use digits only', money],
  ['12,34,5', 'A comma or space is in the wrong place', money],
  ['12 34', 'A comma or space is in the wrong place', money],
  ['-5', 'Cannot be negative', money],
  ['K-5', 'Cannot be negative', money],
  ['-K5', 'Cannot be negative', money],
  ['1.005', 'Use at most 2 decimal places', money],
  ['1.000', 'Use at most 2 decimal places', money],
  ['1250,505', 'Use at most 2 decimal places', money],
  ['1000000000.01', 'Cannot be more than K1,000,000,000.00', money],
  ['9'.repeat(41), 'That number is too long', money],
  ['1,000.5', 'Use only one decimal point', rate],
  ['1000.1', 'Cannot be more than 1000%', rate],
  ['1.500', 'Use a whole number', capacity],
  ['0', 'Must be at least 1 month', term],
  ['361', 'Cannot be more than 360 months', term],
  ['0', 'Must be more than 0', defineMoneyField('principal', { isPositive: true })],
  ['2027-02-30', 'Use a real date, written as YYYY-MM-DD', defineDateField('payDate')],
  ['weekly', 'Choose one of: monthly, annual', defineEnumField('period', ['monthly', 'annual'])],
])('refuses %j with %j', (text, expected, field) => {
  expect(parseToText(field, text)).toBe(expected);
});

test.each([
  [money, '1234567.5'],
  [rate, '1000'],
  [exchangeRate, '22.4839'],
  [capacity, '1500'],
  [consumption, '1.125'],
])('parses its own formatting back (%#)', (field, value) => {
  expect(parseToText(field, formatFieldNumber(field, new Decimal(value)))).toBe(value);
});
