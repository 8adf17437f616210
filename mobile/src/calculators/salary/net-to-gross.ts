import { clampToZero, Decimal, ONE, roundMoney, ZERO } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import { defineBoolField, defineMoneyField } from '../engine/fields';
import { asMoney } from '../engine/quantity';
import { createInfoNote, createNextTool } from '../engine/result-builders';
import { defineTool, InputError } from '../engine/tool';
import { calculatePayslip, getMarginalTaxRate, type Payslip, PAYSLIP_TABLE_IDS } from './payslip';
import {
  createPayeSection,
  createPayShares,
  createTakeHomeSection,
  getDeductionOutputs,
} from './payslip-breakdown';

type PayslipCalculator = (grossPay: Decimal) => Payslip;

/** Bounds how far rounding the payslip's lines can lift take-home pay as gross pay falls. */
const ROUNDING_MARGIN = new Decimal('0.04');
const NEWTON_TOLERANCE = new Decimal('0.02');
/** Below this share of each extra kwacha, the search would be unbounded. */
const MINIMUM_KEPT_SHARE = new Decimal('0.01');
const MAXIMUM_ITERATIONS = 50;

/** Returns the share of the last kwacha of gross pay that reaches take-home pay. */
function getKeptShare(payslip: Payslip): Decimal {
  const { grossPay, napsa, nhima } = payslip;
  const napsaRate = napsa.base.equals(grossPay) ? napsa.rate : ZERO;
  return ONE.minus(getMarginalTaxRate(payslip)).minus(napsaRate).minus(nhima.rate);
}

/** Newton's method. Take-home pay is piecewise linear, so each step crosses at least one band. */
function approximatePayslip(netPay: Decimal, calculate: PayslipCalculator): Payslip {
  let payslip = calculate(netPay);
  for (let iteration = 0; iteration < MAXIMUM_ITERATIONS; iteration += 1) {
    const keptShare = getKeptShare(payslip);
    if (keptShare.lessThan(MINIMUM_KEPT_SHARE)) {
      break;
    }
    const shortfall = netPay.minus(payslip.takeHomePay);
    if (shortfall.absoluteValue().lessThanOrEqualTo(NEWTON_TOLERANCE)) {
      return payslip;
    }
    payslip = calculate(
      clampToZero(roundMoney(payslip.grossPay.plus(shortfall.dividedBy(keptShare)))),
    );
  }
  throw new InputError('netPay', 'net-to-gross.unreachable');
}

/**
 * Returns the lowest gross pay whose take-home pay reaches `netPay`. Take-home pay is not monotonic,
 * but deductions are: from a gross pay below every solution, adding the shortfall never skips one.
 */
function findLowestGrossPay(netPay: Decimal, calculate: PayslipCalculator): Decimal {
  const safeNetPay = clampToZero(netPay.minus(ROUNDING_MARGIN).minus(NEWTON_TOLERANCE));
  let payslip = approximatePayslip(safeNetPay, calculate);
  while (payslip.takeHomePay.lessThan(netPay)) {
    payslip = calculate(payslip.grossPay.plus(netPay).minus(payslip.takeHomePay));
  }
  return payslip.grossPay;
}

export const netToGrossTool = defineTool({
  id: 'net-to-gross',
  category: 'salary',
  guideId: 'reading-a-payslip',
  rateTableIds: PAYSLIP_TABLE_IDS,
  inputSchema: [
    defineMoneyField('netPay', { required: true }),
    defineBoolField('includeContributions', true),
  ],
  calculateResult({ netPay, includeContributions }, { rates }) {
    const createCalculator =
      (reader: RateReader): PayslipCalculator =>
      (grossPay) =>
        calculatePayslip({ grossPay, basicPay: grossPay, includeContributions }, reader);
    // Only the final payslip may cite the NAPSA ceiling.
    const grossPay = findLowestGrossPay(netPay, createCalculator(rates.withoutRecording()));
    const payslip = createCalculator(rates)(grossPay);
    const pay = { otherDeductions: ZERO, takeHomePay: payslip.takeHomePay };
    return {
      outputs: { grossPay: asMoney(grossPay), ...getDeductionOutputs(payslip) },
      shares: createPayShares(payslip, pay),
      sections: [createTakeHomeSection(payslip, pay), createPayeSection(payslip)],
      notes: includeContributions ? [createInfoNote('payslip.noAllowances')] : [],
      nextTool: createNextTool('employer-cost', 'net-to-gross.nextTool', { grossPay }),
    };
  },
});
