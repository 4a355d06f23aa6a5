import { z } from 'zod';
import { quadSchema, rectangleSchema } from './geometry/types';

/** An upright, re-encoded copy of a picked image, without EXIF data. */
export const photoSchema = z.object({
  fileName: z.string(),
  /** A copy that fits a GPU texture; equals `fileName` when the photo already does. */
  displayFileName: z.string(),
  size: z.object({ width: z.number().int().positive(), height: z.number().int().positive() }),
});

/** A photo with the user's corrections and the selected line, in corrected-image pixels. */
export const editedPhotoSchema = photoSchema.extend({
  rotationDeg: z.number(),
  corners: quadSchema,
  selection: rectangleSchema,
});

export const cropSchema = z.object({
  /** The PNG for `POST /uploads`. */
  uploadFileName: z.string(),
  /** The corrected, opaque color crop that Results and History show. */
  displayFileName: z.string(),
  widthPx: z.number().int().positive(),
  heightPx: z.number().int().positive(),
  /** Null when the uploaded image is the selection itself. */
  warp: z
    .object({
      corners: quadSchema,
      outputWidthPx: z.number().int().positive(),
      outputHeightPx: z.number().int().positive(),
    })
    .nullable(),
});

export type Photo = z.infer<typeof photoSchema>;
export type EditedPhoto = z.infer<typeof editedPhotoSchema>;
export type Crop = z.infer<typeof cropSchema>;

export function listPhotoFileNames(photo: Photo): string[] {
  return [photo.fileName, photo.displayFileName];
}

export function listCropFileNames(crop: Crop): string[] {
  return [crop.uploadFileName, crop.displayFileName];
}
