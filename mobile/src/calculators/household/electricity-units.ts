import { clampToZero, type Decimal, ZERO } from '../../formatting/decimal';
import { defineEnumField, defineMoneyField, defineNumberField } from '../engine/fields';
import { asKwacha, asKwh, asMoney } from '../engine/quantity';
import { createHighlight, createInfoNote, createNextTool } from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';
import {
  createPurchaseSection,
  createPurchaseShares,
  createUnitPriceHighlights,
} from './electricity-breakdown';
import {
  calculateEnergyCharge,
  CUSTOMER_CATEGORIES,
  getTariff,
  listTariffTableIds,
  MAXIMUM_UNITS,
  spendAmount,
  type Tariff,
} from './electricity-tariff';

/** Returns the month's earlier purchases, which are given in units or in kwacha, as both. */
function getPriorPurchase(
  tariff: Tariff,
  units: Decimal,
  amount: Decimal,
): { units: Decimal; energyCharge: Decimal } {
  if (amount.isZero()) {
    return { units, energyCharge: calculateEnergyCharge(tariff, units) };
  }
  if (!units.isZero()) {
    throw new InputError('purchasedAmount', 'electricity-units.errors.unitsAndAmount');
  }
  const purchase = spendAmount(tariff, amount, ZERO);
  return { units: purchase.units, energyCharge: clampToZero(purchase.energyCharge) };
}

export const electricityUnitsTool = defineTool({
  id: 'electricity-units',
  category: 'household',
  guideId: 'zesco-tokens',
  rateTableIds: listTariffTableIds(CUSTOMER_CATEGORIES),
  inputSchema: [
    defineEnumField('category', CUSTOMER_CATEGORIES),
    defineMoneyField('amount', { required: true }),
    defineNumberField('purchasedUnits', { unit: 'kwh', max: MAXIMUM_UNITS }),
    defineMoneyField('purchasedAmount'),
  ],
  calculateResult({ category, amount, purchasedUnits, purchasedAmount }, { rates, isProvided }) {
    const tariff = getTariff(category, rates);
    const prior = getPriorPurchase(tariff, purchasedUnits, purchasedAmount);
    const purchase = spendAmount(tariff, amount, prior.energyCharge);
    if (purchase.energyCharge.lessThan(0)) {
      throw new InputError('amount', 'electricity-units.errors.belowFixedCharge', {
        charge: asKwacha(tariff.fixedCharge),
      });
    }

    const highlights = createUnitPriceHighlights(purchase);
    if (!prior.units.isZero()) {
      const { units } = spendAmount(tariff, amount, ZERO);
      highlights.push(createHighlight('electricity-units.unitsOnFirst', asKwh(units)));
    }
    const notes = [];
    if (!isProvided('purchasedUnits') && !isProvided('purchasedAmount')) {
      notes.push(createInfoNote('electricity.firstPurchaseNote'));
    }
    if (!purchasedAmount.isZero()) {
      const values = { amount: asKwacha(purchasedAmount), units: asKwh(prior.units) };
      notes.push(createInfoNote('electricity-units.priorAmountNote', values));
    }
    const monthUnits = prior.units.plus(purchase.units).toDecimalPlaces(2);
    const canPriceAppliance = category === 'residential' && monthUnits.lessThan(MAXIMUM_UNITS);
    return {
      outputs: {
        units: asKwh(purchase.units),
        energyCharge: asMoney(purchase.energyCharge),
        excise: asMoney(purchase.excise.tax),
        vat: asMoney(purchase.vat.tax),
        fixedCharge: asMoney(purchase.fixedCharge),
      },
      highlights,
      shares: createPurchaseShares(purchase),
      sections: [createPurchaseSection(purchase, tariff)],
      notes,
      nextTool: canPriceAppliance
        ? createNextTool('appliance-cost', 'electricity-units.nextTool', {
            purchasedUnits: monthUnits,
          })
        : undefined,
    };
  },
});
