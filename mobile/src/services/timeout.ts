export const TIMED_OUT = Symbol('timed out');

/** Settles like `promise`, or resolves to `TIMED_OUT` after `timeoutMs`. It cancels nothing. */
export async function raceWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value | typeof TIMED_OUT> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<typeof TIMED_OUT>((resolve) => {
    timer = setTimeout(() => resolve(TIMED_OUT), timeoutMs);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
