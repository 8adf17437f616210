import fc from 'fast-check';

import { buildColumnPaths } from './column-geometry';
import { buildLinePaths, createTimeScale } from './line-geometry';
import { computeValueAxis, findNearestIndex, formatMoneyTick } from './scales';
import { computeTimeTicks } from './time-axis';

function listTickLabels(minimum: number, maximum: number) {
  const { ticks, decimalCount } = computeValueAxis(minimum, maximum);
  return ticks.map((tick) => formatMoneyTick(tick, decimalCount));
}

describe('value axis', () => {
  it.each([
    [3.19, 28.9, ['K0', 'K10', 'K20', 'K30']],
    [1.206, 1.2812, ['K1.20', 'K1.25', 'K1.30']],
    [0, 0, ['K0', 'K1']],
    [20, 20, ['K18', 'K19', 'K20', 'K21', 'K22']],
    [0, 1_400_000, ['K0', 'K500,000', 'K1m', 'K1.5m']],
  ])('labels %d to %d', (minimum, maximum, expected) => {
    expect(listTickLabels(minimum, maximum)).toEqual(expected);
  });

  it('covers any two amounts with two to five ticks', () => {
    const amount = fc.integer({ min: -1e6, max: 1e13 }).map((ngwee) => ngwee / 100);
    fc.assert(
      fc.property(amount, amount, (first, second) => {
        const [minimum, maximum] = [Math.min(first, second), Math.max(first, second)];
        const { domain, ticks } = computeValueAxis(minimum, maximum);
        const tolerance = (domain[1] - domain[0]) / 1000;
        expect([2, 3, 4, 5]).toContain(ticks.length);
        expect(domain[0]).toBeLessThanOrEqual(minimum + tolerance);
        expect(domain[1]).toBeGreaterThanOrEqual(maximum - tolerance);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('time axis', () => {
  it.each([
    ['2006-01-03', '2026-12-31', 1200, ['2006', '2011', '2016', '2021', '2026']],
    ['2021-12-31', '2026-12-31', 300, ['2022', '2023', '2024', '2025', '2026']],
    ['2025-12-31', '2026-12-31', 110, ['Jan 2026', 'May 2026', 'Sep 2026']],
    ['2026-12-15', '2027-01-08', 6, ['15 Dec', '22 Dec', '29 Dec', '5 Jan']],
    ['2027-01-08', '2027-01-08', 0, ['8 Jan']],
  ])('labels %s to %s', (startDate, endDate, labelDays, expected) => {
    const ticks = computeTimeTicks(startDate, endDate, () => labelDays);
    expect(ticks.map(({ label }) => label)).toEqual(expected);
  });

  it('ends at a mistyped date in the year 9999', () => {
    const ticks = computeTimeTicks('2026-01-01', '9999-12-01', () => 3000 * 365);
    expect(ticks.map(({ label }) => label)).toEqual(['2026', '5026', '8026']);
  });
});

describe('line paths', () => {
  const points = [
    { date: '2027-01-01', value: 10 },
    { date: '2027-01-02', value: 20 },
    { date: '2027-01-11', value: 30 },
  ];
  const scales = { x: createTimeScale(points, [0, 100]), y: Number, baselineY: 50 };

  it('space points by time and not by index', () => {
    expect(buildLinePaths(points, 'linear', scales).line).toBe(
      'M0.0 10.0L10.0 20.0L100.0 30.0H100.0',
    );
  });

  it('hold a step until the next date and break at a gap', () => {
    const withGap = [points[0]!, { ...points[1]!, endDate: '2027-01-04' }, points[2]!];
    expect(buildLinePaths(withGap, 'step', scales).line).toBe(
      'M0.0 10.0H10.0V20.0H30.0M100.0 30.0H100.0',
    );
  });
});

it('draws nothing for a series of zeros', () => {
  const [principalPath, interestPath] = buildColumnPaths([[50, 0]], 40, (value) => 100 - value);
  expect(principalPath).toMatch(/^M5.6 100.0V55.0/);
  expect(interestPath).toBe('');
});

it.each([
  [-5, 0],
  [4, 0],
  [6, 1],
  [500, 2],
])('finds the position nearest to %i', (position, index) => {
  expect(findNearestIndex([0, 10, 100], position)).toBe(index);
});
