import { createNewerPack, getRow } from '../../../test-support/pack-fixtures';
import { presentTool, runTool } from '../../../test-support/run-tool';
import { electricityCostTool } from './electricity-cost';

test('adds excise to the energy charge, then VAT to both', () => {
  expect(runTool(electricityCostTool, { units: '450' }).outputs).toEqual({
    totalCost: '949.77',
    energyCharge: '791.50',
    excise: '23.75',
    vat: '134.52',
  });
});

test.each([
  ['residential', 100, '0.35', '1.00'],
  ['residential', 200, '1.00', '2.42'],
  ['residential', 400, '2.42', '3.45'],
  ['commercial', 100, '0.66', '1.35'],
  ['commercial', 300, '1.35', '2.19'],
  ['commercial', 500, '2.19', '3.16'],
  ['social', 100, '0.69', '1.04'],
  ['social', 300, '1.04', '1.11'],
  ['social', 500, '1.11', '1.25'],
])('changes the %s price after unit %d', (category, edge, expectedAtEdge, expectedAboveEdge) => {
  const getUnitPrice = (purchasedUnits) =>
    runTool(electricityCostTool, { category, units: '1', purchasedUnits: String(purchasedUnits) })
      .outputs.energyCharge;
  expect([getUnitPrice(edge - 1), getUnitPrice(edge)]).toEqual([expectedAtEdge, expectedAboveEdge]);
});

test.each([
  ['2026-10-31', []],
  ['2026-11-01', [expect.stringContaining('the latest we have')]],
])('notes whether the tariff has expired on %s', (today, expected) => {
  expect(
    runTool(electricityCostTool, { units: '50', purchasedUnits: '0' }, { today }).notes,
  ).toEqual(expected);
});

test('has no tariff before the first took effect', () => {
  expect(
    runTool(electricityCostTool, { units: '100' }, { today: '2025-10-31' }).errors.result,
  ).toContain('1 Nov 2025');
  expect(
    runTool(electricityCostTool, { units: '100' }, { today: '2025-11-01' }).outputs.totalCost,
  ).toBe('41.82');
});

test('takes the price and the excise rate from the pack', () => {
  const pack = createNewerPack((draft) => {
    getRow(draft, 'electricity-residential').rate = 0.5;
    getRow(draft, 'electricity-excise').rate = 0.05;
  });
  expect(
    presentTool(electricityCostTool, { units: '80' }, { pack }).sections[0].lines,
  ).toMatchObject([
    { label: '80.00 kWh × K0.50', value: 'K40.00' },
    { working: 'K40 × 5%', value: 'K2.00' },
    { working: 'K42 × 16.5%', value: 'K6.93' },
  ]);
});
