import { formatMonth } from '../../formatting/dates';
import { Decimal, HUNDRED, ONE, roundMoney, ZERO } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import {
  defineEnumField,
  defineIntField,
  defineMoneyField,
  definePercentField,
} from '../engine/fields';
import { createMessage, type Message } from '../engine/message';
import { asKwacha, asMoney, asNumber, asPercent, asTypedRate } from '../engine/quantity';
import type { CalculationResult, Chart } from '../engine/result';
import {
  createHighlight,
  createInfoNote,
  createLine,
  createMoneyLine,
  createNextTool,
  describeProduct,
  describeQuotient,
} from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';
import { calculatePeriodFactor } from './growth';

/** The year in which three zeros were dropped from the kwacha. */
const REBASING_YEAR = 2013;

interface YearlyCost {
  axisLabel: string;
  label: Message;
  cost: Decimal;
}

function isDecember(period: string): boolean {
  return period.slice(5, 7) === '12';
}

function listIndexYears(rates: RateReader): { first?: string; last?: string } {
  const years = rates
    .listIndicatorPoints('consumer-price-index')
    .filter(({ period }) => isDecember(period))
    .map(({ period }) => period.slice(0, 4));
  return { first: years[0], last: years[years.length - 1] };
}

/** Splits each year's cost into the original `amount` and what inflation has added to it. */
function createCostChart(amount: Decimal, costs: YearlyCost[]): Chart | undefined {
  if (costs.length < 2) {
    return undefined;
  }
  return {
    kind: 'columns',
    title: createMessage('inflation.chart.title'),
    seriesLabels: [
      createMessage('inflation.chart.original'),
      createMessage('inflation.chart.added'),
    ],
    columns: costs.map(({ axisLabel, label, cost }) => {
      const added = roundMoney(cost).minus(amount);
      return {
        axisLabel,
        label,
        values: added.isNegative() ? [roundMoney(cost), ZERO] : [amount, added],
      };
    }),
  };
}

function calculatePast(amount: Decimal, fromYear: number, rates: RateReader): CalculationResult {
  const basePeriod = `${fromYear}-12`;
  const points = rates
    .listIndicatorPoints('consumer-price-index')
    .filter(({ period }) => period >= basePeriod);
  const [base] = points;
  if (!base?.period.startsWith(basePeriod)) {
    throw new InputError('fromYear', 'inflation.noIndexError', { year: fromYear });
  }
  const latest = rates.getLatestIndicatorPoint('consumer-price-index');
  const baseIndex = new Decimal(base.value);
  const equivalentAmount = roundMoney(amount.times(latest.value).dividedBy(baseIndex));
  const cumulativeRate = asPercent(HUNDRED.times(latest.value).dividedBy(baseIndex).minus(HUNDRED));
  const month = formatMonth(latest.period);
  const label = createMessage('inflation.pastLabel', { month });
  const working = describeQuotient(
    describeProduct(asKwacha(amount), asNumber(latest.value)),
    asNumber(baseIndex),
  );
  const amountPerIndexPoint = amount.dividedBy(baseIndex);
  const costs = points
    .filter((point) => isDecember(point.period) || point === latest)
    .map(({ period, value }) => ({
      axisLabel: `’${period.slice(2, 4)}`,
      label: createMessage('inflation.chart.month', { month: formatMonth(period) }),
      cost: period === latest.period ? equivalentAmount : amountPerIndexPoint.times(value),
    }));
  const indexLines = [base, latest].map(({ period, value }) =>
    createLine(createMessage('inflation.index', { month: formatMonth(period) }), asNumber(value)),
  );
  return {
    outputs: { equivalentAmount: asMoney(equivalentAmount), cumulativeRate },
    headline: {
      label,
      caption: createMessage('inflation.pastCaption', {
        amount: asKwacha(amount),
        month: formatMonth(base.period),
      }),
    },
    highlights: [createHighlight('inflation.outputs.cumulativeRate', cumulativeRate)],
    sections: [{ lines: [...indexLines, createMoneyLine(label, equivalentAmount, working)] }],
    chart: createCostChart(amount, costs),
    notes:
      fromYear < REBASING_YEAR
        ? [createInfoNote('inflation.rebasingNote', { year: REBASING_YEAR })]
        : [],
  };
}

function calculateFuture(
  amount: Decimal,
  yearCount: number,
  inflationRate: Decimal,
): CalculationResult {
  const yearlyFactor = calculatePeriodFactor(inflationRate, 1);
  const totalFactor = yearlyFactor.toPower(yearCount);
  const equivalentAmount = roundMoney(amount.times(totalFactor));
  const cumulativeRate = asPercent(totalFactor.minus(ONE).times(HUNDRED));
  const label = createMessage('inflation.futureLabel', { count: yearCount });
  const working = createMessage('inflation.futureWorking', {
    amount: asKwacha(amount),
    factor: asNumber(yearlyFactor),
    count: yearCount,
  });
  const costs: YearlyCost[] = [];
  let cost = amount;
  for (let year = 1; year <= yearCount; year += 1) {
    cost = cost.times(yearlyFactor);
    costs.push({ axisLabel: String(year), label: createMessage('terms.year', { year }), cost });
  }
  // Under deflation cash gains value without bound, so the figure is given for rising prices only.
  const cashHighlights = totalFactor.greaterThan(ONE)
    ? [
        createHighlight(
          createMessage('inflation.cashValue', { amount: asKwacha(amount) }),
          asMoney(roundMoney(amount.dividedBy(totalFactor))),
        ),
      ]
    : [];
  return {
    outputs: { equivalentAmount: asMoney(equivalentAmount), cumulativeRate },
    headline: {
      label,
      caption: createMessage('inflation.futureCaption', { amount: asKwacha(amount) }),
    },
    highlights: [
      createHighlight('inflation.outputs.cumulativeRate', cumulativeRate),
      ...cashHighlights,
    ],
    sections: [{ lines: [createMoneyLine(label, equivalentAmount, working)] }],
    chart: createCostChart(amount, costs),
    notes: [createInfoNote('inflation.constantRateNote', { rate: asTypedRate(inflationRate) })],
    nextTool: createNextTool('savings-goal', 'inflation.nextTool', {
      targetAmount: equivalentAmount,
    }),
  };
}

export const inflationTool = defineTool({
  id: 'inflation',
  category: 'investments',
  guideId: 'inflation-and-the-kwacha',
  rateTableIds: [],
  indicatorIds: ['consumer-price-index', 'inflation'],
  inputSchema: [
    defineEnumField('mode', ['past', 'future']),
    defineMoneyField('amount', { required: true }),
    defineIntField('fromYear', { required: true, unit: 'calendarYear', min: 1900, max: 2099 }),
    defineIntField('yearCount', { required: true, unit: 'years', min: 1, max: 100 }),
    definePercentField('inflationRate'),
  ],
  defaults: {
    inflationRate: (_, { rates }) => new Decimal(rates.getLatestIndicatorPoint('inflation').value),
  },
  visibility: {
    fromYear: ({ mode }) => mode !== 'future',
    yearCount: ({ mode }) => mode === 'future',
    inflationRate: ({ mode }) => mode === 'future',
  },
  help: {
    fromYear(_, { rates }) {
      const { first, last } = listIndexYears(rates);
      return first && last ? createMessage('inflation.yearHelp', { first, last }) : undefined;
    },
    inflationRate(_, { rates }) {
      const { value, period } = rates.getLatestIndicatorPoint('inflation');
      return createMessage('inflation.rateHelp', {
        rate: asTypedRate(value),
        month: formatMonth(period),
      });
    },
  },
  calculateResult: ({ mode, amount, fromYear, yearCount, inflationRate }, { rates }) =>
    mode === 'past'
      ? calculatePast(amount, fromYear, rates)
      : calculateFuture(amount, yearCount, inflationRate),
});
