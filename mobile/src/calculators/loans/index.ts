import type { Tool } from '../engine/tool';
import { earlyRepaymentTool } from './early-repayment';
import { loanAffordabilityTool } from './loan-affordability';
import { loanComparisonTool } from './loan-comparison';
import { loanRateTool } from './loan-rate';
import { microloanTool } from './microloan';
import { personalLoanTool } from './personal-loan';
import { studentLoanTool } from './student-loan';

export const LOANS_TOOLS: readonly Tool[] = [
  personalLoanTool,
  loanRateTool,
  loanAffordabilityTool,
  microloanTool,
  studentLoanTool,
  loanComparisonTool,
  earlyRepaymentTool,
];
