import { clampToZero, type Decimal, roundMoney, ZERO } from '../../formatting/decimal';
import { calculateSimpleInterest, MONTHLY_RATE_DIVISOR } from '../common/interest';
import type { WorkedAmount } from '../common/worked-amount';
import { InputError } from '../engine/tool';
import { calculateInstalment, type PaymentPlan, sumPayments } from './annuity';

export const LOAN_METHODS = ['reducing', 'flat'] as const;

export interface LoanTerms {
  principal: Decimal;
  /** In percent. */
  annualRate: Decimal;
  monthCount: number;
  method: (typeof LOAN_METHODS)[number];
}

export interface Payment {
  amount: Decimal;
  interest: Decimal;
  /** The principal still owed after the payment. */
  balance: Decimal;
}

export interface Loan extends PaymentPlan {
  principal: Decimal;
  /** Ends when the balance is 0, which rounding can bring before the end of the term. */
  payments: Payment[];
  totalInterest: Decimal;
  totalRepayment: Decimal;
}

function createLoan(principal: Decimal, instalment: Decimal, payments: Payment[]): Loan {
  const finalInstalment = payments[payments.length - 1]?.amount ?? ZERO;
  const plan = { instalment, finalInstalment, paymentCount: payments.length };
  const totalRepayment = payments.length === 0 ? ZERO : sumPayments(plan);
  return {
    ...plan,
    principal,
    payments,
    totalRepayment,
    totalInterest: totalRepayment.minus(principal),
  };
}

/** Pays `instalment` a month, with interest rounded on the balance. The last payment clears it. */
export function repayReducingBalance(
  { principal, annualRate, monthCount }: Omit<LoanTerms, 'method'>,
  instalment: Decimal,
): Loan {
  const payments: Payment[] = [];
  let balance = principal;
  while (!balance.isZero()) {
    const interest = roundMoney(balance.times(annualRate).dividedBy(MONTHLY_RATE_DIVISOR));
    const owed = balance.plus(interest);
    const isLast = payments.length === monthCount - 1 || owed.lessThan(instalment);
    const amount = isLast ? owed : instalment;
    balance = owed.minus(amount);
    payments.push({ amount, interest, balance });
  }
  return createLoan(principal, instalment, payments);
}

export function calculateFlatInterest({
  principal,
  annualRate,
  monthCount,
}: LoanTerms): WorkedAmount {
  return calculateSimpleInterest(principal, annualRate, monthCount);
}

/** Spreads the principal and a fixed total of interest evenly over the term. */
function repayFlatRate(terms: LoanTerms): Loan {
  const { principal, monthCount } = terms;
  const totalInterest = calculateFlatInterest(terms).amount;
  let owed = principal.plus(totalInterest);
  const instalment = roundMoney(owed.dividedBy(monthCount));
  const monthlyPrincipal = instalment.minus(roundMoney(totalInterest.dividedBy(monthCount)));
  const payments: Payment[] = [];
  let balance = principal;
  while (!owed.isZero()) {
    const isLast = payments.length === monthCount - 1 || owed.lessThan(instalment);
    const amount = isLast ? owed : instalment;
    owed = owed.minus(amount);
    // Rounding can exhaust the principal or the interest early; the other then takes the payment.
    const evenBalance = clampToZero(balance.minus(monthlyPrincipal));
    const nextBalance = evenBalance.greaterThan(owed) ? owed : evenBalance;
    payments.push({
      amount,
      interest: amount.minus(balance).plus(nextBalance),
      balance: nextBalance,
    });
    balance = nextBalance;
  }
  return createLoan(principal, instalment, payments);
}

export function calculateLoan(terms: LoanTerms): Loan {
  const { principal, annualRate, monthCount, method } = terms;
  return method === 'flat'
    ? repayFlatRate(terms)
    : repayReducingBalance(terms, calculateInstalment(principal, annualRate, monthCount));
}

/** Returns the amount paid out. Throws an `InputError` for `fieldKey` if the fee leaves nothing. */
export function deductUpfrontFee(
  principal: Decimal,
  upfrontFee: Decimal,
  fieldKey = 'upfrontFee',
): Decimal {
  if (upfrontFee.greaterThanOrEqualTo(principal)) {
    throw new InputError(fieldKey, 'loan.feeNotBelowPrincipal');
  }
  return principal.minus(upfrontFee);
}
