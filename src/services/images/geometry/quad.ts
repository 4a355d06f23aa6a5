'worklet';

import { createRotation, transformQuad } from './matrix';
import { getCorners } from './rectangle';
import type { CornerIndex, Point, Quad, Rectangle } from './types';

/** Absorbs the floating-point error of rotations by right angles. */
export const TOLERANCE_PX = 0.001;

/** Interior angles stay between 15° and 165°, which keeps the homography well conditioned. */
const MIN_ANGLE_SINE = Math.sin((15 * Math.PI) / 180);
const BISECTION_STEP_COUNT = 12;

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function matchesRectangle(quad: Quad, rectangle: Rectangle): boolean {
  return getCorners(rectangle).every(
    (corner, index) => getDistance(corner, quad[index as CornerIndex]) < TOLERANCE_PX,
  );
}

/** Returns null when every corner is farther than `maxDistance` from `point`. */
export function findNearestCorner(
  quad: Quad,
  point: Point,
  maxDistance: number,
): CornerIndex | null {
  const distances = quad.map((corner) => getDistance(corner, point));
  const minDistance = Math.min(...distances);
  return minDistance <= maxDistance ? (distances.indexOf(minDistance) as CornerIndex) : null;
}

function isValidCorner(previous: Point, corner: Point, next: Point, minSidePx: number): boolean {
  const crossProduct =
    (corner.x - previous.x) * (next.y - corner.y) - (corner.y - previous.y) * (next.x - corner.x);
  const sideLength = getDistance(corner, next);
  const angleSine = crossProduct / (getDistance(previous, corner) * sideLength);
  return sideLength >= minSidePx && angleSine >= MIN_ANGLE_SINE;
}

/** A valid quad is convex and clockwise, with no side shorter than `minSidePx`. */
export function isValidQuad([a, b, c, d]: Quad, minSidePx: number): boolean {
  return (
    isValidCorner(d, a, b, minSidePx) &&
    isValidCorner(a, b, c, minSidePx) &&
    isValidCorner(b, c, d, minSidePx) &&
    isValidCorner(c, d, a, minSidePx)
  );
}

function replaceCorner(quad: Quad, cornerIndex: CornerIndex, point: Point): Quad {
  return quad.map((corner, index) => (index === cornerIndex ? point : corner)) as Quad;
}

/** Moves one corner toward `target`, stopping where the quad would become invalid. */
export function moveQuadCorner(
  quad: Quad,
  cornerIndex: CornerIndex,
  target: Point,
  minSidePx: number,
): Quad {
  let validPoint = quad[cornerIndex];
  let invalidPoint = target;
  let candidate = target;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    if (isValidQuad(replaceCorner(quad, cornerIndex, candidate), minSidePx)) validPoint = candidate;
    else invalidPoint = candidate;
    candidate = { x: (validPoint.x + invalidPoint.x) / 2, y: (validPoint.y + invalidPoint.y) / 2 };
  }
  return replaceCorner(quad, cornerIndex, validPoint);
}

/** Turns `quad` about `center` and reorders it, so that it still starts at the top left. */
export function turnQuad(quad: Quad, angleDeg: 90 | -90, center: Point): Quad {
  const [a, b, c, d] = transformQuad(createRotation(angleDeg, center), quad);
  return angleDeg === 90 ? [d, a, b, c] : [b, c, d, a];
}
