import type { Tool } from '../engine/tool';

export const TRANSPORT_TOOLS: readonly Tool[] = [];
