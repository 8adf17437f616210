import { type Decimal, ONE, roundMoney } from '../../formatting/decimal';
import { createMessage, type Message } from '../engine/message';
import { asKwacha, asNumber } from '../engine/quantity';
import {
  describeDifference,
  describeQuotient,
  describeRateOnBase,
} from '../engine/result-builders';

/** A tax that is added to a price, such as VAT or excise. `net + tax = gross`. */
export interface AddedTax {
  net: Decimal;
  tax: Decimal;
  gross: Decimal;
}

export function addTax(net: Decimal, rate: Decimal): AddedTax {
  const tax = roundMoney(net.times(rate));
  return { net, tax, gross: net.plus(tax) };
}

/** Splits a price that includes the tax. The net is rounded, and the tax is the remainder. */
export function extractTax(gross: Decimal, rate: Decimal): AddedTax {
  const net = roundMoney(gross.dividedBy(ONE.plus(rate)));
  return { net, tax: gross.minus(net), gross };
}

/** `K1,165 ÷ 1.165`: the working of the net in `extractTax`. */
export function describeExtractedNet(gross: Decimal, rate: Decimal): Message {
  return describeQuotient(asKwacha(gross), asNumber(ONE.plus(rate)));
}

/** `K1,000 × 16.5%`, or `K1,165 − (K1,165 ÷ 1.165)` for a tax that was taken out of its gross. */
export function describeTax(
  { net, gross }: AddedTax,
  rate: Decimal,
  isInclusive: boolean,
): Message {
  if (!isInclusive) {
    return describeRateOnBase(net, rate);
  }
  const extractedNet = createMessage('working.parentheses', {
    value: describeExtractedNet(gross, rate),
  });
  return describeDifference(asKwacha(gross), extractedNet);
}
