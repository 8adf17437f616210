import type { Decimal } from '../../formatting/decimal';
import { formatMoney, formatNumber } from '../../formatting/numbers';
import { translate } from '../../i18n';
import { TABLE_CATALOG } from '../../rate-pack/table-catalog';

export const CURRENCIES = TABLE_CATALOG['exchange-rates'].keys;
export type Currency = (typeof CURRENCIES)[number];

const RATE_DECIMALS = 4;

export function findCurrency(code: unknown): Currency | undefined {
  return CURRENCIES.find((currency) => currency === code);
}

/** `name` is `US dollar`, `plural` is `US dollars`, `symbol` is `US$` and `sign` is `$`. */
export function getCurrencyText(
  currency: Currency,
  form: 'name' | 'plural' | 'symbol' | 'sign',
): string {
  return translate(`exchangeRates.currencies.${currency}.${form}`);
}

/** Returns `US$1,000.00`. */
export function formatForeignMoney(currency: Currency, amount: Decimal): string {
  return getCurrencyText(currency, 'symbol') + formatNumber(amount, 2);
}

/** Returns kwacha per unit as the Bank of Zambia quotes it: `K19.2291`. */
export function formatExchangeRate(rate: Decimal | number): string {
  return formatMoney(rate, RATE_DECIMALS);
}

/** Returns the attribution that goes with the rates of `currencies`. */
export function formatRateCredit(currencies: readonly Currency[]): string {
  const credit = translate('exchangeRates.credit');
  return currencies.includes('CNY') ? `${credit} ${translate('exchangeRates.yuanCredit')}` : credit;
}
