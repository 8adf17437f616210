import { BUNDLED_PACK } from '../../mobile/src/rate-pack/bundled-pack';
import { answerRequest } from './answer-request';

function answer(request) {
  return answerRequest(JSON.stringify({ date: '2027-01-11', ...request }), BUNDLED_PACK);
}

test('returns outputs as plain decimal strings', () => {
  expect(answer({ tool: 'vat', inputs: { amount: '1,165', mode: 'inclusive' } })).toEqual({
    outputs: { vat: '165.00', net: '1000.00', gross: '1165.00' },
    notes: [],
  });
});

test('returns validation messages under errors', () => {
  const inputs = { principal: '', annualRate: '0', monthCount: '12' };
  expect(answer({ tool: 'personal-loan', inputs })).toEqual({ errors: { principal: 'Required' } });
});

test('passes the date to the tool unchanged', () => {
  const { outputs } = answer({ tool: 'vat', date: '2026-06-30', inputs: { amount: '100' } });
  expect(outputs.vat).toBe('16.00');
});

test.each([
  ['tool', { tool: 'lottery' }],
  ['date', { tool: 'vat', date: '2027-02-30' }],
  ['amout', { tool: 'vat', inputs: { amout: '1' } }],
  ['inputs.amount', { tool: 'vat', inputs: { amount: null } }],
])('names a bad %s', (expectedKey, request) => {
  expect(Object.keys(answer(request).errors)).toEqual([expectedKey]);
});

test('reports a line that is not JSON', () => {
  expect(answerRequest('vat 100', BUNDLED_PACK).errors.request).toMatch(/Invalid JSON/);
});
