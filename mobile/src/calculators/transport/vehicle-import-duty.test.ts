import { createNewerPack, getRow } from '../../../test-support/pack-fixtures';
import { presentTool, runTool } from '../../../test-support/run-tool';
import { USED_VEHICLE_TOTALS } from '../../../test-support/used-vehicle-totals';
import { Decimal } from '../../formatting/decimal';
import { vehicleImportDutyTool } from './vehicle-import-duty';

const USED_SEDAN = { cifValue: '100000', engineCapacity: '1500', vehicleAge: '9' };

function runImport(inputs = {}, overrides = {}) {
  return runTool(vehicleImportDutyTool, { ...USED_SEDAN, ...inputs }, overrides);
}

describe('used vehicles', () => {
  test('converts the price and adds the fixed amounts', () => {
    expect(
      runImport({ cifValue: '3500', currency: 'USD', exchangeRate: '22.4839' }).outputs,
    ).toEqual({
      landedCost: '108559.83',
      customsDuty: '9677.58',
      exciseDuty: '8387.24',
      vat: '8303.36',
      carbonTax: '123.20',
      surtax: '2000.00',
      fees: '1374.80',
      totalTaxes: '29866.18',
    });
  });

  test.each(USED_VEHICLE_TOTALS)(
    'reproduces the total of a %s aged %d with %s from %d to %d',
    (bodyType, vehicleAge, sizeField, lowestSize, highestSize, expectedTotal) => {
      for (const size of [lowestSize, highestSize]) {
        const inputs = { bodyType, vehicleAge: String(vehicleAge), [sizeField]: String(size) };
        const { outputs } = runImport(inputs, { today: '2026-12-31' });
        const total = Number(outputs.totalTaxes) - Number(outputs.carbonTax);
        expect(Math.abs(total - expectedTotal)).toBeLessThanOrEqual(0.1);
      }
    },
  );

  test.each([
    ['1', { customsDuty: '30000.00', surtax: '0.00' }],
    ['2', { customsDuty: '18145.46', surtax: '0.00' }],
    ['4', { customsDuty: '18145.46', surtax: '0.00' }],
    ['5', { customsDuty: '9677.58', surtax: '2000.00' }],
  ])('selects the duty and surtax at age %s', (vehicleAge, expected) => {
    expect(runImport({ vehicleAge }).outputs).toMatchObject(expected);
  });

  test('charges the same taxes at any price', () => {
    expect(runImport({ cifValue: '900000' }).outputs.totalTaxes).toBe('29866.18');
  });

  test('charges a hybrid the same fixed amounts', () => {
    expect(runImport({ powertrain: 'hybrid' }).outputs.totalTaxes).toBe('29866.18');
  });

  test.each([
    ['2026-12-31', '8051.75'],
    ['2027-01-01', '8303.36'],
  ])('charges the VAT in force on %s', (today, expected) => {
    expect(runImport({}, { today }).outputs.vat).toBe(expected);
  });

  test.each([
    [
      { bodyType: 'bus', seatCount: '9' },
      { seatCount: 'The rates for this type start at 10 seats' },
    ],
    [
      { bodyType: 'single-cab', grossWeight: '999' },
      { grossWeight: 'The rates for this type start at 1,000 kg' },
    ],
    [
      { bodyType: 'panel-van', grossWeight: '5001' },
      { grossWeight: 'The rates for this type end at 5,000 kg' },
    ],
    [{ bodyType: 'truck' }, { grossWeight: 'Required' }],
    [{ engineCapacity: '1.5' }, { engineCapacity: 'Must be at least 50 cc' }],
  ])('refuses %j', (inputs, expected) => {
    expect(runImport(inputs).errors).toEqual(expected);
  });
});

describe('new and electric vehicles', () => {
  test('charges percentages of CIF', () => {
    const inputs = { cifValue: '600000', bodyType: 'suv', engineCapacity: '2800', vehicleAge: '1' };
    expect(runImport(inputs).outputs).toEqual({
      landedCost: '1183036.80',
      customsDuty: '180000.00',
      exciseDuty: '234000.00',
      vat: '167310.00',
      carbonTax: '352.00',
      surtax: '0.00',
      fees: '1374.80',
      totalTaxes: '583036.80',
    });
  });

  test.each([
    [{ engineCapacity: '1500' }, '30000.00', '26000.00'],
    [{ engineCapacity: '1501' }, '30000.00', '39000.00'],
    [{ powertrain: 'hybrid' }, '30000.00', '19500.00'],
    [{ cifValue: '10000' }, '6000.00', '3200.00'],
    [{ cifValue: '10000', bodyType: 'double-cab' }, '3000.00', '1300.00'],
    [{ bodyType: 'panel-van', powertrain: 'hybrid' }, '30000.00', '13000.00'],
    [{ bodyType: 'truck' }, '15000.00', '11500.00'],
    [{ bodyType: 'bus', seatCount: '14' }, '25000.00', '31250.00'],
    [{ bodyType: 'bus', seatCount: '15' }, '15000.00', '0.00'],
  ])('selects the rates for %j', (inputs, customsDuty, exciseDuty) => {
    expect(runImport({ vehicleAge: '0', ...inputs }).outputs).toMatchObject({
      customsDuty,
      exciseDuty,
    });
  });

  test('charges an old electric vehicle VAT on CIF, surtax and fees only', () => {
    expect(runImport({ powertrain: 'electric', engineCapacity: '' }).outputs).toEqual({
      landedCost: '119874.80',
      customsDuty: '0.00',
      exciseDuty: '0.00',
      vat: '16500.00',
      carbonTax: '0.00',
      surtax: '2000.00',
      fees: '1374.80',
      totalTaxes: '19874.80',
    });
  });
});

test.each([
  ['1500', '123.20'],
  ['1501', '246.40'],
  ['2000', '246.40'],
  ['2001', '352.00'],
  ['3000', '352.00'],
  ['3001', '484.00'],
])('selects the carbon tax at %s cc', (engineCapacity, expected) => {
  expect(runImport({ engineCapacity }).outputs.carbonTax).toBe(expected);
});

test('adds other costs to the landed cost', () => {
  expect(runImport({ otherCosts: '15000' }).outputs.landedCost).toBe('144866.18');
});

describe('exchange rate', () => {
  const DOLLAR_PRICE = { ...USED_SEDAN, cifValue: '1000', currency: 'USD' };

  test.each([
    ['2026-12-30', 'K22.4839'],
    ['2027-01-08', 'K23.1235'],
  ])('defaults to the newer of the pack rate and one cached on %s', (date, expected) => {
    const exchangeRates = { USD: { rate: new Decimal('23.123456789'), date } };
    const { inputs } = presentTool(vehicleImportDutyTool, DOLLAR_PRICE, { exchangeRates });
    expect(inputs).toContainEqual({ label: 'Exchange rate', value: expected });
  });

  test('must be typed for the yen', () => {
    expect(runImport({ currency: 'JPY' }).errors).toEqual({ exchangeRate: 'Required' });
  });

  test('is ignored for a price in kwacha', () => {
    expect(runImport({ exchangeRate: '22' }).outputs.landedCost).toBe('129866.18');
  });
});

test.each([
  ['price you paid', { vehicleAge: '2' }, { vehicleAge: '1' }],
  ['450 hp', { engineCapacity: '3800' }, { engineCapacity: '3799' }],
  [
    'K5,441 more',
    { bodyType: 'hatchback', engineCapacity: '3001', vehicleAge: '4' },
    { bodyType: 'hatchback', engineCapacity: '3001', vehicleAge: '5' },
  ],
  ['are not included', {}, { otherCosts: '0' }],
  [
    'Check the exchange rate',
    { currency: 'ZAR', exchangeRate: '22.48' },
    { currency: 'USD', exchangeRate: '23.5' },
  ],
])('notes "%s" only where it applies', (text, matchingInputs, otherInputs) => {
  expect(runImport(matchingInputs).notes.join()).toContain(text);
  expect(runImport(otherInputs).notes.join()).not.toContain(text);
});

test('takes the surtax and its age from the pack', () => {
  const pack = createNewerPack((draft) => {
    getRow(draft, 'vehicle-surtax').fixed = 3500;
    getRow(draft, 'vehicle-thresholds', 'surtax-age').fixed = 8;
  });
  expect(presentTool(vehicleImportDutyTool, USED_SEDAN, { pack }).sections[0].lines).toContainEqual(
    expect.objectContaining({ label: 'Surtax', working: 'from 8 years old', value: 'K3,500.00' }),
  );
});
