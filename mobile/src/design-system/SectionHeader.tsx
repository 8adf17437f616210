import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './tokens';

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
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.sm },
  title: { flex: 1 },
});
