import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { useTheme } from './theme';
import { type ColorName, type TextVariant, TYPOGRAPHY } from './tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives all digits the same width, so that amounts align and do not shift while typing. */
  isTabular?: boolean;
}

/** Display sizes are large already; a further doubling would break single words across lines. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  headline: 1.3,
  title: 1.3,
  figure: 1.5,
  header: 1.5,
};

export function Text({
  variant = 'body',
  color = 'text',
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[variantStyles[variant], isTabular && styles.tabular, { color: colors[color] }, style]}
    />
  );
}

const variantStyles = StyleSheet.create({ ...TYPOGRAPHY });
const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
