import type { Rectangle, Size } from './geometry/types';

/** The URI of a local file, or the id of a bundled asset. */
export type ImageSource = string | number;

export type ImageFormat = 'png' | 'jpeg';

/** The steps apply in the order of the fields. */
export interface ImageTransform {
  cropBox?: Rectangle;
  scaledSize?: Size;
  /** A clockwise multiple of 90. Platforms disagree on the size that other angles produce. */
  rotationDeg?: number;
  format: ImageFormat;
}

export interface ImageTransformer {
  /**
   * Decodes any format that the system can, applies the EXIF orientation and then `transform`, and
   * writes a temporary file without the original's metadata.
   */
  transformImage(
    source: ImageSource,
    transform: ImageTransform,
  ): Promise<{ uri: string; size: Size }>;
}
