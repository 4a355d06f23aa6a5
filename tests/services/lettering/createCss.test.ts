import { listFakeFonts } from '../../../dev/fakeSearch/fakeCatalog';
import { createCss } from '../../../src/services/lettering/createCss';
import type { FontMatch } from '../../../src/services/search/fontMatch';

function createFont(overrides: Partial<FontMatch>): FontMatch {
  return { ...listFakeFonts('commercial')[0]!, name: 'Open Sans', ...overrides };
}

test.each([
  { weight: 400, isItalic: false, expectedFamily: 'Open+Sans:wght@400' },
  { weight: 700, isItalic: true, expectedFamily: 'Open+Sans:ital,wght@1,700' },
  {
    styleName: 'Condensed Italic',
    isItalic: true,
    expectedFamily: 'Open+Sans:ital,wdth,wght@1,75,400',
  },
  { styleName: '72pt Bold', weight: 700, expectedFamily: 'Open+Sans:opsz,wght@72,700' },
  { styleName: 'Slanted 12°', isItalic: true, expectedFamily: 'Open+Sans:slnt,wght@-12,400' },
])('imports a Google font as $expectedFamily', ({ expectedFamily, ...style }) => {
  const [firstLine] = createCss(createFont({ license: 'google', ...style }), null).split('\n');

  expect(firstLine).toBe(
    `@import url("https://fonts.googleapis.com/css2?family=${expectedFamily}&display=swap");`,
  );
});

test('unmodified text in a font that is not from Google needs only its style', () => {
  const css = createCss(createFont({}), { tracking: 0, widthPercent: 100, slantDeg: 0 });

  expect(css).toBe(`.lettering {
  font-family: "Open Sans";
  font-weight: 400;
  font-style: normal;
}
`);
});

test.each([
  ['SemiExpanded Bold', 'font-stretch: 112.5%;'],
  ['144pt', 'font-variation-settings: "opsz" 144;'],
  ['Slanted 12° Bold', 'font-style: oblique 12deg;'],
])('selects the style %s with %s', (styleName, expectedDeclaration) => {
  expect(createCss(createFont({ styleName }), null)).toContain(expectedDeclaration);
});

test('reproduces letter spacing, width and a slant to the right', () => {
  const css = createCss(createFont({}), { tracking: 120, widthPercent: 85, slantDeg: 10 });

  expect(css).toContain('letter-spacing: 0.12em;');
  expect(css).toContain('transform: skewX(-10deg) scaleX(0.85);');
});

test('a font name cannot end its CSS string', () => {
  const css = createCss(createFont({ name: 'A"\\\n</style>' }), null);

  expect(css).toContain(String.raw`font-family: "A\22 \5c \a \3c /style>";`);
});
