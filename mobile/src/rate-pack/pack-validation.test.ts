import { readFileSync } from 'node:fs';
import path from 'node:path';

import { applyChange, type JsonChange } from '../../test-support/pack-changes';
import { createNewerPack, getTable } from '../../test-support/pack-fixtures';
import type { RatePack } from '../api/types.gen';
import { BUNDLED_PACK } from './bundled-pack';
import { validatePack, validatePackStructure } from './pack-validation';
import { INDICATOR_IDS, TABLE_CATALOG } from './table-catalog';

const SHARED_FIXTURE_PATH = path.join(
  __dirname,
  '../../../server/tests/fixtures/pack-structure-cases.json',
);

interface SharedFixture {
  basePack: unknown;
  cases: { name: string; isValid: boolean; changes: JsonChange[] }[];
}

function getStatusAfter(change: (pack: RatePack) => void) {
  return validatePack(createNewerPack(change)).status;
}

describe('the structure rules that the server shares', () => {
  const { basePack, cases }: SharedFixture = JSON.parse(readFileSync(SHARED_FIXTURE_PATH, 'utf8'));

  it.each(cases)('$name', ({ isValid, changes }) => {
    const { status } = validatePackStructure(changes.reduce(applyChange, basePack));
    expect(status === 'valid').toBe(isValid);
  });
});

describe('validatePack', () => {
  it('accepts the bundled pack unchanged', () => {
    expect(validatePack(BUNDLED_PACK)).toEqual({ status: 'valid', pack: BUNDLED_PACK });
  });

  it.each([null, 'text', 5, [], {}])('rejects %p', (candidate) => {
    expect(validatePack(candidate).status).toBe('invalid');
  });

  it('reports a higher schemaVersion, whatever the rest of the pack holds', () => {
    expect(validatePack({ schemaVersion: 2, tables: 'new layout' }).status).toBe('newer-schema');
  });

  it('ignores unknown fields', () => {
    const status = getStatusAfter((pack) => {
      pack.announcements = [];
      getTable(pack, 'vat').footnote = 'text';
      getTable(pack, 'vat').rows[0]!.colour = 'green';
    });
    expect(status).toBe('valid');
  });

  it('drops an unknown table of an unknown kind', () => {
    const tables = { ...BUNDLED_PACK.tables, future: { id: 'future', kind: 'matrix', cells: [] } };
    expect(validatePack({ ...BUNDLED_PACK, tables })).toEqual({
      status: 'valid',
      pack: BUNDLED_PACK,
    });
  });

  it('rejects a pack that lacks any one table of the catalog', () => {
    const acceptedTableIds = Object.keys(TABLE_CATALOG).filter((tableId) => {
      const pack = applyChange(BUNDLED_PACK, { path: ['tables', tableId], remove: true });
      return validatePack(pack).status === 'valid';
    });
    expect(acceptedTableIds).toEqual([]);
  });

  it('rejects a pack that lacks any one key of the catalog', () => {
    const acceptedKeys = Object.entries(TABLE_CATALOG).flatMap(([tableId, { keys }]) =>
      keys.filter((key) => {
        const value = getTable(BUNDLED_PACK, tableId).rows.filter((row) => row.key !== key);
        const pack = applyChange(BUNDLED_PACK, { path: ['tables', tableId, 'rows'], value });
        return validatePack(pack).status === 'valid';
      }),
    );
    expect(acceptedKeys).toEqual([]);
  });

  it.each(INDICATOR_IDS)('rejects a pack without the indicator %s', (indicatorId) => {
    const status = getStatusAfter((pack) => {
      pack.indicators = pack.indicators.filter((point) => point.indicator !== indicatorId);
    });
    expect(status).toBe('invalid');
  });

  it('rejects an effectiveDate past the dates that the app supports', () => {
    expect(getStatusAfter((pack) => (pack.effectiveDate = '2100-01-01'))).toBe('invalid');
  });

  it('rejects a table of another kind', () => {
    expect(getStatusAfter((pack) => (getTable(pack, 'paye').kind = 'tiered'))).toBe('invalid');
  });

  it('rejects a table of another unit', () => {
    expect(getStatusAfter((pack) => (getTable(pack, 'vat').unit = 'price'))).toBe('invalid');
  });

  it('rejects keyed rows in a scale that is read without a key', () => {
    const status = getStatusAfter((pack) =>
      getTable(pack, 'paye').rows.forEach((row) => (row.key = 'monthly')),
    );
    expect(status).toBe('invalid');
  });

  it('rejects a key that is missing now but present in a coming revision', () => {
    const status = getStatusAfter((pack) => {
      const table = getTable(pack, 'napsa-rates');
      table.history = [{ asOf: table.asOf, sourceIds: table.sourceIds, rows: table.rows.slice(1) }];
      table.asOf = '2098-01-01';
    });
    expect(status).toBe('invalid');
  });
});
