import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { BarChart } from './BarChart';
import { ColumnChart } from './ColumnChart';
import { LineChart } from './LineChart';
import { Sparkline } from './Sparkline';

const options = { wrapper: GestureHandlerRootView };

const createAmount = (value: number) => ({ value, text: `K${value}` });

function createPoints(values: number[]) {
  return values.map((value, index) => ({ date: `${2020 + index}-01-01`, ...createAmount(value) }));
}

function createColumns(values: number[]) {
  return values.map((value, index) => ({
    axisLabel: String(index + 1),
    label: `Year ${index + 1}`,
    amounts: [createAmount(value), createAmount(value * 2)],
  }));
}

function tapChart(x: number) {
  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x }]));
}

it('describes a line for screen readers', () => {
  render(<LineChart title="Price" points={createPoints([5, 9, 2, 4])} />, options);
  expect(screen.getByRole('adjustable')).toHaveAccessibleName(
    'Price: from K5 (1 Jan 2020) to K4 (1 Jan 2023). Highest K9 (1 Jan 2021). Lowest K2 (1 Jan 2022).',
  );
});

it('shows the value under the finger without laying the line out again', () => {
  const formatTick = jest.fn(String);
  render(
    <LineChart title="Price" points={createPoints([5, 9])} formatTick={formatTick} />,
    options,
  );
  formatTick.mockClear();
  tapChart(0);
  expect(screen.getByText('K5 · 1 Jan 2020')).toBeOnTheScreen();
  expect(formatTick).not.toHaveBeenCalled();
});

it('removes the cursor when a drag ends', () => {
  render(<LineChart title="Price" points={createPoints([5, 9])} />, options);
  tapChart(0);
  act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x: 0 }, { x: 20 }]));
  expect(screen.queryByText(/·/)).toBeNull();
});

it('steps through a line with accessibility actions', () => {
  render(<LineChart title="Price" points={createPoints([5, 9, 2])} />, options);
  const nativeEvent = { actionName: 'decrement' };
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent });
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'K9 · 1 Jan 2021' });
});

it.each([
  [[1, 2, 3], 'Year 3, Loan K3, Interest K6'],
  [[3, 3, 3], 'Year 1, Loan K3, Interest K6'],
])('starts columns %j on "%s"', (values, text) => {
  render(
    <ColumnChart
      title="Years"
      seriesLabels={['Loan', 'Interest']}
      columns={createColumns(values)}
    />,
    options,
  );
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text });
});

it('keeps the selected column valid when the columns shrink', () => {
  const createChart = (values: number[]) => (
    <ColumnChart
      title="Years"
      seriesLabels={['Loan', 'Interest']}
      columns={createColumns(values)}
    />
  );
  render(createChart([3, 3, 3]), options);
  tapChart(10_000);
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'Year 3, Loan K3, Interest K6',
  });
  screen.rerender(createChart([7]));
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: 'Year 1, Loan K7, Interest K14',
  });
});

it.each([
  ['no data', []],
  ['one value', [5]],
  ['equal values', [5, 5, 5]],
  ['zeros', [0, 0, 0]],
  ['30 values', Array.from({ length: 30 }, (_, index) => 3 ** index)],
])('draws %s with finite coordinates', (_name, values) => {
  const bars = values.map((value) => ({
    label: 'Bar',
    amount: createAmount(value),
    isHighlighted: false,
  }));
  render(
    <>
      <LineChart title="Line" points={createPoints(values)} />
      <Sparkline points={createPoints(values)} />
      <ColumnChart title="Columns" seriesLabels={['A', 'B']} columns={createColumns(values)} />
      <BarChart bars={bars} />
    </>,
    options,
  );
  const tree = JSON.stringify(screen.toJSON(), (_key, value) =>
    typeof value === 'number' ? String(value) : value,
  );
  expect(tree).not.toMatch(/NaN|Infinity/);
});
