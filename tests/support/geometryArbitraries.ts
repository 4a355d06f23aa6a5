import * as fc from 'fast-check';
import {
  computeCorrection,
  createDefaultCorners,
  getRotatedOutline,
} from '../../src/services/images/geometry/correction';
import { moveQuadCorner } from '../../src/services/images/geometry/quad';
import { createRectangle, getBoundingBox } from '../../src/services/images/geometry/rectangle';
import { createSelection } from '../../src/services/images/geometry/selection';
import type { CornerIndex, Point, Rectangle } from '../../src/services/images/geometry/types';

export const PROPERTY_OPTIONS = { seed: 1962, numRuns: 500 };
export const MIN_SIDE_PX = 4;

const ratios = fc.integer({ min: 0, max: 1000 }).map((thousandths) => thousandths / 1000);

/** Points of the unit square, to be placed in a rectangle by `locatePoint`. */
export const unitPoints = fc.record({ x: ratios, y: ratios });
export const cornerIndices = fc.constantFrom<CornerIndex>(0, 1, 2, 3);
export const photoSizes = fc.record({
  width: fc.integer({ min: 16, max: 8064 }),
  height: fc.integer({ min: 16, max: 8064 }),
});

export function locatePoint(unitPoint: Point, { x, y, w, h }: Rectangle): Point {
  return { x: x + unitPoint.x * w, y: y + unitPoint.y * h };
}

/** Whatever a user can reach: any rotation, any drags of the corners, then any selection. */
export const edits = fc
  .record({
    photoSize: photoSizes,
    rotationDeg: fc.integer({ min: -450, max: 3150 }).map((tenths) => tenths / 10),
    drags: fc.array(fc.tuple(cornerIndices, unitPoints), { maxLength: 8 }),
    selectionEnds: fc.tuple(unitPoints, unitPoints),
  })
  .map(({ photoSize, rotationDeg, drags, selectionEnds: [start, end] }) => {
    const bounds = getBoundingBox(getRotatedOutline(photoSize, rotationDeg));
    const corners = drags.reduce(
      (quad, [index, target]) =>
        moveQuadCorner(quad, index, locatePoint(target, bounds), MIN_SIDE_PX),
      createDefaultCorners(photoSize, rotationDeg),
    );
    const adjustment = { rotationDeg, corners };
    const { correctedSize } = computeCorrection(photoSize, adjustment);
    const image = createRectangle(correctedSize);
    const selection = createSelection(
      locatePoint(start, image),
      locatePoint(end, image),
      correctedSize,
    );
    return { photoSize, adjustment, selection };
  });
