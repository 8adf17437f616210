import fc from 'fast-check';

import { presentTool, runTool } from '../../../test-support/run-tool';
import { loanRateTool } from './loan-rate';
import { personalLoanTool } from './personal-loan';

test('calculates the reference example', () => {
  const inputs = { principal: '1000', instalment: '400', monthCount: '6' };
  expect(runTool(loanRateTool, inputs).outputs).toMatchObject({
    annualPercentageRate: '391.94',
    totalCost: '1400.00',
  });
});

test('shows the monthly rate', () => {
  expect(
    presentTool(loanRateTool, { principal: '1000', instalment: '400', monthCount: '6' }).headline
      .caption,
  ).toMatch('32.66% a month');
});

test('gives 0% when the payments equal the principal', () => {
  expect(
    runTool(loanRateTool, { principal: '1200', instalment: '100', monthCount: '12' }).outputs
      .annualPercentageRate,
  ).toBe('0.00');
});

test('refuses payments that total less than the principal', () => {
  expect(
    runTool(loanRateTool, { principal: '1200', instalment: '99', monthCount: '12' }).errors
      .instalment,
  ).toMatch('K1,188.00');
});

test('round-trips with the personal loan tool', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 300 }),
      fc.integer({ min: 1, max: 360 }),
      (annualRate, months) => {
        const loan = { principal: '1000000', monthCount: String(months) };
        const { instalment } = runTool(personalLoanTool, {
          ...loan,
          annualRate: String(annualRate),
        }).outputs;
        expect(runTool(loanRateTool, { ...loan, instalment }).outputs.annualPercentageRate).toBe(
          annualRate.toFixed(2),
        );
      },
    ),
    { seed: 1 },
  );
});
