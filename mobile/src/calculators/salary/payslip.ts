import { type Decimal, roundMoney, ZERO } from '../../formatting/decimal';
import type { RateReader } from '../../rate-pack/rate-reader';
import type { TableKey } from '../../rate-pack/table-catalog';
import { type BandTax, calculateBandTax } from '../common/bands';
import { InputError } from '../engine/tool';

export const PAYSLIP_TABLE_IDS = ['paye', 'napsa-rates', 'napsa-ceiling', 'nhima-rates'] as const;

/** `amount = base × rate`, rounded. */
export interface Contribution {
  base: Decimal;
  rate: Decimal;
  amount: Decimal;
}

export interface Pay {
  grossPay: Decimal;
  basicPay: Decimal;
  includeContributions: boolean;
}

export interface Payslip {
  grossPay: Decimal;
  paye: BandTax;
  napsa: Contribution;
  nhima: Contribution;
  takeHomePay: Decimal;
}

const NO_CONTRIBUTION: Contribution = { base: ZERO, rate: ZERO, amount: ZERO };

export function calculateContribution(base: Decimal, rate: Decimal): Contribution {
  return { base, rate, amount: roundMoney(base.times(rate)) };
}

export function calculateNapsa(
  grossPay: Decimal,
  payer: TableKey<'napsa-rates'>,
  rates: RateReader,
): Contribution {
  // The ceiling is cited, and reported as expired, only when it caps the contribution.
  const isCapped = grossPay.greaterThan(rates.withoutRecording().getFigure('napsa-ceiling'));
  const rate = rates.getFigure('napsa-rates', payer);
  return calculateContribution(isCapped ? rates.getFigure('napsa-ceiling') : grossPay, rate);
}

export function calculateNhima(
  basicPay: Decimal,
  payer: TableKey<'nhima-rates'>,
  rates: RateReader,
): Contribution {
  return calculateContribution(basicPay, rates.getFigure('nhima-rates', payer));
}

/** PAYE and NAPSA are each on gross pay, neither reducing the other. NHIMA is on basic pay. */
export function calculatePayslip(
  { grossPay, basicPay, includeContributions }: Pay,
  rates: RateReader,
): Payslip {
  const paye = calculateBandTax(rates.getScale('paye'), grossPay);
  const napsa = includeContributions
    ? calculateNapsa(grossPay, 'employee', rates)
    : NO_CONTRIBUTION;
  const nhima = includeContributions
    ? calculateNhima(basicPay, 'employee', rates)
    : NO_CONTRIBUTION;
  const takeHomePay = grossPay.minus(paye.tax).minus(napsa.amount).minus(nhima.amount);
  return { grossPay, paye, napsa, nhima, takeHomePay };
}

/** Returns the PAYE rate of the highest band that the pay reaches. */
export function getMarginalTaxRate({ paye }: Payslip): Decimal {
  return paye.bands[paye.bands.length - 1]?.rate ?? ZERO;
}

export function assertBasicWithinGross(basicPay: Decimal, grossPay: Decimal): void {
  if (basicPay.greaterThan(grossPay)) {
    throw new InputError('basicPay', 'payslip.basicAboveGross');
  }
}
