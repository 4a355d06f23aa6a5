'worklet';

import { clampValue, containsPoint, getCorners } from './rectangle';
import type { CornerIndex, Point, Rectangle, Size } from './types';

export type SelectionWarning = 'tooSmall' | 'tooNarrow';

const MIN_RELIABLE_HEIGHT_PX = 20;
const MIN_RELIABLE_ASPECT_RATIO = 2;

/** An image at least this much wider than tall is taken to be one line of text. */
const SINGLE_LINE_ASPECT_RATIO = 3;

/** Returns the whole-pixel rectangle between two points, inside the image and never empty. */
export function createSelection(start: Point, end: Point, imageSize: Size): Rectangle {
  const x = clampValue(Math.round(Math.min(start.x, end.x)), 0, imageSize.width - 1);
  const y = clampValue(Math.round(Math.min(start.y, end.y)), 0, imageSize.height - 1);
  const right = clampValue(Math.round(Math.max(start.x, end.x)), x + 1, imageSize.width);
  const bottom = clampValue(Math.round(Math.max(start.y, end.y)), y + 1, imageSize.height);
  return { x, y, w: right - x, h: bottom - y };
}

/** Selects the whole image when it is already cropped to one line. */
export function createInitialSelection({ width, height }: Size): Rectangle | null {
  return width >= SINGLE_LINE_ASPECT_RATIO * height ? { x: 0, y: 0, w: width, h: height } : null;
}

/** Returns a line-shaped selection across the middle of the image. */
export function createCenteredSelection(imageSize: Size): Rectangle {
  const { width, height } = imageSize;
  const start = { x: 0.15 * width, y: height / 2 - 0.085 * width };
  return createSelection(start, { x: width - start.x, y: height - start.y }, imageSize);
}

export function moveSelection(selection: Rectangle, offset: Point, imageSize: Size): Rectangle {
  return {
    ...selection,
    x: clampValue(Math.round(selection.x + offset.x), 0, imageSize.width - selection.w),
    y: clampValue(Math.round(selection.y + offset.y), 0, imageSize.height - selection.h),
  };
}

/** A drag that starts inside `selection` moves it, if it has room. Any other draws a new one. */
export function dragSelection(
  selection: Rectangle | null,
  start: Point,
  end: Point,
  imageSize: Size,
): Rectangle {
  const isMovable = selection && (selection.w < imageSize.width || selection.h < imageSize.height);
  return isMovable && containsPoint(selection, start)
    ? moveSelection(selection, { x: end.x - start.x, y: end.y - start.y }, imageSize)
    : createSelection(start, end, imageSize);
}

/** Moves one corner to `target` while the opposite corner stays fixed. */
export function resizeSelection(
  selection: Rectangle,
  cornerIndex: CornerIndex,
  target: Point,
  imageSize: Size,
): Rectangle {
  const corners = getCorners(selection);
  const corner = corners[cornerIndex];
  const anchor = corners[((cornerIndex + 2) % 4) as CornerIndex];
  const uncrossedTarget = {
    x: corner.x < anchor.x ? Math.min(target.x, anchor.x - 1) : Math.max(target.x, anchor.x + 1),
    y: corner.y < anchor.y ? Math.min(target.y, anchor.y - 1) : Math.max(target.y, anchor.y + 1),
  };
  return createSelection(anchor, uncrossedTarget, imageSize);
}

export function getSelectionWarning({ w, h }: Rectangle): SelectionWarning | null {
  if (h < MIN_RELIABLE_HEIGHT_PX) return 'tooSmall';
  return w < MIN_RELIABLE_ASPECT_RATIO * h ? 'tooNarrow' : null;
}
