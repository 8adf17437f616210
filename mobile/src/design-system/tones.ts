import type { ColorName } from './tokens';

export type Tone = 'neutral' | 'primary' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'surfaceRaised', foreground: 'textSecondary' },
  primary: { background: 'primaryContainer', foreground: 'primary' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  error: { background: 'errorContainer', foreground: 'error' },
};
