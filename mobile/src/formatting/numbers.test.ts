import { Decimal } from './decimal';
import { formatMoney, formatNumber } from './numbers';

test.each([
  ['1234567.891', 'K1,234,567.89'],
  ['0.005', 'K0.01'],
  ['-185', '−K185.00'],
  ['-0.004', 'K0.00'],
  ['999999999999999.99', 'K999,999,999,999,999.99'],
  ['1e-9', 'K0.00'],
])('formats %s as %s', (value, expected) => {
  expect(formatMoney(new Decimal(value))).toBe(expected);
});

test('drops trailing zeros past the minimum number of decimals', () => {
  expect(formatNumber(1250.5, 0, 4)).toBe('1,250.5');
});
