import { runTool } from '../../../test-support/run-tool';
import { studentLoanTool } from './student-loan';

test('calculates the reference example', () => {
  const inputs = { principal: '50000' };
  expect(runTool(studentLoanTool, inputs).outputs).toMatchObject({
    instalment: '660.75',
    totalInterest: '29290.79',
    totalRepayment: '79290.79',
  });
});

test("notes a term over HELSB's longest", () => {
  expect(runTool(studentLoanTool, { principal: '50000', monthCount: '121' }).notes[0]).toBe(
    "HELSB's longest term is 120 months.",
  );
});
