import { runTool } from '../../../test-support/run-tool';
import { leaveDaysTool } from './leave-days';

test('calculates the reference example', () => {
  const inputs = { monthsWorked: '7', daysTaken: '5', fullPay: '6500' };
  expect(runTool(leaveDaysTool, inputs).outputs).toMatchObject({
    remainingDays: '9',
    leavePay: '2250.00',
  });
});

test('refuses more days taken than days worked', () => {
  expect(runTool(leaveDaysTool, { monthsWorked: '1', daysTaken: '27' }).errors).toEqual({
    daysTaken: 'Cannot be more than the 26 days worked',
  });
});

test('pays nothing for overdrawn leave', () => {
  expect(
    runTool(leaveDaysTool, { monthsWorked: '1', daysTaken: '26', fullPay: '5000' }).outputs,
  ).toMatchObject({ remainingDays: '-24', leavePay: '0.00' });
});
