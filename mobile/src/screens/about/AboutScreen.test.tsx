import { screen, userEvent } from '@testing-library/react-native';

import type { FeedReply } from '../../../test-support/fake-feed';
import { createFakeServices } from '../../../test-support/fake-services';
import { createNewerPack, getRow, NEWER_VERSION } from '../../../test-support/pack-fixtures';
import { renderApp } from '../../../test-support/render-app';
import { BUNDLED_PACK } from '../../rate-pack/bundled-pack';

const PACK_PATH = '/rate-pack/latest';
const NEWER_PACK = createNewerPack((pack) => (getRow(pack, 'fuel-prices', 'diesel').rate = 30));

function renderAbout(
  packReply: FeedReply = { body: BUNDLED_PACK },
  services = createFakeServices(),
) {
  services.feed.setReply(PACK_PATH, packReply);
  return renderApp({ services, route: { name: 'About' } });
}

describe('rate updates in About', () => {
  it('acceptance check 11: shows the old pack version after a corrupt pack', async () => {
    const app = await renderAbout({ body: { ...NEWER_PACK, tables: {} } });
    await screen.findByText(/did not pass our checks/);
    expect(screen.getByText(`Rate pack ${BUNDLED_PACK.version}`)).toBeOnTheScreen();
    await app.restart({ name: 'About' });
    expect(screen.getByText(`Rate pack ${BUNDLED_PACK.version}`)).toBeOnTheScreen();
  });

  it('checks on request within 24 hours of the last check', async () => {
    const { services } = await renderAbout();
    await screen.findByText('Your rates are up to date.');
    services.feed.setReply(PACK_PATH, { body: NEWER_PACK });
    await userEvent.press(screen.getByRole('button', { name: 'Check for rate updates' }));
    expect(await screen.findByText(`Rate pack ${NEWER_VERSION}`)).toBeOnTheScreen();
  });

  it('shows what changed, also after a restart', async () => {
    const app = await renderAbout({ body: NEWER_PACK });
    await screen.findByText('New rates installed.');
    await app.restart({ name: 'About' });
    await userEvent.press(screen.getByText('Diesel K35.38 to K30.00'));
    expect(await screen.findByText('was K35.38')).toBeOnTheScreen();
  });

  it('disables the check while offline and says why', async () => {
    await renderAbout(undefined, createFakeServices({ isOnline: false }));
    expect(screen.getByRole('button', { name: 'Check for rate updates' })).toBeDisabled();
    expect(screen.getByText(/^You are offline/)).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('states that the app is independent', async () => {
    await renderAbout();
    expect(screen.getByText(/no tie to the government/)).toBeOnTheScreen();
  });

  it('keeps the chosen theme across a restart', async () => {
    const app = await renderAbout();
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
    await app.restart({ name: 'About' });
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('opens the configured feedback link', async () => {
    const { services } = await renderAbout();
    await userEvent.press(screen.getByText('Send feedback'));
    expect(services.browser.openedUrls).toEqual([services.configuration.feedbackUrl]);
  });

  it('has no feedback row without a configured link', async () => {
    await renderAbout(undefined, createFakeServices({ feedbackUrl: null }));
    expect(screen.queryByText('Send feedback')).toBeNull();
  });

  it('leads to an authority, its tools and its website', async () => {
    const { services } = await renderAbout();
    await userEvent.press(screen.getByRole('button', { name: 'Zambia Revenue Authority' }));
    expect(await screen.findByRole('button', { name: 'PAYE and take-home pay' })).toBeOnTheScreen();
    await userEvent.press(screen.getByText('Visit website'));
    expect(services.browser.openedUrls).toEqual(['https://www.zra.org.zm/']);
  });

  it('opens no link while offline', async () => {
    const services = createFakeServices({ isOnline: false });
    await renderApp({ services, route: { name: 'Authority', params: { authorityId: 'nhima' } } });
    expect(screen.getByText('Open when online')).toBeOnTheScreen();
    await userEvent.press(screen.getByText('Visit website'));
    expect(services.browser.openedUrls).toEqual([]);
  });

  it('lists a source whose authority only a downloaded pack names', async () => {
    const source = { id: 'new', authority: 'New Agency', title: 'Fees', url: 'https://a.example/' };
    await renderAbout({ body: createNewerPack((pack) => pack.sources.push(source)) });
    await screen.findByText('New rates installed.');
    await userEvent.press(screen.getByText('All sources in detail'));
    expect(await screen.findByText('New Agency')).toBeOnTheScreen();
  });
});
