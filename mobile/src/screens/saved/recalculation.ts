import { evaluateTool } from '../../calculators/engine/evaluate-tool';
import { formatMessage } from '../../calculators/engine/message';
import { presentResult } from '../../calculators/engine/present-result';
import type { ResultView } from '../../calculators/engine/result-view';
import { RESULT_ERROR_KEY } from '../../calculators/engine/tool';
import { getFieldLabel } from '../../calculators/engine/tool-text';
import { findTool } from '../../calculators/registry';
import { formatLabelledText } from '../../components/result/line-text';
import { translate } from '../../i18n';
import { selectEnvironment } from '../../store/environment-selector';
import { selectConversionView } from '../../store/exchange-rates-slice';
import type { SavedResult } from '../../store/saved-result';
import type { AppThunk } from '../../store/store';

/** `refusal` says why the saved inputs give no result with the current rates. */
export type Recalculation = { view: ResultView } | { refusal: string };

/** Evaluates the inputs of a saved result with the current rates. It stores nothing. */
export function recalculateResult({ toolId, inputs }: SavedResult): AppThunk<Recalculation> {
  return (_dispatch, getState) => {
    const state = getState();
    const tool = findTool(toolId);
    if (!tool) {
      const view = selectConversionView(state, inputs);
      return view ? { view } : { refusal: translate('saved.recalculation.noExchangeRates') };
    }
    const evaluation = evaluateTool(tool, inputs, selectEnvironment(state));
    if (evaluation.result) {
      return { view: presentResult(evaluation) };
    }
    const reasons = Object.entries(evaluation.errors).map(([fieldKey, error]) =>
      fieldKey === RESULT_ERROR_KEY
        ? formatMessage(error)
        : formatLabelledText({
            label: getFieldLabel(toolId, fieldKey),
            value: formatMessage(error),
          }),
    );
    return { refusal: reasons.join('\n') };
  };
}
