import type { Tool } from './engine/tool';
import { HOUSEHOLD_TOOLS } from './household';
import { INVESTMENTS_TOOLS } from './investments';
import { LOANS_TOOLS } from './loans';
import { MONEY_TOOLS } from './money';
import { SALARY_TOOLS } from './salary';
import { TAX_TOOLS } from './tax';
import { TRANSPORT_TOOLS } from './transport';

/** Every calculator, in display order. Each category's `index.ts` lists its tools. */
export const TOOLS: readonly Tool[] = [
  ...MONEY_TOOLS,
  ...TAX_TOOLS,
  ...SALARY_TOOLS,
  ...TRANSPORT_TOOLS,
  ...HOUSEHOLD_TOOLS,
  ...INVESTMENTS_TOOLS,
  ...LOANS_TOOLS,
];

export function findTool(toolId: string): Tool | undefined {
  return TOOLS.find((tool) => tool.id === toolId);
}
