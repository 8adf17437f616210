import type { ResultView } from '../../calculators/engine/result-view';

export type Headline = ResultView['headline'];

/** Returns the colour of a headline figure, which is also the tone of its container. */
export function getHeadlineTone({ isWarning }: Headline): 'primary' | 'warning' {
  return isWarning ? 'warning' : 'primary';
}
