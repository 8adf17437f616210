import { presentTool, runTool } from '../../../test-support/run-tool';
import { tripFuelCostTool } from './trip-fuel-cost';

const TRIP = { distance: '360', consumption: '8.5' };

test('doubles the distance and the tolls of a return trip', () => {
  const inputs = { ...TRIP, isReturnTrip: true, tollCount: '3', passengerCount: '4' };
  expect(runTool(tripFuelCostTool, inputs).outputs).toEqual({
    totalCost: '2239.36',
    litres: '61.20',
    fuelCost: '2119.36',
    tollCost: '120.00',
    costPerPerson: '559.84',
  });
});

test('prices the unrounded litres', () => {
  expect(runTool(tripFuelCostTool, { distance: '15', consumption: '7.7' }).outputs).toMatchObject({
    litres: '1.16',
    fuelCost: '40.00',
  });
});

test.each([
  ['2026-12-31', '3818.00'],
  ['2027-01-01', '3538.00'],
])('uses the diesel price in force on %s', (today, expected) => {
  const inputs = { distance: '1,000', consumption: '10', fuelType: 'diesel' };
  expect(runTool(tripFuelCostTool, inputs, { today }).outputs.totalCost).toBe(expected);
});

test('notes the toll class only when there are tolls', () => {
  expect(runTool(tripFuelCostTool, TRIP).notes).toEqual([]);
  expect(runTool(tripFuelCostTool, { ...TRIP, tollCount: '1' }).notes).toEqual([
    expect.stringContaining('3,500 kg'),
  ]);
});

test('refuses a trip with no people', () => {
  expect(runTool(tripFuelCostTool, { ...TRIP, passengerCount: '0' }).errors).toEqual({
    passengerCount: 'Must be at least 1',
  });
});

test('does not multiply rounded litres in the working of the fuel cost', () => {
  const { sections } = presentTool(tripFuelCostTool, { distance: '123', consumption: '8.35' });
  expect(sections[1].lines[0]).toMatchObject({
    working: '123 km × 8.35 ÷ 100 × K34.63',
    value: 'K355.67',
  });
});
