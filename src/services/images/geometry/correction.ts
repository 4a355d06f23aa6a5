'worklet';

/**
 * The editor has three coordinate spaces, all in full-resolution pixels:
 * - source: the stored photo;
 * - rotated: the source turned by `rotationDeg` about its center, where `corners` are placed;
 * - corrected: the rotated space warped so that `corners` form a rectangle, where the selection is.
 */

import {
  composeMatrices,
  createRectification,
  createRotation,
  createTranslation,
  getDivisor,
  invertMatrix,
  transformQuad,
  type Matrix,
} from './matrix';
import { getDistance, matchesRectangle, TOLERANCE_PX } from './quad';
import {
  clipRectangle,
  createRectangle,
  expandRectangle,
  getBoundingBox,
  getCenter,
  getCorners,
} from './rectangle';
import type { Quad, Rectangle, Size } from './types';

export interface Adjustment {
  /** Clockwise: the quarter turns plus the fine rotation. */
  rotationDeg: number;
  /** An upright rectangle means that perspective is not corrected. */
  corners: Quad;
}

export interface Correction {
  sourceToCorrected: Matrix;
  correctedSize: Size;
  /** The part of the corrected image to show first: what the corners enclose, or else all of it. */
  subjectRegion: Rectangle;
}

const DEFAULT_CORNER_INSET_RATIO = 0.15;

/** The share of the distance to the horizon that each axis may use; the two must sum below 1. */
const HORIZON_DISTANCE_SHARE = 0.45;

export function roundToRightAngle(angleDeg: number): number {
  return 90 * Math.round(angleDeg / 90);
}

export function createPhotoRotation(photoSize: Size, rotationDeg: number): Matrix {
  return createRotation(rotationDeg, getCenter(createRectangle(photoSize)));
}

export function getRotatedOutline(photoSize: Size, rotationDeg: number): Quad {
  const outline = getCorners(createRectangle(photoSize));
  return transformQuad(createPhotoRotation(photoSize, rotationDeg), outline);
}

export function createDefaultCorners(photoSize: Size, rotationDeg: number): Quad {
  const frame = getBoundingBox(getRotatedOutline(photoSize, roundToRightAngle(rotationDeg)));
  const insetX = frame.w * DEFAULT_CORNER_INSET_RATIO;
  const insetY = frame.h * DEFAULT_CORNER_INSET_RATIO;
  return getCorners(expandRectangle(frame, -insetX, -insetY));
}

export function hasPerspectiveCorrection(corners: Quad): boolean {
  return !matchesRectangle(corners, getBoundingBox(corners));
}

/** A photo does not reveal the true aspect ratio, so opposite sides are averaged. */
function estimateRectifiedSize([topLeft, topRight, bottomRight, bottomLeft]: Quad): Size {
  return {
    width: (getDistance(topLeft, topRight) + getDistance(bottomLeft, bottomRight)) / 2,
    height: (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2,
  };
}

/** Returns `target` with the widest margins in which every point maps back to a finite point. */
function getInvertibleRegion(rectification: Matrix, target: Rectangle, maxMarginPx: number) {
  const inverse = invertMatrix(rectification);
  const minDivisor = Math.min(...getCorners(target).map((corner) => getDivisor(inverse, corner)));
  const divisorRange = minDivisor * HORIZON_DISTANCE_SHARE;
  return expandRectangle(
    target,
    Math.min(maxMarginPx, divisorRange / Math.abs(inverse[6])),
    Math.min(maxMarginPx, divisorRange / Math.abs(inverse[7])),
  );
}

/** The corrected image keeps the surroundings of `corners`, as far as the horizon allows. */
export function computeCorrection(photoSize: Size, adjustment: Adjustment): Correction {
  const rectifiedSize = estimateRectifiedSize(adjustment.corners);
  const rectification = createRectification(adjustment.corners, rectifiedSize);
  const photoDiagonalPx = Math.hypot(photoSize.width, photoSize.height);
  const target = createRectangle(rectifiedSize);
  const region = getInvertibleRegion(rectification, target, photoDiagonalPx);
  const outline = getRotatedOutline(photoSize, adjustment.rotationDeg);
  const isHorizonInPhoto = outline.some((corner) => getDivisor(rectification, corner) <= 0);
  const bounds = isHorizonInPhoto
    ? region
    : clipRectangle(getBoundingBox(transformQuad(rectification, outline)), region);
  // Rounding up could cross the horizon.
  const correctedSize = {
    width: Math.max(1, Math.floor(bounds.w + TOLERANCE_PX)),
    height: Math.max(1, Math.floor(bounds.h + TOLERANCE_PX)),
  };
  return {
    sourceToCorrected: composeMatrices([
      createPhotoRotation(photoSize, adjustment.rotationDeg),
      rectification,
      createTranslation(-bounds.x, -bounds.y),
    ]),
    correctedSize,
    subjectRegion: hasPerspectiveCorrection(adjustment.corners)
      ? { ...target, x: -bounds.x, y: -bounds.y }
      : createRectangle(correctedSize),
  };
}
