'worklet';

import type { Matrix } from './matrix';
import { clampValue, getCenter } from './rectangle';
import type { Point, Rectangle, Size } from './types';

/** Maps image pixels to view points: view = image × scale + offset. */
export interface Viewport {
  scale: number;
  offsetX: number;
  offsetY: number;
}

/** Keeps handles on the image's edge reachable and clear of the system's back gesture. */
const CONTENT_PADDING_PT = 20;
/** Limits the padding in the strip that the keyboard leaves. */
const MAX_PADDING_RATIO = 0.08;
const MAX_POINTS_PER_PIXEL = 6;

export function mapToView({ scale, offsetX, offsetY }: Viewport, point: Point): Point {
  return { x: point.x * scale + offsetX, y: point.y * scale + offsetY };
}

export function mapToImage({ scale, offsetX, offsetY }: Viewport, point: Point): Point {
  return { x: (point.x - offsetX) / scale, y: (point.y - offsetY) / scale };
}

export function getViewportMatrix({ scale, offsetX, offsetY }: Viewport): Matrix {
  return [scale, 0, offsetX, 0, scale, offsetY, 0, 0, 1];
}

/** Returns the viewport of `scale` that shows `imagePoint` at `viewPoint`. */
export function createViewport(scale: number, imagePoint: Point, viewPoint: Point): Viewport {
  return {
    scale,
    offsetX: viewPoint.x - imagePoint.x * scale,
    offsetY: viewPoint.y - imagePoint.y * scale,
  };
}

function getPadding(viewLength: number): number {
  return Math.min(CONTENT_PADDING_PT, MAX_PADDING_RATIO * viewLength);
}

function getPaddedSize({ width, height }: Size): Size {
  return {
    width: Math.max(1, width - 2 * getPadding(width)),
    height: Math.max(1, height - 2 * getPadding(height)),
  };
}

export function getFittedScale(region: Rectangle, viewSize: Size): number {
  const { width, height } = getPaddedSize(viewSize);
  return Math.min(width / region.w, height / region.h);
}

export function clampScale(scale: number, content: Rectangle, viewSize: Size): number {
  const fittedScale = getFittedScale(content, viewSize);
  return clampValue(scale, fittedScale, Math.max(fittedScale, MAX_POINTS_PER_PIXEL));
}

/** Centers content that is shorter than the view, and otherwise leaves no gap but the padding. */
function clampContentStart(start: number, contentLength: number, viewLength: number): number {
  const centeredStart = (viewLength - contentLength) / 2;
  const maxShift = Math.max(0, getPadding(viewLength) - centeredStart);
  return clampValue(start, centeredStart - maxShift, centeredStart + maxShift);
}

/** Returns the viewport that best fits `region` without zooming or panning beyond `content`. */
export function fitViewport(region: Rectangle, content: Rectangle, viewSize: Size): Viewport {
  const scale = clampScale(getFittedScale(region, viewSize), content, viewSize);
  const viewCenter = { x: viewSize.width / 2, y: viewSize.height / 2 };
  const contentOrigin = mapToView(createViewport(scale, getCenter(region), viewCenter), content);
  return createViewport(scale, content, {
    x: clampContentStart(contentOrigin.x, content.w * scale, viewSize.width),
    y: clampContentStart(contentOrigin.y, content.h * scale, viewSize.height),
  });
}

/** Returns the region for which `fitViewport` gives `viewport`. */
export function getVisibleRegion(viewport: Viewport, viewSize: Size): Rectangle {
  const { width, height } = getPaddedSize(viewSize);
  const { x, y } = mapToImage(viewport, {
    x: getPadding(viewSize.width),
    y: getPadding(viewSize.height),
  });
  return { x, y, w: width / viewport.scale, h: height / viewport.scale };
}
