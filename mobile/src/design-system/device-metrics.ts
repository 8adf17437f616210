import { createContext, useContext, useSyncExternalStore } from 'react';
import { Keyboard, Platform, useWindowDimensions } from 'react-native';

/** Replaces what the system reports, for a subtree. */
export const DeviceOverridesContext = createContext<{
  fontScale?: number;
  isKeyboardVisible?: boolean;
}>({});

/**
 * Returns the user's font scale. `Text` and `TextField` apply it themselves, so that layout code
 * knows the rendered size: the native scaling of Android 14 and later is not linear.
 */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return useContext(DeviceOverridesContext).fontScale ?? fontScale;
}

/** Null while the keyboard is closed. A floating keyboard is open with a height of 0 or less. */
let keyboardHeight: number | null = null;
const keyboardListeners = new Set<() => void>();

function setKeyboardHeight(height: number | null): void {
  keyboardHeight = height;
  keyboardListeners.forEach((listener) => listener());
}

function subscribeToKeyboard(listener: () => void): () => void {
  keyboardListeners.add(listener);
  return () => keyboardListeners.delete(listener);
}

// `Keyboard.isVisible()` follows the "did" events, so on iOS it is stale for a screen that mounts
// while the keyboard closes. Android emits only the "did" events.
const KEYBOARD_EVENT_PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';
Keyboard.addListener(`keyboard${KEYBOARD_EVENT_PHASE}Show`, ({ endCoordinates }) =>
  setKeyboardHeight(endCoordinates.height),
);
Keyboard.addListener(`keyboard${KEYBOARD_EVENT_PHASE}Hide`, () => setKeyboardHeight(null));

export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, () => Math.max(keyboardHeight ?? 0, 0));
}

export function useIsKeyboardVisible(): boolean {
  const isVisible = useSyncExternalStore(subscribeToKeyboard, () => keyboardHeight !== null);
  return useContext(DeviceOverridesContext).isKeyboardVisible ?? isVisible;
}
