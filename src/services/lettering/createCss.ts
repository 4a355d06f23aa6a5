import type { FontMatch } from '../search/fontMatch';
import type { Lettering } from './lettering';
import { parseStyleAxes } from './styleAxes';

/** Returns a rule that reproduces the lettering, after the import line for a Google font. */
export function createCss(font: FontMatch, lettering: Lettering | null): string {
  const declarations = [
    `font-family: ${quoteCssString(font.name)}`,
    ...createStyleDeclarations(font),
    ...(lettering ? createLetteringDeclarations(lettering) : []),
  ];
  const rule = `.lettering {\n${declarations.map((line) => `  ${line};\n`).join('')}}\n`;
  if (font.license !== 'google') return rule;
  return `@import url(${quoteCssString(getGoogleFontsUrl(font))});\n\n${rule}`;
}

function createStyleDeclarations({ styleName, weight, isItalic }: FontMatch): string[] {
  const { widthPercent, opticalSizePt, slantDeg } = parseStyleAxes(styleName);
  const slope = isItalic ? 'italic' : 'normal';
  const declarations = [
    `font-weight: ${weight}`,
    `font-style: ${slantDeg ? `oblique ${slantDeg}deg` : slope}`,
  ];
  if (widthPercent) declarations.push(`font-stretch: ${widthPercent}%`);
  if (opticalSizePt) declarations.push(`font-variation-settings: "opsz" ${opticalSizePt}`);
  return declarations;
}

function createLetteringDeclarations({ tracking, widthPercent, slantDeg }: Lettering): string[] {
  const transforms: string[] = [];
  if (slantDeg !== 0) transforms.push(`skewX(${-slantDeg}deg)`);
  if (widthPercent !== null && widthPercent !== 100)
    transforms.push(`scaleX(${widthPercent / 100})`);

  const declarations: string[] = [];
  if (tracking !== 0) declarations.push(`letter-spacing: ${tracking / 1000}em`);
  if (transforms.length > 0) {
    declarations.push('display: inline-block', `transform: ${transforms.join(' ')}`);
  }
  return declarations;
}

function getGoogleFontsUrl({ name, styleName, weight, isItalic }: FontMatch): string {
  const { widthPercent, opticalSizePt, slantDeg } = parseStyleAxes(styleName);
  // Google requires the tags in alphabetical order, and refuses an axis that the family lacks.
  const axes = Object.entries({
    ital: isItalic && !slantDeg ? 1 : undefined,
    opsz: opticalSizePt,
    slnt: slantDeg && -slantDeg,
    wdth: widthPercent,
    wght: weight,
  }).filter(([, value]) => value !== undefined);
  const tags = axes.map(([tag]) => tag).join(',');
  const values = axes.map(([, value]) => value).join(',');
  const family = encodeURIComponent(name).replaceAll('%20', '+');
  return `https://fonts.googleapis.com/css2?family=${family}:${tags}@${values}&display=swap`;
}

/** Also escapes `<`, which could close the `<style>` element that the rule is pasted into. */
function quoteCssString(value: string): string {
  const escaped = value.replace(
    /["\\<\n\r\f]/g,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `"${escaped}"`;
}
