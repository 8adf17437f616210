import type { Guide } from '../api/types.gen';
import type { CategoryId } from '../calculators/engine/tool';
import type { IconName } from '../design-system';

/** A guide as Learn lists it. One that exists only in a pack has none of the optional fields. */
export interface GuideEntry extends Pick<Guide, 'id' | 'title' | 'bodyMarkdown'> {
  /** Present when the text comes from a pack. */
  updatedAt?: string;
  summary?: string;
  keywords?: string;
  categoryId?: CategoryId;
  icon?: IconName;
}

export type BundledGuide = Required<Omit<GuideEntry, 'updatedAt'>>;
