import { type Decimal, roundMoney } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import { TABLE_CATALOG } from '../../rate-pack/table-catalog';
import { defineEnumField, defineMoneyField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asKwacha, asMoney, asRate } from '../engine/quantity';
import type { Note } from '../engine/result';
import {
  createInfoNote,
  createMoneyLine,
  createNextTool,
  describeRateOnBase,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';

/** The limit only selects a note, so a date on which the pack has none is not an error. */
function findTurnoverTaxLimit(rates: RateReader): Decimal | undefined {
  const hasLimit = rates.listRevisions('turnover-tax-limit').length > 0;
  return hasLimit ? rates.withoutRecording().getFigure('turnover-tax-limit') : undefined;
}

export const companyIncomeTaxTool = defineTool({
  id: 'company-income-tax',
  category: 'tax',
  guideId: 'small-business-taxes',
  rateTableIds: ['company-income-tax', 'minimum-alternative-tax', 'turnover-tax-limit'],
  inputSchema: [
    defineEnumField('sector', TABLE_CATALOG['company-income-tax'].keys),
    defineMoneyField('profit', { required: true }),
    defineMoneyField('turnover'),
  ],
  calculateResult({ sector, profit, turnover }, { rates, isProvided }) {
    const rate = rates.getFigure('company-income-tax', sector);
    const minimumRate = rates.getFigure('minimum-alternative-tax');
    const limit = findTurnoverTaxLimit(rates);
    const incomeTax = roundMoney(profit.times(rate));
    const minimumTax = roundMoney(turnover.times(minimumRate));
    const isMinimumDue = minimumTax.greaterThan(incomeTax);
    const lines = [
      createMoneyLine(
        'company-income-tax.outputs.incomeTax',
        incomeTax,
        describeRateOnBase(profit, rate),
      ),
    ];
    const notes: Note[] = [];
    if (isProvided('turnover')) {
      lines.push(
        createMoneyLine(
          'company-income-tax.outputs.minimumTax',
          minimumTax,
          describeRateOnBase(turnover, minimumRate),
        ),
      );
    } else {
      notes.push(createInfoNote('company-income-tax.noTurnover', { rate: asRate(minimumRate) }));
    }
    const mayPayTurnoverTax = limit !== undefined && turnover.lessThanOrEqualTo(limit);
    if (mayPayTurnoverTax) {
      notes.push(createInfoNote('company-income-tax.turnoverTax', { limit: asKwacha(limit) }));
    }
    return {
      outputs: {
        taxPayable: asMoney(isMinimumDue ? minimumTax : incomeTax),
        incomeTax: asMoney(incomeTax),
        minimumTax: asMoney(minimumTax),
      },
      headline: {
        caption: createMessage(
          isMinimumDue ? 'company-income-tax.minimumDue' : 'company-income-tax.incomeTaxDue',
        ),
      },
      sections: [
        {
          title: isProvided('turnover')
            ? createMessage('company-income-tax.largerOfTwo')
            : undefined,
          lines,
        },
      ],
      notes,
      nextTool:
        isProvided('turnover') && mayPayTurnoverTax
          ? createNextTool('turnover-tax', 'company-income-tax.nextTool', {
              turnover,
              period: 'annual',
            })
          : undefined,
    };
  },
});
