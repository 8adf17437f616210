import { createContext, useContext, useEffect, useState } from 'react';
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
  return useContext(DeviceOverridesContext).isKeyboardVisible ?? isVisible;
}
