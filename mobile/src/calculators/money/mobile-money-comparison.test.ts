import { presentTool, runTool } from '../../../test-support/run-tool';
import { mobileMoneyComparisonTool } from './mobile-money-comparison';

test('calculates the reference example', () => {
  const inputs = { transactionType: 'withdraw', amount: '1500' };
  expect(runTool(mobileMoneyComparisonTool, inputs).outputs).toMatchObject({
    lowestCharges: '30.00',
    mtnCharges: '30.00',
    zamtelCharges: '35.00',
    airtelCharges: '35.00',
  });
});

test('shows a tie as a tie', () => {
  expect(
    presentTool(mobileMoneyComparisonTool, { transactionType: 'withdraw', amount: '100' }).headline,
  ).toEqual({
    label: 'A tie: Airtel Money and MTN MoMo',
    value: 'K2.50',
    caption: 'K0.50 less than Zamtel',
  });
});

test('lists a provider with no grid as not available', () => {
  expect(
    presentTool(mobileMoneyComparisonTool, {
      transactionType: 'other-network',
      amount: '100',
    }).chart.bars.at(-1),
  ).toEqual({
    label: 'Airtel Money',
    caption: 'Not available: we do not have this fee',
    isHighlighted: false,
  });
});

test('refuses an amount above every grid', () => {
  expect(runTool(mobileMoneyComparisonTool, { amount: '10001' }).errors).toEqual({
    amount: 'Above provider limit',
  });
});
