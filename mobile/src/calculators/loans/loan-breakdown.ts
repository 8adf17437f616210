import { MONTHS_PER_YEAR } from '../../formatting/dates';
import { Decimal, ZERO } from '../../formatting/decimal';
import { createMessage, type Message } from '../engine/message';
import { asKwacha, asMoney, asNumber, asTypedRate } from '../engine/quantity';
import type {
  BreakdownLine,
  BreakdownSection,
  Chart,
  LabelledQuantity,
  Note,
  Schedule,
} from '../engine/result';
import {
  createDeductionLine,
  createHighlight,
  createInfoNote,
  createMoneyLine,
  createSummedSection,
  createWarningNote,
  describeProduct,
  describeQuotient,
  omitZeroLine,
} from '../engine/result-builders';
import type { Loan, LoanTerms } from './amortisation';
import { type PaymentPlan, sumPayments } from './annuity';

/** A last payment that differs from the instalment by more than this share of it gets a note. */
const NOTABLE_DIFFERENCE = new Decimal('0.05');

function describePayments(instalment: Decimal, count: number): Message {
  return describeProduct(asKwacha(instalment), asNumber(count));
}

export function createPaymentLines({
  instalment,
  finalInstalment,
  paymentCount,
}: PaymentPlan): BreakdownLine[] {
  const isEven = finalInstalment.equals(instalment);
  const count = isEven ? paymentCount : paymentCount - 1;
  const regularLine = createMoneyLine(
    'loan.payments',
    instalment.times(count),
    describePayments(instalment, count),
  );
  return isEven
    ? [regularLine]
    : [...omitZeroLine(regularLine), createMoneyLine('loan.lastPayment', finalInstalment)];
}

/** Returns the section that leads from the payments to the cost of the loan. */
export function createCostSection(
  plan: PaymentPlan,
  principal: Decimal,
  upfrontFee: Decimal,
  title?: Message,
): BreakdownSection {
  const lines = [
    ...createPaymentLines(plan),
    ...omitZeroLine(createMoneyLine('fields.upfrontFee.label', upfrontFee)),
    createDeductionLine('loan.borrowed', principal),
  ];
  return createSummedSection(lines, 'loan.totalCost', title ?? 'loan.costTitle');
}

/** Returns the section that shows how the first payment splits into interest and principal. */
export function createFirstPaymentSection(terms: LoanTerms, { payments }: Loan): BreakdownSection {
  const { amount, interest } = payments[0] ?? { amount: ZERO, interest: ZERO };
  const yearlyInterest = describeProduct(asKwacha(terms.principal), asTypedRate(terms.annualRate));
  const lines = [
    createMoneyLine(
      'terms.interest',
      interest,
      describeQuotient(yearlyInterest, asNumber(MONTHS_PER_YEAR)),
    ),
    createMoneyLine('loan.principalPart', amount.minus(interest)),
  ];
  return createSummedSection(lines, 'loan.firstPayment', 'loan.firstPaymentTitle');
}

export function createLoanHighlights({ totalInterest, totalRepayment }: Loan): LabelledQuantity[] {
  return [
    createHighlight('loan.totalInterest', asMoney(totalInterest)),
    createHighlight('loan.totalRepayment', asMoney(totalRepayment)),
  ];
}

/** Splits the payments into principal and interest, by year or, up to a year, by month. */
export function createRepaymentChart({ principal, instalment, payments }: Loan): Chart {
  const isYearly = payments.length > MONTHS_PER_YEAR;
  const periodLength = isYearly ? MONTHS_PER_YEAR : 1;
  const columns = [];
  let openingBalance = principal;
  for (let start = 0; start < payments.length; start += periodLength) {
    const paymentCount = Math.min(periodLength, payments.length - start);
    const { amount, balance } = payments[start + paymentCount - 1] ?? {
      amount: ZERO,
      balance: ZERO,
    };
    const paid = sumPayments({ instalment, finalInstalment: amount, paymentCount });
    const principalPaid = openingBalance.minus(balance);
    const period = start / periodLength + 1;
    columns.push({
      axisLabel: String(period),
      label: isYearly
        ? createMessage('terms.year', { year: period })
        : createMessage('terms.month', { month: period }),
      values: [principalPaid, paid.minus(principalPaid)],
    });
    openingBalance = balance;
  }
  return {
    kind: 'columns',
    title: createMessage(isYearly ? 'loan.eachYear' : 'loan.eachMonth'),
    seriesLabels: [createMessage('loan.principalSeries'), createMessage('terms.interest')],
    columns,
  };
}

export function createLoanSchedule({ payments }: Loan): Schedule {
  const columnKeys = [
    'loan.monthColumn',
    'loan.paymentColumn',
    'terms.interest',
    'loan.balanceColumn',
  ] as const;
  return {
    columnLabels: columnKeys.map((key) => createMessage(key)),
    rows: payments.map(({ amount, interest, balance }, index) => ({
      label: String(index + 1),
      values: [amount, interest, balance],
    })),
  };
}

/** Explains a schedule that rounding ends early or with an unusual last payment. */
export function createFinalPaymentNotes(loan: Loan, monthCount: number): Note[] {
  const { instalment, finalInstalment, paymentCount, payments } = loan;
  const values = { amount: asMoney(finalInstalment), count: paymentCount };
  if (paymentCount < monthCount) {
    return [createInfoNote('loan.endsEarly', values)];
  }
  const difference = finalInstalment.minus(instalment).absoluteValue();
  if (difference.lessThanOrEqualTo(instalment.times(NOTABLE_DIFFERENCE))) {
    return [];
  }
  const isInterestOnly = payments[0]?.balance.equals(loan.principal);
  return [
    createWarningNote(isInterestOnly ? 'loan.interestOnly' : 'loan.unevenLastPayment', values),
  ];
}
