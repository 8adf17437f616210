import { useState, type CSSProperties, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type { DatePickerProps } from '../../mobile/src/services/types';

const FORM_STYLE: CSSProperties = {
  display: 'grid',
  gap: 12,
  margin: 'auto',
  padding: 24,
  borderRadius: 12,
  background: 'white',
  boxShadow: '0 0 0 100vmax rgb(0 0 0 / 50%)',
  font: '16px sans-serif',
};

/** Stands in for the system date picker with the browser's date input. */
export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const { label, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const [date, setDate] = useState(value);
  return (
    <Modal transparent onRequestClose={onCancel}>
      <form style={FORM_STYLE} action={() => onConfirm(date)}>
        {label}
        <input
          type="date"
          aria-label="Date"
          required
          min={minimumDate}
          max={maximumDate}
          value={date}
          onChange={(event) => setDate(event.target.value)}
        />
        <button type="submit">OK</button>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
      </form>
    </Modal>
  );
}
