import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Returns the tool ids of the pinned tiles in reading order; a drag does not reorder the DOM. */
export function listPinnedToolIds(page: Page): Promise<string[]> {
  return page.getByTestId(/^pin-/).evaluateAll((tiles) =>
    tiles
      .map((tile) => ({ testId: tile.dataset.testid ?? '', box: tile.getBoundingClientRect() }))
      .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
      .map(({ testId }) => testId.replace('pin-', '')),
  );
}

/** Returns the vertical offset of the scroll view that contains `locator`. */
export function getScrollOffset(locator: Locator): Promise<number> {
  return locator.evaluate((element) => {
    let ancestor: Element | null = element;
    while (ancestor !== null && ancestor.scrollTop === 0) {
      ancestor = ancestor.parentElement;
    }
    return ancestor?.scrollTop ?? 0;
  });
}
