import { Decimal, sumDecimals } from '../../formatting/decimal';
import type { ToolTextKey } from '../../i18n';
import { MAXIMUM_MONEY } from './fields';
import { createMessage, type Message } from './message';
import { asKwacha, asMoney, asRate, type Quantity } from './quantity';
import type { BreakdownLine, BreakdownSection, LabelledQuantity, NextTool, Note } from './result';

const MAXIMUM_INPUT_AMOUNT = new Decimal(MAXIMUM_MONEY);

/** A message, or the key of one that has no values. */
type MessageSource = Message | ToolTextKey;

function toMessage(source: MessageSource): Message {
  return typeof source === 'string' ? createMessage(source) : source;
}

/** `K3,000 × 39.5%`, for a `rate` that is a fraction. */
export function describeRateOnBase(base: Decimal, rate: Decimal): Message {
  return describeProduct(asKwacha(base), asRate(rate));
}

/** `150.00 kWh × K2.42`. */
export function describeProduct(left: Quantity | Message, right: Quantity | Message): Message {
  return createMessage('working.product', { left, right });
}

/** `K8,000 ÷ 26`. */
export function describeQuotient(left: Quantity | Message, right: Quantity | Message): Message {
  return createMessage('working.quotient', { left, right });
}

/** `K1,165 − K1,000`. */
export function describeDifference(left: Quantity | Message, right: Quantity | Message): Message {
  return createMessage('working.difference', { left, right });
}

export function createLine(
  label: MessageSource,
  amount: Quantity,
  working?: Message,
): BreakdownLine {
  return { label: toMessage(label), working, amount };
}

export function createMoneyLine(
  label: MessageSource,
  amount: Decimal,
  working?: Message,
): BreakdownLine {
  return createLine(label, asMoney(amount), working);
}

export function createDeductionLine(
  label: MessageSource,
  amount: Decimal,
  working?: Message,
): BreakdownLine {
  return createMoneyLine(label, amount.negated(), working);
}

/** Returns `[line]`, or no line if its amount is 0. */
export function omitZeroLine(line: BreakdownLine): BreakdownLine[] {
  return line.amount.value.isZero() ? [] : [line];
}

/** Returns a section of kwacha lines that ends with their sum. */
export function createSummedSection(
  lines: BreakdownLine[],
  totalLabel: MessageSource,
  title?: MessageSource,
): BreakdownSection {
  const total = sumDecimals(lines.map((line) => line.amount.value));
  return { title: title && toMessage(title), lines, total: createMoneyLine(totalLabel, total) };
}

/** Returns the difference between two lines, with the larger first so that it is never negative. */
export function createDifferenceSection(
  lines: [BreakdownLine, BreakdownLine],
  totalLabel: MessageSource,
  title?: MessageSource,
): BreakdownSection {
  const [first, second] = lines;
  const [larger, smaller] = second.amount.value.greaterThan(first.amount.value)
    ? [second, first]
    : lines;
  const deduction = { ...smaller, amount: asMoney(smaller.amount.value.negated()) };
  return createSummedSection([larger, ...omitZeroLine(deduction)], totalLabel, title);
}

export function createHighlight(label: MessageSource, value: Quantity): LabelledQuantity {
  return { label: toMessage(label), value };
}

export function createInfoNote(key: ToolTextKey, values?: Message['values']): Note {
  return { tone: 'info', message: createMessage(key, values) };
}

export function createWarningNote(key: ToolTextKey, values?: Message['values']): Note {
  return { tone: 'warning', message: createMessage(key, values) };
}

/** Offers another tool with `inputs` filled in, unless an amount is outside what a field accepts. */
export function createNextTool(
  toolId: string,
  label: MessageSource,
  inputs: Readonly<Record<string, Decimal | number | string | boolean>>,
): NextTool | undefined {
  const rawInputs: Record<string, string | boolean> = {};
  for (const [key, value] of Object.entries(inputs)) {
    if (typeof value !== 'object') {
      rawInputs[key] = typeof value === 'number' ? String(value) : value;
    } else if (value.isNegative() || value.greaterThan(MAXIMUM_INPUT_AMOUNT)) {
      return undefined;
    } else {
      rawInputs[key] = value.toFixed();
    }
  }
  return { toolId, label: toMessage(label), inputs: rawInputs };
}
