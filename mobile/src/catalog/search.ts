import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';

import type { RatePack } from '../api/types.gen';
import { listGuides } from '../guides/guide-library';
import { translate } from '../i18n';
import { listCatalogEntries } from './catalog';

export interface SearchMatch {
  kind: 'tool' | 'tax-calendar' | 'guide';
  id: string;
}

interface SearchDocument extends SearchMatch {
  title: string;
  shortTitle?: string;
  keywords?: string;
  description?: string;
  headings?: string;
}

const STOP_WORDS = new Set(translate('home.search.stopWords').split(' '));
const MARKDOWN_HEADING = /^#{1,6} .*$/gm;
const MAX_INDEXED_HEADING_COUNT = 20;
/** The edit distance allowed per character: one typo in 4 or 5 letters, two from 6. */
const FUZZINESS = 0.25;
const MIN_FUZZY_LENGTH = 4;

/** Each outranks its specialised siblings, which share most of its words. */
const GENERAL_TOOL_KEYS = new Set(
  ['paye', 'vat', 'mobile-money', 'electricity-units', 'personal-loan'].map((id) => `tool:${id}`),
);
const GENERAL_TOOL_BOOST = 1.6;

/** Returns `term` with each pair of adjacent letters swapped. Edit distance counts a swap as two. */
function listTranspositions(term: string): string[] {
  const word = term.toLowerCase();
  return [...word.slice(1)].map(
    (letter, index) => word.slice(0, index) + letter + word.charAt(index) + word.slice(index + 2),
  );
}

const getFuzziness = (term: string): number => (term.length < MIN_FUZZY_LENGTH ? 0 : FUZZINESS);

/** From strictest to loosest. The first that finds anything wins, so typos add no noise. */
const STRATEGIES: readonly SearchOptions[] = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: getFuzziness },
  { combineWith: 'OR', fuzzy: getFuzziness },
  { combineWith: 'OR', prefix: false, processTerm: listTranspositions },
];

/** A query of only stop words is probably unfinished: "in" is also the start of "inflation". */
const STOP_WORD_STRATEGY: SearchOptions = { processTerm: (term) => term.toLowerCase() };

function listDocuments(pack: RatePack): SearchDocument[] {
  return [
    ...listCatalogEntries().map((entry) => ({ ...entry, kind: 'tool' as const })),
    {
      kind: 'tax-calendar',
      id: 'tax-calendar',
      title: translate('calendar.title'),
      keywords: translate('calendar.keywords'),
      description: translate('calendar.description'),
    },
    ...listGuides(pack).map(({ id, title, keywords, summary, bodyMarkdown }) => ({
      kind: 'guide' as const,
      id,
      title,
      keywords,
      description: summary,
      headings: bodyMarkdown.match(MARKDOWN_HEADING)?.slice(0, MAX_INDEXED_HEADING_COUNT).join(' '),
    })),
  ];
}

function normalizeTerm(term: string): string | null {
  const word = term.toLowerCase();
  if (STOP_WORDS.has(word)) return null;
  // Plurals and singulars share a term, so "loans" finds "loan".
  return word.length > 3 ? word.replace(/([^s])s$/, '$1') : word;
}

function normalizePhrase(phrase: string): string {
  return phrase.split(/\s+/).map(normalizeTerm).join('');
}

function buildIndex(pack: RatePack): MiniSearch {
  const index = new MiniSearch({
    // A tool and a guide can have the same id.
    idField: 'key',
    fields: ['title', 'shortTitle', 'keywords', 'description', 'headings'],
    storeFields: ['target', 'title'],
    processTerm: normalizeTerm,
    searchOptions: {
      prefix: true,
      boost: { title: 3, shortTitle: 1, keywords: 3, headings: 0.5 },
      boostDocument: (key: string) => (GENERAL_TOOL_KEYS.has(key) ? GENERAL_TOOL_BOOST : 1),
    },
  });
  index.addAll(
    listDocuments(pack).map(({ kind, id, ...texts }) => ({
      ...texts,
      key: `${kind}:${id}`,
      target: { kind, id },
    })),
  );
  return index;
}

const indexesByPack = new WeakMap<RatePack, MiniSearch>();

/** Builds the index on first use. Home calls this when its search field gains focus. */
export function getSearchIndex(pack: RatePack): MiniSearch {
  const index = indexesByPack.get(pack) ?? buildIndex(pack);
  indexesByPack.set(pack, index);
  return index;
}

/** Returns the matching tools, guides and calendar, best first. An exact title ranks highest. */
export function searchCatalog(query: string, pack: RatePack): SearchMatch[] {
  const index = getSearchIndex(pack);
  const phrase = normalizePhrase(query);
  const isTitle = ({ title }: SearchResult): boolean => normalizePhrase(title as string) === phrase;
  for (const strategy of phrase === '' ? [STOP_WORD_STRATEGY] : STRATEGIES) {
    const results = index.search(query, strategy);
    if (results.length > 0) {
      return [...results.filter(isTitle), ...results.filter((result) => !isTitle(result))].map(
        ({ target }) => target as SearchMatch,
      );
    }
  }
  return [];
}
