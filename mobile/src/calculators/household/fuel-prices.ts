import { formatDate } from '../../formatting/dates';
import { type Decimal, roundMoney } from '../../formatting/decimal';
import { FUEL_TYPES, type FuelReview, listFuelReviews } from '../../rate-pack/fuel-history';
import { defineEnumField, defineMoneyField, defineNumberField } from '../engine/fields';
import { createMessage, type Message } from '../engine/message';
import { asKwacha, asLitres, asMoney, asPrice } from '../engine/quantity';
import type { Chart } from '../engine/result';
import {
  createHighlight,
  createLine,
  createNextTool,
  describeProduct,
  describeQuotient,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';

/** Charts the reviews since the last one that lacks the product, so that no price is implied for it. */
function createPriceChart(reviews: FuelReview[]): Chart | undefined {
  const firstIndex = reviews.map(({ previous }) => previous === undefined).lastIndexOf(true);
  const points = reviews
    .slice(firstIndex)
    .map(({ date, price }) => ({ date, value: asPrice(price) }));
  return points.length < 2
    ? undefined
    : { kind: 'line', title: createMessage('fuel-prices.chartTitle'), points };
}

function describePriceChange(
  price: Decimal,
  previous: NonNullable<FuelReview['previous']>,
): Message {
  const change = price.minus(previous.price);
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
    defineEnumField('fuelType', FUEL_TYPES),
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
    const reviews = listFuelReviews(rates, fuelType);
    const previous = reviews[reviews.length - 1]?.previous;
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
      chart: createPriceChart(reviews),
      nextTool: isRoadFuel
        ? createNextTool('trip-fuel-cost', 'fuel-prices.nextTool', { fuelType })
        : undefined,
    };
  },
});
