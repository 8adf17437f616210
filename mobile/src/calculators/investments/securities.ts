import { formatDate } from '../../formatting/dates';
import { type Decimal, HUNDRED, roundMoney } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import { applyRate, createWorkedDeduction } from '../common/worked-amount';
import { createMessage, type Message } from '../engine/message';
import { asKwacha, asPricePerHundred, asRate } from '../engine/quantity';
import type { BreakdownLine, Note } from '../engine/result';
import { createMoneyLine, createWarningNote } from '../engine/result-builders';

export const PRICE_DECIMALS = 4;
export const SECURITY_TABLE_IDS = [
  'withholding-tax-resident',
  'handling-fee',
  'minimum-bid',
] as const;

/** What is taken from one payment of interest. */
export interface InterestDeductions {
  tax: Decimal;
  fee: Decimal;
  netInterest: Decimal;
  lines: BreakdownLine[];
}

export function calculateDeductions(interest: Decimal, rates: RateReader): InterestDeductions {
  const tax = applyRate(
    interest,
    rates.getFigure('withholding-tax-resident', 'government-securities'),
  );
  const fee = applyRate(interest, rates.getFigure('handling-fee'));
  return {
    tax: tax.amount,
    fee: fee.amount,
    netInterest: interest.minus(tax.amount).minus(fee.amount),
    lines: [
      createWorkedDeduction('securities.withholdingTax', tax),
      createWorkedDeduction('securities.handlingFee', fee),
    ],
  };
}

/** Returns the line of what `faceValue` costs at `price`, which is per K100 of face value. */
export function createCostLine(faceValue: Decimal, price: Decimal): BreakdownLine {
  return createMoneyLine(
    'securities.cost',
    roundMoney(faceValue.times(price).dividedBy(HUNDRED)),
    createMessage('securities.costWorking', {
      faceValue: asKwacha(faceValue),
      price: asPricePerHundred(price),
    }),
  );
}

export function createMinimumBidNotes(faceValue: Decimal, rates: RateReader): Note[] {
  if (rates.withoutRecording().getFigure('minimum-bid').lessThanOrEqualTo(faceValue)) {
    return [];
  }
  const minimum = asKwacha(rates.getFigure('minimum-bid'));
  return [createWarningNote('securities.minimumBidNote', { minimum })];
}

/** Quotes the latest auction's figure for `tenor`, with that figure's own date. */
export function describeAuctionRate(
  tableId: 'treasury-bill-yields' | 'bond-yields' | 'bond-coupons',
  tenor: string,
  rates: RateReader,
): Message | undefined {
  const auction = rates.findDatedRate(tableId, tenor);
  return (
    auction &&
    createMessage('securities.auctionHelp', {
      rate: asRate(auction.rate),
      date: formatDate(auction.date),
    })
  );
}
