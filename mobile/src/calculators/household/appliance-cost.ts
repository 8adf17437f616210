import { roundMoney } from '../../formatting/decimal';
import { defineIntField, defineNumberField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asDays, asKwh, asMoney, asNumber } from '../engine/quantity';
import { createHighlight, createLine } from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { createPurchaseSection } from './electricity-breakdown';
import { getTariff, listTariffTableIds, MAXIMUM_UNITS, priceUnits } from './electricity-tariff';

const WATTS_PER_KILOWATT = 1000;

/** Typical figures, not official ones. A thermostat's hours are those in which it draws power. */
const TYPICAL_APPLIANCES = [
  { name: 'geyser', watts: '3,000', hoursPerDay: '3' },
  { name: 'stove', watts: '1,500', hoursPerDay: '2' },
  { name: 'fridge', watts: '150', hoursPerDay: '8' },
  { name: 'kettle', watts: '2,000', hoursPerDay: '0.5' },
  { name: 'iron', watts: '1,200', hoursPerDay: '0.5' },
  { name: 'television', watts: '80', hoursPerDay: '5' },
  { name: 'heater', watts: '2,000', hoursPerDay: '4' },
  { name: 'airConditioner', watts: '1,200', hoursPerDay: '6' },
  { name: 'pump', watts: '750', hoursPerDay: '2' },
  { name: 'bulb', watts: '10', hoursPerDay: '6' },
] as const;

export const applianceCostTool = defineTool({
  id: 'appliance-cost',
  category: 'household',
  guideId: 'zesco-tokens',
  rateTableIds: listTariffTableIds(['residential']),
  inputSchema: [
    defineNumberField('watts', { required: true, unit: 'watts', max: 100_000, isHalfWidth: true }),
    defineNumberField('hoursPerDay', { required: true, unit: 'hours', max: 24, isHalfWidth: true }),
    defineNumberField('purchasedUnits', { required: true, unit: 'kwh', max: MAXIMUM_UNITS }),
    // The tiers restart each calendar month, so a longer period cannot be priced as one purchase.
    defineIntField('dayCount', { unit: 'days', min: 1, max: 31, defaultValue: 30 }),
  ],
  getPresets: () =>
    TYPICAL_APPLIANCES.map(({ name, ...inputs }) => ({
      label: createMessage(`appliance-cost.presets.${name}`),
      inputs,
    })),
  calculateResult({ watts, hoursPerDay, dayCount, purchasedUnits }, { rates }) {
    const tariff = getTariff('residential', rates);
    const kilowatts = watts.dividedBy(WATTS_PER_KILOWATT);
    const units = kilowatts.times(hoursPerDay).times(dayCount);
    const purchase = priceUnits(tariff, units, purchasedUnits);
    const totalCost = purchase.vat.gross;
    const unitsWorking = createMessage('appliance-cost.unitsWorking', {
      kilowatts: asNumber(kilowatts),
      hours: asNumber(hoursPerDay),
      days: asDays(dayCount),
    });
    return {
      outputs: { totalCost: asMoney(totalCost), units: asKwh(units) },
      headline: { label: createMessage('appliance-cost.costForDays', { days: asDays(dayCount) }) },
      highlights: [
        createHighlight('appliance-cost.outputs.units', asKwh(units)),
        createHighlight(
          'appliance-cost.dailyCost',
          asMoney(roundMoney(totalCost.dividedBy(dayCount))),
        ),
      ],
      sections: [
        { lines: [createLine('appliance-cost.outputs.units', asKwh(units), unitsWorking)] },
        createPurchaseSection(purchase, tariff),
      ],
    };
  },
});
