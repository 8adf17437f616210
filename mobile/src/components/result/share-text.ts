import type { ChartView, ResultView, SectionView } from '../../calculators/engine/result-view';
import { translate } from '../../i18n';
import { formatLabelledText, formatLineText } from './line-text';

type Paragraph = (string | null | undefined)[];

interface SharedResult {
  /** The tool's title. */
  title: string;
  /** The label of a saved result. */
  label?: string | null;
  view: ResultView;
  /** The `effectiveDate` of the pack that produced `view`. */
  packDate: string;
}

function listSectionLines({ title, lines, total }: SectionView): Paragraph {
  return [title, ...lines.map(formatLineText), total && formatLineText(total)];
}

/** A bar chart holds figures that appear nowhere else. The other kinds are too long for text. */
function listChartLines(chart: ChartView | undefined): Paragraph {
  if (chart?.kind !== 'bars') {
    return [];
  }
  const lines = chart.bars.map(({ label, amount, caption }) =>
    formatLabelledText({ label, value: amount?.text ?? caption ?? '' }),
  );
  return [chart.title, ...lines];
}

/** Returns plain text with no markup, so that it reads the same in WhatsApp, SMS and mail. */
export function createShareText({ title, label, view, packDate }: SharedResult): string {
  const { headline, highlights, inputs, sections, chart, notes } = view;
  const paragraphs: Paragraph[] = [
    [label, title],
    [formatLabelledText(headline), headline.caption, ...highlights.map(formatLabelledText)],
    [translate('calculator.inputsTitle'), ...inputs.map(formatLabelledText)],
    ...sections.map(listSectionLines),
    listChartLines(chart),
    ...notes.map(({ text }) => [text]),
    [
      translate('calculator.share.packDate', { date: packDate }),
      translate('calculator.disclaimer'),
    ],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
