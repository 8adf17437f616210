import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test-support/fake-services';
import { renderApp } from '../../../test-support/render-app';

function renderOffline() {
  return renderApp({
    services: createFakeServices({ isOnline: false }),
    route: { name: 'Markets' },
  });
}

it('shows each figure with its date on a fresh install offline', async () => {
  await renderOffline();
  for (const name of [
    'Diesel, K35.38, Down K2.80',
    'Petrol, K34.63, No change',
    '91 days: 8.50%',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  for (const text of [/^US\$1 = K22.48\W+31 Dec 2026$/, '6.4%', '10.75%']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  for (const date of ['1 Jan 2027', 'November 2026', '24 Dec 2026', '18 Dec 2026', '30 Sep 2026']) {
    expect(screen.getByLabelText(`As of ${date}`)).toBeOnTheScreen();
  }
});

it('dates a bond that is older than its table', async () => {
  await renderOffline();
  expect(
    screen.getByLabelText('5 years: coupon 14.98%, yield 14.98%. As of 13 Feb 2026'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('7 years: coupon 16.00%, yield 13.75%')).toBeOnTheScreen();
});

it('credits the publisher of the auction results', async () => {
  await renderOffline();
  expect(screen.getAllByText(/as reported by Afronomics/)).toHaveLength(2);
});

it('opens the Treasury Bill tool on the pressed tenor', async () => {
  await renderOffline();
  fireEvent.press(screen.getByRole('button', { name: '273 days: 9.50%' }));
  expect(await screen.findByDisplayValue('9.5')).toBeOnTheScreen();
});

it('opens the pressed fuel in depth', async () => {
  await renderOffline();
  fireEvent.press(screen.getByRole('button', { name: /^Diesel/ }));
  expect(await screen.findByRole('radio', { name: 'Diesel' })).toBeChecked();
});
