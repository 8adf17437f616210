import { type Decimal, roundMoney, ZERO } from '../../formatting/decimal';
import type { ToolTextKey } from '../../i18n';
import type { Message } from '../engine/message';
import type { BreakdownLine } from '../engine/result';
import {
  createDeductionLine,
  createMoneyLine,
  describeRateOnBase,
} from '../engine/result-builders';

/** A rounded amount of kwacha, with the arithmetic or the rule that gives it. */
export interface WorkedAmount {
  amount: Decimal;
  working?: Message;
}

export const NO_AMOUNT: WorkedAmount = { amount: ZERO };

/** `rate` is a fraction. */
export function applyRate(base: Decimal, rate: Decimal): WorkedAmount {
  return { amount: roundMoney(base.times(rate)), working: describeRateOnBase(base, rate) };
}

export function createWorkedLine(
  label: ToolTextKey,
  { amount, working }: WorkedAmount,
): BreakdownLine {
  return createMoneyLine(label, amount, working);
}

export function createWorkedDeduction(
  label: ToolTextKey,
  { amount, working }: WorkedAmount,
): BreakdownLine {
  return createDeductionLine(label, amount, working);
}
