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

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  jest.useRealTimers();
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
