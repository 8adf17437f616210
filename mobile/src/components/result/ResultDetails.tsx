import type { ReactElement, ReactNode } from 'react';

import type { NoteView, ResultView } from '../../calculators/engine/result-view';
import { Card } from '../../design-system';
import { BreakdownCard } from './BreakdownCard';
import { ChartCard } from './ChartCard';
import { ResultNote } from './ResultNote';

interface ResultDetailsProps {
  view: ResultView;
  /** Rendered under the chart, or in its own card if the result has no chart. */
  scheduleLink?: ReactNode;
}

function renderNotes(notes: NoteView[]): ReactElement[] {
  return notes.map((note, index) => <ResultNote key={index} {...note} />);
}

/** What follows the result card, warnings first. The parent supplies the gap between the cards. */
export function ResultDetails({ view, scheduleLink }: ResultDetailsProps): ReactElement {
  const { chart, sections, notes } = view;
  return (
    <>
      {renderNotes(notes.filter(({ tone }) => tone === 'warning'))}
      {chart && <ChartCard chart={chart} footer={scheduleLink} />}
      {sections.map((section, index) => (
        <BreakdownCard key={index} {...section} />
      ))}
      {!chart && Boolean(scheduleLink) && <Card>{scheduleLink}</Card>}
      {renderNotes(notes.filter(({ tone }) => tone !== 'warning'))}
    </>
  );
}
