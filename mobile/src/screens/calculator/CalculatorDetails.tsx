import { memo } from 'react';
import type { UseFormGetValues } from 'react-hook-form';

import type { SuccessfulEvaluation } from '../../calculators/engine/evaluate-tool';
import { presentResult } from '../../calculators/engine/present-result';
import type { FormValues } from '../../components/fields/form-values';
import { ResultDetails } from '../../components/result/ResultDetails';
import { NextToolLink } from './NextToolLink';
import { ScheduleLink } from './ScheduleLink';

interface CalculatorDetailsProps {
  evaluation: SuccessfulEvaluation;
  getValues: UseFormGetValues<FormValues>;
}

/** The chart, breakdown, notes and links of a result. */
export const CalculatorDetails = memo(function CalculatorDetails({
  evaluation,
  getValues,
}: CalculatorDetailsProps) {
  const { schedule, nextTool } = evaluation.result;
  const scheduleLink = schedule && (
    <ScheduleLink
      toolId={evaluation.tool.id}
      paymentCount={schedule.rows.length}
      getValues={getValues}
    />
  );
  return (
    <>
      <ResultDetails view={presentResult(evaluation)} scheduleLink={scheduleLink} />
      {nextTool && <NextToolLink {...nextTool} />}
    </>
  );
});
