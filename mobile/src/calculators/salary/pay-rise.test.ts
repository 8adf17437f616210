import { runTool } from '../../../test-support/run-tool';
import { payRiseTool } from './pay-rise';

test('calculates the reference example', () => {
  const inputs = { grossPay: '9000', increase: '2000', increaseType: 'bonus' };
  expect(runTool(payRiseTool, inputs).outputs).toMatchObject({
    takeHomeIncrease: '1174.00',
    payeIncrease: '726.00',
  });
});

test('charges NHIMA on a salary increase', () => {
  expect(
    runTool(payRiseTool, { grossPay: '9000', increase: '2000' }).outputs.takeHomeIncrease,
  ).toBe('1154.00');
});
