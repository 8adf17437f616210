import { presentTool, runTool } from '../../../test-support/run-tool';
import { napsaTool } from './napsa';

test('caps both shares at the ceiling', () => {
  expect(runTool(napsaTool, { grossPay: '60000' }, { today: '2026-06-30' }).outputs).toEqual({
    employeeContribution: '1861.80',
    employerContribution: '1861.80',
    totalContribution: '3723.60',
  });
});

test.each([
  ['2024-12-31', '1490.80'],
  ['2025-01-01', '1708.20'],
  ['2025-12-31', '1708.20'],
  ['2026-01-01', '1861.80'],
])('uses the ceiling in force on %s', (payDate, expected) => {
  expect(runTool(napsaTool, { grossPay: '60000', payDate }).outputs.employeeContribution).toBe(
    expected,
  );
});

test.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
])('notes an expired ceiling on %s: %s', (payDate, expected) => {
  expect(
    presentTool(napsaTool, { grossPay: '60000', payDate }).notes.some(
      ({ tone }) => tone === 'stale',
    ),
  ).toBe(expected);
});
