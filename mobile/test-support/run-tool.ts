import { evaluateTool } from '../src/calculators/engine/evaluate-tool';
import type { RawInputs } from '../src/calculators/engine/fields';
import { presentResult } from '../src/calculators/engine/present-result';
import { createReport, type Report } from '../src/calculators/engine/report';
import type { ResultView } from '../src/calculators/engine/result-view';
import type { Environment, Tool } from '../src/calculators/engine/tool';
import { BUNDLED_PACK } from '../src/rate-pack/bundled-pack';

export const TEST_ENVIRONMENT: Environment = { pack: BUNDLED_PACK, today: '2027-01-11' };

/** Evaluates `tool` on the bundled pack and returns what the `calc` command would print. */
export function runTool(tool: Tool, inputs: RawInputs, overrides?: Partial<Environment>): Report {
  return createReport(evaluateTool(tool, inputs, { ...TEST_ENVIRONMENT, ...overrides }));
}

/** Evaluates `tool` on the bundled pack and returns what the screen would show. */
export function presentTool(
  tool: Tool,
  inputs: RawInputs,
  overrides?: Partial<Environment>,
): ResultView {
  const evaluation = evaluateTool(tool, inputs, { ...TEST_ENVIRONMENT, ...overrides });
  if (!evaluation.result) {
    throw new Error(`Tool "${tool.id}" gave errors: ${JSON.stringify(createReport(evaluation))}`);
  }
  return presentResult(evaluation);
}
