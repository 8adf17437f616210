import { DAYS_PER_YEAR, formatMonth } from '../../formatting/dates';
import { type Decimal, HUNDRED } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import { createAnnualRateLine } from '../common/interest';
import { defineEnumField, defineMoneyField, definePercentField } from '../engine/fields';
import { createMessage } from '../engine/message';
import {
  asDays,
  asKwacha,
  asMoney,
  asPercent,
  asPricePerHundred,
  asTypedRate,
} from '../engine/quantity';
import type { Chart } from '../engine/result';
import {
  createHighlight,
  createLine,
  createMoneyLine,
  createNextTool,
  createSummedSection,
  describeDifference,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import {
  calculateDeductions,
  createCostLine,
  createMinimumBidNotes,
  describeAuctionRate,
  PRICE_DECIMALS,
  SECURITY_TABLE_IDS,
} from './securities';

const PERCENT_DAYS_PER_YEAR = HUNDRED.times(DAYS_PER_YEAR);

function calculatePrice(yieldRate: Decimal, dayCount: number): Decimal {
  return HUNDRED.times(PERCENT_DAYS_PER_YEAR)
    .dividedBy(PERCENT_DAYS_PER_YEAR.plus(yieldRate.times(dayCount)))
    .toDecimalPlaces(PRICE_DECIMALS);
}

function createYieldChart(yieldRate: Decimal, netYield: Decimal, rates: RateReader): Chart {
  const { value, period } = rates.getLatestIndicatorPoint('inflation');
  return {
    kind: 'bars',
    title: createMessage('treasury-bills.chart.title'),
    bars: [
      { label: createMessage('treasury-bills.chart.grossYield'), value: asPercent(yieldRate) },
      {
        label: createMessage('treasury-bills.chart.netYield'),
        value: asPercent(netYield),
        isHighlighted: netYield.greaterThan(value),
      },
      {
        label: createMessage('treasury-bills.chart.inflation', { month: formatMonth(period) }),
        value: asPercent(value),
      },
    ],
  };
}

export const treasuryBillsTool = defineTool({
  id: 'treasury-bills',
  category: 'investments',
  guideId: 'bills-and-bonds',
  rateTableIds: ['treasury-bill-yields', ...SECURITY_TABLE_IDS],
  indicatorIds: ['inflation'],
  inputSchema: [
    defineMoneyField('faceValue', { required: true, isPositive: true }),
    defineEnumField('tenor', ['91', '182', '273', '364']),
    definePercentField('yieldRate'),
  ],
  defaults: {
    yieldRate: ({ tenor = '91' }, { rates }) =>
      rates.getFigure('treasury-bill-yields', tenor).times(HUNDRED),
  },
  help: {
    yieldRate: ({ tenor = '91' }, { rates }) =>
      describeAuctionRate('treasury-bill-yields', tenor, rates),
  },
  calculateResult({ faceValue, tenor, yieldRate }, { rates }) {
    const dayCount = Number(tenor);
    const price = asPricePerHundred(calculatePrice(yieldRate, dayCount));
    const costLine = createCostLine(faceValue, price.value);
    const cost = costLine.amount.value;
    const interest = faceValue.minus(cost);
    const { tax, fee, netInterest, lines } = calculateDeductions(interest, rates);
    const yieldLine = cost.isZero()
      ? undefined
      : createAnnualRateLine('treasury-bills.chart.netYield', netInterest, cost, dayCount);
    const priceWorking = createMessage('treasury-bills.priceWorking', {
      rate: asTypedRate(yieldRate),
      dayCount,
      daysPerYear: DAYS_PER_YEAR,
    });
    const interestWorking = describeDifference(asKwacha(faceValue), asKwacha(cost));
    return {
      outputs: {
        netReturn: asMoney(netInterest),
        price,
        cost: asMoney(cost),
        interest: asMoney(interest),
        withholdingTax: asMoney(tax),
        handlingFee: asMoney(fee),
      },
      highlights: [
        createHighlight('securities.cost', asMoney(cost)),
        createHighlight(
          createMessage('treasury-bills.proceeds', { days: asDays(dayCount) }),
          asMoney(cost.plus(netInterest)),
        ),
      ],
      sections: [
        {
          title: createMessage('securities.costTitle'),
          lines: [createLine('treasury-bills.outputs.price', price, priceWorking), costLine],
        },
        createSummedSection(
          [createMoneyLine('terms.interest', interest, interestWorking), ...lines],
          'treasury-bills.outputs.netReturn',
          'securities.returnTitle',
        ),
        ...(yieldLine
          ? [{ title: createMessage('treasury-bills.yieldTitle'), lines: [yieldLine] }]
          : []),
      ],
      chart: yieldLine && createYieldChart(yieldRate, yieldLine.amount.value, rates),
      notes: createMinimumBidNotes(faceValue, rates),
      nextTool: createNextTool('government-bonds', 'treasury-bills.nextTool', { faceValue }),
    };
  },
});
