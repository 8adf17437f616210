import type { Tool } from '../engine/tool';

export const LOANS_TOOLS: readonly Tool[] = [];
