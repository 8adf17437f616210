import { memo, type ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type StyleProp,
  StyleSheet,
  type TextStyle,
} from 'react-native';

import { useFontScale } from './device-metrics';
import { createStylesHook } from './theme';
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

/** Memoised, since a keystroke changes few of the texts in the components that it renders. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  isTabular = false,
  allowFontScaling = true,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  style,
  ...textProps
}: TextProps): ReactElement {
  const colorStyles = useColorStyles();
  const fontScale = Math.min(useFontScale(), maxFontSizeMultiplier ?? Infinity);
  const baseStyle = [
    variantStyles[variant],
    isTabular && styles.tabular,
    colorStyles[color],
    style,
  ];
  return (
    <NativeText
      {...textProps}
      allowFontScaling={false}
      style={allowFontScaling && fontScale !== 1 ? scaleTextStyle(baseStyle, fontScale) : baseStyle}
    />
  );
});

function scaleTextStyle(style: StyleProp<TextStyle>, fontScale: number): StyleProp<TextStyle> {
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize * fontScale, lineHeight: lineHeight * fontScale }];
}

const useColorStyles = createStylesHook(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
const variantStyles = StyleSheet.create({ ...TYPOGRAPHY });
const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
