import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import type { EnumField } from '../../calculators/engine/fields';
import { getOptionLabel } from '../../calculators/engine/tool-text';
import {
  Field,
  type Option,
  OptionSheet,
  SegmentedControl,
  SelectField,
  SPACING,
  TYPOGRAPHY,
  useScaledContentWidth,
} from '../../design-system';
import { estimateLongestWordWidth, estimateTextWidth } from '../../design-system/text-metrics';
import { translate } from '../../i18n';
import type { FormFieldProps } from './form-values';

export const MAXIMUM_SEGMENT_COUNT = 3;
/** Words do not fill their lines, so two lines hold less than twice the width of one. */
const WRAPPED_LINE_CAPACITY = 1.8;

function canUseSegments(options: readonly Option<string>[], availableWidth: number): boolean {
  const lineWidthEm = (availableWidth / options.length - SPACING.lg) / TYPOGRAPHY.label.fontSize;
  return (
    options.length <= MAXIMUM_SEGMENT_COUNT &&
    options.every(
      ({ label }) =>
        estimateLongestWordWidth(label) <= lineWidthEm &&
        estimateTextWidth(label) <= lineWidthEm * WRAPPED_LINE_CAPACITY,
    )
  );
}

/** A segmented control for two or three options that fit, and a sheet otherwise. */
export const ChoiceInput = memo(function ChoiceInput({
  toolId,
  field,
  control,
  value,
  width,
  ...fieldProps
}: FormFieldProps<EnumField> & { value: string | undefined }) {
  const { onChange } = useController({ name: field.key, control }).field;
  const availableWidth = useScaledContentWidth();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const options = field.options.map((option) => ({
    value: option,
    label: getOptionLabel(toolId, field.key, option),
  }));
  const choiceProps = { options, value, onChange };

  if (canUseSegments(options, availableWidth)) {
    return (
      <Field {...fieldProps} style={{ width }}>
        <SegmentedControl label={fieldProps.label} {...choiceProps} />
      </Field>
    );
  }
  return (
    <View style={{ width }}>
      <SelectField
        {...fieldProps}
        valueLabel={options.find((option) => option.value === value)?.label}
        placeholder={translate('calculator.form.choose')}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
      />
      <OptionSheet
        {...choiceProps}
        title={fieldProps.label}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
});
