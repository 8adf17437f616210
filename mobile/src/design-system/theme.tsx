import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { type ColorScheme, type Theme, THEMES } from './tokens';

export type ThemePreference = 'system' | ColorScheme;

const ThemeContext = createContext<Theme>(THEMES.light);

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that calls `createStyles` once per theme and caches the style sheet. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(createStyles(theme)));
  }
  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
