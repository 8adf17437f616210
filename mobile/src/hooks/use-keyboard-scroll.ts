import { type RefObject, useEffect, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING, useIsKeyboardVisible } from '../design-system';

interface KeyboardScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** For the direct child of the scroll view that holds the screen's only inputs. */
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Scrolls a section to the top when the keyboard opens, so that its result stays in view. */
export function useKeyboardScroll(): KeyboardScroll {
  const scrollRef = useRef<ScrollView>(null);
  const sectionYRef = useRef(0);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (isKeyboardVisible) {
      scrollRef.current?.scrollTo({
        y: sectionYRef.current - SPACING.sm,
        animated: !isMotionReduced,
      });
    }
  }, [isKeyboardVisible, isMotionReduced]);
  return {
    scrollRef,
    onLayout: (event) => {
      sectionYRef.current = event.nativeEvent.layout.y;
    },
  };
}
