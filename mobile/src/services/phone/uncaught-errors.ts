import { raceWithTimeout } from '../timeout';
import type { UncaughtErrorService, Unsubscribe } from '../types';

const LISTENER_TIMEOUT_MS = 1_000;

type ErrorListener = Parameters<UncaughtErrorService['subscribe']>[0];

/** React Native types `HermesInternal` as an empty object. */
interface HermesRuntime {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
}

function subscribeToExceptions(listener: ErrorListener): Unsubscribe {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    // The default handler terminates the process on a fatal error, so the listener runs first.
    const callDefaultHandler = (): void => defaultHandler(error, isFatal);
    raceWithTimeout(listener(error), LISTENER_TIMEOUT_MS).then(
      callDefaultHandler,
      callDefaultHandler,
    );
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}

// Hermes has one tracker, which cannot be removed. A development build needs it for LogBox.
function subscribeToRejections(listener: ErrorListener): Unsubscribe {
  let isSubscribed = true;
  if (!__DEV__) {
    (HermesInternal as HermesRuntime | null)?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled(_id, reason) {
        // A rejection of `listener` would be reported to it again, without end.
        if (isSubscribed) listener(reason).catch(() => undefined);
      },
    });
  }
  return () => {
    isSubscribed = false;
  };
}

export const uncaughtErrors: UncaughtErrorService = {
  subscribe(listener) {
    const subscriptions = [subscribeToExceptions(listener), subscribeToRejections(listener)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },
};
