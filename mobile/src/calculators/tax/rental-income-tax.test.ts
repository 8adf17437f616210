import { runTool } from '../../../test-support/run-tool';
import { rentalIncomeTaxTool } from './rental-income-tax';

test.each([
  [{ rent: '70000' }, { tax: '3100.00' }],
  [
    { rent: '10000', chargesVat: true },
    { tax: '300.00', vat: '1650.00', netIncome: '9700.00' },
  ],
])('calculates %j', (inputs, expected) => {
  expect(runTool(rentalIncomeTaxTool, inputs).outputs).toMatchObject(expected);
});

test.each([
  ['annual', '30000', '0.00'],
  ['annual', '30001', '0.04'],
  ['annual', '800000', '30800.00'],
  ['annual', '800001', '30800.16'],
  ['quarterly', '7501', '0.04'],
  ['quarterly', '200001', '7700.16'],
  ['monthly', '66666.67', '2566.67'],
])('taxes %s rent of %s as %s', (period, rent, expected) => {
  expect(runTool(rentalIncomeTaxTool, { rent, period }).outputs.tax).toBe(expected);
});
