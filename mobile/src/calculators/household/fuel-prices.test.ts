import fc from 'fast-check';

import { presentTool, runTool } from '../../../test-support/run-tool';
import { addDaysToDate } from '../../formatting/dates';
import { BUNDLED_PACK } from '../../rate-pack/bundled-pack';
import { listRevisions } from '../../rate-pack/revisions';
import { fuelPricesTool } from './fuel-prices';

test('converts an amount to litres', () => {
  expect(runTool(fuelPricesTool, { fuelType: 'diesel', amount: '500' }).outputs).toEqual({
    litres: '14.13',
    cost: '500.00',
    pricePerLitre: '35.38',
  });
});

test('leads with the cost when litres are typed', () => {
  expect(presentTool(fuelPricesTool, { mode: 'litres', litres: '45.5' }).headline).toMatchObject({
    label: 'You pay',
    value: 'K1,575.67',
  });
});

test.each([
  ['diesel', 'Down K2.80 a litre since the review of 1 Dec 2026'],
  ['petrol', 'No change since the review of 1 Dec 2026'],
])('states the change in the %s price', (fuelType, expected) => {
  expect(presentTool(fuelPricesTool, { fuelType, amount: '500' }).headline.caption).toBe(expected);
});

test('changes the price on the day of each review', () => {
  const getPrice = (today) =>
    Number(runTool(fuelPricesTool, { amount: '1' }, { today }).outputs.pricePerLitre);
  const reviews = listRevisions(BUNDLED_PACK.tables['fuel-prices']);
  const prices = reviews.map(({ rows }) => rows.find(({ key }) => key === 'petrol').rate);
  expect(reviews.map(({ asOf }) => getPrice(asOf))).toEqual(prices);
  expect(reviews.slice(1).map(({ asOf }) => getPrice(addDaysToDate(asOf, -1)))).toEqual(
    prices.slice(0, -1),
  );
});

test('charts no review after today', () => {
  const { chart } = presentTool(fuelPricesTool, { amount: '500' }, { today: '2024-03-15' });
  expect(chart.points.map(({ date }) => date)).toEqual(['2024-01-01', '2024-02-01', '2024-03-01']);
});

test('charts jet fuel only since the last review that did not price it', () => {
  const { chart } = presentTool(fuelPricesTool, { fuelType: 'jet-a1', amount: '500' });
  expect(chart.points[0].date).toBe('2026-08-01');
});

test('the cost of some litres buys those litres', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('petrol', 'diesel', 'kerosene', 'jet-a1'),
      fc.integer({ min: 0, max: 10_000_000 }),
      (fuelType, centilitres) => {
        const litres = (centilitres / 100).toFixed(2);
        const { cost } = runTool(fuelPricesTool, { fuelType, mode: 'litres', litres }).outputs;
        expect(runTool(fuelPricesTool, { fuelType, amount: cost }).outputs.litres).toBe(litres);
      },
    ),
    { seed: 1 },
  );
});
