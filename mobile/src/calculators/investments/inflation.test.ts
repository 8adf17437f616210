import { createNewerPack } from '../../../test-support/pack-fixtures';
import { presentTool, runTool } from '../../../test-support/run-tool';
import { inflationTool } from './inflation';

const FUTURE = { mode: 'future', amount: '1000', yearCount: '2' };

test.each([
  ['2010', '5091.25', '409.13'],
  ['2015', '3199.71', '219.97'],
  ['2025', '1040.45', '4.04'],
])(
  'brings K1,000 of December %s up to the latest index',
  (fromYear, equivalentAmount, cumulativeRate) => {
    expect(runTool(inflationTool, { amount: '1000', fromYear }).outputs).toEqual({
      equivalentAmount,
      cumulativeRate,
    });
  },
);

test.each(['2009', '2026'])('refuses %s, which has no December index', (fromYear) => {
  expect(runTool(inflationTool, { amount: '1000', fromYear }).errors).toEqual({
    fromYear: `We have no prices for December ${fromYear}`,
  });
});

test('notes the rebasing only for a year before it', () => {
  expect(runTool(inflationTool, { amount: '1000', fromYear: '2012' }).notes).toEqual([
    expect.stringContaining('three zeros'),
  ]);
  expect(runTool(inflationTool, { amount: '1000', fromYear: '2013' }).notes).toEqual([]);
});

test.each([
  [undefined, '1132.10', '13.21'],
  ['10', '1210.00', '21.00'],
  ['0', '1000.00', '0.00'],
])(
  'projects an amount with inflationRate %s',
  (inflationRate, equivalentAmount, cumulativeRate) => {
    expect(runTool(inflationTool, { ...FUTURE, inflationRate }).outputs).toEqual({
      equivalentAmount,
      cumulativeRate,
    });
  },
);

test('takes the latest index and its month from the pack', () => {
  const pack = createNewerPack((draft) => {
    draft.indicators.push({
      indicator: 'consumer-price-index',
      period: '2026-12',
      value: 705.84,
      source: 'zamstats',
    });
  });
  expect(
    presentTool(inflationTool, { amount: '1000', fromYear: '2015' }, { pack }).headline,
  ).toMatchObject({ label: 'Same value in December 2026', value: 'K4,000.00' });
});

test('looks ahead over a lifetime', () => {
  const inputs = { mode: 'future', amount: '1000', yearCount: '70', inflationRate: '1' };
  expect(runTool(inflationTool, inputs).outputs.equivalentAmount).toBe('2006.76');
});
