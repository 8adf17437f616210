import { findToolText } from '../../i18n';

// A tool's strings live under its id in `i18n/en/tools/<category>.json`.

function getToolText(key: string): string {
  const text = findToolText(key);
  if (text === undefined) {
    throw new Error(`Missing tool string "${key}"`);
  }
  return text;
}

export function getToolTitle(toolId: string): string {
  return getToolText(`${toolId}.title`);
}

/** Returns the title that fits a pinned tile. */
export function getToolShortTitle(toolId: string): string {
  return findToolText(`${toolId}.shortTitle`) ?? getToolTitle(toolId);
}

export function getToolDescription(toolId: string): string {
  return getToolText(`${toolId}.description`);
}

/** Returns the comma-separated words that people search for. */
export function getToolKeywords(toolId: string): string {
  return getToolText(`${toolId}.keywords`);
}

/** Returns what the result card says before any input. */
export function getToolPrompt(toolId: string): string {
  return getToolText(`${toolId}.prompt`);
}

export function getPresetsLabel(toolId: string): string {
  return getToolText(`${toolId}.presetsLabel`);
}

export function getOutputLabel(toolId: string, outputKey: string): string {
  return getToolText(`${toolId}.outputs.${outputKey}`);
}

/** Looks in the tool's own `fields`, then in the `fields` that `engine.json` shares. */
function findFieldText(toolId: string, path: string): string | undefined {
  return findToolText(`${toolId}.fields.${path}`) ?? findToolText(`fields.${path}`);
}

function getFieldText(toolId: string, path: string): string {
  return findFieldText(toolId, path) ?? getToolText(`${toolId}.fields.${path}`);
}

export function getFieldLabel(toolId: string, fieldKey: string): string {
  return getFieldText(toolId, `${fieldKey}.label`);
}

/** Returns the field's fixed help. `FieldState.help`, when present, replaces it. */
export function findFieldHelp(toolId: string, fieldKey: string): string | undefined {
  const hasOwnLabel = findToolText(`${toolId}.fields.${fieldKey}.label`) !== undefined;
  return hasOwnLabel
    ? findToolText(`${toolId}.fields.${fieldKey}.help`)
    : findFieldText(toolId, `${fieldKey}.help`);
}

export function getOptionLabel(toolId: string, fieldKey: string, option: string): string {
  return getFieldText(toolId, `${fieldKey}.options.${option}`);
}
