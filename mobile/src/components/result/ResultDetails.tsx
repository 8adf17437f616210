import type { ReactElement } from 'react';

import type { ResultView } from '../../calculators/engine/result-view';
import { BreakdownCard } from './BreakdownCard';
import { ResultNote } from './ResultNote';

/** What follows the result card. The parent supplies the gap between the cards. */
export function ResultDetails({ view }: { view: ResultView }): ReactElement {
  return (
    <>
      {view.sections.map((section, index) => (
        <BreakdownCard key={index} {...section} />
      ))}
      {view.notes.map((note, index) => (
        <ResultNote key={index} {...note} />
      ))}
    </>
  );
}
