import type { Category } from '../../src/services/search/category';
import type { FontMatch, License } from '../../src/services/search/fontMatch';

export type TypefaceName = 'lobster' | 'oleoScript' | 'sairaStencilOne' | 'abrilFatface' | 'inter';

export interface FakeFont extends FontMatch {
  /** The bundled typeface that draws the font, and its horizontal scale. */
  appearance: { typefaceName: TypefaceName; scaleX: number };
}

type Family = [name: string, publisher: string, license: License, typefaceName: TypefaceName];

const REAL_FAMILIES: Family[] = [
  ['Lobster', 'Impallari Type', 'google', 'lobster'],
  ['Oleo Script', 'soytutype fonts', 'google', 'oleoScript'],
  ['Saira Stencil One', 'Omnibus-Type', 'google', 'sairaStencilOne'],
  ['Abril Fatface', 'TypeTogether', 'google', 'abrilFatface'],
];

const INVENTED_FAMILIES: Family[] = [
  ['Quayside Script', 'Example Letters', 'freemium', 'lobster'],
  ['Marzipan Brush', 'Example Foundry', 'commercial', 'oleoScript'],
  ['Dockhand Stencil', 'Example Collective', 'free', 'sairaStencilOne'],
  ['Ballroom Poster', 'Example Foundry', 'commercial', 'abrilFatface'],
  ['Tramline Grotesk', 'Example Collective', 'free', 'inter'],
  ['Sugarloaf Sign', 'Example Letters', 'freemium', 'oleoScript'],
];

const WIDTH_SCALES = {
  '': 0.92,
  ' Wide': 1.15,
  ' Narrow': 0.82,
  ' Expanded': 1.3,
  ' Condensed': 0.7,
};

const STYLE_TAGS: Partial<Record<TypefaceName, string[]>> = {
  lobster: ['script'],
  oleoScript: ['script'],
  sairaStencilOne: ['stencil'],
};

const CATEGORY_LICENSES: Record<Category, License[]> = {
  all: ['free', 'freemium', 'commercial', 'google'],
  freemium: ['free', 'freemium'],
  commercial: ['commercial'],
  google: ['google'],
};

function createFontReference(name: string, license: License) {
  const slug = name.toLowerCase().replaceAll(' ', '-');
  const sourceUrl =
    license === 'google'
      ? `https://fonts.google.com/specimen/${name.replaceAll(' ', '+')}`
      : `https://example.com/fonts/${slug}`;
  return { fontId: `f_${slug}`, name, license, sourceUrl };
}

function createFont(family: Family, nameSuffix: string, scaleX: number, score: number): FakeFont {
  const [familyName, publisher, license, typefaceName] = family;
  const reference = createFontReference(familyName + nameSuffix, license);
  const isScript = STYLE_TAGS[typefaceName]?.includes('script');
  return {
    ...reference,
    score,
    publisher,
    previewImageUrl: `https://example.com/fonts/${reference.fontId}/preview`,
    styleTags: STYLE_TAGS[typefaceName] ?? [],
    styleName: 'Regular',
    weight: 400,
    isItalic: false,
    equivalentFonts: familyName === 'Lobster' ? [createFontReference('Pattaya', 'google')] : [],
    // Every crop is taken to show unmodified Lobster.
    fitParameters: {
      letterSpacingEm: isScript ? 0 : 0.04,
      widthScale: 1 / scaleX,
      slantDeg: isScript ? 0 : 12,
    },
    appearance: { typefaceName, scaleX },
  };
}

const FAKE_FONTS = [
  ...REAL_FAMILIES.map((family, index) => createFont(family, '', 1, 0.97 - 0.19 * index)),
  ...Object.entries(WIDTH_SCALES).flatMap(([nameSuffix, scaleX], widthIndex) =>
    INVENTED_FAMILIES.map((family, index) =>
      createFont(family, nameSuffix, scaleX, 0.74 - 0.14 * widthIndex - 0.02 * index),
    ),
  ),
].sort((a, b) => b.score - a.score);

/** In descending order of score. */
export function listFakeFonts(category: Category): FakeFont[] {
  return FAKE_FONTS.filter(({ license }) => CATEGORY_LICENSES[category].includes(license));
}
