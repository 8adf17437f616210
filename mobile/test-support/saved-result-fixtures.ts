import type { RawInputs } from '../src/calculators/engine/fields';
import type { Environment } from '../src/calculators/engine/tool';
import { findTool } from '../src/calculators/registry';
import type { SavedResult } from '../src/store/saved-result';
import { presentTool, TEST_ENVIRONMENT } from './run-tool';

interface SavedResultOptions extends Partial<SavedResult> {
  /** The pack and date that the result was calculated with. */
  environment?: Partial<Environment>;
}

/** Returns the result of a real calculation as it is stored. */
export function createSavedResult(
  toolId: string,
  inputs: RawInputs,
  { environment, ...overrides }: SavedResultOptions = {},
): SavedResult {
  const tool = findTool(toolId);
  if (!tool) {
    throw new Error(`There is no tool with id "${toolId}".`);
  }
  const { pack, today } = { ...TEST_ENVIRONMENT, ...environment };
  return {
    id: toolId,
    toolId,
    label: null,
    inputs,
    outputs: presentTool(tool, inputs, environment),
    ratePackVersion: pack.version,
    ratePackDate: pack.effectiveDate,
    savedOn: today,
    createdAt: `${today}T08:00:00.000Z`,
    ...overrides,
  };
}

/** Returns the values that store `savedResults`, by storage key. */
export function toStoredValues(savedResults: readonly SavedResult[]): Record<string, SavedResult> {
  return Object.fromEntries(savedResults.map((result) => [`saved-results/${result.id}`, result]));
}
