import { presentTool, runTool } from '../../../test-support/run-tool';
import { payeTool } from './paye';

test.each([
  [
    { grossPay: '40000' },
    { paye: '12501.00', napsa: '1861.80', nhima: '400.00', takeHomePay: '25237.20' },
  ],
  [
    { grossPay: '15000', basicPay: '10000' },
    { paye: '3176.00', napsa: '750.00', nhima: '100.00', takeHomePay: '10974.00' },
  ],
  [
    { grossPay: '50000', payDate: '2026-12-31' },
    { paye: '16126.00', takeHomePay: '31512.20' },
  ],
  [{ grossPay: '50000' }, { paye: '16451.00' }],
  [{ grossPay: '4000' }, { takeHomePay: '3760.00', paye: '0.00', napsa: '200.00', nhima: '40.00' }],
  [
    { grossPay: '22050.50' },
    { takeHomePay: '14942.77', paye: '5784.69', napsa: '1102.53', nhima: '220.51' },
  ],
  [
    { grossPay: '1000000000' },
    { takeHomePay: '595001437.20', paye: '394996701.00', napsa: '1861.80', nhima: '10000000.00' },
  ],
])('calculates %j', (inputs, expected) => {
  expect(runTool(payeTool, inputs).outputs).toMatchObject(expected);
});

test('shows the top band of K40,000 as K3,000 × 39.5% = K1,185.00', () => {
  expect(presentTool(payeTool, { grossPay: '40000' }).sections[0].lines.at(-1)).toMatchObject({
    label: 'K3,000 × 39.5%',
    value: 'K1,185.00',
    isEquation: true,
  });
});

test.each([
  ['5100', '0.00'],
  ['5101', '0.20'],
  ['7100', '400.00'],
  ['7101', '400.30'],
  ['9200', '1030.00'],
  ['9201', '1030.37'],
  ['37000', '11316.00'],
  ['37001', '11316.40'],
])('taxes a gross of %s, at a band edge, as %s', (grossPay, expected) => {
  expect(runTool(payeTool, { grossPay }).outputs.paye).toBe(expected);
});

test.each([
  ['2026-12-31', '16126.00'],
  ['2027-01-01', '16451.00'],
])('uses the bands in force on %s', (payDate, expected) => {
  expect(runTool(payeTool, { grossPay: '50000', payDate }).outputs.paye).toBe(expected);
});

test('refuses a pay date before the first bands', () => {
  expect(runTool(payeTool, { grossPay: '9000', payDate: '2023-12-31' }).errors.payDate).toMatch(
    /no figures before 1 Jan 2024/,
  );
});

test('leaves out NAPSA and NHIMA on request', () => {
  expect(runTool(payeTool, { grossPay: '10000', includeContributions: false }).outputs).toEqual({
    takeHomePay: '8674.00',
    paye: '1326.00',
    napsa: '0.00',
    nhima: '0.00',
  });
});

test('takes other deductions after tax', () => {
  expect(runTool(payeTool, { grossPay: '10000', otherDeductions: '1000' }).outputs).toMatchObject({
    takeHomePay: '7074.00',
    paye: '1326.00',
  });
});

test('refuses basic pay above gross pay', () => {
  expect(runTool(payeTool, { grossPay: '5000', basicPay: '5000.01' }).errors).toEqual({
    basicPay: 'Basic pay cannot be more than gross pay',
  });
});

test('refuses other deductions above the pay that is left', () => {
  expect(
    runTool(payeTool, { grossPay: '4000', otherDeductions: '3760.01' }).errors.otherDeductions,
  ).toMatch('K3,760.00');
});

test.each([
  ['37236', false],
  ['37236.01', true],
])('notes the expired NAPSA ceiling at a gross of %s: %s', (grossPay, expected) => {
  expect(runTool(payeTool, { grossPay }).notes.some((note) => note.includes('NAPSA ceiling'))).toBe(
    expected,
  );
});

test('keeps take-home pay stable over a ladder of salaries', () => {
  const ladder = [1500, 3000, 5100, 6000, 8000, 10000, 15000, 25000, 37000, 50000, 100000];
  const rows = ladder.map(
    (grossPay) =>
      `${grossPay}: ${Object.values(runTool(payeTool, { grossPay: String(grossPay) }).outputs).join(' ')}`,
  );
  expect(rows).toMatchSnapshot();
});
