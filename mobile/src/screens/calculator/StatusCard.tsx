import { memo } from 'react';
import { View } from 'react-native';

import { findCatalogEntry } from '../../catalog/catalog';
import {
  createStylesHook,
  IconTile,
  RADII,
  SPACING,
  Text,
  useIsNarrowLayout,
} from '../../design-system';
import type { FormStatus } from './form-feedback';

/** Takes the result card's position while there is no result, and says what is needed. */
export const StatusCard = memo(function StatusCard({
  toolId,
  kind,
  message,
  detail,
}: FormStatus & { toolId: string }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const entry = findCatalogEntry(toolId);
  const isExplanation = kind === 'refused' || kind === 'guidance';
  return (
    <View
      accessible
      testID="status-card"
      style={[styles.card, !isNarrow && styles.row, kind === 'refused' && styles.refused]}
    >
      {kind === 'refused' && <IconTile icon="alert-circle" accent="warning" />}
      {kind === 'guidance' && <IconTile icon="information-circle" accent="blue" />}
      {!isExplanation && entry && <IconTile icon={entry.icon} accent={entry.accent} />}
      <View style={styles.texts}>
        <Text
          variant={isExplanation ? 'body' : 'bodyStrong'}
          color={kind === 'refused' ? 'warning' : 'text'}
        >
          {message}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    minHeight: 104,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: `${colors.textSecondary}66`,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  refused: { borderColor: colors.warningContainer, backgroundColor: colors.warningContainer },
  texts: { flexShrink: 1, gap: 2 },
}));
