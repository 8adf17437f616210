import type { RateReader } from '../../rate-pack/rate-reader';
import type { TableKey } from '../../rate-pack/table-catalog';
import { createMessage, type Message } from '../engine/message';
import { asNumber } from '../engine/quantity';

export const PERIODS_PER_YEAR = { monthly: 12, quarterly: 4, annual: 1 } as const;

/** Returns the caption that says when a monthly tax is due. */
export function describeDueDay(tax: TableKey<'due-days'>, rates: RateReader): Message {
  return createMessage('taxes.dueDay', { day: asNumber(rates.getFigure('due-days', tax)) });
}
