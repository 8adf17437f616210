import type { Decimal } from '../../formatting/decimal';
import type { RawInputs } from './fields';
import type { Message } from './message';
import type { Quantity } from './quantity';

/** A line of the breakdown. It has a `label`, a `working`, or both. */
export interface BreakdownLine {
  label?: Message;
  /** The arithmetic that gives `amount`, such as `K3,000 × 39.5%`. */
  working?: Message;
  /** Negative for a deduction. */
  amount: Quantity;
  /** Draws a bar of `part / whole` under the line, as for a tax band. */
  bar?: { part: Decimal; whole: Decimal };
}

export interface BreakdownSection {
  title?: Message;
  lines: BreakdownLine[];
  /** When present, its amount is exactly the sum of `lines`. */
  total?: BreakdownLine;
}

export interface Note {
  /** `stale` is for figures that may be out of date. */
  tone: 'info' | 'warning' | 'stale';
  message: Message;
}

export interface LabelledQuantity {
  label: Message;
  value: Quantity;
}

/** Horizontal bars in the given order. A bar without a `value` shows only its caption. */
interface BarChart {
  kind: 'bars';
  title: Message;
  bars: { label: Message; value?: Quantity; caption?: Message; isHighlighted?: boolean }[];
}

/** Stacked columns of non-negative kwacha amounts, one value per series. */
interface ColumnChart {
  kind: 'columns';
  title: Message;
  seriesLabels: Message[];
  /** `axisLabel` is short (`3`); `label` names the column in full (`Year 3`). */
  columns: { axisLabel: string; label: Message; values: Decimal[] }[];
}

/** A series over time, oldest first. */
interface LineChart {
  kind: 'line';
  title: Message;
  points: { date: string; value: Quantity }[];
}

export type Chart = BarChart | ColumnChart | LineChart;

/** A table of kwacha amounts that has its own screen. */
export interface Schedule {
  /** Heads the row labels, then each value. */
  columnLabels: Message[];
  /** `label` is a payment number or a formatted date. */
  rows: { label: string; values: Decimal[] }[];
}

export interface NextTool {
  toolId: string;
  label: Message;
  inputs: RawInputs;
}

/** What `Tool.calculateResult` returns. */
export interface CalculationResult {
  /** The tool's contract, labelled by `<tool>.outputs.<key>`. The first entry is the headline. */
  outputs: Readonly<Record<string, Quantity>>;
  /** Replaces the headline's label or value, adds a caption below it, or marks it as a problem. */
  headline?: {
    label?: Message;
    value?: Quantity | Message;
    caption?: Message;
    isWarning?: boolean;
  };
  /** Up to three secondary figures in the result card. */
  highlights?: LabelledQuantity[];
  /** Up to five non-negative parts of a whole, drawn as one split bar in the result card. */
  shares?: { label: Message; value: Decimal }[];
  sections: BreakdownSection[];
  /** The engine appends the notes about expired and unconfirmed figures. */
  notes?: Note[];
  chart?: Chart;
  schedule?: Schedule;
  nextTool?: NextTool;
}
