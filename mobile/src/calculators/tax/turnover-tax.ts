import { calculateBandTax, createBandLines } from '../common/bands';
import { defineEnumField, defineMoneyField } from '../engine/fields';
import { asKwacha, asMoney } from '../engine/quantity';
import { createInfoNote, createSummedSection, createWarningNote } from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';
import { describeDueDay, PERIODS_PER_YEAR } from './periodic-tax';

export const turnoverTaxTool = defineTool({
  id: 'turnover-tax',
  category: 'tax',
  guideId: 'small-business-taxes',
  rateTableIds: ['turnover-tax', 'turnover-tax-limit', 'due-days'],
  inputSchema: [
    defineMoneyField('turnover', { required: true }),
    defineEnumField('period', ['monthly', 'annual']),
  ],
  calculateResult({ turnover, period }, { rates }) {
    const limit = asKwacha(rates.getFigure('turnover-tax-limit'));
    const isAboveLimit = turnover.times(PERIODS_PER_YEAR[period]).greaterThan(limit.value);
    if (isAboveLimit && period === 'annual') {
      throw new InputError('turnover', 'turnover-tax.aboveLimit', { limit });
    }
    const bandTax = calculateBandTax(
      rates.getScale('turnover-tax'),
      turnover,
      PERIODS_PER_YEAR[period],
    );
    return {
      outputs: { tax: asMoney(bandTax.tax) },
      headline: {
        caption: period === 'monthly' ? describeDueDay('turnover-tax', rates) : undefined,
      },
      sections: [
        createSummedSection(
          createBandLines(bandTax),
          'turnover-tax.outputs.tax',
          'taxes.bandsTitle',
        ),
      ],
      notes: [
        ...(isAboveLimit ? [createWarningNote('turnover-tax.monthAboveLimit', { limit })] : []),
        createInfoNote('turnover-tax.excludedTrades'),
      ],
    };
  },
});
