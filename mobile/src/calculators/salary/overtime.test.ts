import { presentTool, runTool } from '../../../test-support/run-tool';
import { overtimeTool } from './overtime';

test('calculates the reference example', () => {
  const inputs = { basicPay: '1487', overtimeHours: '10', workerType: 'guard' };
  expect(runTool(overtimeTool, inputs).outputs).toMatchObject({ overtimePay: '92.94' });
});

test('multiplies the hourly pay before it is rounded', () => {
  expect(
    runTool(overtimeTool, { basicPay: '5000', overtimeHours: '100', holidayHours: '10' }).outputs,
  ).toEqual({
    totalPay: '4086.54',
    hourlyPay: '24.04',
    overtimePay: '3605.77',
    holidayPay: '480.77',
  });
});

test('shows what is left after PAYE and NAPSA', () => {
  expect(
    presentTool(overtimeTool, { basicPay: '10400', holidayHours: '10' }).highlights[0].value,
  ).toBe('K580.00');
});
