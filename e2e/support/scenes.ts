import type { Page } from '@playwright/test';

import type { StandInFeed } from '../../dev/stand-in-feed/server';
import { findClippedText } from './clipping';
import { expect, test } from './fixtures';
import type { PreviewApp } from './preview-app';
import { captureBothThemes } from './screenshot';

/** Brings the app into one state and resolves when that state is on screen. */
type Scene = (fixtures: { app: PreviewApp; feed: StandInFeed; page: Page }) => Promise<void>;

/**
 * Registers the screens and states of a feature. `npm run screenshots` captures each scene, and
 * `npm test` checks it for clipped text on the smallest screen at the largest font scale.
 */
export function defineScenes(featureName: string, scenes: Record<string, Scene>): void {
  for (const [sceneName, showScene] of Object.entries(scenes)) {
    const name = `${featureName}-${sceneName}`;
    test(name, async ({ app, feed, page }, { project }) => {
      await showScene({ app, feed, page });
      if (project.metadata.capturesScreenshots) {
        await captureBothThemes(page, `${project.name}/${name}`);
      } else {
        await expect.poll(() => findClippedText(page), { timeout: 5000 }).toEqual([]);
      }
    });
  }
}
