import type { Tool } from '../engine/tool';
import { employerCostTool } from './employer-cost';
import { gratuityTool } from './gratuity';
import { leaveDaysTool } from './leave-days';
import { napsaTool } from './napsa';
import { netToGrossTool } from './net-to-gross';
import { nhimaTool } from './nhima';
import { overtimeTool } from './overtime';
import { payRiseTool } from './pay-rise';
import { payeTool } from './paye';
import { payslipCheckTool } from './payslip-check';
import { terminalBenefitsTool } from './terminal-benefits';

export const SALARY_TOOLS: readonly Tool[] = [
  payeTool,
  netToGrossTool,
  payslipCheckTool,
  payRiseTool,
  napsaTool,
  nhimaTool,
  employerCostTool,
  gratuityTool,
  terminalBenefitsTool,
  leaveDaysTool,
  overtimeTool,
];
