import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

export const SETTLE_DELAY_MS = 900;

/** Announces `text` once it has stopped changing. The first text is read with the screen. */
export function useSettledAnnouncement(text: string | undefined): void {
  const announcedTextRef = useRef(text);
  useEffect(() => {
    if (text === announcedTextRef.current) return;
    const timer = setTimeout(() => {
      announcedTextRef.current = text;
      if (text !== undefined) AccessibilityInfo.announceForAccessibility(text);
    }, SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
