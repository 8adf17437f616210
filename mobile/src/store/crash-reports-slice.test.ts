import { createTestStore } from '../../test-support/create-test-store';
import type { FeedReply } from '../../test-support/fake-feed';
import { createFakeServices, type FakeServices } from '../../test-support/fake-services';
import { reportCrash, sendQueuedCrashReports } from './crash-reports-slice';

const PATH = '/crash-reports';
const ERROR = new TypeError('failure');

async function createServicesWithQueue(screens: string[]) {
  const services = createFakeServices({ isOnline: false });
  const store = await createTestStore(services);
  for (const screen of screens) {
    await store.dispatch(reportCrash(ERROR, { screen, platform: 'android' }));
  }
  return services;
}

/** Restarts online and returns the screens of the reports that were posted. */
async function sendAfterRestart(services: FakeServices, reply: FeedReply) {
  services.network.setOnline(true);
  services.feed.setReply(PATH, reply);
  services.feed.requests.length = 0;
  await (await createTestStore(services)).dispatch(sendQueuedCrashReports());
  return services.feed.requests.map(({ text }) => JSON.parse(text ?? '').screen);
}

describe('the crash report queue', () => {
  it('sends a report made offline exactly once', async () => {
    const services = await createServicesWithQueue(['Home']);
    expect(services.feed.requests).toEqual([]);
    expect(await sendAfterRestart(services, { status: 202 })).toEqual(['Home']);
    expect(await sendAfterRestart(services, { status: 202 })).toEqual([]);
  });

  it('keeps the newest 10 reports', async () => {
    const screens = [...'ABCDEFGHIJKL'];
    const services = await createServicesWithQueue(screens);
    expect(await sendAfterRestart(services, { status: 202 })).toEqual(screens.slice(2));
  });

  it('holds one copy of a repeated crash', async () => {
    const services = await createServicesWithQueue(['Home', 'Home']);
    expect(await sendAfterRestart(services, { status: 202 })).toEqual(['Home']);
  });

  it.each<[string, FeedReply]>([
    ['a network error', 'network-error'],
    ['a rate limit', { status: 429 }],
    ['status 503', { status: 503 }],
    ['a Wi-Fi login page', { text: '<html>Sign in</html>' }],
  ])('stops on %s and keeps the reports', async (_name, reply) => {
    const services = await createServicesWithQueue(['Home', 'About']);
    expect(await sendAfterRestart(services, reply)).toEqual(['Home']);
    expect(await sendAfterRestart(services, { status: 202 })).toEqual(['Home', 'About']);
  });

  it('drops a report that the server refuses as invalid', async () => {
    const services = await createServicesWithQueue(['Home']);
    await sendAfterRestart(services, { status: 422 });
    expect(await sendAfterRestart(services, { status: 202 })).toEqual([]);
  });
});
