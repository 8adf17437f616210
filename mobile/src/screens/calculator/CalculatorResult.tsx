import { type ReactElement, useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { listToolSources } from '../../calculators/engine/sources';
import type { FormValues } from '../../components/fields/form-values';
import { formatLabelledText } from '../../components/result/line-text';
import { ResultCard } from '../../components/result/ResultCard';
import { ResultDetails } from '../../components/result/ResultDetails';
import { SourceList } from '../../components/result/SourceList';
import { useCalculation } from './calculation-context';
import { NextToolLink } from './NextToolLink';
import { ScheduleLink } from './ScheduleLink';
import { StatusCard } from './StatusCard';
import { useSettledAnnouncement } from './use-settled-announcement';

/** The result, or what it still needs, and its sources. */
export function CalculatorResult({
  getValues,
}: Pick<UseFormReturn<FormValues>, 'getValues'>): ReactElement {
  const { evaluation, view, status } = useCalculation();
  const { tool, result } = evaluation;
  const { pack, date } = evaluation.rates;
  const toolSources = useMemo(
    () => listToolSources(tool, { pack, today: date }),
    [tool, pack, date],
  );

  const statusAnnouncement = status?.kind === 'missing' ? undefined : status?.message;
  useSettledAnnouncement(view ? formatLabelledText(view.headline) : statusAnnouncement);

  const scheduleLink = result?.schedule && (
    <ScheduleLink
      toolId={tool.id}
      paymentCount={result.schedule.rows.length}
      getValues={getValues}
    />
  );
  return (
    <>
      {status && <StatusCard toolId={tool.id} {...status} />}
      {view && <ResultCard view={view} />}
      {view && <ResultDetails view={view} scheduleLink={scheduleLink} />}
      {result?.nextTool && <NextToolLink {...result.nextTool} />}
      <SourceList sources={view?.sources ?? toolSources} />
    </>
  );
}
