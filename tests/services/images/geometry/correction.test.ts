import * as fc from 'fast-check';
import {
  computeCorrection,
  createDefaultCorners,
  createPhotoRotation,
  hasPerspectiveCorrection,
} from '../../../../src/services/images/geometry/correction';
import {
  getDivisor,
  invertMatrix,
  transformPoint,
  transformQuad,
} from '../../../../src/services/images/geometry/matrix';
import { matchesRectangle, moveQuadCorner } from '../../../../src/services/images/geometry/quad';
import {
  createRectangle,
  getBoundingBox,
  getCorners,
} from '../../../../src/services/images/geometry/rectangle';
import { edits, PROPERTY_OPTIONS } from '../../../support/geometryArbitraries';

const PHOTO_SIZE = { width: 401, height: 200 };

function rotatePhoto(rotationDeg: number) {
  const corners = createDefaultCorners(PHOTO_SIZE, rotationDeg);
  return computeCorrection(PHOTO_SIZE, { rotationDeg, corners });
}

test.each([
  [0, { width: 401, height: 200 }],
  [90, { width: 200, height: 401 }],
  [15, { width: 439, height: 296 }],
])('a rotation by %d° gives a corrected image of %j', (rotationDeg, expectedSize) => {
  expect(rotatePhoto(rotationDeg).correctedSize).toEqual(expectedSize);
});

test('a rotation by 90° takes the top left corner to the top right', () => {
  const corner = transformPoint(rotatePhoto(90).sourceToCorrected, { x: 0, y: 0 });

  expect(corner).toEqual({ x: expect.closeTo(200), y: expect.closeTo(0) });
});

test('the corners become an upright rectangle', () => {
  const property = fc.property(edits, ({ photoSize, adjustment }) => {
    const { sourceToCorrected } = computeCorrection(photoSize, adjustment);
    const rotatedToSource = createPhotoRotation(photoSize, -adjustment.rotationDeg);

    const quad = transformQuad(
      sourceToCorrected,
      transformQuad(rotatedToSource, adjustment.corners),
    );

    expect(matchesRectangle(quad, getBoundingBox(quad))).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the corrected image never reaches the horizon', () => {
  const property = fc.property(edits, ({ photoSize, adjustment }) => {
    const { sourceToCorrected, correctedSize } = computeCorrection(photoSize, adjustment);

    for (const corner of getCorners(createRectangle(correctedSize))) {
      expect(getDivisor(invertMatrix(sourceToCorrected), corner)).toBeGreaterThan(0);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a selection maps to the source and back to itself', () => {
  const property = fc.property(edits, ({ photoSize, adjustment, selection }) => {
    const { sourceToCorrected } = computeCorrection(photoSize, adjustment);

    const sourceQuad = transformQuad(invertMatrix(sourceToCorrected), getCorners(selection));

    expect(matchesRectangle(transformQuad(sourceToCorrected, sourceQuad), selection)).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('untouched corners are not a perspective correction', () => {
  expect(hasPerspectiveCorrection(createDefaultCorners(PHOTO_SIZE, 105))).toBe(false);
});

test('a moved corner is a perspective correction', () => {
  const corners = moveQuadCorner(createDefaultCorners(PHOTO_SIZE, 0), 0, { x: 10, y: 10 }, 1);

  expect(hasPerspectiveCorrection(corners)).toBe(true);
});
