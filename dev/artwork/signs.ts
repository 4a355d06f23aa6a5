import { createSvgPicture, drawText, type Picture } from './picture';

/** Lays noise of `frequency` over everything drawn so far. */
function drawTexture(id: string, frequency: string, opacity: number): string {
  return `
    <filter id="${id}">
      <feTurbulence type="fractalNoise" baseFrequency="${frequency}" numOctaves="4" />
      <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  2 0 0 0 -0.7" />
    </filter>
    <rect width="100%" height="100%" filter="url(#${id})" opacity="${opacity}" />`;
}

/** A 1200 × 900 surface of `color`, lit from the top left. Headlines are centered on (600, 450). */
function drawSurface(color: string, markup: string): Picture {
  return createSvgPicture(
    1200,
    900,
    `<rect width="1200" height="900" fill="${color}" />
    ${markup}
    <radialGradient id="light" cx="0.25" cy="0.1" r="1.1">
      <stop stop-color="white" stop-opacity="0.1" />
      <stop offset="1" stop-color="black" stop-opacity="0.22" />
    </radialGradient>
    <rect width="1200" height="900" fill="url(#light)" />`,
  );
}

export function drawBakerySign(): Picture {
  const color = '#F6E7C1';
  return drawSurface(
    '#17493F',
    `${drawTexture('grain', '0.004 0.12', 0.22)}
    <rect x="46" y="46" width="1108" height="808" rx="8" fill="none" stroke="${color}" stroke-width="7" />
    ${drawText('SINCE 1962', 600, 262, { font: 'bebas-neue', size: 68, color, letterSpacing: 20 })}
    ${drawText('Harbor Bakery', 600, 486, { font: 'lobster', size: 136, color })}
    ${drawText('bread · coffee · pastry', 600, 668, { font: 'eb-garamond', size: 66, color })}`,
  );
}

export function drawCargoCrate(): Picture {
  const color = '#1D1A14';
  const caption = { font: 'allerta-stencil', size: 50, color, letterSpacing: 6 };
  const nails = [70, 1130].flatMap((x) =>
    [150, 450, 750].map((y) => `<circle cx="${x}" cy="${y}" r="11" fill="#6B4E10" />`),
  );
  return drawSurface(
    '#E3AB22',
    `<path d="M0 322H1200M0 578H1200" stroke="#6B4E10" stroke-width="7" />
    ${nails.join('')}
    ${drawText('THIS SIDE UP', 600, 270, caption)}
    ${drawText('CARGO 47', 600, 507, { font: 'saira-stencil-one', size: 164, color })}
    ${drawText('NET 320 KG', 600, 668, caption)}
    ${drawTexture('grain', '0.003 0.09', 0.24)}`,
  );
}

export function drawConcertPoster(): Picture {
  const color = '#F4E9F7';
  return drawSurface(
    '#2B2350',
    `<circle cx="600" cy="268" r="62" fill="#FF9A6B" />
    <circle cx="630" cy="250" r="53" fill="#2B2350" />
    ${drawText('Night Garden', 600, 482, { font: 'montserrat', weight: 700, size: 112, color })}
    ${drawText('music under the stars', 600, 630, { font: 'playfair-display', isItalic: true, size: 60, color: '#FF9A6B' })}
    ${drawTexture('grain', '0.5', 0.12)}`,
  );
}

export function drawWoodenWall(): Picture {
  const seams = [150, 300, 450, 600, 750].map((y) => `M0 ${y}H1200`).join('');
  return drawSurface(
    '#CFC6AE',
    `<path d="${seams}" stroke="#8D846D" stroke-width="3" />
    ${drawTexture('planks', '0.006 0.16', 0.3)}`,
  );
}
