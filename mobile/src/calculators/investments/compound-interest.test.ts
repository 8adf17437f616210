import { presentTool, runTool } from '../../../test-support/run-tool';
import { compoundInterestTool } from './compound-interest';

const PLAN = { principal: '100', monthlyDeposit: '100', annualRate: '5', monthCount: '120' };

test('grows the principal and month-end deposits', () => {
  expect(runTool(compoundInterestTool, PLAN).outputs).toEqual({
    futureValue: '15692.93',
    totalDeposits: '12100.00',
    interest: '3592.93',
  });
});

test.each([
  ['monthly', '12', '1126.83'],
  ['quarterly', '12', '1125.51'],
  ['annually', '12', '1120.00'],
  ['annually', '6', '1058.30'],
])('compounds %s for %s months', (compounding, monthCount, expected) => {
  expect(
    runTool(compoundInterestTool, { principal: '1000', annualRate: '12', compounding, monthCount })
      .outputs.futureValue,
  ).toBe(expected);
});

test.each([
  [{ principal: '0.60', monthCount: '1' }, '0.61'],
  [{ principal: '100.05', monthCount: '12', compounding: 'annually' }, '110.06'],
  [{ principal: '100.20', monthCount: '3', compounding: 'quarterly' }, '102.71'],
])('rounds the exact half ngwee of %j up', (inputs, expected) => {
  expect(runTool(compoundInterestTool, { ...inputs, annualRate: '10' }).outputs.futureValue).toBe(
    expected,
  );
});

test('returns the deposits at a rate of 0', () => {
  expect(runTool(compoundInterestTool, { ...PLAN, annualRate: '0' }).outputs).toMatchObject({
    futureValue: '12100.00',
    interest: '0.00',
  });
});

test('charts each year and a final part year', () => {
  const { chart } = presentTool(compoundInterestTool, {
    principal: '1000',
    annualRate: '21',
    monthCount: '30',
    compounding: 'annually',
  });
  expect(chart.columns.map(({ label, amounts }) => [label, amounts[1].text])).toEqual([
    ['Year 1', 'K210.00'],
    ['Year 2', 'K464.10'],
    ['Month 30', 'K610.51'],
  ]);
});

test('refuses a result that is too large to show', () => {
  expect(runTool(compoundInterestTool, { ...PLAN, annualRate: '1000' }).errors.result).toContain(
    'too large',
  );
});
