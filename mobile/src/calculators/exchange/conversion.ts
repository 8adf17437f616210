import type { RatePack } from '../../api/types.gen';
import { formatDate } from '../../formatting/dates';
import { type Decimal, roundMoney } from '../../formatting/decimal';
import { formatMoney } from '../../formatting/numbers';
import { translate, translateToolText } from '../../i18n';
import { type DatedRate, RateReader } from '../../rate-pack/rate-reader';
import { defineMoneyField, type NumericField, type RawInputs } from '../engine/fields';
import { parseRequiredDecimal } from '../engine/parse-required-decimal';
import type { ResultView, SourceView } from '../engine/result-view';
import { listUsedSources } from '../engine/sources';
import {
  type Currency,
  findCurrency,
  formatExchangeRate,
  formatForeignMoney,
  formatRateCredit,
  getCurrencyText,
} from './currencies';

export type ConversionDirection = 'to-kwacha' | 'from-kwacha';

/** The inputs of a conversion, as the screen holds them and a saved result stores them. */
export type ConversionInputs = {
  currency: Currency;
  direction: ConversionDirection;
  /** The typed text: foreign units for `to-kwacha`, kwacha for `from-kwacha`. */
  amount: string;
};

/** Its `rate` is in kwacha per foreign unit. */
export interface Conversion extends DatedRate {
  currency: Currency;
  direction: ConversionDirection;
  amount: Decimal;
  convertedAmount: Decimal;
}

const DEFAULT_INPUTS: ConversionInputs = { currency: 'USD', direction: 'to-kwacha', amount: '100' };

export const AMOUNT_FIELDS: Readonly<Record<ConversionDirection, NumericField>> = {
  'to-kwacha': defineMoneyField('amount', { unit: 'foreignCurrency' }),
  'from-kwacha': defineMoneyField('amount'),
};

/** The spellings of each currency that people paste with an amount. */
const SYMBOL_PATTERNS: Readonly<Record<Currency, RegExp>> = {
  USD: /^(?:usd|us\$|\$)|(?:usd|\$)$/gi,
  GBP: /^(?:gbp|£)|(?:gbp|£)$/gi,
  EUR: /^(?:eur|€)|(?:eur|€)$/gi,
  ZAR: /^(?:zar|r)|zar$/gi,
  CNY: /^(?:cny|rmb|cn¥|¥)|(?:cny|rmb|¥)$/gi,
};

/** Reads route parameters or saved inputs. A missing or unknown value takes its default. */
export function toConversionInputs({ currency, direction, amount }: RawInputs): ConversionInputs {
  return {
    currency: findCurrency(currency) ?? DEFAULT_INPUTS.currency,
    direction: direction === 'from-kwacha' ? direction : DEFAULT_INPUTS.direction,
    amount: typeof amount === 'string' ? amount : DEFAULT_INPUTS.amount,
  };
}

/** Converts the typed amount at `datedRate`, or returns the message for the amount field. */
export function convertAmount(
  { currency, direction, amount: amountText }: ConversionInputs,
  { rate, date }: DatedRate,
): { conversion: Conversion; error?: undefined } | { conversion?: undefined; error: string } {
  const isToKwacha = direction === 'to-kwacha';
  const digits = isToKwacha ? amountText.trim().replace(SYMBOL_PATTERNS[currency], '') : amountText;
  const { value: amount, error } = parseRequiredDecimal(AMOUNT_FIELDS[direction], digits);
  if (!amount) {
    return { error };
  }
  const convertedAmount = roundMoney(isToKwacha ? amount.times(rate) : amount.dividedBy(rate));
  return { conversion: { currency, direction, amount, convertedAmount, rate, date } };
}

/** Returns the sources that the pack cites for exchange rates, dated `asOf`. */
export function listExchangeRateSources(pack: RatePack, asOf: string): SourceView[] {
  const rates = new RateReader(pack, pack.effectiveDate);
  rates.getRevision('exchange-rates');
  return listUsedSources(rates).map((source) => ({ ...source, asOf }));
}

/** Formats a conversion for Save and Share. */
export function presentConversion(conversion: Conversion, pack: RatePack): ResultView {
  const { currency, direction, amount, convertedAmount, rate, date } = conversion;
  const isToKwacha = direction === 'to-kwacha';
  const amountText = isToKwacha ? formatForeignMoney(currency, amount) : formatMoney(amount);
  const value = isToKwacha
    ? formatMoney(convertedAmount)
    : formatForeignMoney(currency, convertedAmount);
  const target = isToKwacha
    ? translate('exchangeRates.kwacha')
    : getCurrencyText(currency, 'plural');
  const working = translateToolText(isToKwacha ? 'working.product' : 'working.quotient', {
    left: amountText,
    right: formatExchangeRate(rate),
  });
  return {
    inputs: [
      { label: translate('exchangeRates.result.amount'), value: amountText },
      { label: translate('exchangeRates.result.target'), value: target },
    ],
    headline: {
      label: translate('exchangeRates.result.headline', { amount: amountText, target }),
      value,
      caption: translate('exchangeRates.rateFor', { date: formatDate(date) }),
    },
    highlights: [
      {
        label: translate('exchangeRates.oneUnit', { name: getCurrencyText(currency, 'name') }),
        value: formatExchangeRate(rate),
      },
    ],
    shares: [],
    sections: [{ lines: [{ label: working, value, isEquation: true }] }],
    notes: [{ tone: 'info', text: formatRateCredit([currency]) }],
    sources: listExchangeRateSources(pack, date),
  };
}
