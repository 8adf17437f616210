import fc from 'fast-check';

import { presentTool, runTool } from '../../../test-support/run-tool';
import { compoundInterestTool } from './compound-interest';
import { savingsGoalTool } from './savings-goal';

test.each([
  [{ targetAmount: '50000', annualRate: '6', monthCount: '216' }, '129.09'],
  [{ targetAmount: '1000', monthCount: '3' }, '333.34'],
  [{ targetAmount: '241', annualRate: '10', monthCount: '2' }, '120.00'],
  [{ targetAmount: '1000', initialDeposit: '1000', monthCount: '3' }, '0.00'],
  [{ targetAmount: '121', initialDeposit: '120', annualRate: '10', monthCount: '1' }, '0.00'],
  [{ targetAmount: '1000', annualRate: '1000', monthCount: '360' }, '0.01'],
])('rounds the deposit for %j up', (inputs, monthlyDeposit) => {
  expect(runTool(savingsGoalTool, inputs).outputs).toEqual({
    monthlyDeposit,
    monthCount: inputs.monthCount,
  });
});

test.each([
  [{ targetAmount: '1000', annualRate: '0' }, '10'],
  [{ targetAmount: '1000.01' }, '11'],
  [{ targetAmount: '36000' }, '360'],
  [{ targetAmount: '201', annualRate: '12' }, '2'],
  [{ targetAmount: '201.01', annualRate: '12' }, '3'],
  [{ targetAmount: '1000', initialDeposit: '1000' }, '0'],
  [{ targetAmount: '2000', initialDeposit: '1000', annualRate: '12', monthlyDeposit: '0' }, '70'],
])('rounds the term for %j up', (inputs, expected) => {
  expect(
    runTool(savingsGoalTool, { solveFor: 'term', monthlyDeposit: '100', ...inputs }).outputs
      .monthCount,
  ).toBe(expected);
});

test.each(['100', '0'])(
  'names the lowest deposit when K%s a month is too slow',
  (monthlyDeposit) => {
    expect(
      runTool(savingsGoalTool, { solveFor: 'term', targetAmount: '36000.01', monthlyDeposit })
        .errors,
    ).toEqual({
      monthlyDeposit: 'That would take more than 360 months. Save at least K100.01 a month.',
    });
  },
);

test('leads with the term when solving for it', () => {
  expect(
    presentTool(savingsGoalTool, { solveFor: 'term', targetAmount: '2700', monthlyDeposit: '100' })
      .headline,
  ).toEqual({
    label: 'You reach your goal in',
    value: '27 months',
    caption: '2 years and 3 months',
  });
});

test('the deposit reaches the goal in compound interest, and a ngwee less does not', () => {
  const planArbitrary = fc.record({
    targetAmount: fc.integer({ min: 100_000, max: 5_000_000 }).map(String),
    annualRate: fc.integer({ min: 0, max: 200 }).map((tenths) => String(tenths / 10)),
    monthCount: fc.integer({ min: 1, max: 360 }).map(String),
  });
  fc.assert(
    fc.property(planArbitrary, (plan) => {
      const { monthlyDeposit } = runTool(savingsGoalTool, {
        ...plan,
        initialDeposit: '100',
      }).outputs;
      const getBalance = (deposit) =>
        Number(
          runTool(compoundInterestTool, { ...plan, principal: '100', monthlyDeposit: deposit })
            .outputs.futureValue,
        );
      expect(getBalance(monthlyDeposit)).toBeGreaterThanOrEqual(Number(plan.targetAmount));
      expect(getBalance((Number(monthlyDeposit) - 0.01).toFixed(2))).toBeLessThanOrEqual(
        Number(plan.targetAmount),
      );
    }),
    { seed: 1 },
  );
});
