import type { FontMatch } from '../search/fontMatch';
import type { Lettering } from './lettering';

/** Returns a rule that reproduces the lettering, after the import line for a Google font. */
export function createCss(font: FontMatch, lettering: Lettering | null): string {
  const declarations = [
    `font-family: ${quoteCssString(font.name)}`,
    `font-weight: ${font.weight}`,
    `font-style: ${font.isItalic ? 'italic' : 'normal'}`,
    ...(lettering ? createLetteringDeclarations(lettering) : []),
  ];
  const rule = `.lettering {\n${declarations.map((line) => `  ${line};\n`).join('')}}\n`;
  if (font.license !== 'google') return rule;
  return `@import url(${quoteCssString(getGoogleFontsUrl(font))});\n\n${rule}`;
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

function getGoogleFontsUrl({ name, weight, isItalic }: FontMatch): string {
  const family = encodeURIComponent(name).replaceAll('%20', '+');
  const axes = isItalic ? `ital,wght@1,${weight}` : `wght@${weight}`;
  return `https://fonts.googleapis.com/css2?family=${family}:${axes}&display=swap`;
}

/** Also escapes `<`, which could close the `<style>` element that the rule is pasted into. */
function quoteCssString(value: string): string {
  const escaped = value.replace(
    /["\\<\n\r\f]/g,
    (character) => `\\${character.charCodeAt(0).toString(16)} `,
  );
  return `"${escaped}"`;
}
