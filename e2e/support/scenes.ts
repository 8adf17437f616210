import type { Page } from '@playwright/test';

import type { StandInFeed } from '../../dev/stand-in-feed/server';
import { findClippedText } from './clipping';
import { expect, test } from './fixtures';
import type { PreviewApp } from './preview-app';
import type { RealServer } from './real-server';
import { captureBothThemes } from './screenshot';

/** Brings the page into one state and resolves when that state is on screen. */
type Scenes<Fixtures> = Record<string, (fixtures: Fixtures & { page: Page }) => Promise<void>>;

async function captureOrCheckScene(page: Page): Promise<void> {
  const { project, title } = test.info();
  if (project.metadata.capturesScreenshots) {
    await captureBothThemes(page, `${project.name}/${title}`);
  } else {
    await expect.poll(() => findClippedText(page), { timeout: 5000 }).toEqual([]);
  }
}

/**
 * Registers the screens and states of a feature. `npm run screenshots` captures each scene, and
 * `npm test` checks it for clipped text on the smallest screen at the largest font scale.
 */
export function defineScenes(
  featureName: string,
  scenes: Scenes<{ app: PreviewApp; feed: StandInFeed }>,
): void {
  for (const [sceneName, showScene] of Object.entries(scenes)) {
    test(`${featureName}-${sceneName}`, async ({ app, feed, page }) => {
      await showScene({ app, feed, page });
      await captureOrCheckScene(page);
    });
  }
}

/** Registers pages of the real server as scenes. Each scene starts its own server. */
export function defineServerScenes(
  featureName: string,
  scenes: Scenes<{ server: RealServer }>,
): void {
  for (const [sceneName, showScene] of Object.entries(scenes)) {
    test(`${featureName}-${sceneName}`, async ({ page, server }) => {
      await showScene({ page, server });
      await captureOrCheckScene(page);
    });
  }
}
