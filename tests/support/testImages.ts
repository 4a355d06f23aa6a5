import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { createRectification, invertMatrix } from '../../src/services/images/geometry/matrix';
import type { Quad, Size } from '../../src/services/images/geometry/types';
import type { PickedImage } from '../../src/services/images/ImagePicker';
import { decodeImage, renderImage } from '../../src/services/images/skiaImages';
import type { MemoryFileStore } from './MemoryFileStore';

export const PHOTO_SIZE = { width: 400, height: 300 };

/** The colors of the test card's quadrants, clockwise from the top left. */
export const CARD_COLORS = ['#ff0000ff', '#00ff00ff', '#0000ffff', '#ffff00ff'];

const QUADRANT_ORIGINS = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
] as const;
const PROBE_INSET_PX = 3;

export function fillRectangle(
  canvas: SkCanvas,
  color: string,
  ...box: Parameters<typeof Skia.XYWHRect>
) {
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  canvas.drawRect(Skia.XYWHRect(...box), paint);
}

export function drawBlankPhoto(size: Size = PHOTO_SIZE): Uint8Array {
  return renderImage(size, (canvas) => canvas.clear(Skia.Color('gray'))).encodeToBytes();
}

/** Returns a PNG of a card with four colored quadrants, whose corners lie at `cardCorners`. */
export function drawCardPhoto(cardCorners: Quad): Uint8Array {
  return renderImage(PHOTO_SIZE, (canvas) => {
    canvas.clear(Skia.Color('gray'));
    canvas.concat(
      Skia.Matrix(invertMatrix(createRectification(cardCorners, { width: 2, height: 2 }))),
    );
    QUADRANT_ORIGINS.forEach(([x, y], index) =>
      fillRectangle(canvas, CARD_COLORS[index]!, x, y, 1, 1),
    );
  }).encodeToBytes();
}

/** Returns the colors just inside the corners of `png`, clockwise from the top left. */
export function readCornerColors(png: Uint8Array): string[] {
  const image = decodeImage(png);
  const pixels = Buffer.from(image.readPixels() as Uint8Array);
  return QUADRANT_ORIGINS.map(([isRight, isBottom]) => {
    const x = isRight ? image.width() - 1 - PROBE_INSET_PX : PROBE_INSET_PX;
    const y = isBottom ? image.height() - 1 - PROBE_INSET_PX : PROBE_INSET_PX;
    const offset = 4 * (y * image.width() + x);
    return `#${pixels.toString('hex', offset, offset + 4)}`;
  });
}

/** Leaves `bytes` in the cache directory, as the system picker does. */
export function createPickerResult(
  fileStore: MemoryFileStore,
  bytes = drawBlankPhoto(),
  overrides: Partial<PickedImage> = {},
) {
  const uri = fileStore.createTemporaryFile(bytes);
  const image = { uri, mimeType: 'image/png', size: PHOTO_SIZE, ...overrides };
  return { status: 'picked', image } as const;
}
