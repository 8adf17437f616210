import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { Dimensions, Keyboard, Platform, useWindowDimensions } from 'react-native';

/** Replaces what the system reports, for a subtree. */
export const DeviceOverridesContext = createContext<{
  fontScale?: number;
  isKeyboardVisible?: boolean;
}>({});

const WindowMetricsContext = createContext<{ width: number; fontScale: number }>(
  Dimensions.get('window'),
);

/** Subscribes to the window once. `useWindowDimensions` would subscribe once for every `Text`. */
export function WindowMetricsProvider({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const fontScale = useContext(DeviceOverridesContext).fontScale ?? systemFontScale;
  const metrics = useMemo(() => ({ width, fontScale }), [width, fontScale]);
  return <WindowMetricsContext value={metrics}>{children}</WindowMetricsContext>;
}

export function useWindowWidth(): number {
  return useContext(WindowMetricsContext).width;
}

/**
 * Returns the user's font scale. `Text` and `TextField` apply it themselves, so that layout code
 * knows the rendered size: the native scaling of Android 14 and later is not linear.
 */
export function useFontScale(): number {
  return useContext(WindowMetricsContext).fontScale;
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
