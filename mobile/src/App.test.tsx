import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakeServices, type FakeServices } from '../test-support/fake-services';
import { renderApp } from '../test-support/render-app';
import { findTool } from './calculators/registry';
import { BUNDLED_PACK } from './rate-pack/bundled-pack';

const PACK_PATH = '/rate-pack/latest';
const CRASH_PATH = '/crash-reports';
const TYPED_AMOUNT = '987654';

async function returnToForeground() {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('active')));
}

async function waitForCrashReport({ feed }: FakeServices) {
  await waitFor(() => expect(feed.getRequests(CRASH_PATH)).toHaveLength(1));
  return feed.getRequests(CRASH_PATH)[0]!.text ?? '';
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('launch', () => {
  it('shows Home while the pack request is still pending', async () => {
    const services = createFakeServices();
    let releaseReply = () => {};
    services.feed.setReply(
      PACK_PATH,
      () => new Promise((resolve) => (releaseReply = () => resolve({ status: 500 }))),
    );
    await renderApp({ services });
    expect(screen.getByText(`Rates as of ${BUNDLED_PACK.effectiveDate}`)).toBeOnTheScreen();
    expect(services.feed.getRequests(PACK_PATH)).toHaveLength(1);
    await act(async () => releaseReply());
  });

  it('shows Home while the first reads stall, and the pins when they arrive', async () => {
    const services = createFakeServices();
    services.storage.seedValues({ pins: ['paye'] });
    const stalledReads: (() => void)[] = [];
    services.storage.intercept = () => new Promise((resolve) => stalledReads.push(resolve));
    await renderApp({ services });
    expect(screen.getByText('Pin tools with the ☆ on any calculator')).toBeOnTheScreen();
    services.storage.intercept = null;
    await act(async () => stalledReads.forEach((resumeRead) => resumeRead()));
    expect(screen.getByTestId('pin-paye')).toBeOnTheScreen();
  });

  it('loads the other values when one is corrupt or names an unknown tool', async () => {
    const services = createFakeServices();
    services.storage.seedValues({ pins: ['retired-tool', 'paye'] });
    services.storage.entries.set('rate-pack/download', '{"formatVersion":1,"val');
    services.storage.entries.set('preferences/theme', 'dark');
    await renderApp({ services });
    expect(screen.getByTestId('pin-paye')).toBeOnTheScreen();
  });

  it("applies the stored theme to the system's dialogs", async () => {
    const services = createFakeServices();
    services.storage.seedValues({ 'preferences/theme': 'dark' });
    await renderApp({ services });
    expect(services.appearance.setTheme).toHaveBeenLastCalledWith('dark');
  });

  it('checks for a pack when the connection returns', async () => {
    const { services } = await renderApp({ services: createFakeServices({ isOnline: false }) });
    expect(services.feed.requests).toEqual([]);
    await act(async () => services.network.setOnline(true));
    expect(services.feed.getRequests(PACK_PATH)).toHaveLength(1);
  });

  it('checks for a pack on returning to the foreground only after 24 hours', async () => {
    const { services } = await renderApp();
    await returnToForeground();
    expect(services.feed.getRequests(PACK_PATH)).toHaveLength(1);
    services.clock.advanceHours(24);
    await returnToForeground();
    expect(services.feed.getRequests(PACK_PATH)).toHaveLength(2);
  });
});

describe('a crash', () => {
  async function crashCalculator() {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const services = createFakeServices();
    services.feed.setReply(CRASH_PATH, { status: 202 });
    await renderApp({ services, route: { name: 'Calculator', params: { toolId: 'paye' } } });
    const calculation = jest.spyOn(findTool('paye')!, 'calculateResult');
    calculation.mockImplementation(({ grossPay }) => {
      const error = new RangeError(`Bad pay ${grossPay}\n    at pay (main.jsbundle:${grossPay}:1)`);
      throw Object.assign(error, { name: `Pay${grossPay}Error` });
    });
    fireEvent.changeText(screen.getByLabelText('Gross monthly pay'), TYPED_AMOUNT);
    await screen.findByText('Something went wrong');
    calculation.mockRestore();
    return services;
  }

  afterEach(() => jest.mocked(console.error).mockRestore?.());

  it('is reported with its screen and versions, and without the typed amount', async () => {
    const report = await waitForCrashReport(await crashCalculator());
    expect(report).not.toContain(TYPED_AMOUNT);
    expect(JSON.parse(report)).toMatchObject({
      errorType: 'RangeError',
      screen: 'Calculator',
      appVersion: '1.0.0',
      ratePackVersion: BUNDLED_PACK.version,
    });
  });

  it('is recovered from with Try again', async () => {
    await crashCalculator();
    await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(screen.getByLabelText('Gross monthly pay')).toBeOnTheScreen();
  });

  it('is left with Go back', async () => {
    await crashCalculator();
    await userEvent.press(screen.getByRole('button', { name: 'Go back' }));
    expect(screen.queryByText('Something went wrong')).toBeNull();
  });
});

describe('an error outside rendering', () => {
  it('is queued while offline and sent after the next launch', async () => {
    const services = createFakeServices({ isOnline: false });
    const app = await renderApp({ services, route: { name: 'About' } });
    await act(() => services.uncaughtErrors.emitError(new TypeError(TYPED_AMOUNT)));
    services.feed.setReply(CRASH_PATH, { status: 202 });
    services.network.isOnline = true;
    await app.restart();
    const report = await waitForCrashReport(services);
    expect(JSON.parse(report)).toMatchObject({ errorType: 'TypeError', screen: 'About' });
    expect(report).not.toContain(TYPED_AMOUNT);
  });
});
