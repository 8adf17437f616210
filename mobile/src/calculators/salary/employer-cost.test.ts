import { runTool } from '../../../test-support/run-tool';
import { employerCostTool } from './employer-cost';

test('calculates the reference example', () => {
  const inputs = { grossPay: '12000', basicPay: '10000' };
  expect(runTool(employerCostTool, inputs).outputs).toMatchObject({
    totalCost: '12760.00',
    skillsLevy: '60.00',
  });
});

test('leaves out the skills levy on request', () => {
  expect(
    runTool(employerCostTool, { grossPay: '12000', includeSkillsLevy: false }).outputs,
  ).toMatchObject({ totalCost: '12720.00', skillsLevy: '0.00' });
});

test('refuses basic pay above gross pay', () => {
  expect(runTool(employerCostTool, { grossPay: '100', basicPay: '101' }).errors).toHaveProperty(
    'basicPay',
  );
});
