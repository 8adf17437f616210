import { formatMoney } from '../../formatting/numbers';
import { translate } from '../../i18n';

export type Scale = (value: number) => number;
type Interval = readonly [number, number];

/** Maps `domain` onto `range`. An empty domain maps to the middle of the range. */
export function createLinearScale(domain: Interval, range: Interval): Scale {
  const span = domain[1] - domain[0];
  return (value) => {
    const fraction = span === 0 ? 0.5 : (value - domain[0]) / span;
    return range[0] + fraction * (range[1] - range[0]);
  };
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export interface ValueAxis {
  domain: Interval;
  /** Ascending round values that include both ends of `domain`. */
  ticks: number[];
  /** The number of decimals that distinguishes the ticks. */
  decimalCount: number;
}

const STEP_MULTIPLIERS = [1, 2, 5, 10, 20];
const MAX_INTERVAL_COUNT = 4;
/** Absorbs binary rounding, so that a value on a tick does not add an interval. */
const TICK_TOLERANCE = 1e-9;

/** Returns an axis of at most four round intervals that covers `minimum` to `maximum`. */
export function computeValueAxis(minimum: number, maximum: number): ValueAxis {
  if (minimum === maximum) {
    const padding = Math.abs(minimum) / 10;
    return padding === 0
      ? { domain: [0, 1], ticks: [0, 1], decimalCount: 0 }
      : computeValueAxis(minimum - padding, maximum + padding);
  }
  const magnitude = 10 ** Math.floor(Math.log10((maximum - minimum) / MAX_INTERVAL_COUNT));
  const candidates = STEP_MULTIPLIERS.map((multiplier) => {
    const step = multiplier * magnitude;
    const firstIndex = Math.floor(minimum / step + TICK_TOLERANCE);
    const intervalCount = Math.ceil(maximum / step - TICK_TOLERANCE) - firstIndex;
    return { step, firstIndex, intervalCount };
  });
  const { step, firstIndex, intervalCount } = candidates.reduceRight((best, candidate) =>
    candidate.intervalCount <= MAX_INTERVAL_COUNT ? candidate : best,
  );
  return {
    domain: [firstIndex * step, (firstIndex + intervalCount) * step],
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step),
    decimalCount: Math.max(0, -Math.floor(Math.log10(step) + TICK_TOLERANCE)),
  };
}

export type AxisFormatter = (value: number, decimalCount: number) => string;

const LARGE_UNITS = [
  { size: 1e12, key: 'charts.trillions' },
  { size: 1e9, key: 'charts.billions' },
  { size: 1e6, key: 'charts.millions' },
] as const;

/** Returns a short axis label in kwacha: `K22.50`, `K15,000`, `K1.5m`. */
export function formatMoneyTick(value: number, decimalCount: number): string {
  const unit = LARGE_UNITS.find(({ size }) => Math.abs(value) >= size);
  return unit
    ? translate(unit.key, { amount: formatMoney(value / unit.size, 0, 3) })
    : formatMoney(value, decimalCount === 1 ? 2 : decimalCount);
}

/** Returns the index of the element of `positions`, which is ascending, nearest to `position`. */
export function findNearestIndex(positions: readonly number[], position: number): number {
  const nextIndex = positions.findIndex((candidate) => candidate >= position);
  const previous = positions[nextIndex - 1];
  const next = positions[nextIndex];
  if (next === undefined) {
    return positions.length - 1;
  }
  return previous !== undefined && position - previous < next - position
    ? nextIndex - 1
    : nextIndex;
}
