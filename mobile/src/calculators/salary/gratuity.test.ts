import { runTool } from '../../../test-support/run-tool';
import { gratuityTool } from './gratuity';

test('calculates the reference example', () => {
  const inputs = { basicPay: '8000', monthCount: '24' };
  expect(runTool(gratuityTool, inputs).outputs).toMatchObject({ gratuity: '48000.00' });
});

test('notes a rate under the legal minimum', () => {
  expect(
    runTool(gratuityTool, { basicPay: '8000', monthCount: '24', gratuityRate: '20' }).notes[0],
  ).toBe('The legal minimum is 25% of basic pay, which comes to K48,000.00.');
});
