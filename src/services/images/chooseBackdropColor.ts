import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';
import { renderImage } from './skiaImages';

const THUMBNAIL_SIZE = { width: 64, height: 64 };
const OPAQUE_ALPHA = 255;

/** Returns premultiplied RGBA bytes, so that each pixel's color is weighted by its opacity. */
function readThumbnailPixels(image: SkImage): Uint8Array {
  const thumbnail = renderImage(THUMBNAIL_SIZE, (canvas) => {
    canvas.scale(THUMBNAIL_SIZE.width / image.width(), THUMBNAIL_SIZE.height / image.height());
    canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Nearest);
  });
  const layout = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  return thumbnail.readPixels(0, 0, { ...THUMBNAIL_SIZE, ...layout }) as Uint8Array;
}

function getChannelMean(pixels: Uint8Array, channelIndex: number): number {
  const channel = pixels.filter((_, index) => index % 4 === channelIndex);
  return channel.reduce((sum, value) => sum + value, 0) / channel.length;
}

/** Returns the color on which a transparent image's content stands out; null when it is opaque. */
export function chooseBackdropColor(image: SkImage): 'black' | 'white' | null {
  const pixels = readThumbnailPixels(image);
  const meanAlpha = getChannelMean(pixels, 3);
  if (meanAlpha === OPAQUE_ALPHA) return null;
  const meanLuma =
    0.299 * getChannelMean(pixels, 0) +
    0.587 * getChannelMean(pixels, 1) +
    0.114 * getChannelMean(pixels, 2);
  return meanLuma > meanAlpha / 2 ? 'black' : 'white';
}
