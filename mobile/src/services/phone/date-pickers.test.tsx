import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

/** Still 31 December in UTC. */
const PICKED_TIME = new Date('2027-01-01T00:30:00+02:00');
const EVENT = { nativeEvent: { timestamp: PICKED_TIME.getTime(), utcOffset: 120 } };

function createProps() {
  return {
    label: 'Pay date',
    value: '2026-12-15',
    minimumDate: '1950-01-01',
    maximumDate: '2099-12-31',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  };
}

beforeEach(() => jest.clearAllMocks());

describe('AndroidDatePicker', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);

  it('confirms the local date', () => {
    const props = createProps();
    render(<AndroidDatePicker {...props} />);
    openDialog.mock.lastCall?.[0].onValueChange?.(EVENT, PICKED_TIME);
    expect(props.onConfirm).toHaveBeenCalledWith('2027-01-01');
  });

  it('does not reopen the dialog when its callbacks change', () => {
    render(<AndroidDatePicker {...createProps()} />);
    screen.rerender(<AndroidDatePicker {...createProps()} />);
    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});

describe('IosDatePicker', () => {
  it('confirms the local date on Done', async () => {
    const props = createProps();
    render(<IosDatePicker {...props} />);
    act(() => jest.mocked(DateTimePicker).mock.lastCall?.[0].onValueChange?.(EVENT, PICKED_TIME));
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(props.onConfirm.mock.calls).toEqual([['2027-01-01']]);
  });
});
