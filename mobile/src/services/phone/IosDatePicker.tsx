import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet, Button, useTheme } from '../../design-system';
import { parseIsoDate, toIsoDate } from '../../formatting/dates';
import { translate } from '../../i18n';
import type { DatePickerProps } from '../types';

/** Shows the system wheels in a sheet. The wheels and the conversions both use local time. */
export function IosDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { scheme } = useTheme();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <BottomSheet isVisible title={label} onClose={onCancel}>
      <DateTimePicker
        mode="date"
        display="spinner"
        themeVariant={scheme}
        value={parseIsoDate(selectedDate)}
        minimumDate={parseIsoDate(minimumDate)}
        maximumDate={parseIsoDate(maximumDate)}
        onValueChange={(_event, date) => setSelectedDate(toIsoDate(date))}
        style={styles.picker}
      />
      <Button label={translate('common.done')} onPress={() => onConfirm(selectedDate)} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
