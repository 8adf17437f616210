import type { Note } from './result';

// A result as display strings. It is plain JSON: the calculator screen renders it, Share turns it
// into text and a saved result stores it. Changing these types therefore changes the stored format.

export interface LabelledText {
  label: string;
  value: string;
}

export interface LineView extends LabelledText {
  /** The arithmetic beside the label. */
  working?: string;
  /** True if `label` is itself the arithmetic, so that the line reads `label = value`. */
  isEquation?: boolean;
  /** The length of the line's bar, from 0 to 1. */
  fraction?: number;
}

export interface SectionView {
  title?: string;
  lines: LineView[];
  total?: LineView;
}

export interface ShareView {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** Such as `63%`. */
  percent: string;
}

export interface NoteView {
  tone: Note['tone'];
  text: string;
}

/** A number to plot, and its display text. */
export interface PlottedValue {
  value: number;
  text: string;
}

export interface BarChartView {
  kind: 'bars';
  title: string;
  bars: { label: string; amount?: PlottedValue; caption?: string; isHighlighted: boolean }[];
}

export interface ColumnChartView {
  kind: 'columns';
  title: string;
  seriesLabels: string[];
  columns: { axisLabel: string; label: string; amounts: PlottedValue[] }[];
}

export interface LineChartView {
  kind: 'line';
  title: string;
  points: (PlottedValue & { date: string })[];
}

export type ChartView = BarChartView | ColumnChartView | LineChartView;

export interface SourceView {
  authority: string;
  title: string;
  url: string;
  /** The date of the newest figure taken from the source: `YYYY-MM-DD` or `YYYY-MM`. */
  asOf: string;
}

export interface ResultView {
  inputs: LabelledText[];
  /** `isWarning` marks an answer that is a problem for the user, such as a payslip that differs. */
  headline: LabelledText & { caption?: string; isWarning?: boolean };
  highlights: LabelledText[];
  shares: ShareView[];
  sections: SectionView[];
  /** A loan's column chart is its schedule summarised by year. */
  chart?: ChartView;
  notes: NoteView[];
  /** Empty if the result uses no official rate. */
  sources: SourceView[];
}

/** The part of a result that its card shows. */
export type ResultSummary = Pick<ResultView, 'headline' | 'highlights' | 'shares'>;
