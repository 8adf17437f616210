import fc from 'fast-check';

import { createNewerPack, getRow } from '../../../test-support/pack-fixtures';
import { presentTool, runTool } from '../../../test-support/run-tool';
import { NGWEE } from '../../formatting/decimal';
import { vatTool } from './vat';

test.each([
  [
    { amount: '1,165', mode: 'inclusive' },
    { vat: '165.00', net: '1000.00', gross: '1165.00' },
  ],
  [
    { amount: '500', mode: 'inclusive' },
    { vat: '70.82', net: '429.18', gross: '500.00' },
  ],
  [{ amount: '3' }, { vat: '0.50', net: '3.00', gross: '3.50' }],
])('splits %j', (inputs, expected) => {
  expect(runTool(vatTool, inputs).outputs).toEqual(expected);
});

test.each([
  ['2026-12-31', { net: '500.00', vat: '80.00' }],
  ['2027-01-01', { net: '497.85', vat: '82.15' }],
])('uses the rate in force on %s', (invoiceDate, expected) => {
  const { outputs } = runTool(vatTool, { amount: '580', mode: 'inclusive', invoiceDate });
  expect(outputs).toMatchObject(expected);
});

test('refuses an invoice date before the first known rate', () => {
  expect(runTool(vatTool, { amount: '100', invoiceDate: '2008-01-24' }).errors).toEqual({
    invoiceDate: 'We have no figures before 25 Jan 2008 for: VAT rate',
  });
});

test('takes the rate of its result and its label from the pack', () => {
  const pack = createNewerPack((newerPack) => {
    getRow(newerPack, 'vat').rate = 0.2;
  });
  expect(presentTool(vatTool, { amount: '100' }, { pack }).headline).toEqual({
    label: 'VAT at 20%',
    value: 'K20.00',
  });
});

test('round-trips from net to gross and back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 2_000_000_000 }), (ngwee) => {
      const { net, gross } = runTool(vatTool, { amount: NGWEE.times(ngwee).toFixed() }).outputs;
      expect(runTool(vatTool, { amount: gross, mode: 'inclusive' }).outputs.net).toBe(net);
    }),
    { seed: 1 },
  );
});
