import type { Tool } from '../engine/tool';

export const MONEY_TOOLS: readonly Tool[] = [];
