import type { Decimal } from '../../formatting/decimal';
import type { ToolTextKey } from '../../i18n';
import { createBandLines } from '../common/bands';
import {
  createWorkedDeduction,
  createWorkedLine,
  type WorkedAmount,
} from '../common/worked-amount';
import { createMessage } from '../engine/message';
import { asKwacha, asMoney, type Quantity } from '../engine/quantity';
import type { BreakdownLine, BreakdownSection, CalculationResult } from '../engine/result';
import {
  createDeductionLine,
  createMoneyLine,
  createSummedSection,
  describeDifference,
  describeRateOnBase,
  omitZeroLine,
} from '../engine/result-builders';
import type { Contribution, Payslip } from './payslip';

/** `takeHomePay` is the payslip's, less `otherDeductions`. */
interface NetPay {
  otherDeductions: Decimal;
  takeHomePay: Decimal;
}

export function toWorkedAmount({ base, rate, amount }: Contribution): WorkedAmount {
  return { amount, working: describeRateOnBase(base, rate) };
}

export function createContributionLine(
  label: ToolTextKey,
  contribution: Contribution,
): BreakdownLine {
  return createWorkedLine(label, toWorkedAmount(contribution));
}

function createContributionDeduction(
  label: ToolTextKey,
  contribution: Contribution,
): BreakdownLine[] {
  return omitZeroLine(createWorkedDeduction(label, toWorkedAmount(contribution)));
}

export function getDeductionOutputs({ paye, napsa, nhima }: Payslip): Record<string, Quantity> {
  return { paye: asMoney(paye.tax), napsa: asMoney(napsa.amount), nhima: asMoney(nhima.amount) };
}

export function createPayeSection({ paye }: Payslip): BreakdownSection {
  return {
    title: createMessage('payslip.bandsTitle'),
    lines: createBandLines(paye),
    total: createMoneyLine('terms.paye', paye.tax),
  };
}

/** Returns the section that leads from gross pay to take-home pay. */
export function createTakeHomeSection(
  payslip: Payslip,
  { otherDeductions, takeHomePay }: NetPay,
): BreakdownSection {
  return {
    title: createMessage('payslip.takeHomeTitle'),
    lines: [
      createMoneyLine('payslip.grossPay', payslip.grossPay),
      createDeductionLine('terms.paye', payslip.paye.tax),
      ...createContributionDeduction('terms.napsa', payslip.napsa),
      ...createContributionDeduction('terms.nhima', payslip.nhima),
      ...omitZeroLine(createDeductionLine('payslip.otherDeductions', otherDeductions)),
    ],
    total: createMoneyLine('payslip.takeHomePay', takeHomePay),
  };
}

export function createPayShares(
  payslip: Payslip,
  { otherDeductions, takeHomePay }: NetPay,
): CalculationResult['shares'] {
  return [
    { label: createMessage('terms.you'), value: takeHomePay },
    { label: createMessage('terms.paye'), value: payslip.paye.tax },
    { label: createMessage('terms.napsa'), value: payslip.napsa.amount },
    { label: createMessage('terms.nhima'), value: payslip.nhima.amount },
    { label: createMessage('payslip.other'), value: otherDeductions },
  ];
}

/** Returns the section that leads from extra gross pay to the part of it that is kept. */
export function createExtraPaySection(before: Payslip, after: Payslip): BreakdownSection {
  function createIncreaseLine(
    label: ToolTextKey,
    getAmount: (payslip: Payslip) => Decimal,
  ): BreakdownLine {
    const working = describeDifference(asKwacha(getAmount(after)), asKwacha(getAmount(before)));
    return createDeductionLine(label, getAmount(after).minus(getAmount(before)), working);
  }
  const lines = [
    createMoneyLine('payslip.extraPay', after.grossPay.minus(before.grossPay)),
    createIncreaseLine('payslip.extraPaye', ({ paye }) => paye.tax),
    ...omitZeroLine(createIncreaseLine('payslip.extraNapsa', ({ napsa }) => napsa.amount)),
    ...omitZeroLine(createIncreaseLine('payslip.extraNhima', ({ nhima }) => nhima.amount)),
  ];
  return createSummedSection(lines, 'payslip.extraKept', 'payslip.extraTitle');
}
