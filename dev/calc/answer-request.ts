import * as v from 'valibot';

import type { RatePack } from '../../mobile/src/api/types.gen';
import { evaluateTool } from '../../mobile/src/calculators/engine/evaluate-tool';
import { createReport, type Report } from '../../mobile/src/calculators/engine/report';
import { findTool } from '../../mobile/src/calculators/registry';
import { isIsoDate, toIsoDate } from '../../mobile/src/formatting/dates';

const requestSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    tool: v.string(),
    date: v.optional(v.pipe(v.string(), v.check(isIsoDate, 'Expected a real date as YYYY-MM-DD'))),
    inputs: v.optional(
      v.record(v.string(), v.union([v.string(), v.boolean(), v.pipe(v.number(), v.toString())])),
      {},
    ),
  }),
);

/** Evaluates one line of JSON: `{"tool": id, "date": today, "inputs": {key: text}}`. */
export function answerRequest(line: string, pack: RatePack): Report {
  const request = v.safeParse(requestSchema, line);
  if (!request.success) {
    const [issue] = request.issues;
    return { errors: { [v.getDotPath(issue) ?? 'request']: issue.message } };
  }
  const { tool: toolId, date = toIsoDate(new Date()), inputs } = request.output;
  const tool = findTool(toolId);
  if (!tool) {
    return { errors: { tool: `Unknown tool "${toolId}"` } };
  }
  // A misspelt key would otherwise take its default and give a plausible wrong result.
  const fieldKeys = tool.inputSchema.map(({ key }) => key);
  const unknownKey = Object.keys(inputs).find((key) => !fieldKeys.includes(key));
  if (unknownKey !== undefined) {
    return { errors: { [unknownKey]: `Unknown input; "${toolId}" takes ${fieldKeys.join(', ')}` } };
  }
  return createReport(evaluateTool(tool, inputs, { pack, today: date }));
}
