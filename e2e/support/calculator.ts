import type { Page } from '@playwright/test';

import type { RawInputs } from '../../mobile/src/calculators/engine/fields';
import { getButton } from './controls';
import type { LaunchOptions, PreviewApp } from './preview-app';

export function openCalculator(
  app: PreviewApp,
  toolId: string,
  inputs?: RawInputs,
  options?: LaunchOptions,
): Promise<void> {
  return app.launch({ ...options, route: { name: 'Calculator', params: { toolId, inputs } } });
}

/** Presses a button as a phone does: a browser's click would take the focus and close the keypad. */
export function pressKeepingFocus(page: Page, buttonName: string): Promise<void> {
  return getButton(page, buttonName).dispatchEvent('click');
}
