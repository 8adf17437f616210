import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { advanceFrames } from '../../../test-support/calculator-screen';
import { renderApp } from '../../../test-support/render-app';

const OFFLINE_TEXT = 'Offline. Calculators and guides still work.';

function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search tools and guides'), query);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

test("the badge shows the pack's date", async () => {
  await renderApp();
  expect(screen.getByText('Rates as of 2027-01-01')).toBeOnTheScreen();
});

test('a category lists its tools with descriptions and leads to one', async () => {
  await renderApp();
  pressButton('Tax');
  expect(screen.getByText('Add VAT to a price, or take it out')).toBeOnTheScreen();

  pressButton('VAT');
  expect(await screen.findByRole('button', { name: 'Pin to Home' })).toBeOnTheScreen();
});

test('search replaces the categories with tools and guides', async () => {
  await renderApp();
  typeQuery('zesco');
  expect(screen.getByRole('button', { name: 'Electricity units' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Why a second token buys less' })).toBeOnTheScreen();
  expect(screen.queryByText('All tools')).toBeNull();
});

test('the first rows show with the keystroke, and the rest after that frame', async () => {
  await renderApp();
  typeQuery('loan');
  expect(screen.getByRole('button', { name: 'Personal loan' })).toBeOnTheScreen();
  expect(screen.queryByText('Guides')).toBeNull();

  advanceFrames();
  expect(screen.getByText('Guides')).toBeOnTheScreen();
});

test('a search without a match offers the way back', async () => {
  await renderApp();
  typeQuery('football');
  expect(screen.getByText('Nothing found for “football”')).toBeOnTheScreen();

  pressButton('Browse all tools');
  expect(screen.getByText('All tools')).toBeOnTheScreen();
});

test("Android's back button leaves the search", async () => {
  await renderApp();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  typeQuery('vat');
  const [, handleBackPress] = addListener.mock.lastCall;
  act(() => expect(handleBackPress()).toBe(true));
  expect(screen.getByText('All tools')).toBeOnTheScreen();
});

test('the offline banner follows connectivity', async () => {
  const { services } = await renderApp();
  await act(async () => services.network.setOnline(false));
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();

  await act(async () => services.network.setOnline(true));
  expect(screen.queryByText(OFFLINE_TEXT)).toBeNull();
});

test('the tab bar has five tabs and marks the selected one', async () => {
  await renderApp();
  fireEvent.press(screen.getByTestId('tab-Learn'));
  const labels = screen.getAllByTestId(/^tab-/).map((tab) => tab.props.accessibilityLabel);
  expect(labels).toEqual(['Home', 'Markets', 'Saved', 'Learn', 'About']);
  expect(screen.getByTestId('tab-Learn')).toBeSelected();
});
