import type { ReactElement, ReactNode } from 'react';

import type { ResultView } from '../../calculators/engine/result-view';
import { Card } from '../../design-system';
import { translate } from '../../i18n';
import { BreakdownCard } from './BreakdownCard';
import { ChartCard } from './ChartCard';
import { ResultNotes } from './ResultNotes';

interface ResultDetailsProps {
  view: ResultView;
  /** Rendered under the chart, or in its own card if the result has no chart. */
  scheduleLink?: ReactNode;
}

/** What follows the result card, warnings first. The parent supplies the gap between the cards. */
export function ResultDetails({ view, scheduleLink }: ResultDetailsProps): ReactElement {
  const { chart, sections, notes } = view;
  return (
    <>
      <ResultNotes notes={notes} tone="warning" />
      {chart && <ChartCard chart={chart} footer={scheduleLink} />}
      {sections.map((section, index) => (
        <BreakdownCard
          key={index}
          {...section}
          title={section.title ?? (index === 0 ? translate('calculator.workingTitle') : undefined)}
        />
      ))}
      {!chart && Boolean(scheduleLink) && <Card>{scheduleLink}</Card>}
      <ResultNotes notes={notes} tone="stale" />
      <ResultNotes notes={notes} tone="info" />
    </>
  );
}
