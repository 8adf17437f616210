import type { RateRow, RateTable } from '../api/types.gen';
import {
  asKwacha,
  asNumber,
  asPrice,
  asRate,
  formatQuantity,
} from '../calculators/engine/quantity';
import { formatDate } from '../formatting/dates';
import { Decimal } from '../formatting/decimal';
import { translate } from '../i18n';
import type { RateReader } from '../rate-pack/rate-reader';
import type { TableId } from '../rate-pack/table-catalog';
import type { RateTableBlock } from './document';

interface TableOptions {
  key?: string;
  row?: string;
  unit?: string;
}

function formatRowFigure(row: RateRow, unit: RateTable['unit']): string {
  switch (unit) {
    case 'percent':
      return formatQuantity(asRate(new Decimal(row.rate)));
    case 'price':
      return formatQuantity(asPrice(row.rate));
    case 'kwacha':
      return formatQuantity(asKwacha(row.fixed));
    case 'number':
      return formatQuantity(asNumber(row.fixed));
    case 'date':
      return row.date === undefined ? '' : formatDate(row.date);
  }
}

/** `boundUnit` is the unit of a scale's bounds, such as `kWh`. Without one they are kwacha. */
function formatBound(bound: number, boundUnit: string | undefined): string {
  return boundUnit === undefined
    ? formatQuantity(asKwacha(bound))
    : `${formatQuantity(asNumber(bound))} ${boundUnit}`;
}

function describeRange({ from, to }: RateRow, boundUnit: string | undefined): string {
  if (to === null) {
    return from === 0
      ? translate('learn.range.any')
      : translate('learn.range.above', { from: formatBound(from, boundUnit) });
  }
  const key = from === 0 ? 'learn.range.upTo' : 'learn.range.between';
  return translate(key, { from: formatBound(from, boundUnit), to: formatBound(to, boundUnit) });
}

// A guide in a newer pack may quote a table that this release's catalog does not list, so table ids
// are checked at run time by the reader, which throws for an unknown one.

function getRows(rates: RateReader, tableId: string, key?: string): [RateRow, ...RateRow[]] {
  const [firstRow, ...otherRows] = rates
    .getRevision(tableId as TableId)
    .rows.filter((row) => row.key === key);
  if (!firstRow) {
    throw new Error(`Table "${tableId}" has no row with key "${key}"`);
  }
  return [firstRow, ...otherRows];
}

/** `options.row` counts from 1. It may be omitted only where `options.key` selects a single row. */
function getRow(rates: RateReader, tableId: string, { key, row }: TableOptions): RateRow {
  const rows = getRows(rates, tableId, key);
  const selectedRow = row === undefined && rows.length === 1 ? rows[0] : rows[Number(row) - 1];
  if (!selectedRow) {
    throw new Error(`Table "${tableId}" has no row ${row} among its ${rows.length}`);
  }
  return selectedRow;
}

export function formatFigure(rates: RateReader, tableId: string, options: TableOptions): string {
  return formatRowFigure(getRow(rates, tableId, options), rates.getTable(tableId as TableId).unit);
}

/** Returns the upper bound of a row. */
export function formatLimit(rates: RateReader, tableId: string, options: TableOptions): string {
  const { to } = getRow(rates, tableId, options);
  if (to === null) {
    throw new Error(`Row ${options.row} of table "${tableId}" has no upper bound`);
  }
  return formatBound(to, options.unit);
}

export function createRateTableBlock(
  rates: RateReader,
  tableId: string,
  { key, unit: boundUnit }: TableOptions,
): RateTableBlock {
  const { title, kind, unit } = rates.getTable(tableId as TableId);
  const revision = rates.getRevision(tableId as TableId);
  const isScale = kind !== 'values';
  const rows = isScale ? getRows(rates, tableId, key) : revision.rows;
  const scaleLabel = key === undefined ? undefined : rows[0]?.label;
  return {
    kind: 'rate-table',
    title: scaleLabel === undefined ? title : `${title}: ${scaleLabel}`,
    asOf: revision.asOf,
    rows: rows.map((row) => ({
      label: isScale ? describeRange(row, boundUnit) : (row.label ?? row.key ?? ''),
      value: formatRowFigure(row, unit),
    })),
  };
}
