import { formatDate } from '../../formatting/dates';
import { roundMoney } from '../../formatting/decimal';
import { createWorkedLine } from '../common/worked-amount';
import {
  defineEnumField,
  defineIntField,
  defineMoneyField,
  defineNumberField,
} from '../engine/fields';
import { createMessage } from '../engine/message';
import { asMoney, asNumber, asPrice } from '../engine/quantity';
import type { BreakdownSection } from '../engine/result';
import {
  createHighlight,
  createInfoNote,
  createMoneyLine,
  createNextTool,
  createSummedSection,
  omitZeroLine,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { findReferenceExchangeRate } from '../exchange/reference-exchange-rate';
import { createExchangeRateNotes, createFixedDutyNotes } from './import-notes';
import { calculateImportTaxes, type ImportTaxes } from './import-taxes';
import { BODY_TYPES, hasFixedDuty, MAXIMUM_GROSS_WEIGHT } from './vehicle';

const CHARGE_KEYS = ['customsDuty', 'exciseDuty', 'vat', 'carbonTax', 'surtax', 'fees'] as const;

function createTaxSection(taxes: ImportTaxes): BreakdownSection {
  const lines = CHARGE_KEYS.flatMap((key) => {
    const line = createWorkedLine(`vehicle-import-duty.outputs.${key}`, taxes[key]);
    return line.working ? [line] : omitZeroLine(line);
  });
  return createSummedSection(
    lines,
    'vehicle-import-duty.outputs.totalTaxes',
    'vehicle-import-duty.taxesTitle',
  );
}

export const vehicleImportDutyTool = defineTool({
  id: 'vehicle-import-duty',
  category: 'transport',
  guideId: 'importing-a-car',
  rateTableIds: [
    'used-vehicle-duty',
    'used-vehicle-excise',
    'used-vehicle-assessed-value',
    'vehicle-thresholds',
    'diesel-hatchback-extra',
    'new-vehicle-duty',
    'new-car-minimum-duty',
    'new-vehicle-excise',
    'vat',
    'carbon-tax',
    'vehicle-surtax',
    'vehicle-import-fees',
    'exchange-rates',
  ],
  inputSchema: [
    defineEnumField('currency', ['ZMW', 'USD', 'JPY', 'GBP', 'EUR', 'ZAR', 'CNY']),
    defineMoneyField('cifValue', { required: true, unit: 'foreignCurrency' }),
    defineNumberField('exchangeRate', {
      required: true,
      unit: 'exchangeRate',
      isPositive: true,
      max: 10_000,
    }),
    defineEnumField('bodyType', [
      'sedan',
      'hatchback',
      'station-wagon',
      'suv',
      'single-cab',
      'double-cab',
      'panel-van',
      'truck',
      'bus',
    ]),
    defineEnumField('powertrain', ['combustion', 'hybrid', 'electric']),
    defineNumberField('engineCapacity', {
      required: true,
      unit: 'cc',
      // Also refuses a size that was typed in litres.
      min: 50,
      max: 30_000,
      isHalfWidth: true,
    }),
    defineIntField('vehicleAge', { required: true, unit: 'years', max: 100, isHalfWidth: true }),
    defineNumberField('grossWeight', {
      required: true,
      unit: 'kg',
      min: 100,
      max: MAXIMUM_GROSS_WEIGHT,
    }),
    defineIntField('seatCount', { required: true, unit: 'seats', min: 1, max: 200 }),
    defineMoneyField('otherCosts'),
  ],
  defaults: {
    exchangeRate: ({ currency = 'ZMW' }, context) =>
      findReferenceExchangeRate(currency, context)?.rate,
  },
  visibility: {
    exchangeRate: ({ currency }) => currency !== 'ZMW',
    engineCapacity: ({ powertrain }) => powertrain !== 'electric',
    // Only the fixed duty depends on weight. Until the age is typed, it is assumed to apply.
    grossWeight: (
      { bodyType = 'sedan', powertrain = 'combustion', vehicleAge = Infinity },
      { rates },
    ) =>
      BODY_TYPES[bodyType].sizeField === 'grossWeight' &&
      hasFixedDuty({ powertrain, vehicleAge }, rates),
    seatCount: ({ bodyType, powertrain }) => bodyType === 'bus' && powertrain !== 'electric',
  },
  help: {
    exchangeRate({ currency = 'ZMW' }, context) {
      const reference = findReferenceExchangeRate(currency, context);
      const helpKey = currency === 'CNY' ? 'crossRateHelp' : 'referenceRateHelp';
      return reference
        ? createMessage(`vehicle-import-duty.${helpKey}`, {
            currency,
            rate: asPrice(reference.rate),
            date: formatDate(reference.date),
          })
        : createMessage('vehicle-import-duty.typedRateHelp', { currency });
    },
  },
  calculateResult(inputs, { rates, exchangeRates, isProvided }) {
    const { cifValue, currency, exchangeRate, grossWeight, otherCosts } = inputs;
    const isForeign = currency !== 'ZMW';
    const cif = isForeign ? roundMoney(cifValue.times(exchangeRate)) : cifValue;
    const taxes = calculateImportTaxes(inputs, cif, rates);
    const conversion = createMessage('vehicle-import-duty.working.conversion', {
      currency,
      amount: asNumber(cifValue),
      rate: asPrice(exchangeRate),
    });
    const costLines = [
      createMoneyLine('vehicle-import-duty.vehicleCost', cif, isForeign ? conversion : undefined),
      createMoneyLine('vehicle-import-duty.outputs.totalTaxes', taxes.total),
      ...omitZeroLine(createMoneyLine('vehicle-import-duty.fields.otherCosts.label', otherCosts)),
    ];
    const reference = findReferenceExchangeRate(currency, {
      rates: rates.withoutRecording(),
      exchangeRates,
    });
    return {
      outputs: {
        landedCost: asMoney(cif.plus(taxes.total).plus(otherCosts)),
        ...Object.fromEntries(CHARGE_KEYS.map((key) => [key, asMoney(taxes[key].amount)])),
        totalTaxes: asMoney(taxes.total),
      },
      highlights: [createHighlight('vehicle-import-duty.outputs.totalTaxes', asMoney(taxes.total))],
      shares: [
        { label: createMessage('vehicle-import-duty.shares.vehicle'), value: cif },
        { label: createMessage('vehicle-import-duty.shares.taxes'), value: taxes.total },
        { label: createMessage('vehicle-import-duty.shares.other'), value: otherCosts },
      ],
      sections: [
        createTaxSection(taxes),
        createSummedSection(
          costLines,
          'vehicle-import-duty.outputs.landedCost',
          'vehicle-import-duty.costTitle',
        ),
      ],
      notes: [
        ...createExchangeRateNotes(exchangeRate, reference?.rate),
        ...createFixedDutyNotes(inputs, taxes.valueForVat, rates),
        ...(isProvided('otherCosts')
          ? []
          : [createInfoNote('vehicle-import-duty.notes.noOtherCosts')]),
      ],
      nextTool: createNextTool(
        'road-tax',
        'vehicle-import-duty.nextTool',
        grossWeight.isZero() ? {} : { grossWeight },
      ),
    };
  },
});
