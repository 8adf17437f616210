import type { Tool } from '../engine/tool';

export const HOUSEHOLD_TOOLS: readonly Tool[] = [];
