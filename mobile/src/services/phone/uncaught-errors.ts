import { raceWithTimeout } from '../timeout';
import type { UncaughtErrorService } from '../types';

const LISTENER_TIMEOUT_MS = 1_000;

export const uncaughtErrors: UncaughtErrorService = {
  subscribe(listener) {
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
  },
};
