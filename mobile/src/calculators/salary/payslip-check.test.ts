import { presentTool, runTool } from '../../../test-support/run-tool';
import { payslipCheckTool } from './payslip-check';

test('calculates the reference example', () => {
  const inputs = {
    grossPay: '10000',
    basicPay: '10000',
    statedPaye: '1141',
    statedNapsa: '500',
    statedNhima: '100',
  };
  expect(runTool(payslipCheckTool, inputs).outputs).toMatchObject({
    mismatchCount: '1',
    payeDifference: '-185.00',
    napsaDifference: '0.00',
    nhimaDifference: '0.00',
  });
});

const CORRECT_PAYSLIP = {
  grossPay: '50000',
  basicPay: '30000',
  statedPaye: '16451',
  statedNapsa: '1861.80',
  statedNhima: '300',
};

test('says that a correct payslip matches', () => {
  expect(presentTool(payslipCheckTool, CORRECT_PAYSLIP).headline.value).toBe('All lines match');
});

test.each([
  ['300.05', '0'],
  ['300.06', '1'],
])('counts a stated NHIMA of %s as %s mismatches', (statedNhima, expected) => {
  expect(runTool(payslipCheckTool, { ...CORRECT_PAYSLIP, statedNhima }).outputs.mismatchCount).toBe(
    expected,
  );
});

test.each([
  [{ statedPaye: '15715.59' }, 'after NAPSA was taken off'],
  [{ statedPaye: '16126' }, 'earlier tax bands of 1 Jan 2024'],
  [{ statedPaye: '100' }, 'year-to-date tables'],
  [{ statedNapsa: '1708.20' }, '2025 ceiling of K34,164'],
  [{ statedNapsa: '1490.80' }, '2024 ceiling of K29,816'],
  [{ statedNapsa: '2000' }, 'a ceiling newer than'],
  [{ statedNapsa: '1500' }, 'basic pay alone'],
  [{ statedNhima: '500' }, 'worked out on gross pay'],
])('names the likely cause of %j', (change, expected) => {
  expect(runTool(payslipCheckTool, { ...CORRECT_PAYSLIP, ...change }).notes).toContainEqual(
    expect.stringContaining(expected),
  );
});

test('does not suggest a newer ceiling for a year whose successor is in the pack', () => {
  const inputs = { ...CORRECT_PAYSLIP, payDate: '2025-06-30', statedPaye: '16126' };
  expect(runTool(payslipCheckTool, inputs).notes).toEqual([
    expect.stringContaining('K34,164 that applied on this pay date'),
  ]);
});

test('shows each mismatch as a positive amount, then the lines that match', () => {
  const { sections } = presentTool(payslipCheckTool, { ...CORRECT_PAYSLIP, statedNhima: '250' });
  expect(sections.slice(0, 2)).toMatchObject([
    { title: 'NHIMA', total: { label: 'Too little deducted', value: 'K50.00' } },
    { title: 'These lines match', lines: [{ label: 'PAYE' }, { label: 'NAPSA' }] },
  ]);
});

test.each([
  ['300', false],
  ['500', true],
])('for a stated NHIMA of %s, sets isWarning to %s', (statedNhima, expected) => {
  const { headline } = presentTool(payslipCheckTool, { ...CORRECT_PAYSLIP, statedNhima });
  expect(headline.isWarning).toBe(expected);
});
