import fc from 'fast-check';

import type { Field, NumericField, RawInputs } from '../src/calculators/engine/fields';
import type { Tool } from '../src/calculators/engine/tool';
import { addDaysToDate, countDaysBetween } from '../src/formatting/dates';

/** Covers the bounds, the smallest step and every order of magnitude between them. */
function createNumberArbitrary({ type, min, max }: NumericField): fc.Arbitrary<string> {
  const decimalCount = type === 'int' ? 0 : 2;
  const logarithmicValue = fc
    .integer({ min: 0, max: 1_000_000 })
    .map((step) => min + (max - min + 1) ** (step / 1_000_000) - 1);
  return fc
    .oneof(
      { weight: 1, arbitrary: fc.constantFrom(min, min + 10 ** -decimalCount, max) },
      { weight: 5, arbitrary: logarithmicValue },
    )
    .map((value) => value.toFixed(decimalCount));
}

function createValueArbitrary(field: Field): fc.Arbitrary<string | boolean> {
  switch (field.type) {
    case 'bool':
      return fc.boolean();
    case 'enum':
      return fc.constantFrom(...field.options);
    case 'date':
      return fc
        .integer({ min: 0, max: countDaysBetween(field.min, field.max) })
        .map((dayCount) => addDaysToDate(field.min, dayCount));
    default:
      return createNumberArbitrary(field);
  }
}

/** Generates raw inputs over the whole range of each field. Optional fields are often left out. */
export function createInputsArbitrary(tool: Tool): fc.Arbitrary<RawInputs> {
  return fc.record(
    Object.fromEntries(
      tool.inputSchema.map((field) => {
        const value = createValueArbitrary(field);
        return [field.key, field.required ? value : fc.option(value, { nil: undefined, freq: 3 })];
      }),
    ),
  );
}
