import type { RawInputs } from '../calculators/engine/fields';
import type {
  LabelledText,
  NoteView,
  ResultView,
  SourceView,
} from '../calculators/engine/result-view';

export type GuideLink =
  | { kind: 'web'; url: string }
  | { kind: 'tool'; toolId: string }
  | { kind: 'guide'; guideId: string }
  | { kind: 'tax-calendar' };

export interface TextSpan {
  text: string;
  isStrong?: boolean;
  link?: GuideLink;
}

export interface RateTableBlock {
  kind: 'rate-table';
  title: string;
  asOf: string;
  rows: LabelledText[];
}

export interface ExampleBlock {
  kind: 'example';
  toolId: string;
  inputs: RawInputs;
  view: ResultView;
}

export type GuideBlock =
  | { kind: 'heading' | 'paragraph' | 'tip'; spans: TextSpan[] }
  | { kind: 'list'; firstNumber: number | undefined; items: TextSpan[][] }
  | { kind: 'table'; header: string[]; rows: string[][] }
  | RateTableBlock
  | ExampleBlock;

/** A guide with its placeholders filled, as plain data that the reader renders. */
export interface GuideDocument {
  blocks: GuideBlock[];
  /** About expired and unconfirmed figures that the guide quotes. */
  notes: NoteView[];
  sources: SourceView[];
  /** Placeholders and link targets that could not be resolved. Each renders as a fallback. */
  unresolved: string[];
}
