import fc from 'fast-check';

import { presentTool, runTool } from '../../../test-support/run-tool';
import { loanAffordabilityTool } from './loan-affordability';
import { personalLoanTool } from './personal-loan';

test('calculates the reference example', () => {
  const inputs = {
    netIncome: '12000',
    monthlyDebtPayment: '1500',
    annualRate: '28',
    monthCount: '48',
  };
  expect(runTool(loanAffordabilityTool, inputs).outputs).toMatchObject({
    maxLoan: '94685.70',
    maxInstalment: '3300.00',
  });
});

test('gives 0 when existing debts exceed the ratio', () => {
  expect(
    runTool(loanAffordabilityTool, {
      netIncome: '5000',
      monthlyDebtPayment: '2500',
      annualRate: '20',
      monthCount: '12',
    }).outputs,
  ).toEqual({ maxLoan: '0.00', maxInstalment: '0.00' });
});

test('names the unconfirmed ratio only when it is used', () => {
  const inputs = { netIncome: '5000', annualRate: '20', monthCount: '12' };
  expect([
    runTool(loanAffordabilityTool, inputs).notes.length,
    runTool(loanAffordabilityTool, { ...inputs, maxRatio: '30' }).notes.length,
  ]).toEqual([1, 0]);
});

test('round-trips with the personal loan tool', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 500, max: 500_000 }),
      fc.integer({ min: 0, max: 100 }),
      fc.integer({ min: 3, max: 360 }),
      (income, rate, months) => {
        const terms = { annualRate: String(rate), monthCount: String(months) };
        const { maxLoan, maxInstalment } = runTool(loanAffordabilityTool, {
          netIncome: String(income),
          ...terms,
        }).outputs;
        expect(runTool(personalLoanTool, { principal: maxLoan, ...terms }).outputs.instalment).toBe(
          maxInstalment,
        );
      },
    ),
    { seed: 1 },
  );
});

test('totals debts above the limit as a positive amount', () => {
  const inputs = {
    netIncome: '5000',
    monthlyDebtPayment: '2300',
    annualRate: '28',
    monthCount: '12',
  };
  expect(presentTool(loanAffordabilityTool, inputs).sections[0].total).toMatchObject({
    label: 'Over your limit',
    value: 'K300.00',
  });
});
