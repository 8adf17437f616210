import { ZERO } from '../../formatting/decimal';
import { defineEnumField, defineNumberField } from '../engine/fields';
import { asMoney } from '../engine/quantity';
import { createHighlight, createInfoNote, createNextTool } from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import {
  createPurchaseSection,
  createPurchaseShares,
  createUnitPriceHighlights,
} from './electricity-breakdown';
import {
  CUSTOMER_CATEGORIES,
  getTariff,
  listTariffTableIds,
  MAXIMUM_UNITS,
  priceUnits,
} from './electricity-tariff';

export const electricityCostTool = defineTool({
  id: 'electricity-cost',
  category: 'household',
  guideId: 'zesco-tokens',
  rateTableIds: listTariffTableIds(CUSTOMER_CATEGORIES),
  inputSchema: [
    defineEnumField('category', CUSTOMER_CATEGORIES),
    defineNumberField('units', { required: true, unit: 'kwh', max: MAXIMUM_UNITS }),
    defineNumberField('purchasedUnits', { unit: 'kwh', max: MAXIMUM_UNITS }),
  ],
  calculateResult({ category, units, purchasedUnits }, { rates, isProvided }) {
    const tariff = getTariff(category, rates);
    const purchase = priceUnits(tariff, units, purchasedUnits);
    const highlights = createUnitPriceHighlights(purchase);
    if (!purchasedUnits.isZero()) {
      const cost = priceUnits(tariff, units, ZERO).vat.gross;
      highlights.push(createHighlight('electricity-cost.costOnFirst', asMoney(cost)));
    }
    return {
      outputs: {
        totalCost: asMoney(purchase.vat.gross),
        energyCharge: asMoney(purchase.energyCharge),
        excise: asMoney(purchase.excise.tax),
        vat: asMoney(purchase.vat.tax),
      },
      highlights,
      shares: createPurchaseShares(purchase),
      sections: [createPurchaseSection(purchase, tariff)],
      notes: isProvided('purchasedUnits') ? [] : [createInfoNote('electricity.firstPurchaseNote')],
      nextTool: createNextTool('electricity-units', 'electricity-cost.nextTool', {
        category,
        amount: purchase.vat.gross,
        ...(isProvided('purchasedUnits') && { purchasedUnits }),
      }),
    };
  },
});
