import { TOOLS } from '../calculators/registry';
import { findCatalogEntries, findCatalogEntry } from './catalog';
import { TOOL_ICONS } from './tool-icons';

test('the icons cover exactly the registered tools', () => {
  expect(Object.keys(TOOL_ICONS).sort()).toEqual(TOOLS.map(({ id }) => id).sort());
});

test('the converter is an entry of Investments & markets', () => {
  expect(findCatalogEntry('exchange-rates')).toMatchObject({ categoryId: 'investments' });
});

test('unknown ids are skipped and the order is kept', () => {
  const entries = findCatalogEntries(['vat', 'removed-tool', 'constructor', 'paye']);
  expect(entries.map(({ id }) => id)).toEqual(['vat', 'paye']);
});
