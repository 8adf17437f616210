import { createRef, type RefObject, useState } from 'react';
import type { ScrollView, ScrollViewProps, TextInput, View } from 'react-native';

import { SPACING } from '../../design-system';

/** The space kept around a revealed field. It also covers the padding above the form. */
const REVEAL_MARGIN = SPACING.md;
const SCROLL_EVENT_INTERVAL_MS = 50;

interface FieldRefs {
  containerRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
}

/** Tracks the text field that has focus, and keeps it visible with its label and error. */
export interface FieldFocus {
  scrollViewProps: ScrollViewProps;
  /** Returns the function that unregisters the field. */
  registerField(key: string, refs: FieldRefs): () => void;
  handleFocus(key: string): void;
  handleBlur(key: string): void;
  focusField(key: string): void;
  blurFocusedField(): void;
  revealFocusedField(): void;
  /** Scrolls down, if needed, so that `height` under the form shows once the keyboard has closed. */
  revealUnderForm(height: number, isAnimated: boolean): void;
  getFocusedKey(): string | undefined;
  subscribe(listener: () => void): () => void;
}

interface FocusBinding {
  focus: FieldFocus;
  scrollRef: RefObject<ScrollView | null>;
  /** The first child of the scroll view, which contains the fields. */
  formRef: RefObject<View | null>;
}

function createFocusBinding(): FocusBinding {
  const scrollRef = createRef<ScrollView>();
  const formRef = createRef<View>();
  const fields = new Map<string | undefined, FieldRefs>();
  const listeners = new Set<() => void>();
  const viewport = { offset: 0, height: 0, fullHeight: 0 };
  let focusedKey: string | undefined;

  function setFocusedKey(key: string | undefined): void {
    focusedKey = key;
    listeners.forEach((listener) => listener());
  }

  function handleBlur(key: string): void {
    if (focusedKey === key) setFocusedKey(undefined);
  }

  function revealFocusedField(): void {
    const container = fields.get(focusedKey)?.containerRef.current;
    if (!container || !formRef.current) return;
    container.measureLayout(formRef.current, (_left, top, _width, height) => {
      const lowestOffset = top + height + REVEAL_MARGIN - viewport.height;
      // The top wins when the field is taller than the viewport.
      const y = Math.max(Math.min(Math.max(viewport.offset, lowestOffset), top), 0);
      if (y !== viewport.offset) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }

  const focus: FieldFocus = {
    scrollViewProps: {
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll({ nativeEvent }) {
        viewport.offset = nativeEvent.contentOffset.y;
      },
      onLayout({ nativeEvent }) {
        viewport.height = nativeEvent.layout.height;
        viewport.fullHeight = Math.max(viewport.fullHeight, viewport.height);
        revealFocusedField();
      },
    },
    registerField(key, refs) {
      fields.set(key, refs);
      return () => {
        fields.delete(key);
        // An input that unmounts with focus emits no blur event.
        handleBlur(key);
      };
    },
    handleFocus(key) {
      setFocusedKey(key);
      revealFocusedField();
    },
    handleBlur,
    focusField: (key) => fields.get(key)?.inputRef.current?.focus(),
    blurFocusedField: () => fields.get(focusedKey)?.inputRef.current?.blur(),
    revealFocusedField,
    revealUnderForm(height, isAnimated) {
      formRef.current?.measure((_left, _top, _width, formHeight) => {
        const y = Math.min(formHeight + height - viewport.fullHeight, formHeight);
        if (y > viewport.offset) scrollRef.current?.scrollTo({ y, animated: isAnimated });
      });
    },
    getFocusedKey: () => focusedKey,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { focus, scrollRef, formRef };
}

/** Focus lives outside React state, so that moving it does not render the whole screen. */
export function useFieldFocus(): FocusBinding {
  const [binding] = useState(createFocusBinding);
  return binding;
}
