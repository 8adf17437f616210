export type ColorScheme = 'light' | 'dark';
export type Accent = 'primary' | 'copper' | 'blue' | 'violet';

const DARK_COLORS = {
  background: '#0A0C0B',
  surface: '#171A19',
  surfaceRaised: '#212625',
  border: '#2A2F2D',
  text: '#F6F8F7',
  textSecondary: '#A3ADA9',
  primary: '#34D399',
  onPrimary: '#04231A',
  primaryContainer: '#0D2B22',
  copper: '#F0A265',
  copperContainer: '#352B23',
  blue: '#7DB7FF',
  blueContainer: '#243039',
  violet: '#C4A7FF',
  violetContainer: '#2F2D39',
  warning: '#FCD34D',
  warningContainer: '#2A1D05',
  error: '#FCA5A5',
  errorContainer: '#331514',
  destructive: '#B42318',
  onDestructive: '#FFFFFF',
  inverseSurface: '#F6F8F7',
  onInverseSurface: '#101714',
  inversePrimary: '#0B7553',
  scrim: '#000000B3',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

const LIGHT_COLORS: Colors = {
  background: '#F6F8F7',
  surface: '#FFFFFF',
  surfaceRaised: '#ECF0EE',
  border: '#DFE5E2',
  text: '#101714',
  textSecondary: '#55625C',
  primary: '#0B7553',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DFF3EA',
  copper: '#A9540F',
  copperContainer: '#F8ECE1',
  blue: '#1D5FC2',
  blueContainer: '#E2EBF8',
  violet: '#6D3FD1',
  violetContainer: '#ECE5FA',
  warning: '#7A4B00',
  warningContainer: '#FFF4D6',
  error: '#B42318',
  errorContainer: '#FDEBE9',
  destructive: '#B42318',
  onDestructive: '#FFFFFF',
  inverseSurface: '#101714',
  onInverseSurface: '#F6F8F7',
  inversePrimary: '#34D399',
  scrim: '#10171480',
};

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

export const THEMES: Readonly<Record<ColorScheme, Theme>> = {
  dark: { scheme: 'dark', colors: DARK_COLORS },
  light: { scheme: 'light', colors: LIGHT_COLORS },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const GUTTER = SPACING.lg;
export const RADII = { tile: 12, control: 14, row: 16, card: 20, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_TARGET = 48;
export const MAX_CONTENT_WIDTH = 640;
export const OPACITY = { pressed: 0.65, disabled: 0.45 } as const;
export const DURATIONS_MS = { transition: 180, pulse: 800 } as const;

/** One family per weight: Android does not select a custom font's file by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  extrabold: 'Inter_800ExtraBold',
} as const;

const { regular, semibold, extrabold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  headline: { fontFamily: extrabold, fontSize: 38, lineHeight: 46, letterSpacing: -0.8 },
  title: { fontFamily: extrabold, fontSize: 30, lineHeight: 38, letterSpacing: -0.7 },
  figure: { fontFamily: extrabold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  input: { fontFamily: semibold, fontSize: 20, lineHeight: 26 },
  header: { fontFamily: semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  section: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  reading: { fontFamily: regular, fontSize: 16, lineHeight: 26 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semibold, fontSize: 15, lineHeight: 21 },
  tile: { fontFamily: semibold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: semibold, fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;
