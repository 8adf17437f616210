import { runTool } from '../../../test-support/run-tool';
import { turnoverTaxTool } from './turnover-tax';

test('calculates the reference example', () => {
  const inputs = { turnover: '6000' };
  expect(runTool(turnoverTaxTool, inputs).outputs).toMatchObject({ tax: '175.00' });
});

test.each([
  ['monthly', '2500', '0.00'],
  ['monthly', '2501', '0.05'],
  ['annual', '30000', '0.00'],
  ['annual', '30001', '0.05'],
  ['annual', '5000000', '248500.00'],
])('taxes %s turnover of %s as %s', (period, turnover, expected) => {
  expect(runTool(turnoverTaxTool, { turnover, period }).outputs.tax).toBe(expected);
});

test('points annual turnover above the limit to company income tax', () => {
  expect(
    runTool(turnoverTaxTool, { turnover: '5000001', period: 'annual' }).errors.turnover,
  ).toMatch('Company income tax');
});

test('taxes a month above a twelfth of the limit, with a note', () => {
  const { outputs, notes } = runTool(turnoverTaxTool, { turnover: '500000' });
  expect([outputs.tax, notes[0]]).toEqual(['24875.00', expect.stringContaining('K5,000,000')]);
});
