import { Fragment, type ReactElement, type Ref, useCallback, useMemo, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { FieldState } from '../../calculators/engine/resolve-inputs';
import type { Preset } from '../../calculators/engine/tool';
import { getPresetsLabel } from '../../calculators/engine/tool-text';
import { COLUMN_GAP, findPairedKeys } from '../../components/fields/field-layout';
import type { FormValues } from '../../components/fields/form-values';
import { FormField } from '../../components/fields/FormField';
import { PresetChips } from '../../components/fields/PresetChips';
import type { FieldFocus } from '../../components/fields/use-field-focus';
import { SPACING, useContentWidth, useScaledContentWidth } from '../../design-system';
import { useRateReader } from '../../hooks/use-rate-reader';
import { useCalculation } from './calculation-context';
import { MoreOptionsButton } from './MoreOptionsButton';

interface CalculatorFormProps extends Pick<UseFormReturn<FormValues>, 'control' | 'setValue'> {
  ref: Ref<View>;
  focus: FieldFocus;
}

export function CalculatorForm({
  ref,
  control,
  setValue,
  focus,
}: CalculatorFormProps): ReactElement {
  const { evaluation, inputs, fieldErrors, blockingKey } = useCalculation();
  const { tool, fields, errors } = evaluation;
  const rates = useRateReader();
  const fullWidth = useContentWidth();
  const halfWidth = Math.floor((fullWidth - COLUMN_GAP) / 2);
  const scaledWidth = useScaledContentWidth();

  const presets = useMemo(() => tool.getPresets?.(rates) ?? [], [tool, rates]);
  const firstPresetField = fields.find(({ field }) =>
    presets.some((preset) => field.key in preset.inputs),
  );
  const selectedPresetIndex = presets.findIndex((preset) =>
    Object.entries(preset.inputs).every(([key, value]) => inputs[key] === value),
  );
  const applyPreset = useCallback(
    (preset: Preset) =>
      Object.entries(preset.inputs).forEach(([key, value]) => setValue(key, value ?? null)),
    [setValue],
  );

  const currency = fields.find(({ field }) => field.key === 'currency')?.value?.toString();
  const advancedFields = fields.filter(({ field }) => field.isAdvanced);
  const changedCount = advancedFields.filter(({ isEmpty }) => !isEmpty).length;
  const hasAdvancedError = advancedFields.some(
    ({ field }) => field.key in fieldErrors || field.key === blockingKey,
  );
  const [isExpanded, setIsExpanded] = useState(changedCount > 0);
  if (hasAdvancedError && !isExpanded) {
    setIsExpanded(true);
  }

  function renderFields(states: FieldState[]): ReactElement[] {
    const pairedKeys = findPairedKeys(
      tool.id,
      states.map(({ field }) => field),
      scaledWidth,
    );
    return states.map((state) => {
      const { key } = state.field;
      return (
        <Fragment key={key}>
          {state === firstPresetField && (
            <PresetChips
              label={getPresetsLabel(tool.id)}
              presets={presets}
              selectedIndex={selectedPresetIndex}
              onSelect={applyPreset}
            />
          )}
          <FormField
            toolId={tool.id}
            control={control}
            focus={focus}
            state={state}
            currency={currency}
            error={fieldErrors[key]}
            isBlocking={errors?.[key] !== undefined}
            width={pairedKeys.includes(key) ? halfWidth : fullWidth}
          />
        </Fragment>
      );
    });
  }

  return (
    <View ref={ref} style={styles.form}>
      {renderFields(fields.filter(({ field }) => !field.isAdvanced))}
      {advancedFields.length > 0 && (
        <MoreOptionsButton
          isExpanded={isExpanded}
          changedCount={changedCount}
          onChange={setIsExpanded}
        />
      )}
      {isExpanded && renderFields(advancedFields)}
    </View>
  );
}

const styles = StyleSheet.create({
  form: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: COLUMN_GAP,
    rowGap: SPACING.md,
    marginBottom: SPACING.xs,
  },
});
