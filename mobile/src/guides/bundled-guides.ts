import { BILLS_AND_BONDS } from './content/bills-and-bonds';
import { BORROWING_SAFELY } from './content/borrowing-safely';
import { FLAT_AND_REDUCING_INTEREST } from './content/flat-and-reducing-interest';
import { FUEL_PRICES } from './content/fuel-prices';
import { GROWING_SAVINGS } from './content/growing-savings';
import { HOW_VAT_WORKS } from './content/how-vat-works';
import { IMPORTING_A_CAR } from './content/importing-a-car';
import { INFLATION_AND_THE_KWACHA } from './content/inflation-and-the-kwacha';
import { LEAVE_AND_OVERTIME } from './content/leave-and-overtime';
import { LEAVING_A_JOB } from './content/leaving-a-job';
import { LETTING_PROPERTY } from './content/letting-property';
import { MOBILE_MONEY_CHARGES } from './content/mobile-money-charges';
import { NAPSA_AND_NHIMA } from './content/napsa-and-nhima';
import { READING_A_PAYSLIP } from './content/reading-a-payslip';
import { SMALL_BUSINESS_TAXES } from './content/small-business-taxes';
import { WITHHOLDING_TAX } from './content/withholding-tax';
import { ZESCO_TOKENS } from './content/zesco-tokens';
import type { BundledGuide } from './guide';

/** In the order of Learn. */
export const BUNDLED_GUIDES: readonly BundledGuide[] = [
  READING_A_PAYSLIP,
  NAPSA_AND_NHIMA,
  LEAVE_AND_OVERTIME,
  LEAVING_A_JOB,
  HOW_VAT_WORKS,
  SMALL_BUSINESS_TAXES,
  WITHHOLDING_TAX,
  LETTING_PROPERTY,
  ZESCO_TOKENS,
  MOBILE_MONEY_CHARGES,
  FUEL_PRICES,
  IMPORTING_A_CAR,
  BILLS_AND_BONDS,
  INFLATION_AND_THE_KWACHA,
  GROWING_SAVINGS,
  FLAT_AND_REDUCING_INTEREST,
  BORROWING_SAFELY,
];
