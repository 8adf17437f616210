import * as v from 'valibot';

import type { RatePack, RateTable } from '../api/types.gen';
import { vRatePack } from '../api/valibot.gen';
import { findFirstViolation, findStructureViolation } from './pack-structure';
import { findRevision, listRevisions } from './revisions';
import { INDICATOR_IDS, TABLE_CATALOG } from './table-catalog';

export const MAXIMUM_PACK_BYTES = 1_000_000;
const SCHEMA_VERSION = 1;
/** The app's date never precedes `effectiveDate`, and its date fields end here. */
const LATEST_EFFECTIVE_DATE = '2099-12-31';

export type PackValidation =
  | { status: 'valid'; pack: RatePack }
  | { status: 'invalid'; violation: string }
  | { status: 'newer-schema' };

type TableRequirement = (typeof TABLE_CATALOG)[keyof typeof TABLE_CATALOG];

const packSchema = v.looseObject({
  ...vRatePack.entries,
  schemaVersion: v.literal(SCHEMA_VERSION),
});
const newerPackSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.integer(), v.minValue(SCHEMA_VERSION + 1)),
});
const tableContainerSchema = v.looseObject({ tables: v.record(v.string(), v.unknown()) });

/** Checks the schema and the structure rules that the server also enforces. */
export function validatePackStructure(candidate: unknown): PackValidation {
  if (v.is(newerPackSchema, candidate)) {
    return { status: 'newer-schema' };
  }
  const parsed = v.safeParse(packSchema, candidate, { abortEarly: true });
  if (!parsed.success) {
    const [issue] = parsed.issues;
    return { status: 'invalid', violation: `${v.getDotPath(issue) ?? 'pack'}: ${issue.message}` };
  }
  return toValidation(parsed.output, findStructureViolation(parsed.output));
}

/**
 * Checks that this release can run on `candidate`. Tables that it does not read are dropped
 * unchecked, so that a later release can introduce a new kind of table.
 */
export function validatePack(candidate: unknown): PackValidation {
  const validation = validatePackStructure(dropUnknownTables(candidate));
  return validation.status === 'valid'
    ? toValidation(validation.pack, findCatalogViolation(validation.pack))
    : validation;
}

function toValidation(pack: RatePack, violation: string | null): PackValidation {
  return violation === null ? { status: 'valid', pack } : { status: 'invalid', violation };
}

function dropUnknownTables(candidate: unknown): unknown {
  if (!v.is(tableContainerSchema, candidate)) {
    return candidate;
  }
  const knownEntries = Object.entries(candidate.tables).filter(([tableId]) =>
    Object.hasOwn(TABLE_CATALOG, tableId),
  );
  return { ...candidate, tables: Object.fromEntries(knownEntries) };
}

function findCatalogViolation(pack: RatePack): string | null {
  if (pack.effectiveDate > LATEST_EFFECTIVE_DATE) {
    return `effectiveDate ${pack.effectiveDate} is after ${LATEST_EFFECTIVE_DATE}`;
  }
  const missingIndicatorId = INDICATOR_IDS.find(
    (indicatorId) => !pack.indicators.some((point) => point.indicator === indicatorId),
  );
  if (missingIndicatorId !== undefined) {
    return `indicator "${missingIndicatorId}" has no point`;
  }
  return findFirstViolation(Object.entries(TABLE_CATALOG), ([tableId, requirement]) => {
    const table = pack.tables[tableId];
    const violation = table
      ? findRequirementViolation(table, requirement, pack.effectiveDate)
      : 'is missing';
    return violation && `table "${tableId}" ${violation}`;
  });
}

function findRequirementViolation(
  table: RateTable,
  { kind, unit, keys }: TableRequirement,
  effectiveDate: string,
): string | null {
  if (table.kind !== kind || table.unit !== unit) {
    return `must have kind "${kind}" and unit "${unit}"`;
  }
  const requiredKeys = keys.length === 0 && kind !== 'values' ? [undefined] : keys;
  // A revision that ended before `effectiveDate` may lack a key; the tool then shows a message.
  const firstDateInForce = findRevision(table, effectiveDate)?.asOf ?? effectiveDate;
  const revisions = listRevisions(table).filter(({ asOf }) => asOf >= firstDateInForce);
  return findFirstViolation(revisions, ({ rows, asOf }) =>
    findFirstViolation<string | undefined>(requiredKeys, (key) =>
      rows.some((row) => row.key === key)
        ? null
        : `has no row with key ${key ?? '(none)'} in revision ${asOf}`,
    ),
  );
}
