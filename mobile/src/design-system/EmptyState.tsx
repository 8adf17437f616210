import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { Text } from './Text';
import { SPACING } from './tokens';

interface EmptyStateProps {
  icon: IconName;
  accent?: ComponentProps<typeof IconTile>['accent'];
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
}

/** The empty, offline or error state of a list or screen. It centres itself in the free space. */
export function EmptyState({
  icon,
  accent,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} accent={accent} size="large" />
      <View style={styles.texts}>
        <Text role="heading" variant="header" style={styles.text}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" style={styles.text}>
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="tonal" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
  },
  texts: { maxWidth: 320, gap: 6 },
  text: { textAlign: 'center' },
  action: { paddingHorizontal: SPACING.xxl },
});
