import { type ReactElement, useCallback } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { presentResult } from '../../calculators/engine/present-result';
import type { FieldState } from '../../calculators/engine/resolve-inputs';
import { getToolTitle } from '../../calculators/engine/tool-text';
import type { FieldFocus } from '../../components/fields/use-field-focus';
import { KeyboardBar } from '../../components/result/KeyboardBar';
import { ResultActions } from '../../components/result/ResultActions';
import { useFontScale, useIsKeyboardVisible } from '../../design-system';
import { useCalculation } from './calculation-context';

/** A typical result card with its margins, at font scale 1. */
const RESULT_CARD_HEIGHT = 220;

/** Returns the next text field in the same group: up front, or under More options. */
function findNextKey(states: FieldState[], focusedKey: string | undefined): string | undefined {
  const textFields = states.flatMap(({ field }) => ('unit' in field ? field : []));
  const index = textFields.findIndex(({ key }) => key === focusedKey);
  const focusedField = textFields[index];
  return (
    focusedField &&
    textFields.slice(index + 1).find(({ isAdvanced }) => !isAdvanced === !focusedField.isAdvanced)
      ?.key
  );
}

/** Share and Save or, while the keyboard is open, the headline. */
export function CalculatorFooter({ focus }: { focus: FieldFocus }): ReactElement {
  const { evaluation, inputs, summary, status, focusedKey } = useCalculation();
  const toolId = evaluation.tool.id;
  const isKeyboardVisible = useIsKeyboardVisible();
  const fontScale = useFontScale();
  const isMotionReduced = useReducedMotion();
  const revealResult = useCallback(
    () => focus.revealUnderForm(RESULT_CARD_HEIGHT * fontScale, !isMotionReduced),
    [focus, fontScale, isMotionReduced],
  );

  return (
    <>
      {isKeyboardVisible && (
        <KeyboardBar
          headline={summary?.headline}
          message={status?.detail ?? status?.message}
          focus={focus}
          onDone={summary ? revealResult : undefined}
          nextKey={findNextKey(evaluation.fields, focusedKey)}
        />
      )}
      <ResultActions
        toolId={toolId}
        title={getToolTitle(toolId)}
        result={
          evaluation.result
            ? {
                inputs,
                // A getter, since only Share and Save need the whole view.
                get view() {
                  return presentResult(evaluation);
                },
              }
            : null
        }
        isHidden={isKeyboardVisible}
      />
    </>
  );
}
