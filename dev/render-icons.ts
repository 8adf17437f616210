import path from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './support/chromium';
import { MOBILE_DIRECTORY } from './support/paths';
import { runCommand } from './support/run-command';

const IMAGE_SIZE = 1024;
const BACKGROUND_COLOR = '#0A0C0B';

// All shapes are drawn around the origin, on a coin of radius 100.
const LETTER = `<path d="M-27 34V-34L27 34V-34" fill="none" stroke-width="19"
  stroke-linecap="round" stroke-linejoin="round"/>`;
const BEADED_RING = `<circle r="88.5" fill="none" stroke-width="5" stroke-linecap="round"
  pathLength="40" stroke-dasharray="0 1"/>`;

const COPPER_COIN = `
  <linearGradient id="rim" x2="1" y2="1">
    <stop offset=".1" stop-color="#FFCFA0"/><stop offset=".9" stop-color="#C06A25"/>
  </linearGradient>
  <linearGradient id="face" x2="1" y2="1">
    <stop offset=".1" stop-color="#F5AD72"/><stop offset=".9" stop-color="#DB853F"/>
  </linearGradient>
  <circle r="100" fill="url(#rim)"/>
  <g stroke="#8A430C" opacity=".55">${BEADED_RING}</g>
  <circle r="76" fill="url(#face)" stroke="#A9540F" stroke-width="2.5"/>
  <g stroke="#FFD9B3" transform="translate(1.5 2)">${LETTER}</g>
  <g stroke="#4A2205">${LETTER}</g>`;

const MONOCHROME_COIN = `
  <mask id="engraving">
    <circle r="100" fill="white"/>
    <circle r="78" fill="none" stroke="black" stroke-width="6"/>
    <g stroke="black">${LETTER}</g>
  </mask>
  <circle r="100" fill="white" mask="url(#engraving)"/>`;

/** `coinRatio` is the coin's share of the width. Android's safe zone is 61% of an adaptive icon. */
const IMAGES = [
  { fileName: 'icon.png', coin: COPPER_COIN, coinRatio: 0.72, isOpaque: true },
  { fileName: 'adaptive-icon.png', coin: COPPER_COIN, coinRatio: 0.5, isOpaque: false },
  { fileName: 'monochrome-icon.png', coin: MONOCHROME_COIN, coinRatio: 0.5, isOpaque: false },
  { fileName: 'splash-icon.png', coin: COPPER_COIN, coinRatio: 0.98, isOpaque: false },
];

runCommand(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, coin, coinRatio, isOpaque } of IMAGES) {
    const extent = 100 / coinRatio;
    await page.setContent(`
      <body style="margin: 0; background: ${isOpaque ? BACKGROUND_COLOR : 'none'}">
      <svg style="display: block" viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}">${coin}</svg>`);
    await page.screenshot({
      path: path.join(MOBILE_DIRECTORY, 'assets', fileName),
      omitBackground: !isOpaque,
    });
  }
  await browser.close();
});
