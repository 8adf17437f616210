import type { Tool } from '../engine/tool';

export const SALARY_TOOLS: readonly Tool[] = [];
