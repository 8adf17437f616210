import { BUNDLED_PACK } from '../rate-pack/bundled-pack';
import { listCatalogEntries } from './catalog';
import { searchCatalog } from './search';

function searchIds(query, kind, pack = BUNDLED_PACK) {
  return searchCatalog(query, pack)
    .filter((match) => match.kind === kind)
    .map(({ id }) => id);
}

test.each([
  ['salary', 'paye'],
  ['take home', 'paye'],
  ['Take-home', 'paye'],
  ['how much tax on my salary', 'paye'],
  ['ZESCO', 'electricity-units'],
  ['token', 'electricity-units'],
  ['tokens', 'electricity-units'],
  ['momo', 'mobile-money'],
  ['car duty', 'vehicle-import-duty'],
  ['chilimba', 'savings-group'],
  ['kaloba', 'microloan'],
  ['dollar', 'exchange-rates'],
  ['vat calculator', 'vat'],
  ['gratu', 'gratuity'],
  ['salry', 'paye'],
  ['electrcity', 'electricity-units'],
  ['pyae', 'paye'],
  ['loan', 'personal-loan'],
  ['overtmie', 'overtime'],
])('"%s" finds %s first', (query, expectedId) => {
  expect(searchIds(query, 'tool')[0]).toBe(expectedId);
});

test('every tool is the first result for its own title', () => {
  const misses = listCatalogEntries().filter(({ id, title }) => searchIds(title, 'tool')[0] !== id);
  expect(misses.map(({ id }) => id)).toEqual([]);
});

test('a stop word alone is the start of a longer word', () => {
  expect(searchIds('in', 'tool')).toContain('inflation');
});

test('finds a guide', () => {
  expect(searchIds('redundancy', 'guide')).toEqual(['leaving-a-job']);
});

test('finds a guide that exists only in the pack', () => {
  const guide = {
    id: 'tpin',
    title: 'Getting a TPIN',
    bodyMarkdown: 'Text',
    updatedAt: '2027-01-05',
  };
  expect(searchIds('tpin', 'guide', { ...BUNDLED_PACK, guides: [guide] })).toEqual(['tpin']);
});

test('finds the tax calendar', () => {
  expect(searchCatalog('deadline', BUNDLED_PACK)[0].kind).toBe('tax-calendar');
});

test.each(['football', '???', '__proto__', '😀'])('"%s" finds nothing', (query) => {
  expect(searchCatalog(query, BUNDLED_PACK)).toEqual([]);
});
