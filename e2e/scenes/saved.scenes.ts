import { BUNDLED_PACK } from '../../mobile/src/rate-pack/bundled-pack';
import { createSavedResult, toStoredValues } from '../../mobile/test-support/saved-result-fixtures';
import type { PreviewApp } from '../support/preview-app';
import { defineScenes } from '../support/scenes';

const DECEMBER = {
  pack: { ...BUNDLED_PACK, version: '2026.11.01.01', effectiveDate: '2026-11-01' },
  today: '2026-12-18',
};
const LOAN_INPUTS = { principal: '100,000', annualRate: '28', monthCount: '60' };
const PAYSLIP = createSavedResult(
  'paye',
  { grossPay: '40,000' },
  { id: 'payslip', label: 'December payslip', environment: DECEMBER },
);
const RESULTS = [
  createSavedResult('paye', { grossPay: '18,500' }, { label: 'New job offer' }),
  createSavedResult('personal-loan', LOAN_INPUTS, {
    label: 'Bank loan offer',
    savedOn: '2027-01-08',
  }),
  createSavedResult('electricity-units', { amount: '500' }, { savedOn: '2027-01-06' }),
  createSavedResult(
    'property-transfer-tax',
    { assetValue: '1,000,000,000' },
    { label: 'The farm at Mkushi, with both houses and the dam', savedOn: '2027-01-04' },
  ),
  PAYSLIP,
  {
    ...PAYSLIP,
    id: 'unknown',
    toolId: 'retired-tool',
    label: 'Old estimate',
    savedOn: '2026-12-02',
  },
];
const STORAGE = toStoredValues(RESULTS);

async function showList(app: PreviewApp, storage: Record<string, unknown>): Promise<void> {
  await app.launch({ route: { name: 'Saved' }, storage });
  await app.getByText('New job offer').waitFor();
}

async function showSnapshot(
  app: PreviewApp,
  savedResultId: string,
  storage = STORAGE,
): Promise<void> {
  await app.launch({ route: { name: 'SavedResult', params: { savedResultId } }, storage });
  await app.page.getByTestId('result-card').waitFor();
}

async function showRecalculation(
  app: PreviewApp,
  savedResultId: string,
  storage = STORAGE,
): Promise<void> {
  await showSnapshot(app, savedResultId, storage);
  await app.page.getByRole('button', { name: 'Recalculate with current rates' }).click();
  await app.page.getByRole('button', { name: 'Open in calculator' }).waitFor();
}

defineScenes('saved', {
  async empty({ app }) {
    await app.launch({ route: { name: 'Saved' } });
    await app.getByText('No saved results yet').waitFor();
  },
  list: ({ app }) => showList(app, STORAGE),
  'list-with-unreadable': ({ app }) => showList(app, { ...STORAGE, 'saved-results/corrupt': {} }),
  async 'delete-unreadable'({ app, page }) {
    await showList(app, { ...STORAGE, 'saved-results/corrupt': {} });
    await page.getByRole('button', { name: 'Delete it' }).click();
    await page.getByText('Delete the unreadable result?').waitFor();
  },
  async deleted({ app, page }) {
    await showList(app, STORAGE);
    await app.touch.swipe(app.getByText('New job offer'), { x: -70 });
    await page.getByRole('button', { name: 'Delete', exact: true }).click();
    await app.getByText('Result deleted').waitFor();
  },
  snapshot: ({ app }) => showSnapshot(app, 'personal-loan'),
  'snapshot-older-rates': ({ app }) => showSnapshot(app, 'payslip'),
  'snapshot-unknown-tool': ({ app }) => showSnapshot(app, 'unknown'),
  async 'snapshot-missing'({ app }) {
    await app.launch({ route: { name: 'SavedResult', params: { savedResultId: 'missing' } } });
    await app.getByText('This result is no longer saved').waitFor();
  },
  recalculated: ({ app }) => showRecalculation(app, 'payslip'),
  'recalculated-unchanged': ({ app }) => showRecalculation(app, 'paye'),
  async 'recalculation-refused'({ app }) {
    const result = { ...PAYSLIP, inputs: { grossPay: '40,000', payDate: '1990-01-31' } };
    await showRecalculation(app, result.id, toStoredValues([result]));
    await app.getByText('This could not be recalculated').waitFor();
  },
  async swiped({ app, page }) {
    await showList(app, STORAGE);
    await app.touch.swipe(app.getByText('Bank loan offer'), { x: -70 });
    await page.getByRole('button', { name: 'Delete', exact: true }).waitFor();
  },
});
