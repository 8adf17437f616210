import type { Field } from '../../calculators/engine/fields';
import { getFieldLabel } from '../../calculators/engine/tool-text';
import { estimateTextWidth } from '../../design-system/text-metrics';
import { SPACING, TYPOGRAPHY } from '../../design-system/tokens';
import { MAXIMUM_SEGMENT_COUNT } from './ChoiceInput';

export const COLUMN_GAP = SPACING.md;
/** These hold `360 months` and `28 May 2026` with the box's padding and icon. */
const MINIMUM_COLUMN_WIDTH = 156;
const MINIMUM_DATE_COLUMN_WIDTH = 168;
/** `estimateTextWidth` rounds up by about this factor for mixed-case text. */
const ESTIMATE_SLACK = 1.08;

function canUseHalfWidth(toolId: string, field: Field, columnWidth: number): boolean {
  const isSegmented = field.type === 'enum' && field.options.length <= MAXIMUM_SEGMENT_COUNT;
  const minimumWidth = field.type === 'date' ? MINIMUM_DATE_COLUMN_WIDTH : MINIMUM_COLUMN_WIDTH;
  if (!field.isHalfWidth || isSegmented || field.type === 'bool' || columnWidth < minimumWidth) {
    return false;
  }
  // A label that wrapped would push its box below its neighbour's.
  const labelWidth =
    estimateTextWidth(getFieldLabel(toolId, field.key)) * TYPOGRAPHY.label.fontSize;
  return labelWidth <= columnWidth * ESTIMATE_SLACK;
}

/** Returns the keys of the fields that share a row. `scaledWidth` is the width at font scale 1. */
export function findPairedKeys(
  toolId: string,
  fields: readonly Field[],
  scaledWidth: number,
): string[] {
  const columnWidth = (scaledWidth - COLUMN_GAP) / 2;
  const pairedKeys: string[] = [];
  let unpairedKey: string | undefined;
  for (const field of fields) {
    if (!canUseHalfWidth(toolId, field, columnWidth)) {
      unpairedKey = undefined;
    } else if (unpairedKey === undefined) {
      unpairedKey = field.key;
    } else {
      pairedKeys.push(unpairedKey, field.key);
      unpairedKey = undefined;
    }
  }
  return pairedKeys;
}
