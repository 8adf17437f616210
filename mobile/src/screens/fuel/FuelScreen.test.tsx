import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test-support/render-app';

function renderFuel(fuelType: string) {
  return renderApp({ route: { name: 'Fuel', params: { fuelType } } });
}

it('prices a full tank against the review before', async () => {
  await renderFuel('diesel');
  fireEvent.changeText(screen.getByLabelText('Tank size'), '80,5');
  expect(screen.getByText('K2,848.09')).toBeOnTheScreen();
  expect(screen.getByLabelText('Down K225.40')).toBeOnTheScreen();
});

it('shows no cost without a tank size', async () => {
  await renderFuel('petrol');
  fireEvent.changeText(screen.getByLabelText('Tank size'), '');
  expect(screen.getByText('Required')).toBeOnTheScreen();
  expect(screen.queryByText(/^A full tank/)).toBeNull();
});

it('names the last change of a price that the latest review kept', async () => {
  await renderFuel('petrol');
  expect(screen.getByText('Last change: Up K1.57 on 1 Dec 2026')).toBeOnTheScreen();
});

it('explains the gaps of jet fuel and measures no change across one', async () => {
  await renderFuel('jet-a1');
  fireEvent.press(screen.getByRole('button', { name: 'Show all 14 reviews' }));
  expect(screen.getByText(/^Gaps are reviews/)).toBeOnTheScreen();
  expect(screen.getByLabelText('1 Aug 2026, K28.71')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 Oct 2026, K31.85, Up K3.14')).toBeOnTheScreen();
});

it('opens on petrol for an unknown fuel', async () => {
  await renderFuel('coal');
  expect(screen.getByRole('radio', { name: 'Petrol' })).toBeChecked();
});
