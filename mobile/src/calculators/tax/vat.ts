import { addTax, describeExtractedNet, extractTax } from '../common/added-tax';
import { defineDateField, defineEnumField, defineMoneyField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asKwacha, asMoney, asRate } from '../engine/quantity';
import {
  createHighlight,
  createMoneyLine,
  createSummedSection,
  describeDifference,
  describeRateOnBase,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';

export const vatTool = defineTool({
  id: 'vat',
  category: 'tax',
  guideId: 'how-vat-works',
  rateTableIds: ['vat'],
  inputSchema: [
    defineMoneyField('amount', { required: true }),
    defineEnumField('mode', ['exclusive', 'inclusive']),
    defineDateField('invoiceDate', { isAdvanced: true }),
  ],
  calculateResult({ amount, mode, invoiceDate }, { rates }) {
    const rate = rates.withDate(invoiceDate).getFigure('vat');
    const isInclusive = mode === 'inclusive';
    const { net, tax, gross } = isInclusive ? extractTax(amount, rate) : addTax(amount, rate);
    const vatLabel = createMessage('vat.vatAtRate', { rate: asRate(rate) });
    const lines = isInclusive
      ? [
          createMoneyLine('vat.outputs.net', net, describeExtractedNet(gross, rate)),
          createMoneyLine(vatLabel, tax, describeDifference(asKwacha(gross), asKwacha(net))),
        ]
      : [
          createMoneyLine('vat.outputs.net', net),
          createMoneyLine('terms.vat', tax, describeRateOnBase(net, rate)),
        ];
    return {
      outputs: { vat: asMoney(tax), net: asMoney(net), gross: asMoney(gross) },
      headline: { label: vatLabel },
      highlights: [
        createHighlight('vat.outputs.net', asMoney(net)),
        createHighlight('vat.outputs.gross', asMoney(gross)),
      ],
      sections: [createSummedSection(lines, 'vat.outputs.gross')],
    };
  },
});
