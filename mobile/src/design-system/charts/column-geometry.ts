import type { Scale } from './scales';

const MAX_COLUMN_WIDTH = 44;
const COLUMN_WIDTH_RATIO = 0.72;
const MAX_CORNER_RADIUS = 5;
/** Separates the series of a column without relying on their colours. */
const SEGMENT_GAP = 1.5;

/** Returns SVG path data for a rectangle whose top corners are rounded by `radius`. */
function buildSegmentPath(
  box: { left: number; width: number; top: number; bottom: number },
  radius: number,
): string {
  const [left, right, top, bottom] = [box.left, box.left + box.width, box.top, box.bottom].map(
    (coordinate) => coordinate.toFixed(1),
  );
  if (radius === 0) {
    return `M${left} ${bottom}V${top}H${right}V${bottom}Z`;
  }
  const r = radius.toFixed(1);
  const shoulderY = (box.top + radius).toFixed(1);
  const shoulderX = (box.left + box.width - radius).toFixed(1);
  return `M${left} ${bottom}V${shoulderY}q0 -${r} ${r} -${r}H${shoulderX}q${r} 0 ${r} ${r}V${bottom}Z`;
}

/**
 * Returns one SVG path per series, so that the native view count does not grow with the columns.
 * `columns[columnIndex][seriesIndex]` is an amount; the first series is at the bottom.
 */
export function buildColumnPaths(
  columns: readonly (readonly number[])[],
  slotWidth: number,
  scaleY: Scale,
): string[] {
  const width = Math.min(slotWidth * COLUMN_WIDTH_RATIO, MAX_COLUMN_WIDTH);
  const paths = (columns[0] ?? []).map(() => '');
  columns.forEach((amounts, columnIndex) => {
    const left = (columnIndex + 0.5) * slotWidth - width / 2;
    let total = 0;
    amounts.forEach((amount, seriesIndex) => {
      const bottom = scaleY(total) - (total > 0 ? SEGMENT_GAP : 0);
      total += amount;
      const top = scaleY(total);
      if (top < bottom) {
        const isTopSegment = amounts.slice(seriesIndex + 1).every((above) => above === 0);
        const radius = isTopSegment ? Math.min(MAX_CORNER_RADIUS, width / 3, bottom - top) : 0;
        paths[seriesIndex] += buildSegmentPath({ left, width, top, bottom }, radius);
      }
    });
  });
  return paths;
}
