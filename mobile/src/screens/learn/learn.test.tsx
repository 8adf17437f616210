import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test-support/fake-services';
import { renderApp } from '../../../test-support/render-app';
import { BUNDLED_PACK } from '../../rate-pack/bundled-pack';

function renderGuide(guideId) {
  const services = createFakeServices({ isOnline: false });
  return renderApp({ services, route: { name: 'Guide', params: { guideId } } });
}

async function renderPackGuide(bodyMarkdown) {
  const services = createFakeServices({ isOnline: true });
  const guides = [{ id: 'tpin', title: 'Getting a TPIN', bodyMarkdown, updatedAt: '2027-01-05' }];
  const body = { ...BUNDLED_PACK, version: '2027.01.05.01', guides };
  services.feed.setReply('/rate-pack/latest', { body });
  const app = await renderApp({ services, route: { name: 'Learn' } });
  fireEvent.press(await screen.findByRole('button', { name: 'Getting a TPIN' }));
  return app;
}

test('a guide opens from Learn while offline, with its figures filled', async () => {
  await renderApp({ services: createFakeServices({ isOnline: false }), route: { name: 'Learn' } });
  fireEvent.press(screen.getByRole('button', { name: 'How VAT works' }));
  expect(screen.getByText(/The rate has been 16\.5% since 1 Jan 2027/)).toBeOnTheScreen();
});

test('a worked example opens its calculator with the same inputs', async () => {
  await renderGuide('reading-a-payslip');
  fireEvent.press(screen.getByRole('button', { name: /^Try your own figures/ }));
  expect(await screen.findByTestId('result-card')).toHaveTextContent(/K9,244\.00/);
});

test('Back returns from a linked guide to the first one', async () => {
  await renderGuide('reading-a-payslip');
  fireEvent.press(screen.getByRole('link', { name: 'More about both' }));
  expect(screen.getByRole('heading', { name: 'NAPSA and NHIMA' })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.getByRole('heading', { name: 'Reading your payslip' })).toBeOnTheScreen();
});

test("only the https link of a pack's guide opens", async () => {
  const app = await renderPackGuide(
    '[Secure](https://example.com/a) [Plain](http://example.com/b)',
  );
  expect(screen.queryByRole('link', { name: 'Plain' })).toBeNull();

  fireEvent.press(screen.getByRole('link', { name: 'Secure' }));
  expect(app.services.browser.openedUrls).toEqual(['https://example.com/a']);
});

test("a bad placeholder in a pack's guide leaves the rest readable", async () => {
  await renderPackGuide(
    'Fee {{figure unknown}}.\n\n| Tax | Rate |\n|-|-|\n| VAT | {{figure vat}} |',
  );
  expect(screen.getByText('Fee (not available).')).toBeOnTheScreen();
  expect(screen.getByText('16.5%')).toBeOnTheScreen();
});

test('an unknown guide leads back to Learn', async () => {
  await renderGuide('withdrawn-guide');
  fireEvent.press(screen.getByRole('button', { name: 'See all guides' }));
  expect(await screen.findByText('Work and pay')).toBeOnTheScreen();
});
