import type { Decimal } from '../../formatting/decimal';
import type { ToolTextKey } from '../../i18n';
import { defineDateField, defineMoneyField } from '../engine/fields';
import { createMessage, type Message } from '../engine/message';
import { asMoney, asNumber } from '../engine/quantity';
import type { BreakdownSection } from '../engine/result';
import {
  createDeductionLine,
  createMoneyLine,
  createNextTool,
  createSummedSection,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import { assertBasicWithinGross, calculatePayslip, PAYSLIP_TABLE_IDS } from './payslip';
import { createPayeSection, describeContribution } from './payslip-breakdown';
import { explainNapsa, explainNhima, explainPaye, isMismatch, TOLERANCE } from './payslip-causes';

function createComparisonSection(
  title: ToolTextKey,
  stated: Decimal,
  expected: Decimal,
  working?: Message,
): BreakdownSection {
  const lines = [
    createMoneyLine('payslip-check.stated', stated),
    createDeductionLine('payslip-check.expected', expected, working),
  ];
  const verdict = stated.greaterThan(expected) ? 'payslip-check.tooHigh' : 'payslip-check.tooLow';
  return createSummedSection(
    lines,
    isMismatch(stated, expected) ? verdict : 'payslip-check.matches',
    title,
  );
}

export const payslipCheckTool = defineTool({
  id: 'payslip-check',
  category: 'salary',
  guideId: 'reading-a-payslip',
  rateTableIds: PAYSLIP_TABLE_IDS,
  inputSchema: [
    defineMoneyField('grossPay', { required: true, isHalfWidth: true }),
    defineMoneyField('basicPay', { required: true, isHalfWidth: true }),
    defineDateField('payDate'),
    defineMoneyField('statedPaye', { required: true }),
    defineMoneyField('statedNapsa', { required: true, isHalfWidth: true }),
    defineMoneyField('statedNhima', { required: true, isHalfWidth: true }),
  ],
  calculateResult({ grossPay, basicPay, payDate, statedPaye, statedNapsa, statedNhima }, context) {
    assertBasicWithinGross(basicPay, grossPay);
    const rates = context.rates.withDate(payDate);
    const payslip = calculatePayslip({ grossPay, basicPay, includeContributions: true }, rates);
    const { paye, napsa, nhima } = payslip;
    const checks = [
      { stated: statedPaye, expected: paye.tax, explain: explainPaye },
      { stated: statedNapsa, expected: napsa.amount, explain: explainNapsa },
      { stated: statedNhima, expected: nhima.amount, explain: explainNhima },
    ];
    const mismatches = checks.filter(({ stated, expected }) => isMismatch(stated, expected));
    const count = mismatches.length;
    return {
      outputs: {
        mismatchCount: asNumber(count),
        payeDifference: asMoney(statedPaye.minus(paye.tax)),
        napsaDifference: asMoney(statedNapsa.minus(napsa.amount)),
        nhimaDifference: asMoney(statedNhima.minus(nhima.amount)),
      },
      headline: {
        label: createMessage('payslip-check.headline'),
        value:
          count === 0
            ? createMessage('payslip-check.allMatch')
            : createMessage('payslip-check.mismatches', { count }),
        caption: createMessage('payslip-check.tolerance', { tolerance: asMoney(TOLERANCE) }),
      },
      sections: [
        createComparisonSection('terms.paye', statedPaye, paye.tax),
        createComparisonSection(
          'terms.napsa',
          statedNapsa,
          napsa.amount,
          describeContribution(napsa),
        ),
        createComparisonSection(
          'terms.nhima',
          statedNhima,
          nhima.amount,
          describeContribution(nhima),
        ),
        createPayeSection(payslip),
      ],
      notes: mismatches.flatMap(({ stated, explain }) => explain(stated, payslip, rates)),
      nextTool: createNextTool('paye', 'payslip.nextPaye', { grossPay, basicPay, payDate }),
    };
  },
});
