import type { Tool } from '../engine/tool';
import { compoundInterestTool } from './compound-interest';
import { governmentBondsTool } from './government-bonds';
import { inflationTool } from './inflation';
import { savingsGoalTool } from './savings-goal';
import { savingsGroupTool } from './savings-group';
import { simpleInterestTool } from './simple-interest';
import { treasuryBillsTool } from './treasury-bills';

export const INVESTMENTS_TOOLS: readonly Tool[] = [
  inflationTool,
  treasuryBillsTool,
  governmentBondsTool,
  savingsGoalTool,
  compoundInterestTool,
  simpleInterestTool,
  savingsGroupTool,
];
