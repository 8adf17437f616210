import { runTool, TEST_ENVIRONMENT } from '../../../test-support/run-tool';
import { evaluateTool } from '../engine/evaluate-tool';
import { governmentBondsTool } from './government-bonds';

function runBond(inputs) {
  return runTool(governmentBondsTool, { faceValue: '100000', ...inputs });
}

function listPayments(inputs) {
  const { result } = evaluateTool(
    governmentBondsTool,
    { faceValue: '100000', ...inputs },
    TEST_ENVIRONMENT,
  );
  return result.schedule.rows.map(({ label, values }) => [label, values[2].toFixed(2)]);
}

test('prices a new bond from its settlement date', () => {
  expect(runBond({ tenor: '2', couponRate: '10', yieldRate: '15' }).outputs).toEqual({
    netReturn: '24173.30',
    price: '91.6267',
    cost: '91626.70',
    couponPayment: '5000.00',
    withholdingTax: '4000.00',
    handlingFee: '200.00',
  });
});

test('prices a reopened bond with its accrued interest', () => {
  expect(runBond({ tenor: '10', settlementDate: '2026-12-21' }).outputs).toEqual({
    netReturn: '108408.20',
    price: '116.1748',
    cost: '116174.80',
    couponPayment: '8300.00',
    withholdingTax: '31540.00',
    handlingFee: '1577.00',
  });
});

test.each(['2', '3', '5'])('prices the latest %s-year bond at par', (tenor) => {
  expect(runBond({ tenor }).outputs.price).toBe('100.0000');
});

test('sums the payments at a yield of 0', () => {
  expect(runBond({ couponRate: '10', yieldRate: '0' }).outputs.price).toBe('120.0000');
});

test('rounds tax and the fee on each coupon', () => {
  expect(runBond({ faceValue: '1009', couponRate: '10' }).outputs).toMatchObject({
    couponPayment: '50.45',
    withholdingTax: '40.36',
    handlingFee: '2.00',
  });
});

test('counts payment dates back from a maturity on the 31st', () => {
  expect(listPayments({ couponRate: '10', maturityDate: '2028-08-31' })).toEqual([
    ['28 Feb 2027', '3950.00'],
    ['31 Aug 2027', '3950.00'],
    ['29 Feb 2028', '3950.00'],
    ['31 Aug 2028', '103950.00'],
  ]);
});

test.each([
  ['2027-02-15', 19],
  ['2027-02-16', 18],
])('settlement on %s leaves %d coupons', (settlementDate, expected) => {
  expect(listPayments({ tenor: '10', settlementDate })).toHaveLength(expected);
});

test.each([
  [
    { maturityDate: '2027-01-11' },
    { maturityDate: expect.stringContaining('11 Jan 2027 is not after') },
  ],
  [
    { tenor: '7', settlementDate: '2034-01-01' },
    { settlementDate: expect.stringContaining('30 Mar 2033 is not after') },
  ],
  [{ maturityDate: '2057-01-12' }, { maturityDate: expect.stringContaining('more than 30 years') }],
])('refuses %j on the date that was typed', (inputs, expected) => {
  expect(runBond(inputs).errors).toEqual(expected);
});

test.each([
  ['reopened', { tenor: '7' }, { tenor: '5' }],
  ['Maturity dates', { tenor: '7' }, { tenor: '7', maturityDate: '2034-01-11' }],
  ['since the last coupon', { maturityDate: '2029-01-10' }, { maturityDate: '2029-01-11' }],
  ['less than you pay', { yieldRate: '0' }, {}],
])('notes "%s" only where it applies', (text, matchingInputs, otherInputs) => {
  expect(runBond(matchingInputs).notes.join()).toContain(text);
  expect(runBond(otherInputs).notes.join()).not.toContain(text);
});
