'worklet';

import type { Point, Quad, Rectangle, Size } from './types';

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function createRectangle(size: Size): Rectangle {
  return { x: 0, y: 0, w: size.width, h: size.height };
}

export function getCenter({ x, y, w, h }: Rectangle): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

export function getCorners({ x, y, w, h }: Rectangle): Quad {
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ];
}

export function getBoundingBox(points: Point[]): Rectangle {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y };
}

/** Negative margins shrink the rectangle. */
export function expandRectangle(rectangle: Rectangle, marginX: number, marginY: number): Rectangle {
  const { x, y, w, h } = rectangle;
  return { x: x - marginX, y: y - marginY, w: w + 2 * marginX, h: h + 2 * marginY };
}

export function clampPoint(point: Point, bounds: Rectangle): Point {
  return {
    x: clampValue(point.x, bounds.x, bounds.x + bounds.w),
    y: clampValue(point.y, bounds.y, bounds.y + bounds.h),
  };
}

export function containsPoint({ x, y, w, h }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;
}

/** The result has zero width or height when `rectangle` lies outside `bounds`. */
export function clipRectangle(rectangle: Rectangle, bounds: Rectangle): Rectangle {
  return getBoundingBox(getCorners(rectangle).map((corner) => clampPoint(corner, bounds)));
}

/** Returns the factor, at most 1, that brings the longest side within `maxSidePx`. */
export function getDownscaleFactor({ w, h }: Rectangle, maxSidePx: number): number {
  return Math.min(1, maxSidePx / Math.max(w, h));
}

/** Returns the size of `rectangle` times `scale` in whole pixels, at least one on each side. */
export function getPixelSize(rectangle: Rectangle, scale: number): Size {
  return {
    width: Math.max(1, Math.round(rectangle.w * scale)),
    height: Math.max(1, Math.round(rectangle.h * scale)),
  };
}
