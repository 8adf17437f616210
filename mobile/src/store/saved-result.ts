import * as v from 'valibot';

import type { RawInputs } from '../calculators/engine/fields';
import type { ResultView } from '../calculators/engine/result-view';

// These schemas are the stored format. A change to them needs a migration: see docs/storage.md.

const optionalText = v.optional(v.string());
const isoDate = v.pipe(v.string(), v.isoDate());
const labelledText = v.object({ label: v.string(), value: v.string() });
const plottedValue = v.object({ value: v.number(), text: v.string() });

const lineSchema = v.object({
  ...labelledText.entries,
  working: optionalText,
  isEquation: v.optional(v.boolean()),
  fraction: v.optional(v.number()),
});

const chartSchema = v.variant('kind', [
  v.object({
    kind: v.literal('bars'),
    title: v.string(),
    bars: v.array(
      v.object({
        label: v.string(),
        amount: v.optional(plottedValue),
        caption: optionalText,
        isHighlighted: v.boolean(),
      }),
    ),
  }),
  v.object({
    kind: v.literal('columns'),
    title: v.string(),
    seriesLabels: v.array(v.string()),
    columns: v.array(
      v.object({ axisLabel: v.string(), label: v.string(), amounts: v.array(plottedValue) }),
    ),
  }),
  v.object({
    kind: v.literal('line'),
    title: v.string(),
    points: v.array(v.object({ ...plottedValue.entries, date: v.string() })),
  }),
]);

const resultViewSchema: v.GenericSchema<ResultView> = v.object({
  inputs: v.array(labelledText),
  headline: v.object({
    ...labelledText.entries,
    caption: optionalText,
    isWarning: v.optional(v.boolean()),
  }),
  highlights: v.array(labelledText),
  shares: v.array(v.object({ label: v.string(), fraction: v.number(), percent: v.string() })),
  sections: v.array(
    v.object({ title: optionalText, lines: v.array(lineSchema), total: v.optional(lineSchema) }),
  ),
  chart: v.optional(chartSchema),
  notes: v.array(v.object({ tone: v.picklist(['info', 'warning', 'stale']), text: v.string() })),
  sources: v.array(
    v.object({ authority: v.string(), title: v.string(), url: v.string(), asOf: v.string() }),
  ),
});

const rawInputsSchema: v.GenericSchema<RawInputs> = v.record(
  v.string(),
  v.union([v.string(), v.boolean()]),
);

/** The part of a saved result that the list shows. Parsing drops the other fields. */
export const savedResultSummarySchema = v.object({
  id: v.string(),
  toolId: v.string(),
  label: v.nullable(v.string()),
  outputs: v.object({ headline: labelledText }),
  ratePackVersion: v.string(),
  /** The app's date when it was saved, which a wrong device clock cannot set before the pack's. */
  savedOn: isoDate,
  createdAt: v.string(),
});

export const savedResultSchema = v.object({
  ...savedResultSummarySchema.entries,
  inputs: rawInputsSchema,
  outputs: resultViewSchema,
  ratePackDate: isoDate,
});

export type SavedResultSummary = v.InferOutput<typeof savedResultSummarySchema>;
export type SavedResult = v.InferOutput<typeof savedResultSchema>;
