import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';
import { renderImage } from './skiaImages';

/** Dense enough to hit the strokes of a small line of text. */
const GRID_SIZE = { width: 256, height: 256 };
const CHANNEL_COUNT = 4;
const OPAQUE_ALPHA = 255;

/** Returns premultiplied RGBA bytes, so that each pixel's color is weighted by its opacity. */
function readGridPixels(image: SkImage): Uint8Array {
  const grid = renderImage(GRID_SIZE, (canvas) => {
    canvas.scale(GRID_SIZE.width / image.width(), GRID_SIZE.height / image.height());
    canvas.drawImage(image, 0, 0);
  });
  const layout = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  return grid.readPixels(0, 0, { ...GRID_SIZE, ...layout }) as Uint8Array;
}

function getChannelMean(pixels: Uint8Array, channelIndex: number): number {
  let sum = 0;
  for (let index = channelIndex; index < pixels.length; index += CHANNEL_COUNT) {
    sum += pixels[index] ?? 0;
  }
  return sum / (pixels.length / CHANNEL_COUNT);
}

/** Returns the color on which a transparent image's content stands out; null when it is opaque. */
export function chooseBackdropColor(image: SkImage): 'black' | 'white' | null {
  const pixels = readGridPixels(image);
  const meanAlpha = getChannelMean(pixels, 3);
  if (meanAlpha === OPAQUE_ALPHA) return null;
  const meanLuma =
    0.299 * getChannelMean(pixels, 0) +
    0.587 * getChannelMean(pixels, 1) +
    0.114 * getChannelMean(pixels, 2);
  return meanLuma > meanAlpha / 2 ? 'black' : 'white';
}
