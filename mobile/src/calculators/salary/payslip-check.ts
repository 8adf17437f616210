import type { Decimal } from '../../formatting/decimal';
import type { ToolTextKey } from '../../i18n';
import type { RateReader } from '../../rate-pack/rate-reader';
import { createWorkedLine, type WorkedAmount } from '../common/worked-amount';
import { defineDateField, defineMoneyField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asMoney, asNumber } from '../engine/quantity';
import type { BreakdownSection, Note } from '../engine/result';
import {
  createDifferenceSection,
  createMoneyLine,
  createNextTool,
} from '../engine/result-builders';
import { defineTool } from '../engine/tool';
import {
  assertBasicWithinGross,
  calculatePayslip,
  type Payslip,
  PAYSLIP_TABLE_IDS,
} from './payslip';
import { createPayeSection, toWorkedAmount } from './payslip-breakdown';
import { explainNapsa, explainNhima, explainPaye, isMismatch, TOLERANCE } from './payslip-causes';

/** One deduction of the payslip, beside the amount that is due. */
interface Check {
  label: ToolTextKey;
  stated: Decimal;
  expected: WorkedAmount;
  explain: (stated: Decimal, payslip: Payslip, rates: RateReader) => Note[];
}

function createMismatchSection({ label, stated, expected }: Check): BreakdownSection {
  return createDifferenceSection(
    [
      createMoneyLine('payslip-check.stated', stated),
      createWorkedLine('payslip-check.expected', expected),
    ],
    stated.greaterThan(expected.amount) ? 'payslip-check.tooHigh' : 'payslip-check.tooLow',
    label,
  );
}

function createMatchSections(matches: Check[]): BreakdownSection[] {
  const lines = matches.map(({ label, expected }) => createWorkedLine(label, expected));
  const title = createMessage('payslip-check.matches', { count: lines.length });
  return lines.length === 0 ? [] : [{ title, lines }];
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
    const checks: Check[] = [
      {
        label: 'terms.paye',
        stated: statedPaye,
        expected: { amount: paye.tax },
        explain: explainPaye,
      },
      {
        label: 'terms.napsa',
        stated: statedNapsa,
        expected: toWorkedAmount(napsa),
        explain: explainNapsa,
      },
      {
        label: 'terms.nhima',
        stated: statedNhima,
        expected: toWorkedAmount(nhima),
        explain: explainNhima,
      },
    ];
    const mismatches = checks.filter(({ stated, expected }) => isMismatch(stated, expected.amount));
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
        isWarning: count > 0,
      },
      sections: [
        ...mismatches.map(createMismatchSection),
        ...createMatchSections(checks.filter((check) => !mismatches.includes(check))),
        createPayeSection(payslip),
      ],
      notes: mismatches.flatMap(({ stated, explain }) => explain(stated, payslip, rates)),
      nextTool: createNextTool('paye', 'payslip.nextPaye', { grossPay, basicPay, payDate }),
    };
  },
});
