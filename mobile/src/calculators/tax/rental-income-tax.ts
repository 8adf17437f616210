import { ZERO } from '../../formatting/decimal';
import { addTax } from '../common/added-tax';
import { calculateBandTax, createBandLines } from '../common/bands';
import { defineBoolField, defineEnumField, defineMoneyField } from '../engine/fields';
import { asMoney } from '../engine/quantity';
import {
  createDeductionLine,
  createHighlight,
  createMoneyLine,
  createSummedSection,
  describeRateOnBase,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { describeDueDay, PERIODS_PER_YEAR } from './periodic-tax';

export const rentalIncomeTaxTool = defineTool({
  id: 'rental-income-tax',
  category: 'tax',
  guideId: 'letting-property',
  rateTableIds: ['rental-income-tax', 'vat', 'due-days'],
  inputSchema: [
    defineMoneyField('rent', { required: true }),
    defineEnumField('period', ['monthly', 'quarterly', 'annual']),
    defineBoolField('chargesVat', false),
  ],
  calculateResult({ rent, period, chargesVat }, { rates }) {
    const bandTax = calculateBandTax(
      rates.getScale('rental-income-tax'),
      rent,
      PERIODS_PER_YEAR[period],
    );
    const vatRate = chargesVat ? rates.getFigure('vat') : ZERO;
    const vat = addTax(rent, vatRate).tax;
    const outputs = {
      tax: asMoney(bandTax.tax),
      vat: asMoney(vat),
      netIncome: asMoney(rent.minus(bandTax.tax)),
    };
    const rentLine = createMoneyLine('rental-income-tax.rent', rent);
    const sections = [
      createSummedSection(
        createBandLines(bandTax),
        'rental-income-tax.outputs.tax',
        'taxes.bandsTitle',
      ),
      createSummedSection(
        [rentLine, createDeductionLine('terms.tax', bandTax.tax)],
        'rental-income-tax.outputs.netIncome',
        'rental-income-tax.netIncomeTitle',
      ),
    ];
    const highlights = [createHighlight('rental-income-tax.outputs.netIncome', outputs.netIncome)];
    if (chargesVat) {
      const vatLine = createMoneyLine('terms.vat', vat, describeRateOnBase(rent, vatRate));
      sections.push(
        createSummedSection(
          [rentLine, vatLine],
          'rental-income-tax.tenantPays',
          'rental-income-tax.invoiceTitle',
        ),
      );
      highlights.push(createHighlight('rental-income-tax.outputs.vat', outputs.vat));
    }
    return {
      outputs,
      headline: {
        caption: period === 'monthly' ? describeDueDay('rental-income-tax', rates) : undefined,
      },
      highlights,
      sections,
    };
  },
});
