import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_TARGET, SPACING, TYPOGRAPHY } from './tokens';

const TARGET_OVERHANG = (MIN_TOUCH_TARGET - TYPOGRAPHY.section.lineHeight) / 2;

interface SectionHeaderProps {
  title: string;
  /** `group` is the quieter heading of a list group, such as a month. */
  variant?: 'section' | 'group';
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  variant = 'section',
  trailing,
}: SectionHeaderProps): ReactElement {
  const isGroup = variant === 'group';
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant={isGroup ? 'label' : 'section'}
        color={isGroup ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The row is as tall as a touch target, with or without `trailing`; the margins take that back.
  header: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.sm - TARGET_OVERHANG,
    marginBottom: -SPACING.md,
  },
  title: { flex: 1 },
});
