import { startTransition, useEffect, useState } from 'react';

/**
 * Returns `value` once the frame that first had it is painted. `useDeferredValue` starts its render
 * at once, which delays that frame on a slow CPU.
 */
export function useValueAfterPaint<Value extends object>(
  value: Value,
  initialValue = value,
): Value {
  const [paintedValue, setPaintedValue] = useState(initialValue);
  useEffect(() => {
    if (value === paintedValue) return;
    // The first callback runs before the pending frame, and the second after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => startTransition(() => setPaintedValue(value)));
    });
    return () => cancelAnimationFrame(frameId);
  }, [value, paintedValue]);
  return paintedValue;
}
