import type { LineView, ResultView } from '../../calculators/engine/result-view';
import type { DisplayedChange } from '../../components/ChangeCard';
import { translate } from '../../i18n';

interface LineChange extends DisplayedChange {
  sectionTitle?: string;
}

type Line = LineView & { sectionTitle?: string };

/** Lists the lines whose value differs between two results of one tool, in display order. */
export function diffResults(savedView: ResultView, currentView: ResultView): LineChange[] {
  const unmatchedLines = listLines(savedView);
  function takeSavedLine(isMatch: (line: Line) => boolean): Line | undefined {
    const index = unmatchedLines.findIndex(isMatch);
    return index === -1 ? undefined : unmatchedLines.splice(index, 1)[0];
  }

  const pairs = listLines(currentView).map((current) => ({
    current,
    saved: takeSavedLine(
      ({ label, sectionTitle }) => label === current.label && sectionTitle === current.sectionTitle,
    ),
  }));
  // An equation's label contains its rate, so equations that changed are paired in order.
  for (const pair of pairs.filter(({ current, saved }) => current.isEquation && !saved)) {
    pair.saved = takeSavedLine(
      ({ isEquation, sectionTitle }) =>
        isEquation === true && sectionTitle === pair.current.sectionTitle,
    );
  }

  const changes: LineChange[] = [
    ...pairs.map(({ current, saved }) => createChange(saved, current)),
    ...unmatchedLines.map(({ label, sectionTitle, value }) => ({
      label,
      sectionTitle,
      before: value,
      after: null,
    })),
  ];
  return changes.filter(({ before, after }) => before !== after).filter(isFirstOccurrence);
}

function listLines({ inputs, sections, chart, highlights, headline }: ResultView): Line[] {
  const sectionLines = sections.flatMap(({ title, lines, total }) =>
    [...lines, ...(total ? [total] : [])].map((line) => ({ ...line, sectionTitle: title })),
  );
  const barLines = (chart?.kind === 'bars' ? chart.bars : []).map(({ label, amount, caption }) => ({
    label,
    value: amount?.text ?? caption ?? '',
  }));
  const inputsTitle = translate('calculator.inputsTitle');
  const inputLines = inputs.map((line) => ({ ...line, sectionTitle: inputsTitle }));
  return [...inputLines, ...sectionLines, ...barLines, ...highlights, headline];
}

function createChange(saved: Line | undefined, current: Line): LineChange {
  const savedWorking = saved && getWorking(saved);
  return {
    label: current.label,
    sectionTitle: current.sectionTitle,
    previousWorking: savedWorking === getWorking(current) ? undefined : savedWorking,
    before: saved?.value ?? null,
    after: current.value,
  };
}

function getWorking({ isEquation, label, working }: Line): string | undefined {
  return isEquation ? label : working;
}

// The headline and the highlights usually repeat a line of the breakdown.
function isFirstOccurrence(change: LineChange, index: number, changes: LineChange[]): boolean {
  const { label, before, after } = change;
  return (
    changes.findIndex(
      (other) => other.label === label && other.before === before && other.after === after,
    ) === index
  );
}
