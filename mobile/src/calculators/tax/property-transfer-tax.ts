import { TABLE_CATALOG } from '../../rate-pack/table-catalog';
import { applyRate, createWorkedDeduction } from '../common/worked-amount';
import { defineEnumField, defineMoneyField } from '../engine/fields';
import { asMoney } from '../engine/quantity';
import {
  createHighlight,
  createInfoNote,
  createMoneyLine,
  createSummedSection,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';

export const propertyTransferTaxTool = defineTool({
  id: 'property-transfer-tax',
  category: 'tax',
  guideId: 'letting-property',
  rateTableIds: ['property-transfer-tax'],
  inputSchema: [
    defineEnumField('assetType', TABLE_CATALOG['property-transfer-tax'].keys),
    defineMoneyField('assetValue', { required: true }),
  ],
  calculateResult({ assetType, assetValue }, { rates }) {
    const rate = rates.getFigure('property-transfer-tax', assetType);
    const tax = applyRate(assetValue, rate);
    const netProceeds = asMoney(assetValue.minus(tax.amount));
    const lines = [
      createMoneyLine('property-transfer-tax.fields.assetValue.label', assetValue),
      createWorkedDeduction('terms.tax', tax),
    ];
    return {
      outputs: { tax: asMoney(tax.amount), netProceeds },
      highlights: [createHighlight('property-transfer-tax.outputs.netProceeds', netProceeds)],
      sections: [createSummedSection(lines, 'property-transfer-tax.outputs.netProceeds')],
      notes: [createInfoNote('property-transfer-tax.familyTransfer')],
    };
  },
});
