import type { CategoryId, Tool } from '../calculators/engine/tool';
import {
  getToolDescription,
  getToolKeywords,
  getToolShortTitle,
  getToolTitle,
} from '../calculators/engine/tool-text';
import { findTool, TOOLS } from '../calculators/registry';
import { translate } from '../i18n';
import { type Appearance, CATEGORY_APPEARANCES } from './categories';
import { TOOL_ICONS } from './tool-icons';

/** The converter has its own screen, but is listed, searched and pinned like a calculator. */
export const EXCHANGE_RATES_ID = 'exchange-rates';

export interface CatalogEntry extends Appearance {
  id: string;
  title: string;
  shortTitle: string;
  description: string;
  keywords: string;
  categoryId: CategoryId;
  guideId: string;
}

function createToolEntry({ id, category, guideId }: Tool): CatalogEntry {
  const { icon, accent } = CATEGORY_APPEARANCES[category];
  return {
    id,
    title: getToolTitle(id),
    shortTitle: getToolShortTitle(id),
    description: getToolDescription(id),
    keywords: getToolKeywords(id),
    categoryId: category,
    guideId,
    icon: TOOL_ICONS[id] ?? icon,
    accent,
  };
}

const EXCHANGE_RATES_ENTRY: CatalogEntry = {
  id: EXCHANGE_RATES_ID,
  title: translate('home.exchangeRates.title'),
  shortTitle: translate('home.exchangeRates.title'),
  description: translate('home.exchangeRates.description'),
  keywords: translate('home.exchangeRates.keywords'),
  categoryId: 'investments',
  guideId: 'inflation-and-the-kwacha',
  icon: 'swap-horizontal',
  accent: CATEGORY_APPEARANCES.investments.accent,
};

/** Returns undefined for an id that this release does not know. */
export function findCatalogEntry(id: string): CatalogEntry | undefined {
  if (id === EXCHANGE_RATES_ID) return EXCHANGE_RATES_ENTRY;
  const tool = findTool(id);
  return tool && createToolEntry(tool);
}

/** Returns the entries of the known `ids`, in their order. */
export function findCatalogEntries(ids: readonly string[]): CatalogEntry[] {
  return ids.flatMap((id) => findCatalogEntry(id) ?? []);
}

export function listCatalogEntries(): CatalogEntry[] {
  return [EXCHANGE_RATES_ENTRY, ...TOOLS.map(createToolEntry)];
}
