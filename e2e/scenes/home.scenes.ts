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

defineScenes('category', {
  tax: ({ app }) => app.launch({ route: { name: 'Category', params: { categoryId: 'tax' } } }),
  salary: ({ app }) =>
    app.launch({ route: { name: 'Category', params: { categoryId: 'salary' } } }),
  investments: ({ app }) =>
    app.launch({ route: { name: 'Category', params: { categoryId: 'investments' } } }),
});
