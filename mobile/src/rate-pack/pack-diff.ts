import * as v from 'valibot';

import type { RatePack, RateRow, RateTable } from '../api/types.gen';
import { formatDate } from '../formatting/dates';
import { Decimal } from '../formatting/decimal';
import { formatMoney, formatNumber, formatPercent } from '../formatting/numbers';
import { translate } from '../i18n';
import { RateReader } from './rate-reader';
import { findRevision, getRowFigure, listRevisions } from './revisions';
import { INDICATOR_IDS } from './table-catalog';

const MAXIMUM_DECIMALS = 8;

/** Display strings. `before` is null for an added figure and `after` for a removed one. */
const figureChangeSchema = v.object({
  label: v.string(),
  before: v.nullable(v.string()),
  after: v.nullable(v.string()),
});

export const tableChangeSchema = v.object({
  title: v.string(),
  /** The date or month from which the new figures apply. */
  asOf: v.string(),
  figures: v.array(figureChangeSchema),
});

export type FigureChange = v.InferOutput<typeof figureChangeSchema>;
export type TableChange = v.InferOutput<typeof tableChangeSchema>;

/** Lists the figures that differ on `today`, and those that `newPack` newly announces for later. */
export function diffPacks(oldPack: RatePack, newPack: RatePack, today: string): TableChange[] {
  const date = today > newPack.effectiveDate ? today : newPack.effectiveDate;
  const tableChanges = Object.values(newPack.tables).flatMap((table) =>
    diffTable(oldPack.tables[table.id], table, date),
  );
  return [...tableChanges, ...diffIndicators(oldPack, newPack)].filter(
    ({ figures }) => figures.length > 0,
  );
}

/** `Diesel K38.18 to K35.38`. */
export function describeFigureChange({ label, before, after }: FigureChange): string {
  if (before === null) {
    return translate('about.changes.addedFigure', { label, after: after ?? '' });
  }
  return after === null
    ? translate('about.changes.removedFigure', { label, before })
    : translate('about.changes.figure', { label, before, after });
}

function diffTable(oldTable: RateTable | undefined, table: RateTable, date: string): TableChange[] {
  const currentRevision = findRevision(table, date);
  if (!oldTable || !currentRevision) {
    return [];
  }
  const revisions = listRevisions(table).filter(({ asOf }) => asOf >= currentRevision.asOf);
  return revisions.flatMap(({ asOf, rows }, index) => {
    const oldRows = findRevision(oldTable, index === 0 ? date : asOf)?.rows ?? [];
    if (diffRows(oldRows, rows, table).length === 0) {
      return [];
    }
    // A coming revision is shown against the figures that it will replace.
    const figures = diffRows(revisions[index - 1]?.rows ?? oldRows, rows, table);
    return [{ title: table.title, asOf, figures }];
  });
}

function diffRows(oldRows: RateRow[], newRows: RateRow[], table: RateTable): FigureChange[] {
  const changes = new Map<string, FigureChange>();
  for (const row of oldRows) {
    const before = formatFigure(row, table);
    changes.set(getRowId(row), { label: getRowLabel(row, table), before, after: null });
  }
  for (const row of newRows) {
    const before = changes.get(getRowId(row))?.before ?? null;
    const after = formatFigure(row, table);
    changes.set(getRowId(row), { label: getRowLabel(row, table), before, after });
  }
  return [...changes.values()].filter(({ before, after }) => before !== after);
}

function getRowId({ key, from, to }: RateRow): string {
  return JSON.stringify([key, from, to]);
}

function getRowLabel(row: RateRow, table: RateTable): string {
  const name = row.label ?? row.key;
  if (row.from === 0 && row.to === null) {
    return name ?? table.title;
  }
  // Only a tax band's bounds are always kwacha; other scales use kWh, kilograms, seats and so on.
  const formatBound = table.kind === 'bands' ? formatMoney : formatNumber;
  const from = formatBound(row.from, 0, 2);
  const range =
    row.to === null
      ? translate('about.changes.openRange', { from })
      : translate('about.changes.range', { from, to: formatBound(row.to, 0, 2) });
  return name === undefined ? range : `${name}: ${range}`;
}

function formatFigure(row: RateRow, { unit }: RateTable): string {
  const figure = getRowFigure(row, unit);
  switch (unit) {
    case 'percent':
      return formatPercent(new Decimal(figure).times(100), 0, MAXIMUM_DECIMALS);
    case 'price':
    case 'kwacha':
      return formatMoney(figure, 2, MAXIMUM_DECIMALS);
    case 'number':
      return formatNumber(figure, 0, MAXIMUM_DECIMALS);
    case 'date':
      return row.date === undefined ? '' : formatDate(row.date);
  }
}

function diffIndicators(oldPack: RatePack, newPack: RatePack): TableChange[] {
  return INDICATOR_IDS.map((indicatorId) => {
    const oldPoint = new RateReader(oldPack, oldPack.effectiveDate).getLatestIndicatorPoint(
      indicatorId,
    );
    const newPoint = new RateReader(newPack, newPack.effectiveDate).getLatestIndicatorPoint(
      indicatorId,
    );
    const format = indicatorId === 'consumer-price-index' ? formatNumber : formatPercent;
    const label = translate(`about.changes.indicators.${indicatorId}`);
    const before = format(oldPoint.value, 0, MAXIMUM_DECIMALS);
    const after = format(newPoint.value, 0, MAXIMUM_DECIMALS);
    return {
      title: label,
      asOf: newPoint.period,
      figures: before === after ? [] : [{ label, before, after }],
    };
  });
}
