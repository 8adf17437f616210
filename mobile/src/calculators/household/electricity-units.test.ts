import fc from 'fast-check';

import { createNewerPack, getRow } from '../../../test-support/pack-fixtures';
import { presentTool, runTool } from '../../../test-support/run-tool';
import { electricityCostTool } from './electricity-cost';
import { CUSTOMER_CATEGORIES } from './electricity-tariff';
import { electricityUnitsTool } from './electricity-units';

test.each([
  [{ amount: '200' }, { units: '213.09', energyCharge: '166.67', excise: '5.00', vat: '28.33' }],
  [
    { amount: '500', purchasedUnits: '250' },
    { units: '165.56', energyCharge: '416.68', excise: '12.50', vat: '70.82' },
  ],
  [
    { amount: '500', purchasedAmount: '500' },
    { units: '145.74', energyCharge: '416.68', excise: '12.50', vat: '70.82' },
  ],
  [{ amount: '0' }, { units: '0.00', energyCharge: '0.00', excise: '0.00', vat: '0.00' }],
])('spends %j', (inputs, expected) => {
  expect(runTool(electricityUnitsTool, inputs).outputs).toEqual({
    ...expected,
    fixedCharge: '0.00',
  });
});

test('lists each tier that the purchase reaches', () => {
  const { sections } = presentTool(electricityUnitsTool, { amount: '500', purchasedUnits: '250' });
  expect(sections[0].lines.map(({ label, value, working }) => [label, value, working])).toEqual([
    ['150.00 kWh × K2.42', 'K363.00', undefined],
    ['15.56 kWh × K3.45', 'K53.68', undefined],
    ['Excise at 3%', 'K12.50', 'K429.18 − (K429.18 ÷ 1.03)'],
    ['VAT at 16.5%', 'K70.82', 'K500 − (K500 ÷ 1.165)'],
  ]);
});

test.each([
  ['2026-12-31', '68.97'],
  ['2027-01-01', '70.82'],
])('takes out the VAT in force on %s', (today, expected) => {
  expect(runTool(electricityUnitsTool, { amount: '500' }, { today }).outputs.vat).toBe(expected);
});

test('notes the first purchase only while earlier purchases are empty', () => {
  expect(runTool(electricityUnitsTool, { amount: '200' }).notes.join()).toContain('first purchase');
  expect(
    runTool(electricityUnitsTool, { amount: '200', purchasedUnits: '0' }).notes.join(),
  ).not.toContain('first purchase');
});

test('shows what the same money buys on the 1st', () => {
  expect(
    presentTool(electricityUnitsTool, { amount: '200', purchasedUnits: '400' }).highlights,
  ).toContainEqual({ label: 'If bought on the 1st', value: '213.09 kWh' });
});

test('refuses earlier purchases in both units and kwacha', () => {
  expect(
    runTool(electricityUnitsTool, { amount: '200', purchasedUnits: '50', purchasedAmount: '100' })
      .errors,
  ).toEqual({
    purchasedAmount: 'Enter what you already bought in units or in kwacha, not both',
  });
});

describe('with a fixed charge in the pack', () => {
  const pack = createNewerPack((draft) => {
    getRow(draft, 'electricity-residential-fixed-charge').fixed = 31.67;
  });

  test('takes it from the first purchase, after the taxes', () => {
    expect(runTool(electricityUnitsTool, { amount: '200' }, { pack }).outputs).toMatchObject({
      units: '200.00',
      energyCharge: '135.00',
      fixedCharge: '31.67',
    });
  });

  test('does not take it again in the same month', () => {
    expect(
      runTool(electricityUnitsTool, { amount: '200', purchasedAmount: '200' }, { pack }).outputs
        .fixedCharge,
    ).toBe('0.00');
  });

  test('includes it in the cost of the same units', () => {
    expect(runTool(electricityCostTool, { units: '200' }, { pack }).outputs.totalCost).toBe(
      '200.00',
    );
  });

  test('refuses an amount that does not cover it', () => {
    expect(runTool(electricityUnitsTool, { amount: '20' }, { pack }).errors.amount).toContain(
      'K31.67',
    );
  });
});

test('the cost of some units buys those units', () => {
  const kwhArbitrary = fc.integer({ min: 0, max: 80_000 }).map((count) => (count / 100).toFixed(2));
  fc.assert(
    fc.property(
      fc.constantFrom(...CUSTOMER_CATEGORIES),
      kwhArbitrary,
      kwhArbitrary,
      (category, units, purchasedUnits) => {
        const cost = runTool(electricityCostTool, { category, units, purchasedUnits }).outputs;
        const purchase = runTool(electricityUnitsTool, {
          category,
          purchasedUnits,
          amount: cost.totalCost,
        }).outputs;
        expect(purchase.energyCharge).toBe(cost.energyCharge);
        // Half a ngwee of rounding is 0.015 kWh in the cheapest tier.
        expect(Math.abs(Number(purchase.units) - Number(units))).toBeLessThan(0.025);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
