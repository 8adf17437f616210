import { readFileSync } from 'node:fs';
import path from 'node:path';

import { BUNDLED_PACK } from './bundled-pack';

const DOCUMENT = readFileSync(path.join(__dirname, '../../../docs/rates.md'), 'utf8');
const TABLES = Object.values(BUNDLED_PACK.tables);

/** Returns the cells of the table under `heading`, without its header or code marks. */
function readListing(heading) {
  const section = DOCUMENT.split(/^#+ /m).find((text) => text.startsWith(`${heading}\n`));
  return section
    .split('\n')
    .filter((line) => line.startsWith('| `'))
    .map((line) =>
      line
        .replaceAll('`', '')
        .split('|')
        .slice(1, -1)
        .map((cell) => cell.trim()),
    );
}

test("docs/rates.md names the pack's version", () => {
  expect(DOCUMENT).toContain(`version \`${BUNDLED_PACK.version}\``);
});

test('docs/rates.md lists every table with its dates, sources and status', () => {
  expect(readListing('Tables')).toEqual(
    TABLES.map(({ id, title, asOf, validUntil, sourceIds, verificationStatus }) => [
      id,
      title,
      validUntil ? `${asOf} to ${validUntil}` : asOf,
      sourceIds.join(', ') || 'none',
      verificationStatus,
    ]),
  );
});

test('docs/rates.md explains every unconfirmed table', () => {
  const unconfirmedTables = TABLES.filter((table) => table.verificationStatus === 'unconfirmed');
  expect(
    readListing('Unconfirmed')
      .map(([id]) => id)
      .sort(),
  ).toEqual(unconfirmedTables.map(({ id }) => id).sort());
});

test('docs/rates.md lists every indicator with its periods and source', () => {
  const indicatorIds = new Set(BUNDLED_PACK.indicators.map(({ indicator }) => indicator));
  const expectedRows = [...indicatorIds].map((id) => {
    const points = BUNDLED_PACK.indicators.filter(({ indicator }) => indicator === id);
    const periods = points.map(({ period }) => period).sort();
    const sourceIds = new Set(points.map(({ source }) => source));
    return [id, periods[0], periods.at(-1), [...sourceIds].join(', '), expect.any(String)];
  });
  expect(readListing('Indicators')).toEqual(expectedRows);
});

test('docs/rates.md lists every source with its link', () => {
  expect(readListing('Sources')).toEqual(
    BUNDLED_PACK.sources.map(({ id, authority, title, url }) => [
      id,
      authority,
      `[${title}](${url})`,
    ]),
  );
});
