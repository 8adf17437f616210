import { useEffect, useState } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';

import { useFontScale } from './font-scale';
import { GUTTER, MAX_CONTENT_WIDTH } from './tokens';

const NARROW_SCALED_WIDTH = 280;

/** Returns the width between the screen's gutters. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GUTTER;
}

/** Returns the content width divided by the font scale: the width that text has at scale 1. */
export function useScaledContentWidth(): number {
  return useContentWidth() / Math.max(useFontScale(), 1);
}

/** Returns true when enlarged text leaves no room for side-by-side content. */
export function useIsNarrowLayout(): boolean {
  return useScaledContentWidth() < NARROW_SCALED_WIDTH;
}

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    // Android emits only the "did" events.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
