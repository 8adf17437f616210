import type { Tool } from '../engine/tool';

export const INVESTMENTS_TOOLS: readonly Tool[] = [];
