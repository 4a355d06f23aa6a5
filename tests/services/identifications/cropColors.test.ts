import { Skia } from '@shopify/react-native-skia';
import { measureCropColors } from '../../../src/services/identifications/cropColors';
import { renderImage } from '../../../src/services/images/skiaImages';

function renderCrop(backgroundColor: string, textColor: string) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(textColor));
  return renderImage({ width: 400, height: 100 }, (canvas) => {
    canvas.clear(Skia.Color(backgroundColor));
    canvas.drawRect(Skia.XYWHRect(20, 15, 360, 70), paint);
  });
}

/** Euclidean distance between colors whose channels run from 0 to 1. */
function measureColorDistance(first: string, second: string): number {
  return Math.hypot(...Skia.Color(first).map((value, index) => value - Skia.Color(second)[index]!));
}

test('the background color comes from the border, even when the letters cover more', () => {
  expect(measureCropColors(renderCrop('#17453f', '#ffffff')).backgroundColor).toBe('#17453f');
});

test.each([
  ['#ffffff', '#000000'],
  ['#17453f', '#f6e9c8'],
  ['#ff6038', '#ffffff'],
  ['#ffd600', '#1848ff'],
  ['#00d0ff', '#ff288c'],
])('the overlay color stands out from a %s crop with %s letters', (backgroundColor, textColor) => {
  const { overlayColor } = measureCropColors(renderCrop(backgroundColor, textColor));

  expect(measureColorDistance(overlayColor, backgroundColor)).toBeGreaterThan(0.5);
  expect(measureColorDistance(overlayColor, textColor)).toBeGreaterThan(0.5);
});
