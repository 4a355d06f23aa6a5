'worklet';

import type { Point, Quad, Size } from './types';

/** A 3 × 3 homography in row-major order, the layout that Skia takes. */
export type Matrix = [number, number, number, number, number, number, number, number, number];

export function createTranslation(offsetX: number, offsetY: number): Matrix {
  return [1, 0, offsetX, 0, 1, offsetY, 0, 0, 1];
}

export function createScaling(scaleX: number, scaleY: number): Matrix {
  return [scaleX, 0, 0, 0, scaleY, 0, 0, 0, 1];
}

/** Positive `angleDeg` turns clockwise, since the y axis points down. */
export function createRotation(angleDeg: number, { x, y }: Point): Matrix {
  const cos = Math.cos((angleDeg * Math.PI) / 180);
  const sin = Math.sin((angleDeg * Math.PI) / 180);
  return [cos, -sin, x - cos * x + sin * y, sin, cos, y - sin * x - cos * y, 0, 0, 1];
}

/** Returns the matrix that applies each of `steps` in turn, first to last. */
export function composeMatrices(steps: Matrix[]): Matrix {
  return steps.reduce((a, b) => [
    b[0] * a[0] + b[1] * a[3] + b[2] * a[6],
    b[0] * a[1] + b[1] * a[4] + b[2] * a[7],
    b[0] * a[2] + b[1] * a[5] + b[2] * a[8],
    b[3] * a[0] + b[4] * a[3] + b[5] * a[6],
    b[3] * a[1] + b[4] * a[4] + b[5] * a[7],
    b[3] * a[2] + b[4] * a[5] + b[5] * a[8],
    b[6] * a[0] + b[7] * a[3] + b[8] * a[6],
    b[6] * a[1] + b[7] * a[4] + b[8] * a[7],
    b[6] * a[2] + b[7] * a[5] + b[8] * a[8],
  ]);
}

export function invertMatrix([a, b, c, d, e, f, g, h, i]: Matrix): Matrix {
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  return [
    (e * i - f * h) / determinant,
    (c * h - b * i) / determinant,
    (b * f - c * e) / determinant,
    (f * g - d * i) / determinant,
    (a * i - c * g) / determinant,
    (c * d - a * f) / determinant,
    (d * h - e * g) / determinant,
    (b * g - a * h) / determinant,
    (a * e - b * d) / determinant,
  ];
}

/** Returns the homogeneous divisor at `point`: zero on the horizon and negative beyond it. */
export function getDivisor(matrix: Matrix, point: Point): number {
  return matrix[6] * point.x + matrix[7] * point.y + matrix[8];
}

export function transformPoint(matrix: Matrix, point: Point): Point {
  const divisor = getDivisor(matrix, point);
  return {
    x: (matrix[0] * point.x + matrix[1] * point.y + matrix[2]) / divisor,
    y: (matrix[3] * point.x + matrix[4] * point.y + matrix[5]) / divisor,
  };
}

export function transformQuad(matrix: Matrix, quad: Quad): Quad {
  return quad.map((corner) => transformPoint(matrix, corner)) as Quad;
}

/** Returns the homography that maps the convex `quad` onto a rectangle of `size` at the origin. */
export function createRectification(quad: Quad, size: Size): Matrix {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad;
  const rightSide = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottomSide = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  // Zero for a parallelogram, which needs no perspective terms.
  const taper = {
    x: topLeft.x - topRight.x + bottomRight.x - bottomLeft.x,
    y: topLeft.y - topRight.y + bottomRight.y - bottomLeft.y,
  };
  const determinant = rightSide.x * bottomSide.y - rightSide.y * bottomSide.x;
  const perspectiveX = (taper.x * bottomSide.y - taper.y * bottomSide.x) / determinant;
  const perspectiveY = (rightSide.x * taper.y - rightSide.y * taper.x) / determinant;
  const unitSquareToQuad: Matrix = [
    topRight.x * (1 + perspectiveX) - topLeft.x,
    bottomLeft.x * (1 + perspectiveY) - topLeft.x,
    topLeft.x,
    topRight.y * (1 + perspectiveX) - topLeft.y,
    bottomLeft.y * (1 + perspectiveY) - topLeft.y,
    topLeft.y,
    perspectiveX,
    perspectiveY,
    1,
  ];
  return composeMatrices([invertMatrix(unitSquareToQuad), createScaling(size.width, size.height)]);
}
