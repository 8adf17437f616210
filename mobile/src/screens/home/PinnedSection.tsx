import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  createStylesHook,
  IconTile,
  RADII,
  SectionHeader,
  SPACING,
  Text,
} from '../../design-system';
import { translate } from '../../i18n';
import { EditPinsSheet } from './EditPinsSheet';
import { PinnedGrid } from './PinnedGrid';
import { usePinnedEntries } from './use-pinned-entries';

type PinnedSectionProps = Pick<ComponentProps<typeof PinnedGrid>, 'scrollRef'>;

export function PinnedSection({ scrollRef }: PinnedSectionProps): ReactElement {
  const styles = useStyles();
  const pins = usePinnedEntries();
  const [isEditing, setIsEditing] = useState(false);
  const hasPins = pins.entries.length > 0;
  return (
    <>
      <SectionHeader
        title={translate('home.pins.title')}
        trailing={
          hasPins && (
            <Button
              variant="text"
              label={translate('home.pins.edit')}
              aria-label={translate('home.pins.editTitle')}
              onPress={() => setIsEditing(true)}
              style={styles.editButton}
            />
          )
        }
      />
      {hasPins ? (
        <PinnedGrid pins={pins} scrollRef={scrollRef} />
      ) : (
        <View style={styles.empty}>
          <IconTile icon="star" accent="copper" />
          <Text color="textSecondary" style={styles.emptyText}>
            {translate('home.pins.empty')}
          </Text>
        </View>
      )}
      <EditPinsSheet pins={pins} isVisible={isEditing} onClose={() => setIsEditing(false)} />
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  empty: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.row,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  editButton: { justifyContent: 'flex-end' },
  emptyText: { flex: 1 },
}));
