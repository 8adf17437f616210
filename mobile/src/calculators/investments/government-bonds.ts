import { addMonthsToDate, formatDate, MONTHS_PER_YEAR } from '../../formatting/dates';
import { type Decimal, HUNDRED, roundMoney } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import { findRevision } from '../../rate-pack/revisions';
import {
  defineDateField,
  defineEnumField,
  defineMoneyField,
  definePercentField,
  MAXIMUM_TERM_MONTHS,
} from '../engine/fields';
import { createMessage } from '../engine/message';
import {
  asDays,
  asKwacha,
  asMoney,
  asNumber,
  asPricePerHundred,
  asTypedRate,
} from '../engine/quantity';
import type { Note, Schedule } from '../engine/result';
import {
  createDeductionLine,
  createHighlight,
  createInfoNote,
  createLine,
  createMoneyLine,
  createNextTool,
  createSummedSection,
  createWarningNote,
  describeProduct,
  describeQuotient,
} from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';
import { calculateBondPrice, COUPONS_PER_YEAR, createCouponCalendar } from './bond-pricing';
import {
  calculateDeductions,
  createCostLine,
  createMinimumBidNotes,
  describeAuctionRate,
  SECURITY_TABLE_IDS,
} from './securities';

/** Returns the maturity date of the bond on sale for `tenor`, if that bond is a reopening. */
function findReopenedMaturity(tenor: string, rates: RateReader): string | undefined {
  const revision = findRevision(rates.getTable('bond-maturities'), rates.date);
  // The table is read through `rates`, and so cited, only for a tenor that it lists.
  const isListed = revision?.rows.some(({ key }) => key === tenor);
  return isListed ? rates.findRow('bond-maturities', tenor)?.date : undefined;
}

/** `fieldKey` is the date that the user typed, and so the one to correct. */
function validateDates(settlementDate: string, maturityDate: string, fieldKey: string): void {
  const dates = { settlement: formatDate(settlementDate), maturity: formatDate(maturityDate) };
  if (maturityDate <= settlementDate) {
    throw new InputError(fieldKey, 'government-bonds.errors.matured', dates);
  }
  if (maturityDate > addMonthsToDate(settlementDate, MAXIMUM_TERM_MONTHS)) {
    const years = MAXIMUM_TERM_MONTHS / MONTHS_PER_YEAR;
    throw new InputError(fieldKey, 'government-bonds.errors.tooLong', { ...dates, years });
  }
}

function createSchedule(
  paymentDates: string[],
  { faceValue, coupon, netCoupon }: Record<'faceValue' | 'coupon' | 'netCoupon', Decimal>,
): Schedule {
  const deductions = coupon.minus(netCoupon);
  return {
    columnLabels: (['date', 'coupon', 'deductions', 'received'] as const).map((column) =>
      createMessage(`government-bonds.schedule.${column}`),
    ),
    rows: paymentDates.map((date, index) => ({
      label: formatDate(date),
      values: [
        coupon,
        deductions,
        index === paymentDates.length - 1 ? netCoupon.plus(faceValue) : netCoupon,
      ],
    })),
  };
}

function createPriceNotes(accruedDays: number, coupon: Decimal, netReturn: Decimal): Note[] {
  const notes: Note[] = [];
  if (netReturn.lessThan(0)) {
    notes.push(createWarningNote('government-bonds.notes.loss'));
  }
  if (accruedDays > 0 && !coupon.isZero()) {
    notes.push(createInfoNote('government-bonds.notes.accrued', { days: asDays(accruedDays) }));
  }
  return notes;
}

export const governmentBondsTool = defineTool({
  id: 'government-bonds',
  category: 'investments',
  guideId: 'bills-and-bonds',
  rateTableIds: ['bond-yields', 'bond-coupons', 'bond-maturities', ...SECURITY_TABLE_IDS],
  inputSchema: [
    defineMoneyField('faceValue', { required: true, isPositive: true }),
    defineEnumField('tenor', ['2', '3', '5', '7', '10', '15', '20']),
    definePercentField('yieldRate'),
    definePercentField('couponRate'),
    defineDateField('settlementDate', { isAdvanced: true, max: '2079-12-31' }),
    defineDateField('maturityDate', { isAdvanced: true }),
  ],
  defaults: {
    yieldRate: ({ tenor = '2' }, { rates }) => rates.getFigure('bond-yields', tenor).times(HUNDRED),
    couponRate: ({ tenor = '2' }, { rates }) =>
      rates.getFigure('bond-coupons', tenor).times(HUNDRED),
    maturityDate: ({ tenor = '2', settlementDate }, { rates, today }) =>
      findReopenedMaturity(tenor, rates) ??
      addMonthsToDate(settlementDate ?? today, Number(tenor) * MONTHS_PER_YEAR),
  },
  help: {
    yieldRate: ({ tenor = '2' }, { rates }) => describeAuctionRate('bond-yields', tenor, rates),
  },
  calculateResult(inputs, { rates, isProvided }) {
    const { faceValue, tenor, yieldRate, couponRate, settlementDate, maturityDate } = inputs;
    const hasTypedMaturity = isProvided('maturityDate');
    validateDates(
      settlementDate,
      maturityDate,
      hasTypedMaturity ? 'maturityDate' : 'settlementDate',
    );

    const calendar = createCouponCalendar(settlementDate, maturityDate);
    const count = calendar.paymentDates.length;
    const price = asPricePerHundred(calculateBondPrice(couponRate, yieldRate, calendar));
    const costLine = createCostLine(faceValue, price.value);
    const cost = costLine.amount.value;
    const coupon = roundMoney(
      faceValue.times(couponRate).dividedBy(HUNDRED.times(COUPONS_PER_YEAR)),
    );
    const { tax, fee, netInterest: netCoupon, lines } = calculateDeductions(coupon, rates);
    const netCoupons = netCoupon.times(count);
    const netReturn = netCoupons.plus(faceValue).minus(cost);

    const maturity = formatDate(maturityDate);
    const isReopened = !hasTypedMaturity && findReopenedMaturity(tenor, rates) !== undefined;
    const priceWorking = createMessage('government-bonds.priceWorking', {
      count,
      rate: asTypedRate(yieldRate),
    });
    const couponWorking = describeQuotient(
      describeProduct(asKwacha(faceValue), asTypedRate(couponRate)),
      asNumber(COUPONS_PER_YEAR),
    );
    const netCouponsWorking = describeProduct(asKwacha(netCoupon), asNumber(count));
    return {
      outputs: {
        netReturn: asMoney(netReturn),
        price,
        cost: asMoney(cost),
        couponPayment: asMoney(coupon),
        withholdingTax: asMoney(tax.times(count)),
        handlingFee: asMoney(fee.times(count)),
      },
      headline: { caption: createMessage('government-bonds.caption', { maturity }) },
      highlights: [
        createHighlight('securities.cost', asMoney(cost)),
        createHighlight('government-bonds.netCoupon', asMoney(netCoupon)),
      ],
      sections: [
        {
          title: createMessage('securities.costTitle'),
          lines: [createLine('government-bonds.outputs.price', price, priceWorking), costLine],
        },
        createSummedSection(
          [
            createMoneyLine('government-bonds.outputs.couponPayment', coupon, couponWorking),
            ...lines,
          ],
          'government-bonds.netCoupon',
          'government-bonds.couponTitle',
        ),
        createSummedSection(
          [
            createMoneyLine('government-bonds.netCoupons', netCoupons, netCouponsWorking),
            createMoneyLine('government-bonds.redemption', faceValue),
            createDeductionLine('securities.cost', cost),
          ],
          'government-bonds.outputs.netReturn',
          'securities.returnTitle',
        ),
      ],
      schedule: createSchedule(calendar.paymentDates, { faceValue, coupon, netCoupon }),
      notes: [
        ...createMinimumBidNotes(faceValue, rates),
        ...(isReopened
          ? [createInfoNote('government-bonds.notes.reopened', { tenor, maturity })]
          : []),
        ...createPriceNotes(calendar.accruedDays, coupon, netReturn),
      ],
      nextTool: createNextTool('treasury-bills', 'government-bonds.nextTool', { faceValue }),
    };
  },
});
