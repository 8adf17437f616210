import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook, GUTTER, Icon, SPACING, Text } from '../design-system';
import { translate } from '../i18n';
import { selectIsOnline } from '../store/device-slice';
import { useAppSelector } from '../store/hooks';

/** Neutral in colour: being offline is a supported state, not an error. */
export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  if (useAppSelector(selectIsOnline)) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={14} />
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.text}>
        {translate('common.offline')}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flexShrink: 1 },
}));
