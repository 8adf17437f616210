import type { Tool } from '../engine/tool';
import { applianceCostTool } from './appliance-cost';
import { electricityCostTool } from './electricity-cost';
import { electricityUnitsTool } from './electricity-units';
import { fuelPricesTool } from './fuel-prices';

export const HOUSEHOLD_TOOLS: readonly Tool[] = [
  electricityUnitsTool,
  electricityCostTool,
  applianceCostTool,
  fuelPricesTool,
];
