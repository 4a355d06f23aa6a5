import {
  computeCorrection,
  createPhotoRotation,
  getRotatedOutline,
  roundToRightAngle,
  type Adjustment,
} from './correction';
import {
  composeMatrices,
  createScaling,
  createTranslation,
  invertMatrix,
  transformQuad,
} from './matrix';
import { matchesRectangle, TOLERANCE_PX } from './quad';
import {
  clipRectangle,
  containsPoint,
  createRectangle,
  getBoundingBox,
  getCenter,
  getCorners,
  getDownscaleFactor,
  getPixelSize,
} from './rectangle';
import type { Quad, Rectangle, Size } from './types';

export const MAX_CROP_SIDE_PX = 1600;

/** The steps from the photo to the upload, in order, and the warp that the server then applies. */
export interface CropPlan {
  /** The whole source pixels that enclose the selection. */
  cropBox: Rectangle;
  scaledSize: Size;
  /** A multiple of 90, which needs no resampling. */
  rotationDeg: number;
  /** The selection within the upload; null when the upload is the selection itself. */
  warpCorners: Quad | null;
  outputSize: Size;
}

function roundOutward({ x, y, w, h }: Rectangle): Rectangle {
  return getBoundingBox([
    { x: Math.floor(x + TOLERANCE_PX), y: Math.floor(y + TOLERANCE_PX) },
    { x: Math.ceil(x + w - TOLERANCE_PX), y: Math.ceil(y + h - TOLERANCE_PX) },
  ]);
}

/** Returns null when `selection` is centered in the empty margin that a correction adds. */
export function planCrop(
  photoSize: Size,
  adjustment: Adjustment,
  selection: Rectangle,
): CropPlan | null {
  const { sourceToCorrected } = computeCorrection(photoSize, adjustment);
  const sourceQuad = transformQuad(invertMatrix(sourceToCorrected), getCorners(selection));
  const enclosingBox = roundOutward(getBoundingBox(sourceQuad));
  const photoBox = createRectangle(photoSize);
  if (!containsPoint(photoBox, getCenter(enclosingBox))) return null;

  const cropBox = clipRectangle(enclosingBox, photoBox);
  // Scaling by the unclipped box also bounds how far the corners can lie outside the upload.
  const scaledSize = getPixelSize(cropBox, getDownscaleFactor(enclosingBox, MAX_CROP_SIDE_PX));
  const rotationDeg = roundToRightAngle(adjustment.rotationDeg);
  const uploadBox = getBoundingBox(getRotatedOutline(scaledSize, rotationDeg));
  const sourceToUpload = composeMatrices([
    createTranslation(-cropBox.x, -cropBox.y),
    createScaling(scaledSize.width / cropBox.w, scaledSize.height / cropBox.h),
    createPhotoRotation(scaledSize, rotationDeg),
    createTranslation(-uploadBox.x, -uploadBox.y),
  ]);
  const uploadQuad = transformQuad(sourceToUpload, sourceQuad);
  return {
    cropBox,
    scaledSize,
    rotationDeg,
    warpCorners: matchesRectangle(uploadQuad, { ...uploadBox, x: 0, y: 0 }) ? null : uploadQuad,
    outputSize: getPixelSize(selection, getDownscaleFactor(selection, MAX_CROP_SIDE_PX)),
  };
}
