import { formatMessage } from '../../calculators/engine/message';
import type { Schedule } from '../../calculators/engine/result';
import { estimateLongestWordWidth, estimateTextWidth } from '../../design-system/text-metrics';
import { formatNumber } from '../../formatting/numbers';

/** A schedule as text. Each row has a cell per header; the first is the row's label. */
export interface ScheduleTable {
  headers: string[];
  /** Amounts have no `K`, which leaves room for every column on a small phone. */
  rows: string[][];
}

export interface ColumnLayout {
  fontSize: number;
  /** The least width of each column, in em. */
  widths: number[];
}

export const CELL_GAP = 6;
const FONT_SIZES = [14, 13, 12];

export function createScheduleTable({ columnLabels, rows }: Schedule): ScheduleTable {
  return {
    headers: columnLabels.map(formatMessage),
    rows: rows.map(({ label, values }) => [
      label,
      ...values.map((value) => formatNumber(value, 2)),
    ]),
  };
}

/** Returns the largest layout that fits `availableWidth`, or null if the rows must stack. */
export function fitColumns(
  { headers, rows }: ScheduleTable,
  availableWidth: number,
  fontScale: number,
): ColumnLayout | null {
  const widths = headers.map((header, index) => {
    const cells = rows.map((row) => row[index] ?? '');
    const longestCell = cells.reduce(
      (left, right) => (right.length > left.length ? right : left),
      '',
    );
    return Math.max(estimateLongestWordWidth(header), estimateTextWidth(longestCell));
  });
  const totalWidthEm = widths.reduce((total, width) => total + width, 0);
  const textWidth = availableWidth - CELL_GAP * (headers.length - 1);
  const fontSize = FONT_SIZES.find((size) => size * fontScale * totalWidthEm <= textWidth);
  return fontSize === undefined ? null : { fontSize, widths };
}
