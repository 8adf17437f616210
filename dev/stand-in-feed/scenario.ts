const FAULT_MODES = ['slow', 'stall', 'html', 'error'] as const;
export const PACK_MODES = ['good', 'newer', 'corrupt', ...FAULT_MODES] as const;
export const FX_MODES = ['good', 'empty', ...FAULT_MODES] as const;

/** How the stand-in answers `/rate-pack/latest` (`pack`) and `/fx/*` (`fx`). */
export interface FeedScenario {
  pack: (typeof PACK_MODES)[number];
  fx: (typeof FX_MODES)[number];
}

export const DEFAULT_SCENARIO: FeedScenario = { pack: 'good', fx: 'good' };

/** Returns `value` as one of `modes`. Throws an error that names `optionName` otherwise. */
export function parseMode<Mode extends string>(
  optionName: string,
  value: string,
  modes: readonly Mode[],
): Mode {
  const mode = modes.find((candidate) => candidate === value);
  if (mode === undefined) {
    throw new Error(`--${optionName} must be one of ${modes.join(', ')}; got "${value}".`);
  }
  return mode;
}
