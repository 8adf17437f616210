import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Dimensions, RefreshControl } from 'react-native';

import {
  createHistoryReply,
  createLatestBody,
  createServicesWithRates,
} from '../../../test-support/exchange-rate-fixtures';
import { renderApp } from '../../../test-support/render-app';

const route = { name: 'ExchangeRates' } as const;
const ALL_CHART = /^US dollar in kwacha: from K16.0000 \(3 Jan 2006\)/;
const YEAR_CHART = /^US dollar in kwacha: from K16.0000 \(8 Jan 2026\)/;

async function renderWithRates(services = createServicesWithRates()) {
  const app = await renderApp({ services, route });
  await screen.findByLabelText(YEAR_CHART);
  return app;
}

function createDeferred<Value>() {
  let resolve!: (value: Value) => void;
  const promise = new Promise<Value>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

function pressRadio(name: string | RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

async function emitAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls.filter((_call, index) => !results[index]?.value.remove.mock.calls.length);
  await act(async () => listeners.forEach(([, listener]) => listener(status)));
}

describe('acceptance checks', () => {
  it('8: shows cached rates with their age when offline', async () => {
    const app = await renderWithRates();
    act(() => app.services.network.setOnline(false));
    app.services.clock.advanceHours(3);
    await app.restart(route);
    expect(screen.getByText('Cached 3 h ago')).toBeOnTheScreen();
    expect(screen.getByLabelText('Kwacha')).toHaveDisplayValue('1,922.91');
    expect(await screen.findByLabelText(YEAR_CHART)).toBeOnTheScreen();
  });

  it('9: asks for a connection and disables the converter without a cache', async () => {
    const { services } = await renderApp({
      services: createServicesWithRates({ isOnline: false }),
      route,
    });
    expect(screen.getByText('Connect to load rates')).toBeOnTheScreen();
    expect(screen.getByLabelText('US dollars')).toBeDisabled();
    expect(screen.getByLabelText('Kwacha')).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(services.feed.requests).toEqual([]);
  });

  it('10: starts the All chart in 2006', async () => {
    await renderWithRates();
    pressRadio('All');
    expect(await screen.findByLabelText(ALL_CHART)).toBeOnTheScreen();
    expect(screen.getByText('2006', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('rates', () => {
  it("shows Friday's date apart from the update time on a Sunday", async () => {
    await renderWithRates(createServicesWithRates({ now: new Date(2027, 0, 10, 9, 30) }));
    expect(screen.getByText('Rate for Fri 8 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Updated 09:30')).toBeOnTheScreen();
  });

  it.each([
    'US dollar, K19.2291, Up 1.21%, USD',
    'British pound, K25.5000, Down 1.92%, GBP',
    'Euro, K21.2500, No change, EUR',
    'Chinese yuan, K2.7500, CNY · 5 Jan 2027',
  ])('lists %s', async (name) => {
    await renderWithRates();
    expect(screen.getByRole('radio', { name })).toBeOnTheScreen();
  });

  it('shows the cache at once while a refresh runs, and its age when that fails', async () => {
    const app = await renderWithRates();
    const reply = createDeferred<{ status: number }>();
    app.services.feed.setReply('/fx/latest', () => reply.promise);
    app.services.clock.advanceHours(3);
    await app.restart(route);
    expect(screen.getByText('Updating')).toBeOnTheScreen();
    expect(screen.getByLabelText('Kwacha')).toHaveDisplayValue('1,922.91');
    reply.resolve({ status: 500 });
    expect(await screen.findByText('Cached 3 h ago')).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const services = createServicesWithRates({ isOnline: false });
    await renderApp({ services, route });
    act(() => services.network.setOnline(true));
    expect(await screen.findByLabelText(YEAR_CHART)).toBeOnTheScreen();
    expect(services.feed.getRequests('/fx/latest')).toHaveLength(1);
  });

  it('offers another attempt when the first load fails', async () => {
    const services = createServicesWithRates();
    services.feed.setReply('/fx/latest', { status: 404 });
    await renderApp({ services, route });
    await screen.findByText('The rates service has no rates yet. Try again later.');
    services.feed.setReply('/fx/latest', { body: createLatestBody() });
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
    expect(await screen.findByLabelText(YEAR_CHART)).toBeOnTheScreen();
  });

  it('refreshes on a pull', async () => {
    const { services } = await renderWithRates();
    const body = createLatestBody({ date: '2027-01-11' });
    services.feed.setReply('/fx/latest', { body });
    await act(async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    expect(await screen.findByText('Rate for Mon 11 Jan')).toBeOnTheScreen();
  });

  it('disables the converter for a currency without a rate', async () => {
    const services = createServicesWithRates();
    const body = createLatestBody();
    services.feed.setReply('/fx/latest', { body: { ...body, rates: { USD: body.rates.USD } } });
    await renderWithRates(services);
    await act(async () => pressRadio(/^Euro/));
    expect(screen.getByText('No rate yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Euros')).toBeDisabled();
  });
});

describe('chart', () => {
  it('stays on All when the reply for 5Y arrives later', async () => {
    const { services } = await renderWithRates();
    const release = createDeferred<void>();
    services.feed.setReply('/fx/history', async (request) => {
      if (request.params.range === '5Y') await release.promise;
      return createHistoryReply(request);
    });
    pressRadio('5 years');
    pressRadio('All');
    await screen.findByLabelText(ALL_CHART);
    await act(async () => release.resolve());
    expect(screen.getByLabelText(ALL_CHART)).toBeOnTheScreen();
  });

  it.each([
    [390, ['USD', 'GBP', 'EUR', 'ZAR', 'CNY']],
    [320, []],
  ])('at width %i requests the sparklines of %j', async (width, expected) => {
    const window = Dimensions.get('window');
    Dimensions.set({ window: { ...window, width, fontScale: 1 } });
    const { services } = await renderWithRates();
    const monthRequests = services.feed
      .getRequests('/fx/history')
      .filter(({ params }) => params.range === '1M');
    act(() => Dimensions.set({ window }));
    expect(monthRequests.map(({ params }) => params.pair)).toEqual(expected);
  });

  it("shows the range's high and change", async () => {
    await renderWithRates();
    expect(screen.getByText('K22.7843')).toBeOnTheScreen();
    expect(screen.getByLabelText('Up 20.18%')).toBeOnTheScreen();
  });

  it('asks for a connection for a range that is not cached', async () => {
    const { services } = await renderWithRates();
    act(() => services.network.setOnline(false));
    await act(async () => pressRadio('5 years'));
    expect(screen.getByText('Connect to load this chart')).toBeOnTheScreen();
  });
});

describe('socket', () => {
  it('shows a pushed rate, and says where a chart that lacks it ends', async () => {
    const { services } = await renderWithRates();
    const body = createLatestBody({ date: '2027-01-11', dollarRate: 20 });
    await act(async () => services.rateSocket.emitRates(body));
    expect(screen.getByLabelText('Kwacha')).toHaveDisplayValue('2,000.00');
    expect(await screen.findByText('This chart ends on 8 Jan 2027.')).toBeOnTheScreen();
  });

  it('fetches what it missed after reconnecting', async () => {
    const { services } = await renderWithRates();
    services.feed.setReply('/fx/latest', { body: createLatestBody({ date: '2027-01-11' }) });
    await act(async () => services.rateSocket.emitReconnect());
    expect(await screen.findByText('Rate for Mon 11 Jan')).toBeOnTheScreen();
  });

  it('is open only in the foreground', async () => {
    const { services } = await renderWithRates();
    await emitAppState('background');
    expect(services.rateSocket.connectionCount).toBe(0);
    await emitAppState('active');
    expect(services.rateSocket.connectionCount).toBe(1);
  });

  it('closes when another screen covers this one', async () => {
    const { services } = await renderWithRates();
    expect(services.rateSocket.connectionCount).toBe(1);
    const guideLink = screen.getByRole('button', { name: 'Inflation and the kwacha' });
    await act(async () => fireEvent.press(guideLink));
    expect(services.rateSocket.connectionCount).toBe(0);
  });
});

describe('converter', () => {
  it('converts in the direction of the field that was edited last', async () => {
    await renderWithRates();
    fireEvent.changeText(screen.getByLabelText('US dollars'), '1000');
    expect(screen.getByLabelText('Kwacha')).toHaveDisplayValue('19,229.10');
    fireEvent(screen.getByLabelText('US dollars'), 'blur');
    fireEvent.changeText(screen.getByLabelText('Kwacha'), '500');
    expect(screen.getByLabelText('US dollars')).toHaveDisplayValue('26.00');
  });

  it('does not read its own thousands separator as a decimal comma', async () => {
    await renderWithRates();
    for (const text of ['1,922.9', '1,922.', '1,922', '1,92']) {
      fireEvent.changeText(screen.getByLabelText('Kwacha'), text);
    }
    expect(screen.getByLabelText('US dollars')).toHaveDisplayValue('9.98');
  });

  it('shows an error and no result for a bad amount', async () => {
    await renderWithRates();
    fireEvent.changeText(screen.getByLabelText('US dollars'), '-5');
    expect(screen.getByText('Cannot be negative')).toBeOnTheScreen();
    expect(screen.getByLabelText('Kwacha')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('opens with the inputs of a saved conversion', async () => {
    const inputs = { currency: 'GBP', direction: 'from-kwacha', amount: '255' };
    await renderApp({
      services: createServicesWithRates(),
      route: { ...route, params: { inputs } },
    });
    await screen.findByLabelText(/^British pound in kwacha/);
    expect(screen.getByLabelText('British pounds')).toHaveDisplayValue('10.00');
  });

  it('shares the working with the date and the credit', async () => {
    const { services } = await renderWithRates();
    fireEvent.press(screen.getByRole('button', { name: 'Share' }));
    const [text] = services.share.sharedTexts;
    expect(text).toContain('US$100.00 × K19.2291 = K1,922.91');
    expect(text).toContain('Rate for 8 Jan 2027');
    expect(text).toContain('Bank of Zambia mid rates');
  });

  it('saves a conversion', async () => {
    const app = await renderWithRates();
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await act(async () =>
      fireEvent.press(screen.getAllByRole('button', { name: /^Save/ }).at(-1)!),
    );
    await app.restart({ name: 'Saved' });
    expect(await screen.findByText('K1,922.91')).toBeOnTheScreen();
  });

  it('pins the screen to Home', async () => {
    const app = await renderWithRates();
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Pin to Home' })));
    await app.restart();
    expect(screen.getByTestId('pin-exchange-rates')).toBeOnTheScreen();
  });
});
