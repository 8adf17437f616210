import { type RefObject, useLayoutEffect, useRef } from 'react';

/** Returns a stable ref to `value`, for the event handlers of a memoised child. */
export function useLatestRef<Value>(value: Value): RefObject<Value> {
  const ref = useRef(value);
  useLayoutEffect(() => {
    ref.current = value;
  }, [value]);
  return ref;
}
