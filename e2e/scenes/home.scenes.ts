import { CATEGORY_IDS } from '../../mobile/src/calculators/engine/tool';
import { defineScenes } from '../support/scenes';

const PINS = ['paye', 'electricity-units', 'mobile-money'];
const SEARCH_LABEL = 'Search tools and guides';

defineScenes('home', {
  'first-launch': ({ app }) => app.launch(),
  pinned: ({ app }) => app.launch({ storage: { pins: PINS } }),
  offline: async ({ app }) => {
    const pins = [...PINS, 'withholding-tax', 'loan-affordability', 'exchange-rates', 'vat'];
    await app.launch({ isOffline: true, storage: { pins } });
    await app.getByText('Offline. Calculators and guides still work.').waitFor();
  },
  'edit-pins': async ({ app, page }) => {
    await app.launch({ storage: { pins: [...PINS, 'vat'] } });
    await page.getByRole('button', { name: 'Edit pins' }).click();
    await page.getByRole('button', { name: 'Unpin VAT' }).click();
    await page.getByRole('button', { name: 'Undo' }).waitFor();
  },
  search: async ({ app, page }) => {
    await app.launch();
    await page.getByLabel(SEARCH_LABEL).fill('zesco');
    await app.getByText('Guides').waitFor();
  },
  'search-no-match': async ({ app, page }) => {
    await app.launch();
    await page.getByLabel(SEARCH_LABEL).fill('football');
    await app.getByText('Browse all tools').waitFor();
  },
});

for (const categoryId of CATEGORY_IDS) {
  defineScenes('category', {
    [categoryId]: ({ app }) => app.launch({ route: { name: 'Category', params: { categoryId } } }),
  });
}
