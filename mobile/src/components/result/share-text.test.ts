import { SAMPLE_INPUTS } from '../../../test-support/sample-inputs';
import { evaluateTool } from '../../calculators/engine/evaluate-tool';
import { presentResult } from '../../calculators/engine/present-result';
import { findTool } from '../../calculators/registry';
import { BUNDLED_PACK } from '../../rate-pack/bundled-pack';
import { createShareText } from './share-text';

function shareSample(toolId, label?) {
  const environment = { pack: BUNDLED_PACK, today: '2027-01-11' };
  const view = presentResult(evaluateTool(findTool(toolId), SAMPLE_INPUTS[toolId], environment));
  return createShareText({ title: 'Title', label, view, packDate: '2027-01-01' });
}

test('the text has the outputs, the inputs, the working, the pack date and the disclaimer', () => {
  expect(shareSample('vat').split('\n')).toEqual([
    'Title',
    '',
    'VAT at 16.5%: K165.00',
    'Net, before VAT: K1,000.00',
    'Total with VAT: K1,165.00',
    '',
    'Based on',
    'Amount: K1,165.00',
    'This amount: Includes VAT',
    'Invoice date: 11 Jan 2027',
    '',
    'Net, before VAT: K1,000.00 (K1,165 ÷ 1.165)',
    'VAT at 16.5%: K165.00 (K1,165 − K1,000)',
    'Total with VAT: K1,165.00',
    '',
    'Calculated with Ngwee. Rates as of 2027-01-01.',
    'An estimate for general guidance. Confirm with the relevant authority. Ngwee is independent, not official.',
  ]);
});

test('a tax band is an equation', () => {
  expect(shareSample('paye').split('\n')).toContain('K3,000 × 39.5% = K1,185.00');
});

test('a note is included', () => {
  expect(shareSample('paye')).toContain('Uses the NAPSA ceiling');
});

test('a comparison lists every bar', () => {
  expect(shareSample('mobile-money-comparison')).toContain(
    'MTN MoMo: K30.00\nAirtel Money: K35.00\nZamtel: K35.00',
  );
});

test('a label that is a question takes no colon', () => {
  expect(shareSample('withholding-tax')).toContain('Who is being paid? Resident');
});

test('a label with a colon is followed by a comma', () => {
  expect(shareSample('mobile-money-comparison')).toContain('Cheapest: MTN MoMo, K30.00');
});

test('the label of a saved result comes first', () => {
  expect(shareSample('paye', 'March payslip')).toMatch(/^March payslip\nTitle\n/);
});
