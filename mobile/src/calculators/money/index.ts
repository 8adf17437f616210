import type { Tool } from '../engine/tool';
import { mobileMoneyTool } from './mobile-money';
import { mobileMoneyComparisonTool } from './mobile-money-comparison';
import { sendWithChargesTool } from './send-with-charges';

export const MONEY_TOOLS: readonly Tool[] = [
  mobileMoneyTool,
  mobileMoneyComparisonTool,
  sendWithChargesTool,
];
