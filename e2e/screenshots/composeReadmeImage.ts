/** Joins five of the captured screens into the README's picture. */

import { chromium } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import { createSvgPicture, renderPicture } from '../../dev/artwork/picture';
import { getChromiumLaunchOptions } from '../../dev/chromium';

const SCREEN_NAMES = ['home-recent', 'adjust-perspective', 'select', 'results', 'font-detail'];
const SCREEN_SIZE = { width: 390, height: 844 };
const GAP_PX = 24;

function drawScreen(name: string, index: number): string {
  const png = readFileSync(`screenshots/390x844-light/${name}.png`);
  return `<image href="data:image/png;base64,${png.toString('base64')}"
    x="${GAP_PX + index * (SCREEN_SIZE.width + GAP_PX)}" y="${GAP_PX}" width="${SCREEN_SIZE.width}"
    style="clip-path: inset(0 round 24px)" />`;
}

async function composeReadmeImage(): Promise<void> {
  const width = GAP_PX + SCREEN_NAMES.length * (SCREEN_SIZE.width + GAP_PX);
  const backdrop = '<rect width="100%" height="100%" fill="#D9D4CB" />';
  const markup = backdrop + SCREEN_NAMES.map(drawScreen).join('');
  const picture = createSvgPicture(width, SCREEN_SIZE.height + 2 * GAP_PX, markup);

  const browser = await chromium.launch(getChromiumLaunchOptions());
  writeFileSync('docs/images/screens.png', await renderPicture(browser, picture));
  await browser.close();
}

void composeReadmeImage();
