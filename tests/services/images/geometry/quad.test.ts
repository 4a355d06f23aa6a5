import * as fc from 'fast-check';
import {
  isValidQuad,
  matchesRectangle,
  moveQuadCorner,
  turnQuad,
} from '../../../../src/services/images/geometry/quad';
import { getCorners } from '../../../../src/services/images/geometry/rectangle';
import type { Quad } from '../../../../src/services/images/geometry/types';
import { edits, MIN_SIDE_PX, PROPERTY_OPTIONS } from '../../../support/geometryArbitraries';

const SQUARE = getCorners({ x: 0, y: 0, w: 100, h: 100 });
const [topLeft, topRight, bottomRight, bottomLeft] = SQUARE;

test.each<[string, Quad]>([
  ['crossed', [topRight, topLeft, bottomRight, bottomLeft]],
  ['mirrored', [topLeft, bottomLeft, bottomRight, topRight]],
  ['concave', [{ x: 80, y: 80 }, topRight, bottomRight, bottomLeft]],
  ['collapsed', [topLeft, topLeft, bottomRight, bottomLeft]],
])('a %s quad is invalid', (_, quad) => {
  expect(isValidQuad(quad, MIN_SIDE_PX)).toBe(false);
});

test('a corner follows a drag that keeps the quad valid', () => {
  expect(moveQuadCorner(SQUARE, 0, { x: 20, y: -30 }, MIN_SIDE_PX)[0]).toEqual({ x: 20, y: -30 });
});

test('a corner that is dragged past its neighbor stops short of it', () => {
  const [corner] = moveQuadCorner(SQUARE, 0, { x: 150, y: 0 }, MIN_SIDE_PX);

  expect(corner.x).toBeCloseTo(100 - MIN_SIDE_PX, 0);
});

test('no sequence of drags makes the corners cross', () => {
  const property = fc.property(edits, ({ adjustment }) => {
    expect(isValidQuad(adjustment.corners, MIN_SIDE_PX)).toBe(true);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  [90, { x: -100, y: 0, w: 100, h: 100 }],
  [-90, { x: 0, y: -100, w: 100, h: 100 }],
] as const)('a quad turned by %d° still starts at its top left', (angleDeg, expectedRectangle) => {
  expect(matchesRectangle(turnQuad(SQUARE, angleDeg, topLeft), expectedRectangle)).toBe(true);
});
