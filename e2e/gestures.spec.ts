import { createNumberedSavedResults } from './support/saved-results';
import { getButton, getScrollOffset, listPinnedToolIds } from './support/controls';
import { SMALL_PHONE } from './support/devices';
import { expect, test } from './support/fixtures';

test.use(SMALL_PHONE);

test('a flick that starts on a pinned tile scrolls Home and moves no pin', async ({
  app,
  page,
}) => {
  const pins = ['paye', 'vat', 'napsa', 'nhima', 'overtime', 'gratuity'];
  await app.launch({ storage: { pins } });
  await expect.poll(() => listPinnedToolIds(page)).toEqual(pins);
  const tile = page.getByTestId('pin-nhima');

  await app.touch.swipe(tile, { y: -160 }, { stepCount: 4 });

  await expect.poll(() => getScrollOffset(tile)).toBeGreaterThan(50);
  expect(await listPinnedToolIds(page)).toEqual(pins);
  expect(await app.readStorage('pins')).toEqual(pins);
});

test('a diagonal scroll in Saved moves no row and deletes nothing', async ({ app, page }) => {
  await app.launch({ route: { name: 'Saved' }, storage: createNumberedSavedResults(20) });
  const rows = getButton(page, /^Payslip /);
  const restingBox = await rows.first().boundingBox();

  await app.touch.drag({ x: 300, y: 460 }, { x: 80, y: 160 });

  await expect.poll(() => getScrollOffset(rows.first())).toBeGreaterThan(100);
  const rowOffsets = await rows.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().x),
  );
  expect(new Set(rowOffsets)).toEqual(new Set([restingBox?.x]));
  expect(await app.listStorageKeys('saved-results/')).toHaveLength(20);
});
