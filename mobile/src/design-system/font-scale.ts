import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

/** Overrides the system's font scale for a subtree. */
export const FontScaleContext = createContext<number | null>(null);

/**
 * Returns the user's font scale. `Text` and `TextField` apply it themselves, so that layout code
 * knows the rendered size: the native scaling of Android 14 and later is not linear.
 */
export function useFontScale(): number {
  const { fontScale } = useWindowDimensions();
  return useContext(FontScaleContext) ?? fontScale;
}
