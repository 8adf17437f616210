import { evaluateTool } from '../../calculators/engine/evaluate-tool';
import { findTool } from '../../calculators/registry';
import { BUNDLED_PACK } from '../../rate-pack/bundled-pack';
import { createFormFeedback } from './form-feedback';

const environment = { pack: BUNDLED_PACK, today: '2027-01-11' };

function getFeedback(toolId, inputs, focusedKey?) {
  const evaluation = evaluateTool(findTool(toolId), inputs, environment);
  return createFormFeedback({ evaluation, inputs, environment, focusedKey, blurredFields: {} });
}

test('no keystroke on the way to 1,250,000 shows an error', () => {
  const text = '1,250,000';
  const errors = [...text].flatMap((_character, index) => {
    const inputs = { grossPay: text.slice(0, index + 1) };
    return Object.values(getFeedback('paye', inputs, 'grossPay').fieldErrors);
  });

  expect(errors).toEqual([]);
});

test.each(['.', '1 2', '1,250,0', 'K'])('%p is half typed while it has focus', (grossPay) => {
  expect(getFeedback('paye', { grossPay }, 'grossPay')).toEqual({
    fieldErrors: {},
    status: { kind: 'incomplete', message: 'Finish typing to see the result' },
  });
});

test.each([
  ['1.2.3', 'Use only one decimal point'],
  ['1e5', 'Use digits only'],
  ['12,34,5', 'A comma or space is in the wrong place'],
  ['-5', 'Cannot be negative'],
  ['12.345', 'Use at most 2 decimal places'],
  ['1000000001', 'Cannot be more than K1,000,000,000.00'],
])('%p is an error at once, since no further digit can fix it', (grossPay, message) => {
  expect(getFeedback('paye', { grossPay }, 'grossPay').fieldErrors).toEqual({ grossPay: message });
});

test('a focused number that is still too small is explained in the card, not in red', () => {
  const inputs = { principal: '0', annualRate: '28', monthCount: '60' };

  expect(getFeedback('personal-loan', inputs, 'principal')).toEqual({
    fieldErrors: {},
    status: { kind: 'incomplete', message: 'Must be more than 0' },
  });
});

test('a conflict between fields turns red only when the focus leaves', () => {
  const inputs = { principal: '10000', monthCount: '12', instalment: '11' };

  expect(getFeedback('loan-rate', inputs, 'instalment').fieldErrors).toEqual({});
  expect(getFeedback('loan-rate', inputs).fieldErrors).toHaveProperty('instalment');
});

test("one field's error stays while another is half typed", () => {
  const inputs = { principal: '1,250,0', annualRate: '28', monthCount: '400' };

  const { fieldErrors } = getFeedback('personal-loan', inputs, 'principal');

  expect(Object.keys(fieldErrors)).toEqual(['monthCount']);
});

test('a partly filled form lists what it still needs', () => {
  const { fieldErrors, status } = getFeedback('personal-loan', { principal: '5000' });

  expect(fieldErrors).toEqual({});
  expect(status.detail).toBe('Still needed: Interest a year, Term');
});

test('a fee that the pack lacks is guidance, not an error', () => {
  const inputs = { provider: 'airtel', transactionType: 'other-network', amount: '750' };

  expect(getFeedback('mobile-money', inputs)).toEqual({
    fieldErrors: {},
    blockingKey: 'operatorFee',
    status: { kind: 'guidance', message: expect.stringContaining('We do not have this fee') },
  });
});

test('an error that belongs to no field shows in the card', () => {
  const inputs = { principal: '1000000000', annualRate: '1000', monthCount: '360' };

  expect(getFeedback('compound-interest', inputs)).toEqual({
    fieldErrors: {},
    status: { kind: 'refused', message: expect.stringContaining('too large') },
  });
});
