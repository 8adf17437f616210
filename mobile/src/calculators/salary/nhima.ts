import { defineEnumField, defineMoneyField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { defineTool } from '../engine/tool';
import { createContributionResult } from './contribution-result';
import { calculateNhima } from './payslip';

export const nhimaTool = defineTool({
  id: 'nhima',
  category: 'salary',
  guideId: 'napsa-and-nhima',
  rateTableIds: ['nhima-rates'],
  inputSchema: [
    defineEnumField('memberType', ['employee', 'self-employed']),
    defineMoneyField('basicPay', { required: true }),
  ],
  help: {
    basicPay: ({ memberType }) =>
      memberType === 'self-employed' ? createMessage('nhima.declaredIncome') : undefined,
  },
  calculateResult({ basicPay, memberType }, { rates }) {
    const employer =
      memberType === 'employee' ? calculateNhima(basicPay, 'employer', rates) : undefined;
    return createContributionResult(calculateNhima(basicPay, memberType, rates), employer);
  },
});
