import { type ReactElement, useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { listEvaluationSources } from '../../calculators/engine/sources';
import { getFieldLabel } from '../../calculators/engine/tool-text';
import type { FormValues } from '../../components/fields/form-values';
import { formatLabelledText } from '../../components/result/line-text';
import { ResultCard } from '../../components/result/ResultCard';
import { SourceList } from '../../components/result/SourceList';
import { useSettledAnnouncement } from '../../hooks/use-settled-announcement';
import { useValueAfterPaint } from '../../hooks/use-value-after-paint';
import { useCalculation } from './calculation-context';
import { CalculatorDetails } from './CalculatorDetails';
import type { FormFeedback } from './form-feedback';
import { StatusCard } from './StatusCard';

/** Returns the first field error, or why there is no result. An unfilled form is not a problem. */
function describeProblem(
  toolId: string,
  { status, fieldErrors }: FormFeedback,
): string | undefined {
  const [key, error] = Object.entries(fieldErrors)[0] ?? [];
  if (key !== undefined && error !== undefined) {
    return formatLabelledText({ label: getFieldLabel(toolId, key), value: error });
  }
  return status?.kind === 'missing' ? undefined : status?.message;
}

/** The result, or what it still needs, and its sources. */
export function CalculatorResult({
  getValues,
}: Pick<UseFormReturn<FormValues>, 'getValues'>): ReactElement {
  const { evaluation, summary, status, fieldErrors } = useCalculation();
  // The card paints with the keystroke. The details, mostly under the keyboard, follow that paint.
  const deferredEvaluation = useValueAfterPaint(evaluation);
  const sources = useMemo(() => listEvaluationSources(deferredEvaluation), [deferredEvaluation]);

  useSettledAnnouncement(
    summary
      ? formatLabelledText(summary.headline)
      : describeProblem(evaluation.tool.id, { status, fieldErrors }),
  );

  return (
    <>
      {status && <StatusCard toolId={evaluation.tool.id} {...status} />}
      {summary && <ResultCard view={summary} />}
      {summary && deferredEvaluation.result && (
        <CalculatorDetails evaluation={deferredEvaluation} getValues={getValues} />
      )}
      <SourceList sources={sources} />
    </>
  );
}
