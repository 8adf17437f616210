import { roundMoney, ZERO } from '../../formatting/decimal';
import {
  defineBoolField,
  defineEnumField,
  defineIntField,
  defineNumberField,
} from '../engine/fields';
import { createMessage } from '../engine/message';
import { asKwacha, asLitres, asMoney, asNumber, asPrice } from '../engine/quantity';
import {
  createHighlight,
  createInfoNote,
  createLine,
  createMoneyLine,
  createNextTool,
  createSummedSection,
  describeProduct,
  describeQuotient,
  omitZeroLine,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';

/** `consumption` is in litres per this many kilometres. */
const CONSUMPTION_DISTANCE = 100;

export const tripFuelCostTool = defineTool({
  id: 'trip-fuel-cost',
  category: 'transport',
  guideId: 'fuel-prices',
  rateTableIds: ['fuel-prices', 'toll', 'vehicle-thresholds'],
  inputSchema: [
    defineEnumField('fuelType', ['petrol', 'diesel']),
    defineNumberField('distance', { required: true, unit: 'km', max: 100_000 }),
    defineNumberField('consumption', {
      required: true,
      unit: 'litresPer100Km',
      max: 200,
    }),
    defineBoolField('isReturnTrip', false),
    defineIntField('tollCount', { max: 100, isHalfWidth: true }),
    defineIntField('passengerCount', { min: 1, max: 200, defaultValue: 1, isHalfWidth: true }),
  ],
  calculateResult(inputs, { rates }) {
    const { fuelType, consumption, passengerCount } = inputs;
    const legCount = inputs.isReturnTrip ? 2 : 1;
    const distance = inputs.distance.times(legCount);
    const tollCount = inputs.tollCount * legCount;
    const price = rates.getFigure('fuel-prices', fuelType);
    const toll = tollCount === 0 ? ZERO : rates.getFigure('toll');

    const litres = distance.times(consumption).dividedBy(CONSUMPTION_DISTANCE);
    const fuelCost = roundMoney(litres.times(price));
    const tollCost = roundMoney(toll.times(tollCount));
    const totalCost = fuelCost.plus(tollCost);
    const costPerPerson = roundMoney(totalCost.dividedBy(passengerCount));

    const litresWorking = createMessage('trip-fuel-cost.litresWorking', {
      distance: asNumber(distance),
      consumption: asNumber(consumption),
    });
    // Litres are shown to two decimals, so more decimals would not reproduce `fuelCost`.
    const fuelWorking = describeProduct(
      litres.decimalPlaces() > 2 ? litresWorking : asLitres(litres),
      asPrice(price),
    );
    const tollWorking = describeProduct(asNumber(tollCount), asKwacha(toll));
    const perPersonLine = createMoneyLine(
      'trip-fuel-cost.outputs.costPerPerson',
      costPerPerson,
      describeQuotient(asKwacha(totalCost), asNumber(passengerCount)),
    );
    const tollWeight = rates.withoutRecording().getFigure('vehicle-thresholds', 'toll-weight');
    const isShared = passengerCount > 1;
    return {
      outputs: {
        totalCost: asMoney(totalCost),
        litres: asLitres(litres),
        fuelCost: asMoney(fuelCost),
        tollCost: asMoney(tollCost),
        costPerPerson: asMoney(costPerPerson),
      },
      highlights: [
        createHighlight('trip-fuel-cost.outputs.litres', asLitres(litres)),
        ...(isShared
          ? [createHighlight('trip-fuel-cost.outputs.costPerPerson', perPersonLine.amount)]
          : []),
      ],
      sections: [
        { lines: [createLine('trip-fuel-cost.outputs.litres', asLitres(litres), litresWorking)] },
        createSummedSection(
          [
            createMoneyLine('trip-fuel-cost.outputs.fuelCost', fuelCost, fuelWorking),
            ...omitZeroLine(
              createMoneyLine('trip-fuel-cost.outputs.tollCost', tollCost, tollWorking),
            ),
          ],
          'trip-fuel-cost.outputs.totalCost',
          'trip-fuel-cost.costTitle',
        ),
        ...(isShared
          ? [{ title: createMessage('trip-fuel-cost.sharingTitle'), lines: [perPersonLine] }]
          : []),
      ],
      notes:
        tollCount === 0
          ? []
          : [createInfoNote('trip-fuel-cost.tollNote', { weight: asNumber(tollWeight) })],
      nextTool: createNextTool('fuel-prices', 'trip-fuel-cost.nextTool', {
        fuelType,
        mode: 'amount',
        amount: fuelCost,
      }),
    };
  },
});
