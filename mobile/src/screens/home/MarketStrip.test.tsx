import { fireEvent, screen } from '@testing-library/react-native';

import { createServicesWithRates } from '../../../test-support/exchange-rate-fixtures';
import { renderApp } from '../../../test-support/render-app';

it('shows dated figures from the pack while there is no cache', async () => {
  await renderApp({ services: createServicesWithRates({ isOnline: false }) });
  for (const name of [
    'US dollar, K22.48, 31 Dec 2026',
    'Petrol, K34.63, 1 Jan 2027',
    'Inflation, 6.4%, Nov 2026',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

it('shows a newer dollar rate from the feed and opens it', async () => {
  await renderApp({ services: createServicesWithRates() });
  fireEvent.press(await screen.findByRole('button', { name: 'US dollar, K19.23, 8 Jan 2027' }));
  expect(await screen.findByLabelText(/^US dollar in kwacha/)).toBeOnTheScreen();
});
