import { runTool } from '../../../test-support/run-tool';
import { earlyRepaymentTool } from './early-repayment';

test('calculates the reference example', () => {
  const inputs = { balance: '100000', annualRate: '28', monthCount: '60', extraMonthly: '500' };
  expect(runTool(earlyRepaymentTool, inputs).outputs).toMatchObject({
    interestSaved: '24249.07',
    monthsSaved: '15',
  });
});

const LOAN = { balance: '100000', annualRate: '28', monthCount: '60' };

test('saves all the interest when the lump sum clears the balance', () => {
  expect(runTool(earlyRepaymentTool, { ...LOAN, lumpSum: '100000' }).outputs).toEqual({
    interestSaved: '86815.13',
    monthsSaved: '60',
  });
});

test('saves nothing without an extra payment', () => {
  expect(runTool(earlyRepaymentTool, LOAN).outputs).toEqual({
    interestSaved: '0.00',
    monthsSaved: '0',
  });
});

test('refuses a lump sum above the balance', () => {
  expect(runTool(earlyRepaymentTool, { ...LOAN, lumpSum: '100000.01' }).errors).toEqual({
    lumpSum: 'Cannot be more than the balance owed',
  });
});
