import { createElement, type ReactElement } from 'react';

import type { DatePickerProps } from '../src/services/types';

/**
 * Confirm with `fireEvent.changeText(screen.getByTestId('date-picker'), date)`; blur cancels.
 * It names the host component, so that tests in plain Node need not import React Native.
 */
export function FakeDatePicker({ value, onConfirm, onCancel }: DatePickerProps): ReactElement {
  return createElement('TextInput', {
    testID: 'date-picker',
    value,
    onChangeText: onConfirm,
    onBlur: onCancel,
  });
}
