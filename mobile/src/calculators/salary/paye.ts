import { MONTHS_PER_YEAR } from '../../formatting/dates';
import { clampToZero, type Decimal, HUNDRED, ZERO } from '../../formatting/decimal';
import type { ToolTextKey } from '../../i18n';
import { defineBoolField, defineDateField, defineMoneyField } from '../engine/fields';
import { createMessage } from '../engine/message';
import { asKwacha, asMoney, asNumber, asPercent, asRate } from '../engine/quantity';
import type { BreakdownLine, BreakdownSection } from '../engine/result';
import {
  createInfoNote,
  createLine,
  createMoneyLine,
  createNextTool,
  describeProduct,
  describeQuotient,
} from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';
import {
  assertBasicWithinGross,
  calculatePayslip,
  getMarginalTaxRate,
  type Payslip,
  PAYSLIP_TABLE_IDS,
} from './payslip';
import {
  createPayeSection,
  createPayShares,
  createTakeHomeSection,
  getDeductionOutputs,
} from './payslip-breakdown';

const MONTH_COUNT = asNumber(MONTHS_PER_YEAR);

function createOverviewSection(payslip: Payslip, takeHomePay: Decimal): BreakdownSection {
  const { grossPay, paye } = payslip;
  const effectiveRate = grossPay.isZero() ? ZERO : paye.tax.times(HUNDRED).dividedBy(grossPay);
  const createYearlyLine = (label: ToolTextKey, amount: Decimal): BreakdownLine =>
    createMoneyLine(
      label,
      amount.times(MONTH_COUNT.value),
      describeProduct(asKwacha(amount), MONTH_COUNT),
    );
  return {
    title: createMessage('paye.overviewTitle'),
    lines: [
      createLine(
        'paye.effectiveRate',
        asPercent(effectiveRate),
        grossPay.isZero() ? undefined : describeQuotient(asKwacha(paye.tax), asKwacha(grossPay)),
      ),
      createLine('paye.marginalRate', asRate(getMarginalTaxRate(payslip))),
      createYearlyLine('paye.yearlyGrossPay', grossPay),
      createYearlyLine('paye.yearlyPaye', paye.tax),
      createYearlyLine('paye.yearlyTakeHomePay', takeHomePay),
    ],
  };
}

export const payeTool = defineTool({
  id: 'paye',
  category: 'salary',
  guideId: 'reading-a-payslip',
  rateTableIds: PAYSLIP_TABLE_IDS,
  inputSchema: [
    defineMoneyField('grossPay', { required: true }),
    defineBoolField('includeContributions', true),
    defineMoneyField('basicPay', { isAdvanced: true, hasPlaceholderDefault: true }),
    defineMoneyField('otherDeductions', { isAdvanced: true }),
    defineDateField('payDate', { isAdvanced: true }),
  ],
  defaults: { basicPay: ({ grossPay }) => grossPay ?? ZERO },
  visibility: { basicPay: ({ includeContributions }) => includeContributions !== false },
  calculateResult(inputs, { rates, isProvided }) {
    const { grossPay, basicPay, includeContributions, otherDeductions, payDate } = inputs;
    assertBasicWithinGross(basicPay, grossPay);
    const payslip = calculatePayslip(inputs, rates.withDate(payDate));
    if (otherDeductions.greaterThan(clampToZero(payslip.takeHomePay))) {
      const limit = asMoney(payslip.takeHomePay);
      throw new InputError('otherDeductions', 'paye.deductionsAbovePay', { limit });
    }
    const takeHomePay = payslip.takeHomePay.minus(otherDeductions);
    const isBasicAssumed = includeContributions && !isProvided('basicPay');
    return {
      outputs: { takeHomePay: asMoney(takeHomePay), ...getDeductionOutputs(payslip) },
      shares: createPayShares(payslip, { otherDeductions, takeHomePay }),
      sections: [
        createPayeSection(payslip),
        createTakeHomeSection(payslip, { otherDeductions, takeHomePay }),
        createOverviewSection(payslip, takeHomePay),
      ],
      notes: isBasicAssumed ? [createInfoNote('payslip.basicAssumed')] : [],
      nextTool: createNextTool('loan-affordability', 'paye.nextTool', { netIncome: takeHomePay }),
    };
  },
});
