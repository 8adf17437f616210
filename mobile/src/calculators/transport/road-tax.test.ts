import { createNewerPack, getRow } from '../../../test-support/pack-fixtures';
import { presentTool, runTool } from '../../../test-support/run-tool';
import { roadTaxTool } from './road-tax';

test.each([
  [800, '440.00', '513.35'],
  [1000, '513.35', '586.65'],
  [1200, '586.65', '660.00'],
  [1400, '660.00', '733.35'],
  [1600, '733.35', '806.65'],
  [2000, '806.65', '917.05'],
  [4000, '917.05', '1026.65'],
  [6000, '1026.65', '1173.35'],
  [9000, '1173.35', '1320.00'],
  [12000, '1320.00', '1466.65'],
  [15000, '1466.65', '1833.35'],
  [17000, '1833.35', '2383.35'],
  [20000, '2383.35', '5500.00'],
])('changes band above %d kg', (weight, expectedAtEdge, expectedAboveEdge) => {
  const getTax = (grossWeight) =>
    runTool(roadTaxTool, { grossWeight: String(grossWeight) }).outputs.tax;
  expect([getTax(weight), getTax(weight + 0.5)]).toEqual([expectedAtEdge, expectedAboveEdge]);
});

test.each([
  ['1', '183.34'],
  ['2', '366.68'],
  ['3', '550.01'],
  ['4', '733.35'],
])('prorates %s quarters', (quarterCount, tax) => {
  expect(runTool(roadTaxTool, { grossWeight: '1550', quarterCount }).outputs).toEqual({
    tax,
    annualTax: '733.35',
  });
});

test('needs no weight for a motorcycle', () => {
  expect(runTool(roadTaxTool, { vehicleType: 'motorcycle' }).outputs.tax).toBe('73.48');
});

test('cites the unconfirmed quarter share only for part of a year', () => {
  expect(runTool(roadTaxTool, { grossWeight: '800' }).notes).toEqual([]);
  expect(runTool(roadTaxTool, { grossWeight: '800', quarterCount: '1' }).notes).toEqual([
    expect.stringContaining('Unconfirmed'),
  ]);
});

test('has no rates before the schedule took effect', () => {
  expect(
    runTool(roadTaxTool, { grossWeight: '800' }, { today: '2024-05-19' }).errors.result,
  ).toContain('20 May 2024');
  expect(runTool(roadTaxTool, { grossWeight: '800' }, { today: '2024-05-20' }).outputs.tax).toBe(
    '440.00',
  );
});

test('takes the quarter share from the pack', () => {
  const pack = createNewerPack((draft) => {
    getRow(draft, 'road-tax-quarter-share').rate = 0.3;
  });
  const view = presentTool(roadTaxTool, { grossWeight: '800', quarterCount: '2' }, { pack });
  expect(view.sections[0].lines[1]).toMatchObject({ working: 'K440 × 30% × 2', value: 'K264.00' });
});
