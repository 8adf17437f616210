import type { IndicatorPoint, RatePack, RateRow, RateTable } from '../api/types.gen';
import { isIsoDate } from '../formatting/dates';
import { listRevisions } from './revisions';

/** Returns a description of the first structure rule that `pack` violates, or null. */
export function findStructureViolation(pack: RatePack): string | null {
  const sourceIds = new Set(pack.sources.map((source) => source.id));
  const dates = [pack.effectiveDate, ...pack.guides.map((guide) => guide.updatedAt)];
  if (!dates.every(isIsoDate) || !isIsoDate(pack.fetchedAt.slice(0, 10))) {
    return 'effectiveDate, fetchedAt and each guide updatedAt must be real dates';
  }
  if (sourceIds.size !== pack.sources.length) {
    return 'source ids must be unique';
  }
  if (hasDuplicates(pack.guides.map((guide) => guide.id))) {
    return 'guide ids must be unique';
  }
  if (hasDuplicates(pack.indicators.map((point) => `${point.period} ${point.indicator}`))) {
    return '(indicator, period) pairs must be unique';
  }
  return (
    findFirstViolation(pack.indicators, (point) => findIndicatorViolation(point, sourceIds)) ??
    findFirstViolation(Object.entries(pack.tables), ([tableId, table]) => {
      const violation =
        table.id === tableId
          ? findTableViolation(table, pack.effectiveDate, sourceIds)
          : `id "${table.id}" must equal its key`;
      return violation && `table "${tableId}": ${violation}`;
    })
  );
}

function findIndicatorViolation(point: IndicatorPoint, sourceIds: Set<string>): string | null {
  const name = `indicator "${point.indicator}" at ${point.period}`;
  if (!isIsoDate(point.period.length === 7 ? `${point.period}-01` : point.period)) {
    return `${name}: period must be a real month or date`;
  }
  if (!sourceIds.has(point.source)) {
    return `${name}: source "${point.source}" is not in sources`;
  }
  if (point.indicator === 'consumer-price-index' && point.value <= 0) {
    return `${name}: value must be above 0`;
  }
  return null;
}

function findTableViolation(
  table: RateTable,
  effectiveDate: string,
  sourceIds: Set<string>,
): string | null {
  if (table.validUntil !== undefined && !isIsoDate(table.validUntil)) {
    return 'validUntil must be a real date';
  }
  const revisions = listRevisions(table);
  return findFirstViolation(revisions, (revision, index) => {
    const previousRevision = revisions[index - 1];
    if (!isIsoDate(revision.asOf)) {
      return `asOf ${revision.asOf} must be a real date`;
    }
    if (previousRevision === undefined && revision.asOf > effectiveDate) {
      return `the first revision must be on or before effectiveDate ${effectiveDate}`;
    }
    if (previousRevision !== undefined && revision.asOf <= previousRevision.asOf) {
      return 'revisions must be in strictly ascending order of asOf';
    }
    const status = revision.verificationStatus ?? table.verificationStatus;
    if (revision.sourceIds.length === 0 && status !== 'unconfirmed') {
      return `revision ${revision.asOf} must have a source id unless it is unconfirmed`;
    }
    if (!revision.sourceIds.every((sourceId) => sourceIds.has(sourceId))) {
      return `revision ${revision.asOf} has a source id that is not in sources`;
    }
    return (
      findFirstViolation(revision.rows, (row) => findRowViolation(row, table.unit)) ??
      findLayoutViolation(revision.rows, table.kind)
    );
  });
}

function findRowViolation(row: RateRow, unit: RateTable['unit']): string | null {
  if (![row.date, row.asOf].every((date) => date === undefined || isIsoDate(date))) {
    return 'the date and asOf of a row must be real dates';
  }
  switch (unit) {
    case 'percent':
      return row.rate < 1 ? null : `percent rate ${row.rate} must be below 1`;
    case 'price':
      return row.rate > 0 ? null : 'a price must be above 0';
    case 'number':
      return row.fixed > 0 ? null : 'a number must be above 0';
    case 'date':
      return row.date === undefined ? 'each row of a date table must have a date' : null;
    case 'kwacha':
      return null;
  }
}

function findLayoutViolation(rows: RateRow[], kind: RateTable['kind']): string | null {
  const keys = rows.map((row) => row.key);
  if (kind !== 'flat' && kind !== 'values') {
    return findFirstViolation([...new Set(keys)], (key) =>
      findScaleViolation(
        rows.filter((row) => row.key === key),
        kind,
      ),
    );
  }
  if (kind === 'flat' && (rows.length !== 1 || keys[0] !== undefined)) {
    return 'a flat table must have exactly one row, without a key';
  }
  if (kind === 'values' && (keys.includes(undefined) || hasDuplicates(keys))) {
    return 'each row of a values table must have a unique key';
  }
  return rows.every((row) => row.from === 0 && row.to === null)
    ? null
    : `each row of a ${kind} table must have from 0 and to null`;
}

function findScaleViolation(rows: RateRow[], kind: RateTable['kind']): string | null {
  if (kind !== 'fee-grid' && (rows[0]?.from !== 0 || rows.at(-1)?.to !== null)) {
    return `a ${kind} scale must start at 0 and end with to null`;
  }
  return findFirstViolation(rows, (row, index) => {
    if (index > 0 && row.from !== rows[index - 1]?.to) {
      return `from ${row.from} must equal the previous row's to`;
    }
    return row.to === null || row.to > row.from ? null : `to ${row.to} must be above from`;
  });
}

function hasDuplicates(values: readonly unknown[]): boolean {
  return new Set(values).size !== values.length;
}

/** Returns the first non-null result of `findViolation` over `items`. */
export function findFirstViolation<Item>(
  items: readonly Item[],
  findViolation: (item: Item, index: number) => string | null,
): string | null {
  for (const [index, item] of items.entries()) {
    const violation = findViolation(item, index);
    if (violation !== null) {
      return violation;
    }
  }
  return null;
}
