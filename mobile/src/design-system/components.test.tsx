import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { Modal, StyleSheet } from 'react-native';

import {
  BottomSheet,
  Button,
  FONT_SOURCES,
  HeadlineAmount,
  OptionSheet,
  SegmentedControl,
  showToast,
  SwitchRow,
  Text,
  TextField,
  ThemeProvider,
  THEMES,
  ToastHost,
} from '.';
import { DeviceOverridesContext, WindowMetricsProvider } from './device-metrics';

const OPTIONS = [
  { value: 'reducing', label: 'Reducing balance' },
  { value: 'flat', label: 'Flat rate' },
];

function renderAtDoubleScale(element) {
  render(
    <DeviceOverridesContext value={{ fontScale: 2 }}>
      <WindowMetricsProvider>{element}</WindowMetricsProvider>
    </DeviceOverridesContext>,
  );
}

function SheetWithToasts({ isVisible }) {
  return (
    <>
      <BottomSheet isVisible={isVisible} title="Save" onClose={jest.fn()}>
        <Text>Content</Text>
      </BottomSheet>
      <ToastHost />
    </>
  );
}

beforeAll(() => loadAsync(FONT_SOURCES));

test.each(['light', 'dark'])('the %s preference selects its theme', (preference) => {
  render(
    <ThemeProvider preference={preference}>
      <Text>Amount</Text>
    </ThemeProvider>,
  );
  expect(screen.getByText('Amount')).toHaveStyle({ color: THEMES[preference].colors.text });
});

test('body text follows the font scale', () => {
  renderAtDoubleScale(<Text>Amount</Text>);
  expect(screen.getByText('Amount')).toHaveStyle({ fontSize: 30, lineHeight: 42 });
});

test('a headline shrinks to the measured width at font scale 2', () => {
  renderAtDoubleScale(<HeadlineAmount>K1,000,000,000.00</HeadlineAmount>);
  const amount = screen.getByText('K1,000,000,000.00');
  fireEvent(amount, 'layout', { nativeEvent: { layout: { width: 248 } } });
  expect(StyleSheet.flatten(amount.props.style).fontSize).toBe(25);
});

test('a loading button reports that it is busy', () => {
  render(<Button isLoading label="Save" onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('a segmented control exposes the selected option and reports a change', () => {
  const onChange = jest.fn();
  render(
    <SegmentedControl label="Method" options={OPTIONS} value="reducing" onChange={onChange} />,
  );
  fireEvent.press(screen.getByRole('radio', { name: 'Flat rate', checked: false }));
  expect(screen.getByRole('radio', { name: 'Reducing balance' })).toBeChecked();
  expect(onChange).toHaveBeenCalledWith('flat');
});

test('a switch row toggles from its label', () => {
  const onChange = jest.fn();
  render(<SwitchRow label="Include NAPSA" value onChange={onChange} />);
  fireEvent.press(screen.getByText('Include NAPSA'));
  expect(onChange).toHaveBeenCalledWith(false);
});

test("a field's error replaces its help", () => {
  render(<TextField label="Amount" prefix="K" help="Before tax" error="Required" value="" />);
  expect(screen.getByRole('alert')).toHaveTextContent('Required');
  expect(screen.queryByText('Before tax')).toBeNull();
});

test('choosing an option reports it and closes the sheet', () => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(<OptionSheet isVisible title="Method" options={OPTIONS} value="reducing" {...handlers} />);
  fireEvent.press(screen.getByRole('radio', { name: 'Flat rate' }));
  expect(handlers.onChange).toHaveBeenCalledWith('flat');
  expect(handlers.onClose).toHaveBeenCalledTimes(1);
});

test("Android's back button closes a sheet", () => {
  const onClose = jest.fn();
  render(
    <BottomSheet isVisible title="Save" onClose={onClose}>
      <Text>Content</Text>
    </BottomSheet>,
  );
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an idle toast host has nothing that a screen reader could focus', () => {
  render(<ToastHost />);
  expect(screen.root.findAll(({ props }) => props.accessible === true)).toEqual([]);
});

test("a toast's action runs and removes the toast", () => {
  const onPress = jest.fn();
  render(<ToastHost />);
  act(() => showToast({ message: 'Result deleted', action: { label: 'Undo', onPress } }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Result deleted')).toBeNull();
});

test('a toast shown over a sheet outlives the sheet', () => {
  render(<SheetWithToasts isVisible={false} />);
  screen.rerender(<SheetWithToasts isVisible />);
  act(() => showToast({ message: 'Result saved' }));
  screen.rerender(<SheetWithToasts isVisible={false} />);
  expect(screen.queryByText('Content')).toBeNull();
  expect(screen.getByText('Result saved')).toBeOnTheScreen();
});

test('an expired toast does not return when a sheet closes', () => {
  render(<SheetWithToasts isVisible={false} />);
  screen.rerender(<SheetWithToasts isVisible />);
  act(() => showToast({ message: 'Result saved' }));
  act(() => jest.advanceTimersByTime(10_000));
  screen.rerender(<SheetWithToasts isVisible={false} />);
  expect(screen.queryByText('Result saved')).toBeNull();
});
