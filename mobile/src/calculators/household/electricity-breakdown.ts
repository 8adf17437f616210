import { roundMoney } from '../../formatting/decimal';
import { createMessage } from '../engine/message';
import { asKwh, asMoney, asPrice } from '../engine/quantity';
import type { BreakdownSection, CalculationResult, LabelledQuantity } from '../engine/result';
import {
  createHighlight,
  createMoneyLine,
  createSummedSection,
  describeProduct,
  describeRateOnBase,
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
  return createSummedSection(
    [
      ...tierLines,
      ...omitZeroLine(createMoneyLine('electricity.fixedCharge', fixedCharge)),
      createMoneyLine(
        'electricity.excise',
        excise.tax,
        describeRateOnBase(excise.net, tariff.exciseRate),
      ),
      createMoneyLine('terms.vat', vat.tax, describeRateOnBase(vat.net, tariff.vatRate)),
    ],
    'terms.total',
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
