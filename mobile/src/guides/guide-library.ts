import type { RatePack } from '../api/types.gen';
import { BUNDLED_GUIDES } from './bundled-guides';
import type { GuideEntry } from './guide';

const WORDS_PER_MINUTE = 160;

const guidesByPack = new WeakMap<RatePack, ReadonlyMap<string, GuideEntry>>();

function getGuidesById(pack: RatePack): ReadonlyMap<string, GuideEntry> {
  const cached = guidesByPack.get(pack);
  if (cached) return cached;
  const guides = new Map<string, GuideEntry>(BUNDLED_GUIDES.map((guide) => [guide.id, guide]));
  for (const { id, title, bodyMarkdown, updatedAt } of pack.guides) {
    guides.set(id, { ...guides.get(id), id, title, bodyMarkdown, updatedAt });
  }
  guidesByPack.set(pack, guides);
  return guides;
}

/** Returns the bundled guides, then the pack's. A pack guide with a bundled id replaces its text. */
export function listGuides(pack: RatePack): GuideEntry[] {
  return [...getGuidesById(pack).values()];
}

export function findGuide(pack: RatePack, guideId: string): GuideEntry | undefined {
  return getGuidesById(pack).get(guideId);
}

export function estimateReadingMinutes({ bodyMarkdown }: GuideEntry): number {
  return Math.ceil(bodyMarkdown.split(/\s+/).length / WORDS_PER_MINUTE);
}
