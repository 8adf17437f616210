import fc from 'fast-check';

import { applyChange, type JsonChange, type JsonPath } from '../../test-support/pack-changes';
import { TEST_ENVIRONMENT } from '../../test-support/run-tool';
import { listSampleInputs } from '../../test-support/sample-input-variants';
import type { RatePack } from '../api/types.gen';
import { BUNDLED_PACK } from '../rate-pack/bundled-pack';
import { diffPacks } from '../rate-pack/pack-diff';
import { validatePack } from '../rate-pack/pack-validation';
import { RateReader } from '../rate-pack/rate-reader';
import { listDueDates } from '../tax-calendar/due-dates';
import { evaluateTool } from './engine/evaluate-tool';
import { formatMessage } from './engine/message';
import { presentResult } from './engine/present-result';
import { listToolSources } from './engine/sources';
import type { Tool } from './engine/tool';
import { TOOLS } from './registry';

const MUTATION_COUNT = 1000;
const BROKEN_TEXT = /NaN|Infinity|undefined|\{\{|\de[+-]\d/;
const NUMBERS = [0, 1e-9, 0.001, 0.5, 0.999999, 1, 1.5, 13, 32, 400, 1e6, 1e9, 1e12, -1];
const DATES = ['1900-01-01', '2024-02-29', '2027-01-01', '2027-02-30', '2027-06-01', '9999-12-31'];
const OTHER_VALUES = [null, '', 'text', '12', true, [], {}];

function listNodes(value: unknown, path: JsonPath): { path: JsonPath; value: unknown }[] {
  const children =
    typeof value === 'object' && value !== null
      ? Object.entries(value).flatMap(([key, child]) => listNodes(child, [...path, key]))
      : [];
  return [{ path, value }, ...children];
}

/** Mostly values of the original's type, since the schema alone rejects the others. */
function createChangeArbitrary(path: JsonPath, original: unknown): fc.Arbitrary<JsonChange> {
  const sameTypeValues = typeof original === 'number' ? NUMBERS : DATES;
  return fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom(...sameTypeValues).map((value) => ({ path, value })) },
    { weight: 1, arbitrary: fc.constantFrom(...OTHER_VALUES).map((value) => ({ path, value })) },
    { weight: 2, arbitrary: fc.constant({ path, remove: true }) },
  );
}

// A part is chosen first, so that a table of one row is mutated as often as one of a hundred.
function createMutationArbitrary(): fc.Arbitrary<JsonChange> {
  const { tables, ...otherFields } = BUNDLED_PACK;
  const parts = [
    ...Object.entries(tables).map(([tableId, table]) => listNodes(table, ['tables', tableId])),
    ...Object.entries(otherFields).map(([key, value]) => listNodes(value, [key])),
  ];
  return fc
    .constantFrom(...parts)
    .chain((nodes) => {
      const figures = nodes.filter(({ value }) => typeof value === 'number' && value !== 0);
      return fc.oneof(
        fc.constantFrom(...nodes),
        fc.constantFrom(...(figures.length > 0 ? figures : nodes)),
      );
    })
    .chain(({ path, value }) => createChangeArbitrary(path, value));
}

function listAffectedTools({ path: [field, tableId] }: JsonChange): readonly Tool[] {
  return field === 'tables'
    ? TOOLS.filter(({ rateTableIds }) => rateTableIds.some((id) => id === tableId))
    : TOOLS;
}

function getToday({ effectiveDate }: RatePack): string {
  return effectiveDate > TEST_ENVIRONMENT.today ? effectiveDate : TEST_ENVIRONMENT.today;
}

/** Returns the result or the messages that the screen would show, for each sample input. */
function renderTool(tool: Tool, pack: RatePack): string {
  const environment = { pack, today: getToday(pack) };
  const outputs = listSampleInputs(tool).map((inputs) => {
    const evaluation = evaluateTool(tool, inputs, environment);
    return evaluation.result
      ? presentResult(evaluation)
      : Object.values(evaluation.errors).map(formatMessage);
  });
  // Plotted numbers are not shown as text, so they only have to be finite.
  return JSON.stringify([outputs, listToolSources(tool, environment)], (_key, value) =>
    typeof value === 'number' ? String(Number.isFinite(value) || value) : value,
  );
}

function findFailures(change: JsonChange, pack: RatePack): string[] {
  return listAffectedTools(change).flatMap((tool) => {
    try {
      const brokenText = BROKEN_TEXT.exec(renderTool(tool, pack));
      return brokenText ? [`${tool.id} shows ${brokenText[0]} on ${JSON.stringify(change)}`] : [];
    } catch (error) {
      return [`${tool.id} throws ${String(error)} on ${JSON.stringify(change)}`];
    }
  });
}

describe(`${MUTATION_COUNT} mutations of the bundled pack`, () => {
  const acceptedMutations = fc
    .sample(fc.noBias(createMutationArbitrary()), { seed: 1, numRuns: MUTATION_COUNT })
    .flatMap((change) => {
      const validation = validatePack(applyChange(BUNDLED_PACK, change));
      return validation.status === 'valid' ? [{ change, pack: validation.pack }] : [];
    });

  it('include hundreds that are accepted and hundreds that are rejected', () => {
    expect(acceptedMutations.length).toBeGreaterThan(200);
    expect(acceptedMutations.length).toBeLessThan(MUTATION_COUNT - 200);
  });

  it('leave every tool with a result or a message when accepted', () => {
    expect(acceptedMutations.flatMap(({ change, pack }) => findFailures(change, pack))).toEqual([]);
  });

  it('leave the tax calendar with due dates when accepted', () => {
    for (const { pack } of acceptedMutations) {
      const dueDates = listDueDates(new RateReader(pack, getToday(pack)));
      expect(dueDates).not.toHaveLength(0);
      expect(JSON.stringify(dueDates)).not.toMatch(BROKEN_TEXT);
    }
  });

  it('can be compared with the bundled pack when accepted', () => {
    for (const { pack } of acceptedMutations.slice(0, 50)) {
      const changes = diffPacks(BUNDLED_PACK, pack, TEST_ENVIRONMENT.today);
      expect(JSON.stringify(changes)).not.toMatch(BROKEN_TEXT);
    }
  });
});
