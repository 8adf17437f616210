import { runTool, TEST_ENVIRONMENT } from '../../../test-support/run-tool';
import { RateReader } from '../../rate-pack/rate-reader';
import { applianceCostTool } from './appliance-cost';

const GEYSER = { watts: '2000', hoursPerDay: '2', purchasedUnits: '150' };

test("prices the units on top of the household's other use", () => {
  expect(runTool(applianceCostTool, GEYSER).outputs).toEqual({
    totalCost: '263.27',
    units: '120.00',
  });
});

test('counts only the days of use', () => {
  expect(runTool(applianceCostTool, { ...GEYSER, dayCount: '10' }).outputs).toEqual({
    totalCost: '48.00',
    units: '40.00',
  });
});

test.each([
  [{ purchasedUnits: '' }, { purchasedUnits: 'Required' }],
  [{ hoursPerDay: '25' }, { hoursPerDay: 'Cannot be more than 24 hours' }],
  [{ dayCount: '32' }, { dayCount: 'Cannot be more than 31 days' }],
])('refuses %j', (inputs, expected) => {
  expect(runTool(applianceCostTool, { ...GEYSER, ...inputs }).errors).toEqual(expected);
});

test('gives a cost for each preset', () => {
  const presets = applianceCostTool.getPresets(
    new RateReader(TEST_ENVIRONMENT.pack, TEST_ENVIRONMENT.today),
  );
  const costs = presets.map(({ inputs }) =>
    Number(runTool(applianceCostTool, { ...inputs, purchasedUnits: '0' }).outputs.totalCost),
  );
  expect(costs).toHaveLength(10);
  expect(Math.min(...costs)).toBeGreaterThan(0);
});
