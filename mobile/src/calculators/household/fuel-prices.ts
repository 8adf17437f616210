import { formatDate } from '../../formatting/dates';
import { type Decimal, roundMoney } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import { getScalesByKey } from '../../rate-pack/revisions';
import { defineEnumField, defineMoneyField, defineNumberField } from '../engine/fields';
import { createMessage, type Message } from '../engine/message';
import { asKwacha, asLitres, asMoney, asPrice, type Quantity } from '../engine/quantity';
import {
  createHighlight,
  createLine,
  createNextTool,
  describeProduct,
  describeQuotient,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';

interface PricePoint {
  date: string;
  value: Quantity;
}

/** Returns the reviews that priced `fuelType`, oldest first. */
function listPricePoints(fuelType: string, rates: RateReader): PricePoint[] {
  return rates.listRevisions('fuel-prices').flatMap((revision) => {
    const price = getScalesByKey(revision, 'price').get(fuelType)?.[0]?.figure;
    return price ? [{ date: revision.asOf, value: asPrice(price) }] : [];
  });
}

function describePriceChange(price: Decimal, previous: PricePoint): Message {
  const change = price.minus(previous.value.value);
  const date = formatDate(previous.date);
  if (change.isZero()) {
    return createMessage('fuel-prices.change.none', { date });
  }
  return createMessage(change.isNegative() ? 'fuel-prices.change.down' : 'fuel-prices.change.up', {
    change: asPrice(change.absoluteValue()),
    date,
  });
}

export const fuelPricesTool = defineTool({
  id: 'fuel-prices',
  category: 'household',
  guideId: 'fuel-prices',
  rateTableIds: ['fuel-prices'],
  inputSchema: [
    defineEnumField('fuelType', ['petrol', 'diesel', 'kerosene', 'jet-a1']),
    defineEnumField('mode', ['amount', 'litres']),
    defineMoneyField('amount', { required: true }),
    defineNumberField('litres', { required: true, unit: 'litres', max: 10_000_000 }),
  ],
  visibility: {
    amount: ({ mode }) => mode !== 'litres',
    litres: ({ mode }) => mode === 'litres',
  },
  help: {
    fuelType: ({ fuelType = 'petrol' }, { rates }) =>
      createMessage('fuel-prices.priceHelp', {
        price: asPrice(rates.getFigure('fuel-prices', fuelType)),
        date: formatDate(rates.getRevision('fuel-prices').asOf),
      }),
  },
  calculateResult(inputs, { rates }) {
    const { fuelType, mode } = inputs;
    const price = rates.getFigure('fuel-prices', fuelType);
    const isByAmount = mode === 'amount';
    const litres = asLitres(isByAmount ? inputs.amount.dividedBy(price) : inputs.litres);
    const cost = isByAmount ? inputs.amount : roundMoney(inputs.litres.times(price));
    const answerLine = isByAmount
      ? createLine(
          'fuel-prices.outputs.litres',
          litres,
          describeQuotient(asKwacha(cost), asPrice(price)),
        )
      : createLine(
          'fuel-prices.outputs.cost',
          asMoney(cost),
          describeProduct(litres, asPrice(price)),
        );
    const points = listPricePoints(fuelType, rates);
    const previous = points[points.length - 2];
    const isRoadFuel = fuelType === 'petrol' || fuelType === 'diesel';
    return {
      outputs: { litres, cost: asMoney(cost), pricePerLitre: asPrice(price) },
      headline: {
        label: answerLine.label,
        value: answerLine.amount,
        caption: previous && describePriceChange(price, previous),
      },
      highlights: [createHighlight('fuel-prices.outputs.pricePerLitre', asPrice(price))],
      sections: [{ lines: [answerLine] }],
      chart: previous && { kind: 'line', title: createMessage('fuel-prices.chartTitle'), points },
      nextTool: isRoadFuel
        ? createNextTool('trip-fuel-cost', 'fuel-prices.nextTool', { fuelType })
        : undefined,
    };
  },
});
