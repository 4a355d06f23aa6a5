import { Skia } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { createTextRenderer } from '../../dev/fakeSearch/createTextRenderer';
import { listFakeFonts } from '../../dev/fakeSearch/fakeCatalog';
import { decodeImage } from '../../src/services/images/skiaImages';

const LOBSTER_PATH = 'node_modules/@expo-google-fonts/lobster/400Regular/Lobster_400Regular.ttf';

test('the fake catalog has all four licenses, a script font and a stencil font', () => {
  const traits = listFakeFonts('all').flatMap((font) => [font.license, ...font.styleTags]);

  expect(new Set(traits)).toEqual(
    new Set(['free', 'freemium', 'commercial', 'google', 'script', 'stencil']),
  );
});

test('fake previews follow the text', () => {
  const data = Skia.Data.fromBytes(new Uint8Array(readFileSync(LOBSTER_PATH)));
  const renderer = createTextRenderer({ lobster: Skia.Typeface.MakeFreeTypeFaceFromData(data)! });
  const measureWidth = (text: string) =>
    decodeImage(renderer.renderPreview(listFakeFonts('google')[0]!, text, 48)).width();

  expect(measureWidth('Hello 2024')).toBeGreaterThan(1.5 * measureWidth('Hello'));
});
