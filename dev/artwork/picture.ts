import type { Browser } from '@playwright/test';
import { readFileSync } from 'node:fs';

export interface Picture {
  width: number;
  height: number;
  html: string;
}

export interface TextStyle {
  /** A package of @fontsource, such as `playfair-display`. */
  font: string;
  weight?: number;
  isItalic?: boolean;
  size: number;
  color: string;
  letterSpacing?: number;
}

/** Returns SVG markup for `text`, centered on `x` with its baseline at `y`, font included. */
export function drawText(text: string, x: number, y: number, style: TextStyle): string {
  const { font, weight = 400, isItalic = false, size, color, letterSpacing = 0 } = style;
  const faceName = `${font}-latin-${weight}-${isItalic ? 'italic' : 'normal'}`;
  const fontData = readFileSync(require.resolve(`@fontsource/${font}/files/${faceName}.woff2`));
  return `
    <style>
      @font-face { font-family: ${faceName}; src: url(data:;base64,${fontData.toString('base64')}) }
    </style>
    <text x="${x + letterSpacing / 2}" y="${y}" text-anchor="middle" fill="${color}"
      font-family="${faceName}" font-size="${size}" letter-spacing="${letterSpacing}">${text}</text>`;
}

/** `scale` is the number of pixels per unit of `width`, `height` and `markup`. */
export function createSvgPicture(
  width: number,
  height: number,
  markup: string,
  scale = 1,
): Picture {
  return {
    width: width * scale,
    height: height * scale,
    html: `<svg viewBox="0 0 ${width} ${height}" display="block">${markup}</svg>`,
  };
}

/** A PNG is transparent wherever `picture` draws nothing. */
export async function renderPicture(
  browser: Browser,
  { width, height, html }: Picture,
  type: 'png' | 'jpeg' = 'png',
): Promise<Buffer> {
  const page = await browser.newPage({ viewport: { width, height }, deviceScaleFactor: 1 });
  await page.setContent(`<body style="margin: 0">${html}</body>`);
  const image = await page.screenshot({ type, omitBackground: true });
  await page.close();
  return image;
}
