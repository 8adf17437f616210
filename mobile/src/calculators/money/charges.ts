import { type Decimal, roundMoney } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import { findScaleRow, type Scale, type ScaleRow } from '../../rate-pack/revisions';
import { NO_AMOUNT, type WorkedAmount } from '../common/worked-amount';
import { createMessage, type Message } from '../engine/message';
import { asKwacha } from '../engine/quantity';
import { InputError } from '../engine/tool';

export const PROVIDERS = ['airtel', 'mtn', 'zamtel'] as const;
export const TRANSACTION_TYPES = ['same-network', 'other-network', 'withdraw'] as const;
export const MOBILE_MONEY_TABLE_IDS = [
  'mobile-money-airtel',
  'mobile-money-mtn',
  'mobile-money-zamtel',
  'mobile-money-levy',
] as const;

export type Provider = (typeof PROVIDERS)[number];
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export function getProviderName(provider: Provider): Message {
  return createMessage(`providers.${provider}`);
}

/** Returns undefined where the pack has no fees for the transaction. */
export function findFeeGrid(
  provider: Provider,
  type: TransactionType,
  rates: RateReader,
): Scale | undefined {
  return rates.findScale(`mobile-money-${provider}`, type);
}

function describeRange({ from, to }: ScaleRow): Message {
  if (to === null) {
    return createMessage('charges.above', { from: asKwacha(from) });
  }
  return createMessage(from.isZero() ? 'charges.upTo' : 'charges.between', {
    from: asKwacha(from),
    to: asKwacha(to),
  });
}

/** Returns undefined for an amount outside the grid. */
export function findCharge(grid: Scale, amount: Decimal): WorkedAmount | undefined {
  const row = findScaleRow(grid, amount);
  return row && { amount: roundMoney(row.figure), working: describeRange(row) };
}

/** Throws an `InputError` for `fieldKey` if `amount` is outside the grid. */
export function getCharge(grid: Scale, amount: Decimal, fieldKey: string): WorkedAmount {
  const charge = findCharge(grid, amount);
  if (!charge) {
    throw new InputError(fieldKey, 'charges.aboveLimit');
  }
  return charge;
}

/** The levy applies to transfers, not to withdrawals. */
export function getLevy(
  type: TransactionType,
  amount: Decimal,
  fieldKey: string,
  rates: RateReader,
): WorkedAmount {
  return type === 'withdraw'
    ? NO_AMOUNT
    : getCharge(rates.getScale('mobile-money-levy'), amount, fieldKey);
}
