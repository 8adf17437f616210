import * as v from 'valibot';

import { parseJson } from './parse-json';

const FORMAT_VERSION = 1;

export type ReadResult<Value> =
  { status: 'found'; value: Value } | { status: 'missing' | 'corrupt' | 'newer-format' | 'failed' };

const envelopeSchema = v.object({
  formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
  value: v.optional(v.unknown()),
});

export function encodeEnvelope(value: unknown): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

export function decodeEnvelope<Value>(
  text: string | null,
  schema: v.GenericSchema<unknown, Value>,
): ReadResult<Value> {
  if (text === null) {
    return { status: 'missing' };
  }
  const envelope = v.safeParse(envelopeSchema, parseJson(text));
  if (!envelope.success) {
    return { status: 'corrupt' };
  }
  if (envelope.output.formatVersion > FORMAT_VERSION) {
    return { status: 'newer-format' };
  }
  const parsed = v.safeParse(schema, envelope.output.value, { abortEarly: true });
  return parsed.success ? { status: 'found', value: parsed.output } : { status: 'corrupt' };
}
