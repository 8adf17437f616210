import type { LabelledText, LineView } from '../../calculators/engine/result-view';

/** Returns `label: value`. A label that is a question takes no colon. */
export function formatLabelledText({ label, value }: LabelledText): string {
  return label.endsWith('?') ? `${label} ${value}` : `${label}: ${value}`;
}

/** Returns a breakdown line as one sentence, for screen readers and shared text. */
export function formatLineText({ label, working, value, isEquation }: LineView): string {
  if (isEquation) {
    return `${label} = ${value}`;
  }
  return formatLabelledText({ label: working ? `${label} (${working})` : label, value });
}
