import { AlphaType, ColorType, type SkImage } from '@shopify/react-native-skia';
import { renderImage } from '../images/skiaImages';

type Rgb = readonly [red: number, green: number, blue: number];

export interface CropColors {
  /** Fills the space around a crop whose aspect ratio differs from its frame's. */
  backgroundColor: string;
  /** Stands out from both the crop's background and its letters. */
  overlayColor: string;
}

const GRID_WIDTH = 64;
const GRID_HEIGHT = 16;
/** Colors that cover a smaller share of the crop, such as specks and edges, are ignored. */
const IGNORED_PIXEL_SHARE = 0.04;
const OVERLAY_CANDIDATES: Rgb[] = [
  [255, 96, 56],
  [255, 40, 140],
  [255, 214, 0],
  [0, 208, 255],
  [24, 72, 255],
];

export function measureCropColors(image: SkImage): CropColors {
  const pixels = samplePixels(image);
  const overlay = OVERLAY_CANDIDATES.map((color) => ({
    color,
    distance: measureDistanceToPixels(color, pixels),
  })).reduce((best, candidate) => (candidate.distance > best.distance ? candidate : best));

  return {
    backgroundColor: formatColor(getMedianColor(pixels.filter((_, index) => isOnBorder(index)))),
    overlayColor: formatColor(overlay.color),
  };
}

/** Returns GRID_WIDTH × GRID_HEIGHT evenly spaced pixels in row-major order. */
function samplePixels(image: SkImage): Rgb[] {
  const gridSize = { width: GRID_WIDTH, height: GRID_HEIGHT };
  const grid = renderImage(gridSize, (canvas) => {
    canvas.scale(GRID_WIDTH / image.width(), GRID_HEIGHT / image.height());
    canvas.drawImage(image, 0, 0);
  });
  const rgba = grid.readPixels(0, 0, {
    ...gridSize,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  if (!rgba) throw new Error('Cannot read the pixels of the crop.');

  return Array.from({ length: GRID_WIDTH * GRID_HEIGHT }, (_, index) => {
    const [red = 0, green = 0, blue = 0] = rgba.subarray(index * 4, index * 4 + 3);
    return [red, green, blue];
  });
}

function isOnBorder(pixelIndex: number): boolean {
  const column = pixelIndex % GRID_WIDTH;
  const row = Math.floor(pixelIndex / GRID_WIDTH);
  return column === 0 || column === GRID_WIDTH - 1 || row === 0 || row === GRID_HEIGHT - 1;
}

function getQuantile(values: number[], quantile: number): number {
  return values.sort((a, b) => a - b)[Math.floor(values.length * quantile)] ?? 0;
}

function getMedianColor(pixels: Rgb[]): Rgb {
  const getMedian = (channel: 0 | 1 | 2) =>
    getQuantile(
      pixels.map((pixel) => pixel[channel]),
      0.5,
    );
  return [getMedian(0), getMedian(1), getMedian(2)];
}

/** Squared RGB distance to the nearest significant color, weighted by the eye's sensitivity. */
function measureDistanceToPixels([red, green, blue]: Rgb, pixels: Rgb[]): number {
  const distances = pixels.map(
    (pixel) => 3 * (pixel[0] - red) ** 2 + 6 * (pixel[1] - green) ** 2 + (pixel[2] - blue) ** 2,
  );
  return getQuantile(distances, IGNORED_PIXEL_SHARE);
}

function formatColor(color: Rgb): string {
  return `#${color.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
