import { type Decimal, roundMoney } from '../../formatting/decimal';
import type { ToolTextKey } from '../../i18n';
import { type AddedTax, describeTax } from '../common/added-tax';
import { createMessage } from '../engine/message';
import { asKwh, asMoney, asPrice, asRate } from '../engine/quantity';
import type {
  BreakdownLine,
  BreakdownSection,
  CalculationResult,
  LabelledQuantity,
} from '../engine/result';
import {
  createHighlight,
  createMoneyLine,
  createSummedSection,
  describeProduct,
  omitZeroLine,
} from '../engine/result-builders';
import type { Purchase, Tariff } from './electricity-tariff';

/** Lists each tier, with a bar of its share of the units, then the charges on top. */
export function createPurchaseSection(purchase: Purchase, tariff: Tariff): BreakdownSection {
  const { tiers, fixedCharge, excise, vat } = purchase;
  const tierLines = tiers.map(({ units, price, charge }) => ({
    working: describeProduct(asKwh(units), asPrice(price)),
    amount: asMoney(charge),
    bar: tiers.length > 1 ? { part: units, whole: purchase.units } : undefined,
  }));
  const createTaxLine = (key: ToolTextKey, tax: AddedTax, rate: Decimal): BreakdownLine =>
    createMoneyLine(
      createMessage(key, { rate: asRate(rate) }),
      tax.tax,
      describeTax(tax, rate, purchase.isTaxInclusive),
    );
  return createSummedSection(
    [
      ...tierLines,
      ...omitZeroLine(createMoneyLine('electricity.fixedCharge', fixedCharge)),
      createTaxLine('electricity.exciseAtRate', excise, tariff.exciseRate),
      createTaxLine('electricity.vatAtRate', vat, tariff.vatRate),
    ],
    'terms.total',
    'electricity.purchaseTitle',
  );
}

export function createPurchaseShares(purchase: Purchase): CalculationResult['shares'] {
  return [
    { label: createMessage('electricity.energy'), value: purchase.energyCharge },
    { label: createMessage('terms.vat'), value: purchase.vat.tax },
    { label: createMessage('electricity.excise'), value: purchase.excise.tax },
    { label: createMessage('electricity.fixedCharge'), value: purchase.fixedCharge },
  ];
}

/** Returns the average price of a unit with taxes, or nothing if no units were bought. */
export function createUnitPriceHighlights({ units, vat }: Purchase): LabelledQuantity[] {
  if (units.isZero()) {
    return [];
  }
  const price = roundMoney(vat.gross.dividedBy(units));
  return [createHighlight('electricity.averagePrice', asMoney(price))];
}
