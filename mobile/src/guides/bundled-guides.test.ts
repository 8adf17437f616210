import { listCatalogEntries } from '../catalog/catalog';
import { BUNDLED_PACK } from '../rate-pack/bundled-pack';
import { BUNDLED_GUIDES } from './bundled-guides';
import { findGuide, listGuides } from './guide-library';
import { parseGuide } from './parse-guide';

const TODAY = '2027-01-11';
const PACK_GUIDE = { title: 'New title', bodyMarkdown: 'New text', updatedAt: '2027-01-05' };

function parseBundledGuide(guideId, pack = BUNDLED_PACK, today = TODAY) {
  return parseGuide(findGuide(pack, guideId).bodyMarkdown, { pack, today });
}

function getProse({ blocks }) {
  return blocks
    .flatMap((block) => block.spans ?? block.items?.flat() ?? [])
    .map(({ text }) => text)
    .join('')
    .replace(/\u00A0/g, ' ');
}

/** Returns a pack in which every figure but the due dates is 10% higher. */
function createRaisedPack() {
  const pack = JSON.parse(JSON.stringify(BUNDLED_PACK));
  const raiseValue = (value) => Number((value * 1.1).toFixed(4));
  for (const table of Object.values(pack.tables).filter(({ id }) => !id.startsWith('due-'))) {
    for (const row of table.rows) {
      Object.assign(row, { rate: raiseValue(row.rate), fixed: raiseValue(row.fixed) });
    }
  }
  pack.indicators.forEach((point) => (point.value = raiseValue(point.value)));
  return pack;
}

test('every tool has a guide and every guide has a tool', () => {
  const linkedIds = new Set(listCatalogEntries().map(({ guideId }) => guideId));
  expect([...linkedIds].sort()).toEqual(BUNDLED_GUIDES.map(({ id }) => id).sort());
});

describe.each(BUNDLED_GUIDES.map(({ id }) => id))('%s', (guideId) => {
  test.each([BUNDLED_PACK.effectiveDate, '2030-06-15'])('resolves in full on %s', (today) => {
    const document = parseBundledGuide(guideId, BUNDLED_PACK, today);
    expect(document.unresolved).toEqual([]);
    expect(getProse(document)).not.toMatch(/\{\{|\}\}|\*\*/);
  });

  test('has a worked example, the law and a source', () => {
    const document = parseBundledGuide(guideId);
    expect(document.blocks.map(({ kind }) => kind)).toContain('example');
    expect(getProse(document)).toContain('The law behind the figures');
    expect(document.sources.length).toBeGreaterThan(0);
  });

  test('changes with the pack', () => {
    const raisedProse = getProse(parseBundledGuide(guideId, createRaisedPack()));
    expect(raisedProse).not.toBe(getProse(parseBundledGuide(guideId)));
  });

  test('writes out no amount or percentage but the inputs of its examples', () => {
    const { bodyMarkdown } = findGuide(BUNDLED_PACK, guideId);
    const inputValues = [...bodyMarkdown.matchAll(/=([\d.]+)/g)].map(([, value]) => value);
    const literals = bodyMarkdown.match(/K[\d,]*\d(\.\d+)?|[\d.]+%/g) ?? [];
    expect(literals.filter((text) => !inputValues.includes(text.replace(/[K,%]/g, '')))).toEqual(
      [],
    );
  });
});

test('the VAT guide quotes the rate and the results of the pack in force', () => {
  const prose = getProse(parseBundledGuide('how-vat-works'));
  expect(prose).toContain('The rate has been 16.5% since 1 Jan 2027');
  expect(prose).toContain('the tax is K165.00 and you pay K1,165.00');
});

test('a pack guide with a new id is added', () => {
  const pack = { ...BUNDLED_PACK, guides: [{ ...PACK_GUIDE, id: 'new-guide' }] };
  expect(listGuides(pack).map(({ id }) => id)).toEqual([
    ...BUNDLED_GUIDES.map(({ id }) => id),
    'new-guide',
  ]);
});

test('a pack guide with a bundled id replaces its text and keeps its category', () => {
  const pack = { ...BUNDLED_PACK, guides: [{ ...PACK_GUIDE, id: 'how-vat-works' }] };
  expect(listGuides(pack)).toHaveLength(BUNDLED_GUIDES.length);
  expect(findGuide(pack, 'how-vat-works')).toMatchObject({ ...PACK_GUIDE, categoryId: 'tax' });
});
