import { useFontScale, useWindowWidth } from './device-metrics';
import { estimateLongestWordWidth } from './text-metrics';
import { GUTTER, MAX_CONTENT_WIDTH, type TextVariant, TYPOGRAPHY } from './tokens';

const NARROW_SCALED_WIDTH = 280;

/** Returns the width between the screen's gutters. */
export function useContentWidth(): number {
  return Math.min(useWindowWidth(), MAX_CONTENT_WIDTH) - 2 * GUTTER;
}

/** Returns the content width divided by the font scale: the width that text has at scale 1. */
export function useScaledContentWidth(): number {
  return useContentWidth() / Math.max(useFontScale(), 1);
}

/** Returns true when enlarged text leaves no room for side-by-side content. */
export function useIsNarrowLayout(): boolean {
  return useScaledContentWidth() < NARROW_SCALED_WIDTH;
}

/** Returns the largest font scale, at least 1, at which every word of `text` fits `width`. */
export function fitFontScale(text: string, variant: TextVariant, width: number): number {
  const wordWidth = estimateLongestWordWidth(text) * TYPOGRAPHY[variant].fontSize;
  return Math.max(1, width / Math.max(wordWidth, 1));
}
