import { uncaughtErrors } from './uncaught-errors';

const ERROR = new Error('failure');
const originalHandler = ErrorUtils.getGlobalHandler();

function throwFatalError(listener: () => Promise<void>) {
  const defaultHandler = jest.fn();
  ErrorUtils.setGlobalHandler(defaultHandler);
  uncaughtErrors.subscribe(listener);
  ErrorUtils.getGlobalHandler()(ERROR, true);
  return defaultHandler;
}

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
});

describe('uncaughtErrors', () => {
  it('calls the default handler after the listener has finished', async () => {
    const defaultHandler = throwFatalError(() => new Promise((resolve) => setTimeout(resolve, 50)));
    await jest.advanceTimersByTimeAsync(49);
    expect(defaultHandler).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
  });

  it('calls the default handler at 1 s if the listener stalls', async () => {
    const defaultHandler = throwFatalError(() => new Promise(() => undefined));
    await jest.advanceTimersByTimeAsync(1_000);
    expect(defaultHandler).toHaveBeenCalledWith(ERROR, true);
  });
});

describe('an unhandled rejection', () => {
  const enablePromiseRejectionTracker = jest.fn();

  function subscribe({ isDevelopment }) {
    Object.assign(globalThis, {
      __DEV__: isDevelopment,
      HermesInternal: { enablePromiseRejectionTracker },
    });
    const listener = jest.fn(async () => undefined);
    return { listener, unsubscribe: uncaughtErrors.subscribe(listener) };
  }

  function rejectPromise() {
    enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, ERROR);
  }

  afterEach(() => {
    Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });
    enablePromiseRejectionTracker.mockClear();
  });

  it('reaches the listener in a release build', () => {
    const { listener } = subscribe({ isDevelopment: false });
    rejectPromise();
    expect(listener.mock.calls).toEqual([[ERROR]]);
  });

  it('does not reach a listener that has unsubscribed', () => {
    const { listener, unsubscribe } = subscribe({ isDevelopment: false });
    unsubscribe();
    rejectPromise();
    expect(listener).not.toHaveBeenCalled();
  });

  it('is left to LogBox in a development build', () => {
    subscribe({ isDevelopment: true });
    expect(enablePromiseRejectionTracker).not.toHaveBeenCalled();
  });
});
