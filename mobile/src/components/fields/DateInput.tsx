import { memo, useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { formatFieldDate } from '../../calculators/engine/field-values';
import type { DateField } from '../../calculators/engine/fields';
import { Button, SelectField, SPACING } from '../../design-system';
import { translate } from '../../i18n';
import { useServices } from '../../services/services-context';
import { selectToday } from '../../store/device-slice';
import { useAppSelector } from '../../store/hooks';
import type { FormFieldProps } from './form-values';

/** Opens the system date picker. An optional date can be reset to its default. */
export const DateInput = memo(function DateInput({
  field,
  control,
  label,
  help,
  error,
  width,
  value,
}: FormFieldProps<DateField> & { value: string | undefined }) {
  const { DatePicker } = useServices();
  const today = useAppSelector(selectToday);
  const controller = useController({ name: field.key, control }).field;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <View style={{ width }}>
      <SelectField
        label={label}
        help={help}
        error={error}
        icon="calendar-outline"
        valueLabel={value && formatFieldDate(field, value)}
        placeholder={translate('calculator.form.choose')}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerVisible(true);
        }}
      />
      {controller.value !== null && !field.required && (
        <Button
          variant="text"
          icon="refresh"
          label={translate('calculator.form.resetDate')}
          aria-label={translate('calculator.form.resetDateLabel', { label })}
          onPress={() => controller.onChange(null)}
          style={styles.reset}
        />
      )}
      {isPickerVisible && (
        <DatePicker
          label={label}
          value={value ?? today}
          minimumDate={field.min}
          maximumDate={field.max}
          onConfirm={(date) => {
            setIsPickerVisible(false);
            controller.onChange(date);
          }}
          onCancel={() => setIsPickerVisible(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  reset: { alignSelf: 'flex-start', marginBottom: -SPACING.sm },
});
