import { createSvgPicture, drawText, type Picture, type TextStyle } from './picture';

export interface BrandColors {
  ink: string;
  lens: string;
  accent: string;
  specimen: string;
}

export const LIGHT_COLORS = {
  ink: '#17140F',
  lens: '#FFFFFF',
  accent: '#C93A16',
  specimen: '#CFC8BA',
};
export const DARK_COLORS = {
  ink: '#F5F1E8',
  lens: '#1E1C18',
  accent: '#FF7A55',
  specimen: '#474239',
};
/** Android tints a themed icon through its alpha channel. */
export const MONOCHROME_COLORS = { ink: 'black', lens: 'none', accent: 'black', specimen: 'none' };

const PAPER_COLOR = '#FAF8F4';

const SPECIMEN_LETTERS: [letter: string, x: number, y: number, Omit<TextStyle, 'color'>][] = [
  ['R', 30, 56, { font: 'abril-fatface', size: 60 }],
  ['a', 100, 56, { font: 'lobster', size: 68 }],
  ['K', 172, 46, { font: 'stardos-stencil', weight: 700, size: 56 }],
  ['e', 246, 56, { font: 'eb-garamond', size: 76 }],
  ['M', 320, 56, { font: 'ostrich-sans', weight: 700, size: 62 }],
  ['Q', 30, 138, { font: 'great-vibes', size: 66 }],
  ['t', 98, 138, { font: 'alfa-slab-one', size: 58 }],
  ['s', 320, 136, { font: 'space-mono', size: 66 }],
  ['&amp;', 30, 220, { font: 'playfair-display', isItalic: true, size: 62 }],
  ['y', 102, 214, { font: 'cormorant-garamond', weight: 500, size: 72 }],
];

/** The lens is centered on the origin, with an outer radius of 76. */
function drawLoupe({ ink, lens, accent }: BrandColors): string {
  return `
    <path d="M53 53L66 66" stroke="${ink}" stroke-width="10" />
    <path d="M66 66L92 92" stroke="${ink}" stroke-width="19" stroke-linecap="round" />
    <circle r="72" fill="${lens}" stroke="${ink}" stroke-width="8" />
    ${drawText('g', 0, 21, { font: 'abril-fatface', size: 112, color: accent })}`;
}

export function drawHero(colors: BrandColors): Picture {
  const letters = SPECIMEN_LETTERS.map(([letter, x, y, style]) =>
    drawText(letter, x, y, { ...style, color: colors.specimen }),
  );
  const shadow = 'drop-shadow(0 6px 8px #00000026)';
  const loupe = `<g transform="translate(208 138)" filter="${shadow}">${drawLoupe(colors)}</g>`;
  return createSvgPicture(350, 256, letters.join('') + loupe, 3);
}

/** The loupe alone, `sizeRatio` as wide as the square image. */
export function drawMark(colors: BrandColors, sizeRatio: number, background = 'none'): Picture {
  const transform = `translate(512 512) scale(${(1024 * sizeRatio) / 178}) translate(-9 -9)`;
  return createSvgPicture(
    1024,
    1024,
    `<rect width="1024" height="1024" fill="${background}" />
    <g transform="${transform}">${drawLoupe(colors)}</g>`,
  );
}

export function drawAppIcon(): Picture {
  return drawMark(LIGHT_COLORS, 0.74, PAPER_COLOR);
}
