import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { fitFontScale, useContentWidth } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { RADII, SPACING } from './tokens';
import { type Tone, TONE_COLORS } from './tones';

/** Separates the paragraphs of a `message`. */
export const PARAGRAPH_SEPARATOR = '\n\n';
/** The width of the padding, the icon and its gap. */
const NON_TEXT_WIDTH = 52;

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  primary: 'checkmark-circle-outline',
  warning: 'alert-circle-outline',
  error: 'warning-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Rendered under the message, such as a text `Button`. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const textWidth = useContentWidth() - NON_TEXT_WIDTH;
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <Text variant="label" color={tone === 'neutral' ? 'text' : foreground}>
            {title}
          </Text>
        )}
        {message.split(PARAGRAPH_SEPARATOR).map((paragraph, index) => (
          <Text
            key={index}
            variant="caption"
            color={foreground}
            role={tone === 'error' ? 'alert' : undefined}
            maxFontSizeMultiplier={fitFontScale(paragraph, 'caption', textWidth)}
            style={index > 0 && styles.laterParagraph}
          >
            {paragraph}
          </Text>
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACING.md, borderRadius: RADII.control },
  laterParagraph: { marginTop: SPACING.sm },
  content: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
