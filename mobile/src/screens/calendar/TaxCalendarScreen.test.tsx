import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test-support/render-app';

const CALENDAR_ROUTE = { name: 'TaxCalendar' };

test.each([
  ['Home', { name: 'Home' }],
  ['Learn', { name: 'Learn' }],
  ['the Tax category', { name: 'Category', params: { categoryId: 'tax' } }],
])('%s shows the next due date and opens the calendar', async (_name, route) => {
  await renderApp({ route });
  const name = 'Tax calendar, Next: Turnover Tax and 2 more, 14 Jan 2027, 3 days left';
  fireEvent.press(screen.getByRole('button', { name }));
  expect(screen.getByText('Thu 14 Jan')).toBeOnTheScreen();
});

test('the Employer filter leaves the payroll dates', async () => {
  await renderApp({ route: CALENDAR_ROUTE });
  fireEvent.press(screen.getByRole('radio', { name: 'Employer' }));
  expect(screen.getByText('30 days left')).toBeOnTheScreen();
  expect(screen.queryByText('Turnover Tax')).toBeNull();
});

test('a payment opens its calculator', async () => {
  await renderApp({ route: CALENDAR_ROUTE });
  fireEvent.press(screen.getByRole('button', { name: 'VAT, For December 2026' }));
  expect(await screen.findByRole('heading', { name: 'VAT return' })).toBeOnTheScreen();
});
