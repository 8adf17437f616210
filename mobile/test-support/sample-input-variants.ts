import type { RawInputs } from '../src/calculators/engine/fields';
import type { Tool } from '../src/calculators/engine/tool';
import { SAMPLE_INPUTS } from './sample-inputs';

/** Returns the tool's sample inputs once for each option of each choice and switch. */
export function listSampleInputs({ id, inputSchema }: Tool): RawInputs[] {
  const baseInputs = SAMPLE_INPUTS[id] ?? {};
  const variants = inputSchema.flatMap((field): RawInputs[] => {
    const options = field.type === 'enum' ? field.options : [];
    const values = field.type === 'bool' ? [true, false] : options;
    return values.map((value) => ({ ...baseInputs, [field.key]: value }));
  });
  return variants.length > 0 ? variants : [baseInputs];
}
