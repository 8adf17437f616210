import fc from 'fast-check';

import { runTool } from '../../../test-support/run-tool';
import { NGWEE } from '../../formatting/decimal';
import { withholdingTaxTool } from './withholding-tax';

test('calculates the reference example', () => {
  const inputs = { paymentType: 'management-fees', amount: '8500', amountType: 'net' };
  expect(runTool(withholdingTaxTool, inputs).outputs).toMatchObject({
    tax: '1500.00',
    grossAmount: '10000.00',
    netAmount: '8500.00',
  });
});

test.each([
  ['dividends', 'resident', '150.00'],
  ['dividends', 'non-resident', '200.00'],
  ['listed-dividends', 'non-resident', '0.00'],
  ['government-securities', 'resident', '200.00'],
  ['contractors', 'resident', '0.00'],
  ['contractors', 'non-resident', '200.00'],
])('withholds from %s paid to a %s', (paymentType, residency, expected) => {
  expect(runTool(withholdingTaxTool, { paymentType, residency, amount: '1000' }).outputs.tax).toBe(
    expected,
  );
});

test('round-trips from net to gross and back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2_000_000_000 }), (ngwee) => {
      const amount = NGWEE.times(ngwee).toFixed(2);
      const { grossAmount } = runTool(withholdingTaxTool, { amount, amountType: 'net' }).outputs;
      expect(runTool(withholdingTaxTool, { amount: grossAmount }).outputs.netAmount).toBe(amount);
    }),
    { seed: 1 },
  );
});
