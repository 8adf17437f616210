import { createLinearScale, type Scale } from './scales';
import { toDayNumber } from './time-axis';

export type LineVariant = 'linear' | 'step';

export interface SeriesPoint {
  /** `YYYY-MM-DD`; a series is oldest first. */
  date: string;
  value: number;
  /** The date on which the value stops applying. The line breaks from there to the next point. */
  endDate?: string;
}

/** Returns the first and the last date of a series that has at least one point. */
export function getDateExtent(points: readonly SeriesPoint[]): [string, string] {
  const lastPoint = points.at(-1);
  return [points[0]?.date ?? '', lastPoint?.endDate ?? lastPoint?.date ?? ''];
}

/** Returns the earliest lowest and highest points. `points` must not be empty. */
export function findExtremes<Point extends SeriesPoint>(
  points: readonly Point[],
): { low: Point; high: Point } {
  return {
    low: points.reduce((low, point) => (point.value < low.value ? point : low)),
    high: points.reduce((high, point) => (point.value > high.value ? point : high)),
  };
}

export type TimeScale = (date: string) => number;

export function createTimeScale(
  points: readonly SeriesPoint[],
  range: readonly [number, number],
): TimeScale {
  const [startDate, endDate] = getDateExtent(points);
  const scale = createLinearScale([toDayNumber(startDate), toDayNumber(endDate)], range);
  return (date) => scale(toDayNumber(date));
}

export interface LinePaths {
  line: string;
  /** The region between the line and `baselineY`. */
  area: string;
}

/** Returns SVG path data. A `step` line holds each value until the next date. */
export function buildLinePaths(
  points: readonly SeriesPoint[],
  variant: LineVariant,
  scales: { x: TimeScale; y: Scale; baselineY: number },
): LinePaths {
  const paths = { line: '', area: '' };
  let segment = '';
  let startX = '';
  points.forEach((point, index) => {
    const x = scales.x(point.date).toFixed(1);
    const y = scales.y(point.value).toFixed(1);
    if (segment === '') {
      startX = x;
      segment = `M${x} ${y}`;
    } else {
      segment += variant === 'step' ? `H${x}V${y}` : `L${x} ${y}`;
    }
    if (point.endDate !== undefined || index === points.length - 1) {
      segment += `H${scales.x(point.endDate ?? point.date).toFixed(1)}`;
      paths.line += segment;
      paths.area += `${segment}V${scales.baselineY}H${startX}Z`;
      segment = '';
    }
  });
  return paths;
}
