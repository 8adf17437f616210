import { memo } from 'react';
import { View } from 'react-native';

import { formatMessage } from '../../calculators/engine/message';
import type { Preset } from '../../calculators/engine/tool';
import {
  createStylesHook,
  Field,
  MIN_TOUCH_TARGET,
  RADII,
  SPACING,
  Text,
  Touchable,
} from '../../design-system';

interface PresetChipsProps {
  label: string;
  presets: readonly Preset[];
  /** The index of the preset that the form matches, or -1. */
  selectedIndex: number;
  onSelect: (preset: Preset) => void;
}

export const PresetChips = memo(function PresetChips({
  label,
  presets,
  selectedIndex,
  onSelect,
}: PresetChipsProps) {
  const styles = useStyles();
  return (
    <Field label={label} style={styles.field}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {presets.map((preset, index) => {
          const isSelected = index === selectedIndex;
          const text = formatMessage(preset.label);
          return (
            <Touchable
              key={index}
              role="radio"
              aria-label={text}
              aria-checked={isSelected}
              onPress={() => onSelect(preset)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                  {text}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  field: { width: '100%', gap: 0, marginBottom: -SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: {
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
