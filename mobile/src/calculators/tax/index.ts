import type { Tool } from '../engine/tool';
import { companyIncomeTaxTool } from './company-income-tax';
import { presumptiveTaxTool } from './presumptive-tax';
import { propertyTransferTaxTool } from './property-transfer-tax';
import { rentalIncomeTaxTool } from './rental-income-tax';
import { turnoverTaxTool } from './turnover-tax';
import { vatTool } from './vat';
import { vatReturnTool } from './vat-return';
import { withholdingTaxTool } from './withholding-tax';

export const TAX_TOOLS: readonly Tool[] = [
  vatTool,
  vatReturnTool,
  turnoverTaxTool,
  withholdingTaxTool,
  rentalIncomeTaxTool,
  propertyTransferTaxTool,
  companyIncomeTaxTool,
  presumptiveTaxTool,
];
