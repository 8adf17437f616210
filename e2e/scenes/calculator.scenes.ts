import type { Page } from '@playwright/test';

import type { RawInputs } from '../../mobile/src/calculators/engine/fields';
import { SAMPLE_INPUTS } from '../../mobile/test-support/sample-inputs';
import { openCalculator, pressKeepingFocus } from '../support/calculator';
import { getButton, getTextbox } from '../support/controls';
import type { PreviewApp } from '../support/preview-app';
import { defineScenes } from '../support/scenes';

const LARGEST_LOAN = { principal: '1000000000', annualRate: '1000', monthCount: '360' };

async function openSchedule(
  app: PreviewApp,
  toolId: string,
  inputs: RawInputs = {},
): Promise<void> {
  await app.launch({ route: { name: 'Schedule', params: { toolId, inputs } } });
}

async function fillSaveSheet(app: PreviewApp, page: Page): Promise<void> {
  await openCalculator(app, 'paye', SAMPLE_INPUTS.paye, { hasKeyboard: true });
  await getButton(page, 'Save').tap();
  await getTextbox(page, 'Label (optional)').fill('March payslip');
  // The keypad moves the sheet when it opens.
  await page.getByTestId('keyboard-bar').waitFor();
}

defineScenes('calculator', {
  empty: ({ app }) => openCalculator(app, 'paye'),
  'empty-with-dates': ({ app }) => openCalculator(app, 'terminal-benefits'),
  'empty-with-presets': ({ app }) => openCalculator(app, 'microloan'),
  'partly-filled': ({ app }) => openCalculator(app, 'personal-loan', { principal: '100000' }),
  'field-errors': ({ app }) =>
    openCalculator(app, 'personal-loan', { principal: '', annualRate: '1.2.3', monthCount: '400' }),
  'above-limit': ({ app }) => openCalculator(app, 'mobile-money', { amount: '900000' }),
  guidance: ({ app }) =>
    openCalculator(app, 'mobile-money', { transactionType: 'other-network', amount: '750' }),
  refused: ({ app }) => openCalculator(app, 'compound-interest', LARGEST_LOAN),
  'more-options': ({ app }) =>
    openCalculator(app, 'paye', {
      grossPay: '12000',
      otherDeductions: '850',
      payDate: '2025-06-30',
    }),
  'largest-pay': ({ app }) => openCalculator(app, 'paye', { grossPay: '1000000000' }),
  'largest-loan': ({ app }) => openCalculator(app, 'personal-loan', LARGEST_LOAN),
  'offline-sources': async ({ app }) => {
    await openCalculator(app, 'vat', SAMPLE_INPUTS.vat, { isOffline: true });
    await app.getByText('Open when online').last().scrollIntoViewIfNeeded();
  },
  'option-sheet': async ({ app, page }) => {
    await openCalculator(app, 'withholding-tax');
    await page
      .getByRole('button', { name: /payment/i })
      .first()
      .click();
    await page.getByRole('dialog').waitFor();
  },
  keyboard: async ({ app, page }) => {
    await openCalculator(app, 'personal-loan', SAMPLE_INPUTS['personal-loan'], {
      hasKeyboard: true,
    });
    await getTextbox(page, 'Interest a year').focus();
    await page.getByTestId('keyboard-bar').waitFor();
  },
  'keyboard-half-typed': async ({ app, page }) => {
    await openCalculator(app, 'paye', undefined, { hasKeyboard: true });
    await getTextbox(page, 'Gross monthly pay').fill('1,250,0');
    await page.getByTestId('keyboard-bar').waitFor();
  },
  'save-sheet': ({ app, page }) => fillSaveSheet(app, page),
  'save-failed': async ({ app, page }) => {
    await fillSaveSheet(app, page);
    await page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('database or disk is full');
      };
    });
    await pressKeepingFocus(page, 'Save result');
    await app.getByText(/^Not saved/).waitFor();
  },
  saved: async ({ app, page }) => {
    await fillSaveSheet(app, page);
    await pressKeepingFocus(page, 'Save result');
    await app.getByText('Result saved').last().waitFor();
  },
  'unknown-tool': ({ app }) => openCalculator(app, 'retired-tool'),
});

defineScenes('schedule', {
  loan: ({ app }) => openSchedule(app, 'personal-loan', SAMPLE_INPUTS['personal-loan']),
  bond: ({ app }) => openSchedule(app, 'government-bonds', SAMPLE_INPUTS['government-bonds']),
  'largest-loan': ({ app }) => openSchedule(app, 'personal-loan', LARGEST_LOAN),
  unavailable: ({ app }) => openSchedule(app, 'personal-loan'),
});
