import type { IndicatorPoint, RatePack, RateRevision, RateRow, RateTable } from '../api/types.gen';
import type { Decimal } from '../formatting/decimal';
import { findRevision, getScalesByKey, listRevisions, type Scale } from './revisions';
import type { IndicatorId, TableId, TableIdOfKind, TableKey } from './table-catalog';

type ScaleTableId = TableIdOfKind<'bands' | 'tiered' | 'fee-grid'>;
type KeyArgument<Id extends TableId> = [TableKey<Id>] extends [never] ? [] : [key: TableKey<Id>];

/** A revision that was read, and the date that it was read for. */
export interface TableUsage {
  table: RateTable;
  revision: RateRevision;
  date: string;
}

/** What a calculation read. Its sources and its staleness notes are derived from this. */
export interface RateUsage {
  tables: Map<RateRevision, TableUsage>;
  indicators: Map<IndicatorId, IndicatorPoint>;
}

/** A figure with its own date, which can be older than its revision's. */
export interface DatedRate {
  rate: Decimal;
  date: string;
}

/** The pack has no figure in `table` for `date`. */
export class MissingRateError extends Error {
  constructor(
    readonly table: RateTable,
    readonly date: string,
  ) {
    super(`Table "${table.id}" has no figure for date ${date}`);
  }
}

function createUsage(): RateUsage {
  return { tables: new Map(), indicators: new Map() };
}

/**
 * Reads the figures of a validated pack that are in force on one date, and records what was read.
 * Percentages are returned as fractions. A `get` method throws `MissingRateError` without a figure.
 */
export class RateReader {
  constructor(
    readonly pack: RatePack,
    readonly date: string,
    readonly usage: RateUsage = createUsage(),
  ) {}

  /** Returns a reader for another date that records to the same usage. */
  withDate(date: string): RateReader {
    return new RateReader(this.pack, date, this.usage);
  }

  /** Returns a reader for figures that are only compared against and must not be cited. */
  withoutRecording(): RateReader {
    return new RateReader(this.pack, this.date);
  }

  getTable(id: TableId): RateTable {
    const table = this.pack.tables[id];
    if (!table) {
      throw new Error(`Pack ${this.pack.version} has no table "${id}"`);
    }
    return table;
  }

  getRevision(id: TableId): RateRevision {
    const table = this.getTable(id);
    const revision = findRevision(table, this.date);
    if (!revision) {
      throw new MissingRateError(table, this.date);
    }
    this.usage.tables.set(revision, { table, revision, date: this.date });
    return revision;
  }

  /** Returns the revisions up to the reader's date, oldest first. */
  listRevisions(id: TableId): RateRevision[] {
    return listRevisions(this.getTable(id)).filter((revision) => revision.asOf <= this.date);
  }

  /** Returns the raw row of a `values` table, for its `date` or `label`. */
  findRow(id: TableIdOfKind<'values'>, key: string): RateRow | undefined {
    return this.getRevision(id).rows.find((row) => row.key === key);
  }

  findDatedRate(id: TableIdOfKind<'values'>, key: string): DatedRate | undefined {
    const rate = this.findScale(id, key)?.[0]?.figure;
    return rate && { rate, date: this.findRow(id, key)?.asOf ?? this.getRevision(id).asOf };
  }

  /** Returns the scale of a key that a pack may lack. */
  findScale(id: TableId, key: string | undefined): Scale | undefined {
    return getScalesByKey(this.getRevision(id), this.getTable(id).unit).get(key);
  }

  getScale<Id extends ScaleTableId>(id: Id, ...[key]: KeyArgument<Id>): Scale {
    return this.findScale(id, key) ?? this.throwMissingRate(id);
  }

  getFigure<Id extends TableIdOfKind<'flat' | 'values'>>(
    id: Id,
    ...[key]: KeyArgument<Id>
  ): Decimal {
    return this.findScale(id, key)?.[0]?.figure ?? this.throwMissingRate(id);
  }

  /** Returns the points of an indicator, oldest first. Percentages are in percent here. */
  listIndicatorPoints(id: IndicatorId): IndicatorPoint[] {
    return this.pack.indicators
      .filter((point) => point.indicator === id)
      .sort((first, second) => (first.period < second.period ? -1 : 1));
  }

  getLatestIndicatorPoint(id: IndicatorId): IndicatorPoint {
    const point = this.listIndicatorPoints(id).pop();
    if (!point) {
      throw new Error(`Pack ${this.pack.version} has no indicator "${id}"`);
    }
    this.usage.indicators.set(id, point);
    return point;
  }

  private throwMissingRate(id: TableId): never {
    throw new MissingRateError(this.getTable(id), this.date);
  }
}
