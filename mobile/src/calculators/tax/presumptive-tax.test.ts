import { presentTool, runTool } from '../../../test-support/run-tool';
import { presumptiveTaxTool } from './presumptive-tax';

test('calculates the reference example', () => {
  const inputs = { seatCount: '18' };
  expect(runTool(presumptiveTaxTool, inputs).outputs).toMatchObject({
    annualTax: '5184.00',
    monthlyTax: '432.00',
  });
});

test.each([
  ['11', '1296.00'],
  ['12', '2592.00'],
  ['17', '2592.00'],
  ['21', '5184.00'],
  ['22', '7776.00'],
  ['35', '7776.00'],
  ['36', '10368.00'],
  ['49', '10368.00'],
])('taxes %s seats as %s', (seatCount, expected) => {
  expect(runTool(presumptiveTaxTool, { seatCount }).outputs.annualTax).toBe(expected);
});

test('says that income tax applies from 50 seats', () => {
  expect(runTool(presumptiveTaxTool, { seatCount: '50' }).errors.seatCount).toMatch(
    'income tax applies',
  );
});

test('names the seat band that applies', () => {
  expect(presentTool(presumptiveTaxTool, { seatCount: '18' }).headline.caption).toBe(
    'For vehicles of 18 to 21 seats',
  );
});
