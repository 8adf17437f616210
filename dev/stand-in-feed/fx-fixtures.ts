import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { FxLatest } from '../../mobile/src/api/types.gen';
import { DEV_DIRECTORY } from '../support/paths';

type Point = [date: string, kwachaPerUnit: number];

const RANGE_MONTH_COUNTS = new Map([
  ['1M', 1],
  ['1Y', 12],
  ['5Y', 60],
  ['all', 1200],
]);

function readSeedSeries(): Map<string, Point[]> {
  const text = readFileSync(path.join(DEV_DIRECTORY, 'server/exchange-rate-seed.csv'), 'utf8');
  const series = new Map<string, Point[]>();
  for (const line of text.trim().split('\n').slice(1).sort()) {
    const [date = '', currency = '', rate] = line.split(',');
    series.set(currency, [...(series.get(currency) ?? []), [date, Number(rate)]]);
  }
  return series;
}

const SERIES = readSeedSeries();
const NEWEST_DATE = [...SERIES.values()]
  .flat()
  .reduce((newestDate, [date]) => (date > newestDate ? date : newestDate), '');

function mapPointsAt<Value>(
  index: number,
  mapPoint: (point: Point) => Value,
): Record<string, Value> {
  return Object.fromEntries(
    [...SERIES].flatMap(([currency, points]) => {
      const point = points.at(index);
      return point === undefined ? [] : [[currency, mapPoint(point)]];
    }),
  );
}

function invertRate([, kwachaPerUnit]: Point): number {
  return Number((1 / kwachaPerUnit).toPrecision(10));
}

export function createFxLatest(): FxLatest {
  return {
    date: NEWEST_DATE,
    fetchedAt: `${NEWEST_DATE}T14:00:00Z`,
    rates: mapPointsAt(-1, invertRate),
    rateDates: mapPointsAt(-1, ([date]) => date),
    previousRates: mapPointsAt(-2, invertRate),
  };
}

/** Returns the points of `pair` in `range`, or undefined if either parameter is unknown. */
export function findFxPoints(pair: string, range: string): Point[] | undefined {
  const monthCount = RANGE_MONTH_COUNTS.get(range);
  if (monthCount === undefined) {
    return undefined;
  }
  const startDate = new Date(NEWEST_DATE);
  startDate.setUTCMonth(startDate.getUTCMonth() - monthCount);
  return SERIES.get(pair)?.filter(([date]) => new Date(date) >= startDate);
}
