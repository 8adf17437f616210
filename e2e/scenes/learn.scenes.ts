import type { PreviewApp } from '../support/preview-app';
import { defineScenes } from '../support/scenes';

function openGuide(app: PreviewApp, guideId: string): Promise<void> {
  return app.launch({ route: { name: 'Guide', params: { guideId } } });
}

defineScenes('learn', {
  list: ({ app }) => app.launch({ route: { name: 'Learn' } }),
  'guide-payslip': ({ app }) => openGuide(app, 'reading-a-payslip'),
  'guide-zesco': ({ app }) => openGuide(app, 'zesco-tokens'),
  'guide-business': ({ app }) => openGuide(app, 'small-business-taxes'),
  'guide-importing': ({ app }) => openGuide(app, 'importing-a-car'),
  'guide-missing': ({ app }) => openGuide(app, 'withdrawn-guide'),
});

defineScenes('calendar', {
  all: ({ app }) => app.launch({ route: { name: 'TaxCalendar' } }),
  'employer-due-today': async ({ app, page }) => {
    await app.launch({ route: { name: 'TaxCalendar' }, now: '2027-02-10T08:00:00+02:00' });
    await page.getByRole('radio', { name: 'Employer' }).click();
    await app.getByText('Due today').waitFor();
  },
});
