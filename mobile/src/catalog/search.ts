import MiniSearch, { type SearchOptions } from 'minisearch';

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

const getFuzziness = (term: string): number => (term.length < MIN_FUZZY_LENGTH ? 0 : FUZZINESS);

/** From strictest to loosest. The first that finds anything wins, so typos add no noise. */
const STRATEGIES: readonly SearchOptions[] = [
  { combineWith: 'AND' },
  { combineWith: 'AND', fuzzy: getFuzziness },
  { combineWith: 'OR', fuzzy: getFuzziness },
];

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

function buildIndex(pack: RatePack): MiniSearch {
  const index = new MiniSearch({
    // A tool and a guide can have the same id.
    idField: 'key',
    fields: ['title', 'keywords', 'description', 'headings'],
    storeFields: ['target'],
    processTerm: normalizeTerm,
    searchOptions: { prefix: true, boost: { title: 3, keywords: 3, headings: 0.5 } },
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

/** Returns the matching tools, guides and calendar, best first. */
export function searchCatalog(query: string, pack: RatePack): SearchMatch[] {
  const index = getSearchIndex(pack);
  // The last word may be unfinished: "in" is a stop word, but also the start of "inflation".
  const unfinishedWord: SearchOptions = { processTerm: (term) => term.toLowerCase() };
  const isOnlyStopWords = query.split(/\s+/).every((term) => !normalizeTerm(term));
  for (const strategy of isOnlyStopWords ? [unfinishedWord] : STRATEGIES) {
    const results = index.search(query, strategy);
    if (results.length > 0) return results.map(({ target }) => target as SearchMatch);
  }
  return [];
}
