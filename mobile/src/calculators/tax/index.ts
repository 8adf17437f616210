import type { Tool } from '../engine/tool';
import { vatTool } from './vat';

export const TAX_TOOLS: readonly Tool[] = [vatTool];
