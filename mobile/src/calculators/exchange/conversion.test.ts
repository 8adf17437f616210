import { Decimal } from '../../formatting/decimal';
import { BUNDLED_PACK } from '../../rate-pack/bundled-pack';
import { convertAmount, presentConversion, toConversionInputs } from './conversion';

const RATE = { rate: new Decimal('19.2291'), date: '2027-01-08' };

function convertText(amount: string, direction = 'to-kwacha', currency = 'USD') {
  return convertAmount(toConversionInputs({ currency, direction, amount }), RATE);
}

it.each([
  ['1000', '19229.10'],
  ['US$1,000', '19229.10'],
  ['$ 1 000,00', '19229.10'],
  ['1000 usd', '19229.10'],
  ['12.', '230.75'],
  ['50', '961.46'],
  ['0', '0.00'],
  ['1000000000', '19229100000.00'],
])('converts %s dollars to K%s', (text, expected) => {
  expect(convertText(text).conversion?.convertedAmount.toFixed(2)).toBe(expected);
});

it('converts kwacha to dollars', () => {
  const { conversion } = convertText('K 19,229.10', 'from-kwacha');
  expect(conversion?.convertedAmount.toFixed(2)).toBe('1000.00');
});

it.each([
  [' ', 'Required'],
  ['-5', 'Cannot be negative'],
  ['1e5', 'Use digits only'],
  ['£5', 'Use digits only'],
  ['K5', 'Use digits only'],
  ['1.2.3', 'Use only one decimal point'],
  ['1.234', 'Use at most 2 decimal places'],
  ['1000000000.01', 'Cannot be more than 1,000,000,000'],
])('refuses the dollar amount "%s"', (text, error) => {
  expect(convertText(text)).toEqual({ error });
});

it('presents the working, the date of the rate and its source', () => {
  const view = presentConversion(convertText('1000').conversion!, BUNDLED_PACK);
  expect(view.headline).toEqual({
    label: 'US$1,000.00 in Kwacha',
    value: 'K19,229.10',
    caption: 'Rate for 8 Jan 2027',
  });
  expect(view.sections[0]?.lines[0]?.label).toBe('US$1,000.00 × K19.2291');
  expect(view.sources).toMatchObject([{ authority: 'Bank of Zambia', asOf: '2027-01-08' }]);
});

it('says that the yuan is a cross rate', () => {
  const view = presentConversion(convertText('1', 'to-kwacha', 'CNY').conversion!, BUNDLED_PACK);
  expect(view.notes[0]?.text).toContain('cross rate');
});
