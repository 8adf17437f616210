import { runTool } from '../../../test-support/run-tool';
import { nhimaTool } from './nhima';

test('calculates the reference example', () => {
  const inputs = { basicPay: '1487' };
  expect(runTool(nhimaTool, inputs).outputs).toMatchObject({
    employeeContribution: '14.87',
    totalContribution: '29.74',
  });
});

test('has no employer share for the self-employed', () => {
  expect(runTool(nhimaTool, { basicPay: '5000', memberType: 'self-employed' }).outputs).toEqual({
    employeeContribution: '50.00',
    employerContribution: '0.00',
    totalContribution: '50.00',
  });
});
