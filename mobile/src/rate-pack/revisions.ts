import type { RateRevision, RateRow, RateTable } from '../api/types.gen';
import { Decimal } from '../formatting/decimal';

/** A row of a scale. It covers `from < x <= to`; a null `to` has no upper bound. */
export interface ScaleRow {
  from: Decimal;
  to: Decimal | null;
  figure: Decimal;
}

export type Scale = readonly ScaleRow[];

/** Returns every revision of `table`, oldest first. The table itself is the newest. */
export function listRevisions(table: RateTable): RateRevision[] {
  return [...(table.history ?? []), table];
}

/** Returns the latest revision on or before `date`. */
export function findRevision(table: RateTable, date: string): RateRevision | undefined {
  if (table.asOf <= date) {
    return table;
  }
  return table.history?.filter((revision) => revision.asOf <= date).pop();
}

/** Returns the number that `row` carries for the table's `unit`. Percentages are fractions. */
export function getRowFigure(row: RateRow, unit: RateTable['unit']): number {
  return unit === 'percent' || unit === 'price' ? row.rate : row.fixed;
}

const scaleCache = new WeakMap<RateRevision, Map<string | undefined, ScaleRow[]>>();

/** Returns the rows of `revision` as decimals, grouped by row key. */
export function getScalesByKey(
  revision: RateRevision,
  unit: RateTable['unit'],
): ReadonlyMap<string | undefined, Scale> {
  let scales = scaleCache.get(revision);
  if (!scales) {
    scales = new Map();
    for (const row of revision.rows) {
      const scale = scales.get(row.key) ?? [];
      scale.push({
        from: new Decimal(row.from),
        to: row.to === null ? null : new Decimal(row.to),
        figure: new Decimal(getRowFigure(row, unit)),
      });
      scales.set(row.key, scale);
    }
    scaleCache.set(revision, scales);
  }
  return scales;
}

/** Returns the row that covers `value`. The first row also covers its lower bound. */
export function findScaleRow(scale: Scale, value: Decimal | number): ScaleRow | undefined {
  if (scale[0]?.from.greaterThan(value)) {
    return undefined;
  }
  return scale.find((row) => row.to === null || row.to.greaterThanOrEqualTo(value));
}
