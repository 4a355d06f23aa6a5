/** Draws every image in assets/. Run it with `npm run generate:artwork`. */

import { chromium } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getChromiumLaunchOptions } from '../chromium';
import {
  DARK_COLORS,
  drawAppIcon,
  drawHero,
  drawMark,
  LIGHT_COLORS,
  MONOCHROME_COLORS,
} from './brand';
import { renderPicture } from './picture';
import { drawBakerySign, drawCargoCrate, drawConcertPoster } from './signs';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../assets');

/** Keeps the loupe's handle inside the circle that every Android launcher mask preserves. */
const ADAPTIVE_ICON_SIZE_RATIO = 0.425;

const PICTURES = {
  'icon.png': drawAppIcon(),
  'adaptive-icon.png': drawMark(LIGHT_COLORS, ADAPTIVE_ICON_SIZE_RATIO),
  'adaptive-icon-monochrome.png': drawMark(MONOCHROME_COLORS, ADAPTIVE_ICON_SIZE_RATIO),
  'splash-light.png': drawMark(LIGHT_COLORS, 0.68),
  'splash-dark.png': drawMark(DARK_COLORS, 0.68),
  'hero-light.png': drawHero(LIGHT_COLORS),
  'hero-dark.png': drawHero(DARK_COLORS),
  'samples/script.jpg': drawBakerySign(),
  'samples/stencil.jpg': drawCargoCrate(),
  'samples/sans-serif.jpg': drawConcertPoster(),
};

async function generateArtwork(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const [fileName, picture] of Object.entries(PICTURES)) {
    const image = await renderPicture(browser, picture, fileName.endsWith('.jpg') ? 'jpeg' : 'png');
    await writeFile(path.join(ASSET_DIRECTORY, fileName), image);
  }
  await browser.close();
}

void generateArtwork();
