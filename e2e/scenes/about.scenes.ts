import { diffPacks } from '../../mobile/src/rate-pack/pack-diff';
import { BUNDLED_PACK } from '../../mobile/src/rate-pack/bundled-pack';
import { createNewerPack, getRow } from '../../mobile/test-support/pack-fixtures';
import type { PreviewApp } from '../support/preview-app';
import { defineScenes } from '../support/scenes';

const UPDATED_PACK = createNewerPack((pack) => {
  getRow(pack, 'fuel-prices', 'petrol').rate = 33.9;
  getRow(pack, 'fuel-prices', 'diesel').rate = 34.12;
  getRow(pack, 'napsa-ceiling').fixed = 40_000;
  getRow(pack, 'treasury-bill-yields', '364').rate = 0.1025;
  pack.indicators.push({
    indicator: 'inflation',
    period: '2026-12',
    value: 6.1,
    source: 'zamstats',
  });
});
const DOWNLOAD = {
  pack: UPDATED_PACK,
  previousVersion: BUNDLED_PACK.version,
  changes: diffPacks(BUNDLED_PACK, UPDATED_PACK, BUNDLED_PACK.effectiveDate),
};

async function showAbout(app: PreviewApp, status: RegExp): Promise<void> {
  await app.launch({ route: { name: 'About' } });
  await app.getByText(status).scrollIntoViewIfNeeded();
}

function showAuthority(app: PreviewApp, authorityId: string, isOffline = false): Promise<void> {
  return app.launch({ route: { name: 'Authority', params: { authorityId } }, isOffline });
}

defineScenes('about', {
  'up-to-date': ({ app }) => showAbout(app, /Your rates are up to date/),
  async updated({ app, feed }) {
    feed.setScenario({ pack: 'newer' });
    await showAbout(app, /New rates installed/);
  },
  async 'invalid-pack'({ app, feed }) {
    feed.setScenario({ pack: 'corrupt' });
    await showAbout(app, /did not pass our checks/);
  },
  async checking({ app, feed }) {
    feed.setScenario({ pack: 'stall' });
    await showAbout(app, /Checking…/);
  },
  offline: ({ app }) => app.launch({ route: { name: 'About' }, isOffline: true }),
  sources: ({ app }) => app.launch({ route: { name: 'Sources' } }),
  authority: ({ app }) => showAuthority(app, 'boz'),
  'authority-offline': ({ app }) => showAuthority(app, 'nhima', true),
  'rate-changes': ({ app }) =>
    app.launch({ route: { name: 'RateChanges' }, storage: { 'rate-pack/download': DOWNLOAD } }),
  'rate-changes-empty': ({ app }) => app.launch({ route: { name: 'RateChanges' } }),
  // A route without its parameters makes the screen throw while it renders.
  async 'error-screen'({ app }) {
    await app.launch({ route: { name: 'Authority', params: undefined as never } });
    await app.getByText('Something went wrong').waitFor();
  },
});
