import { runTool } from '../../../test-support/run-tool';
import { simpleInterestTool } from './simple-interest';

test.each([
  [
    { principal: '5000', annualRate: '12.5', monthCount: '7' },
    { interest: '364.58', total: '5364.58' },
  ],
  [
    { principal: '5000', annualRate: '0', monthCount: '7' },
    { interest: '0.00', total: '5000.00' },
  ],
  [
    { principal: '0.60', annualRate: '10', monthCount: '1' },
    { interest: '0.01', total: '0.61' },
  ],
])('calculates %j', (inputs, expected) => {
  expect(runTool(simpleInterestTool, inputs).outputs).toEqual(expected);
});
