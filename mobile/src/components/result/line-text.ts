import type { LabelledText, LineView } from '../../calculators/engine/result-view';

/** Returns `label: value`. A question takes no colon, and a label that has one takes a comma. */
export function formatLabelledText({ label, value }: LabelledText): string {
  if (label.endsWith('?')) {
    return `${label} ${value}`;
  }
  return label.includes(':') ? `${label}, ${value}` : `${label}: ${value}`;
}

/** Returns a breakdown line as one sentence, for screen readers and shared text. */
export function formatLineText({ label, working, value, isEquation }: LineView): string {
  if (isEquation) {
    return `${label} = ${value}`;
  }
  return formatLabelledText({ label, value: working ? `${value} (${working})` : value });
}
