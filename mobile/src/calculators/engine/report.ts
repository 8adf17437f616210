import type { Evaluation } from './evaluate-tool';
import { formatMessage } from './message';
import { formatPlainQuantity } from './quantity';

/** An evaluation as plain strings: `outputs` and `notes`, or `errors`. */
export interface Report {
  outputs?: Record<string, string>;
  notes?: string[];
  errors?: Record<string, string>;
}

function formatValues<Value>(
  record: Readonly<Record<string, Value>>,
  format: (value: Value) => string,
): Record<string, string> {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, format(value)]));
}

/** Returns the form of an evaluation that the `calc` command prints and that tests compare. */
export function createReport({ result, errors }: Evaluation): Report {
  if (!result) {
    return { errors: formatValues(errors, formatMessage) };
  }
  return {
    outputs: formatValues(result.outputs, formatPlainQuantity),
    notes: result.notes.map((note) => formatMessage(note.message)),
  };
}
