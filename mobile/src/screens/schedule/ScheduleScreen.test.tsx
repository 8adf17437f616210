import { screen } from '@testing-library/react-native';

import { openCalculator, pressButton, typeInto } from '../../../test-support/calculator-screen';
import { renderApp } from '../../../test-support/render-app';

const LOAN = { principal: '100000', annualRate: '28', monthCount: '60' };

test('the schedule opens with the latest inputs, and a row reads as one sentence', async () => {
  await openCalculator('personal-loan', { ...LOAN, principal: '5000' });
  typeInto('Amount borrowed', '100000');

  pressButton('See all 60 payments');

  const firstRow = 'Month: 1, Payment: K3,113.58, Interest: K2,333.33, Balance: K99,219.75';
  expect(await screen.findByLabelText(firstRow)).toBeOnTheScreen();
});

test('a 360-month schedule renders only the rows near the viewport', async () => {
  const params = { toolId: 'personal-loan', inputs: { ...LOAN, monthCount: '360' } };
  await renderApp({ route: { name: 'Schedule', params } });

  expect((await screen.findAllByLabelText(/^Month: /)).length).toBeLessThan(60);
  expect(screen.getByText('360 payments, in kwacha')).toBeOnTheScreen();
});

test('inputs without a result show the empty state', async () => {
  await renderApp({ route: { name: 'Schedule', params: { toolId: 'personal-loan', inputs: {} } } });

  expect(screen.getByText('No schedule to show')).toBeOnTheScreen();
});
