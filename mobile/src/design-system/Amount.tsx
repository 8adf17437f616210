import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from './device-metrics';
import { fitFontScale, useContentWidth } from './layout';
import { Text, type TextProps } from './Text';
import { fitFontSize } from './text-metrics';
import { SPACING, TYPOGRAPHY } from './tokens';

const MAX_HEADLINE_FONT_SCALE = 1.5;
const HEADLINE_LINE_HEIGHT_RATIO = 1.21;
const CARD_HORIZONTAL_PADDING = 2 * SPACING.xl;

interface AmountProps extends Omit<TextProps, 'children' | 'isTabular'> {
  children: string;
}

/** An amount in a row. It follows the font scale only as far as it still fits a card's width. */
export function Amount({ variant = 'bodyStrong', ...textProps }: AmountProps): ReactElement {
  const availableWidth = useContentWidth() - CARD_HORIZONTAL_PADDING;
  return (
    <Text
      isTabular
      variant={variant}
      maxFontSizeMultiplier={fitFontScale(textProps.children, variant, availableWidth)}
      {...textProps}
    />
  );
}

interface HeadlineAmountProps extends AmountProps {
  variant?: 'headline' | 'figure';
}

/**
 * A large figure whose font size is computed from its container's width, so it is never clipped.
 * The container must have a definite width: a column, or a `flex: 1` child of a row.
 */
export function HeadlineAmount({
  variant = 'headline',
  style,
  ...textProps
}: HeadlineAmountProps): ReactElement {
  const fontScale = useFontScale();
  const estimatedWidth = useContentWidth() - CARD_HORIZONTAL_PADDING;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const preferredSize = TYPOGRAPHY[variant].fontSize * Math.min(fontScale, MAX_HEADLINE_FONT_SCALE);
  const fontSize = fitFontSize(textProps.children, measuredWidth || estimatedWidth, preferredSize);
  const lineHeight = Math.ceil(fontSize * HEADLINE_LINE_HEIGHT_RATIO);
  return (
    <View
      style={styles.container}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      <Text
        isTabular
        variant={variant}
        allowFontScaling={false}
        {...textProps}
        style={[{ fontSize, lineHeight }, style]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
