import { type Decimal, sumDecimals } from '../../formatting/decimal';
import { translateToolText } from '../../i18n';
import type { SuccessfulEvaluation } from './evaluate-tool';
import { formatFieldDate, formatFieldNumberWithUnit } from './field-values';
import type { Field, InputValue } from './fields';
import { formatFigure, formatMessage, type Message } from './message';
import { asMoney, formatQuantity, type Quantity } from './quantity';
import type { BreakdownLine, CalculationResult, Chart, Note } from './result';
import type {
  ChartView,
  LabelledText,
  LineView,
  NoteView,
  PlottedValue,
  ResultSummary,
  ResultView,
  ShareView,
} from './result-view';
import { listUsedSources } from './sources';
import { getFieldLabel, getOptionLabel, getOutputLabel } from './tool-text';

function formatOptionalMessage(message: Message | undefined): string | undefined {
  return message && formatMessage(message);
}

function getFraction(part: Decimal, whole: Decimal): number {
  return whole.isZero() ? 0 : part.toNumber() / whole.toNumber();
}

function formatInputValue(toolId: string, field: Field, value: InputValue): string {
  if (typeof value === 'boolean') {
    return translateToolText(value ? 'answers.yes' : 'answers.no');
  }
  if (typeof value === 'string') {
    return field.type === 'date'
      ? formatFieldDate(field, value)
      : getOptionLabel(toolId, field.key, value);
  }
  return 'unit' in field ? formatFieldNumberWithUnit(field, value) : String(value);
}

function presentInputs({ tool, fields }: SuccessfulEvaluation): LabelledText[] {
  return fields.flatMap(({ field, value }) =>
    value === undefined
      ? []
      : [
          {
            label: getFieldLabel(tool.id, field.key),
            value: formatInputValue(tool.id, field, value),
          },
        ],
  );
}

function presentHeadline({ tool, result }: SuccessfulEvaluation): ResultView['headline'] {
  const [firstOutput] = Object.entries(result.outputs);
  if (!firstOutput) {
    throw new Error(`Tool "${tool.id}" returned no outputs`);
  }
  const [outputKey, quantity] = firstOutput;
  return {
    label: formatOptionalMessage(result.headline?.label) ?? getOutputLabel(tool.id, outputKey),
    value: formatFigure(result.headline?.value ?? quantity),
    caption: formatOptionalMessage(result.headline?.caption),
    isWarning: result.headline?.isWarning,
  };
}

function presentShares(shares: CalculationResult['shares'] = []): ShareView[] {
  const whole = sumDecimals(shares.map(({ value }) => value));
  const visibleShares = shares.filter(({ value }) => !value.isZero());
  if (visibleShares.length < 2) {
    return [];
  }
  return visibleShares.map(({ label, value }) => {
    const fraction = getFraction(value, whole);
    const percent = Math.round(fraction * 100);
    return {
      label: formatMessage(label),
      fraction,
      percent: percent === 0 ? '<1%' : `${percent}%`,
    };
  });
}

function presentLine({ label, working, amount, bar }: BreakdownLine): LineView {
  const workingText = formatOptionalMessage(working);
  const value = formatQuantity(amount);
  const fraction = bar && getFraction(bar.part, bar.whole);
  return label
    ? { label: formatMessage(label), working: workingText, value, fraction }
    : { label: workingText ?? '', isEquation: true, value, fraction };
}

export function presentNote({ tone, message }: Note): NoteView {
  return { tone, text: formatMessage(message) };
}

function presentPlottedValue(quantity: Quantity): PlottedValue {
  return { value: quantity.value.toNumber(), text: formatQuantity(quantity) };
}

function presentChart(chart: Chart): ChartView {
  const title = formatMessage(chart.title);
  switch (chart.kind) {
    case 'bars':
      return {
        kind: 'bars',
        title,
        bars: chart.bars.map(({ label, value, caption, isHighlighted = false }) => ({
          label: formatMessage(label),
          amount: value && presentPlottedValue(value),
          caption: formatOptionalMessage(caption),
          isHighlighted,
        })),
      };
    case 'columns':
      return {
        kind: 'columns',
        title,
        seriesLabels: chart.seriesLabels.map(formatMessage),
        columns: chart.columns.map(({ axisLabel, label, values }) => ({
          axisLabel,
          label: formatMessage(label),
          amounts: values.map((value) => presentPlottedValue(asMoney(value))),
        })),
      };
    case 'line':
      return {
        kind: 'line',
        title,
        points: chart.points.map(({ date, value }) => ({ date, ...presentPlottedValue(value) })),
      };
  }
}

/** Formats only what the result card shows. */
export function presentSummary(evaluation: SuccessfulEvaluation): ResultSummary {
  const { result } = evaluation;
  return {
    headline: presentHeadline(evaluation),
    highlights: (result.highlights ?? []).map(({ label, value }) => ({
      label: formatMessage(label),
      value: formatQuantity(value),
    })),
    shares: presentShares(result.shares),
  };
}

/** Formats a result for the screen, Share and Save. Its schedule and next tool are left out. */
export function presentResult(evaluation: SuccessfulEvaluation): ResultView {
  const { result } = evaluation;
  return {
    inputs: presentInputs(evaluation),
    ...presentSummary(evaluation),
    sections: result.sections.map(({ title, lines, total }) => ({
      title: formatOptionalMessage(title),
      lines: lines.map(presentLine),
      total: total && presentLine(total),
    })),
    chart: result.chart && presentChart(result.chart),
    notes: result.notes.map(presentNote),
    sources: listUsedSources(evaluation.rates),
  };
}
