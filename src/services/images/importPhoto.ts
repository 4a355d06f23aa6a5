import { createRectangle, getDownscaleFactor, getPixelSize } from './geometry/rectangle';
import type { Size } from './geometry/types';
import type { PickedImage } from './ImagePicker';
import type { ImageFormat, ImageSource } from './ImageTransformer';
import type { Photo } from './photo';
import { saveTransformedImage, type ImageServices } from './saveTransformedImage';

/** Decoding takes 4 bytes a pixel, so a larger photo gets the app killed on most phones. */
export const MAX_PHOTO_MEGAPIXELS = 110;

/** Covers the screens of phones and tablets. */
const MAX_SCREENSHOT_MEGAPIXELS = 6;

/** The largest texture that every supported GPU accepts. */
const MAX_DISPLAY_SIDE_PX = 4096;

const CAMERA_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

export function countMegapixels({ width, height }: Size): number {
  return (width * height) / 1_000_000;
}

/** PNG keeps a screenshot's edges and transparency, but is slow and bulky for a camera photo. */
export function choosePhotoFormat({ mimeType, size }: PickedImage): ImageFormat {
  const hasCameraFormat = mimeType !== null && CAMERA_MIME_TYPES.includes(mimeType);
  return hasCameraFormat && countMegapixels(size) > MAX_SCREENSHOT_MEGAPIXELS ? 'jpeg' : 'png';
}

/** Stores `source` upright, at full resolution, without EXIF data, in a format that Skia decodes. */
export async function importPhoto(
  services: ImageServices,
  source: ImageSource,
  format: ImageFormat,
): Promise<Photo> {
  const { fileName, size } = await saveTransformedImage(services, source, { format });
  const displayScale = getDownscaleFactor(createRectangle(size), MAX_DISPLAY_SIDE_PX);
  if (displayScale === 1) return { fileName, displayFileName: fileName, size };

  try {
    const scaledSize = getPixelSize(createRectangle(size), displayScale);
    const displayCopy = await saveTransformedImage(services, source, { scaledSize, format });
    return { fileName, displayFileName: displayCopy.fileName, size };
  } catch (error) {
    await services.fileStore.deleteFile(fileName);
    throw error;
  }
}
