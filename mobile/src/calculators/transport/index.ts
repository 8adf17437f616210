import type { Tool } from '../engine/tool';
import { roadTaxTool } from './road-tax';
import { tripFuelCostTool } from './trip-fuel-cost';
import { vehicleImportDutyTool } from './vehicle-import-duty';

export const TRANSPORT_TOOLS: readonly Tool[] = [
  vehicleImportDutyTool,
  roadTaxTool,
  tripFuelCostTool,
];
