import { defineDateField, defineMoneyField } from '../engine/fields';
import { asKwacha } from '../engine/quantity';
import { createInfoNote, createNextTool } from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { createContributionResult } from './contribution-result';
import { calculateNapsa } from './payslip';

export const napsaTool = defineTool({
  id: 'napsa',
  category: 'salary',
  guideId: 'napsa-and-nhima',
  rateTableIds: ['napsa-rates', 'napsa-ceiling'],
  inputSchema: [
    defineMoneyField('grossPay', { required: true }),
    defineDateField('payDate', { isAdvanced: true }),
  ],
  calculateResult({ grossPay, payDate }, context) {
    const rates = context.rates.withDate(payDate);
    const employee = calculateNapsa(grossPay, 'employee', rates);
    const isCapped = employee.base.lessThan(grossPay);
    return {
      ...createContributionResult(employee, calculateNapsa(grossPay, 'employer', rates)),
      notes: isCapped ? [createInfoNote('napsa.capped', { ceiling: asKwacha(employee.base) })] : [],
      nextTool: createNextTool('paye', 'payslip.nextPaye', {
        grossPay,
        ...(context.isProvided('payDate') && { payDate }),
      }),
    };
  },
});
