import { clampToZero, Decimal, NGWEE, ONE, roundMoney, ZERO } from '../../formatting/decimal';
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
/** Below this share of each extra kwacha, the neighbour search would be unbounded. */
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
    if (shortfall.absoluteValue().lessThan(ROUNDING_MARGIN)) {
      return payslip;
    }
    payslip = calculate(
      clampToZero(roundMoney(payslip.grossPay.plus(shortfall.dividedBy(keptShare)))),
    );
  }
  throw new InputError('netPay', 'net-to-gross.unreachable');
}

/** Returns the payslip of the lowest gross pay whose take-home pay reaches `netPay`. */
function findLowestPayslip(netPay: Decimal, calculate: PayslipCalculator): Payslip {
  const approximation = approximatePayslip(netPay, calculate);
  let lowest = approximation;
  while (lowest.takeHomePay.lessThan(netPay)) {
    lowest = calculate(lowest.grossPay.plus(NGWEE));
  }
  // Take-home pay is not monotonic, so a lower gross pay may also reach `netPay`.
  const searchFloor = netPay.minus(ROUNDING_MARGIN);
  let neighbour = approximation;
  while (neighbour.takeHomePay.greaterThan(searchFloor) && !neighbour.grossPay.isZero()) {
    neighbour = calculate(neighbour.grossPay.minus(NGWEE));
    if (neighbour.takeHomePay.greaterThanOrEqualTo(netPay)) {
      lowest = neighbour;
    }
  }
  return lowest;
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
    const { grossPay } = findLowestPayslip(netPay, createCalculator(rates.withoutRecording()));
    const payslip = createCalculator(rates)(grossPay);
    return {
      outputs: { grossPay: asMoney(grossPay), ...getDeductionOutputs(payslip) },
      shares: createPayShares(payslip),
      sections: [createTakeHomeSection(payslip), createPayeSection(payslip)],
      notes: includeContributions ? [createInfoNote('payslip.noAllowances')] : [],
      nextTool: createNextTool('employer-cost', 'net-to-gross.nextTool', { grossPay }),
    };
  },
});
