import type { Control } from 'react-hook-form';

import type { Field, RawInputs } from '../../calculators/engine/fields';

/** The form's values by field key. Null is an untouched field, which follows its default. */
export type FormValues = Record<string, string | boolean | null>;

/** The props of every field. All are primitive or stable, so that fields can be memoised. */
export interface FormFieldProps<Definition extends Field> {
  toolId: string;
  field: Definition;
  control: Control<FormValues>;
  label: string;
  help: string | undefined;
  error: string | undefined;
  /** Half the form's width for a field that shares its row; otherwise all of it. */
  width: number;
}

export function createFormValues(fields: readonly Field[], inputs: RawInputs = {}): FormValues {
  return Object.fromEntries(fields.map(({ key }) => [key, inputs[key] ?? null]));
}

/** Leaves untouched fields out, so that a saved result recalculates with current defaults. */
export function toRawInputs(values: Partial<FormValues>): RawInputs {
  const inputs: Record<string, RawInputs[string]> = {};
  for (const [key, value] of Object.entries(values)) {
    if (value !== null) inputs[key] = value;
  }
  return inputs;
}
