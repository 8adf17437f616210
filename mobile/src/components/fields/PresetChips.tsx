import { memo } from 'react';
import { ScrollView, View } from 'react-native';

import { formatMessage } from '../../calculators/engine/message';
import type { Preset } from '../../calculators/engine/tool';
import {
  createStylesHook,
  Field,
  GUTTER,
  Icon,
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
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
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
                {isSelected && <Icon name="checkmark" size={15} color="primary" />}
                <Text variant="label" color={isSelected ? 'primary' : 'text'}>
                  {text}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </Field>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  field: { width: '100%', gap: 0, marginBottom: -SPACING.xs },
  scroller: { marginHorizontal: -GUTTER },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  target: { justifyContent: 'center', paddingVertical: 6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
