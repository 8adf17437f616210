import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { parseIsoDate, toIsoDate } from '../../formatting/dates';
import type { DatePickerProps } from '../types';

/** Opens the system dialog once per mount. The dialog and the conversions both use local time. */
export function AndroidDatePicker(props: DatePickerProps): null {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(toIsoDate(date)));
  const cancelPicking = useEffectEvent(() => props.onCancel());
  const { value, minimumDate, maximumDate } = props;

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseIsoDate(value),
      minimumDate: parseIsoDate(minimumDate),
      maximumDate: parseIsoDate(maximumDate),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelPicking(),
      onError: () => cancelPicking(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value, minimumDate, maximumDate]);

  return null;
}
