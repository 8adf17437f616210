import fc from 'fast-check';

import { createInputsArbitrary } from '../../test-support/input-arbitraries';
import { TEST_ENVIRONMENT } from '../../test-support/run-tool';
import { SAMPLE_INPUTS } from '../../test-support/sample-inputs';
import { roundMoney, sumDecimals } from '../formatting/decimal';
import { evaluateTool } from './engine/evaluate-tool';
import { presentResult } from './engine/present-result';
import { createReport } from './engine/report';
import {
  getFieldLabel,
  getOptionLabel,
  getOutputLabel,
  getToolDescription,
  getToolKeywords,
  getToolPrompt,
  getToolTitle,
} from './engine/tool-text';
import { findTool, TOOLS } from './registry';

const BROKEN_TEXT = /NaN|Infinity|undefined|\[object|\{\{|\de[+-]\d|[-−]K?0(\.0+)?(?![.\d])/;

function evaluateSample(tool) {
  return evaluateTool(tool, SAMPLE_INPUTS[tool.id], TEST_ENVIRONMENT);
}

function collectStrings(value) {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).flatMap(collectStrings);
  }
  // A finite number is a plot coordinate, which is not shown as text.
  return value === undefined || Number.isFinite(value) ? [] : [String(value)];
}

test('registers 43 tools with distinct ids', () => {
  expect(new Set(TOOLS.map((tool) => tool.id)).size).toBe(43);
});

describe.each(TOOLS.map((tool) => [tool.id, tool]))('%s', (toolId, tool) => {
  let evaluations;
  let successes;

  beforeAll(() => {
    const randomInputs = fc.sample(createInputsArbitrary(tool), { seed: 2027, numRuns: 150 });
    evaluations = [SAMPLE_INPUTS[toolId], ...randomInputs].map((inputs) =>
      evaluateTool(tool, inputs, TEST_ENVIRONMENT),
    );
    successes = evaluations.filter(({ result }) => result);
  });

  test('gives a result for its sample inputs', () => {
    expect(createReport(evaluateSample(tool)).errors).toBeUndefined();
  });

  test('has a string for its title, fields, options and outputs', () => {
    const texts = [
      ...[getToolTitle, getToolDescription, getToolKeywords, getToolPrompt].map((getText) =>
        getText(toolId),
      ),
      ...tool.inputSchema.map(({ key }) => getFieldLabel(toolId, key)),
      ...tool.inputSchema.flatMap(({ key, options = [] }) =>
        options.map((option) => getOptionLabel(toolId, key, option)),
      ),
      ...Object.keys(evaluateSample(tool).result.outputs).map((key) => getOutputLabel(toolId, key)),
    ];
    expect(texts).not.toContain('');
  });

  test('never shows NaN, an exponent, negative zero or an unfilled placeholder', () => {
    const texts = collectStrings([
      evaluations.map(createReport),
      successes.map((evaluation) => {
        const { sources, ...view } = presentResult(evaluation);
        return [view, sources.map(({ title }) => title)];
      }),
    ]);
    expect(texts.filter((text) => BROKEN_TEXT.test(text))).toEqual([]);
  });

  test('has totals that are the sum of their lines', () => {
    const sections = successes
      .flatMap(({ result }) => result.sections)
      .filter(({ total }) => total?.amount.unit === 'money');
    const lineSums = sections.map(({ lines }) =>
      sumDecimals(lines.map(({ amount }) => roundMoney(amount.value))).toFixed(),
    );
    expect(lineSums).toEqual(sections.map(({ total }) => total.amount.value.toFixed()));
  });

  test('plots no negative share, column or schedule amount', () => {
    const amounts = successes.flatMap(({ result: { shares = [], chart, schedule } }) => [
      ...shares.map(({ value }) => value),
      ...[...(chart?.columns ?? []), ...(schedule?.rows ?? [])].flatMap(({ values }) => values),
    ]);
    expect(amounts.filter((amount) => amount.lessThan(0))).toEqual([]);
  });

  test('declares every table that it reads', () => {
    const tableIds = evaluations.flatMap(({ rates }) =>
      [...rates.usage.tables.values()].map(({ table }) => table.id),
    );
    expect(tool.rateTableIds).toEqual(expect.arrayContaining([...new Set(tableIds)]));
  });

  test('offers only next tools that exist and have the prefilled fields', () => {
    const unknownFields = successes.flatMap(({ result: { nextTool } }) =>
      Object.keys(nextTool?.inputs ?? {}).filter(
        (key) => !findTool(nextTool.toolId).inputSchema.some((field) => field.key === key),
      ),
    );
    expect(unknownFields).toEqual([]);
  });
});
