import * as fc from 'fast-check';
import {
  clipRectangle,
  createRectangle,
  expandRectangle,
  getCorners,
} from '../../../../src/services/images/geometry/rectangle';
import {
  createCenteredSelection,
  dragSelection,
  getSelectionWarning,
  resizeSelection,
} from '../../../../src/services/images/geometry/selection';
import {
  cornerIndices,
  locatePoint,
  photoSizes,
  PROPERTY_OPTIONS,
  unitPoints,
} from '../../../support/geometryArbitraries';

/** Drags that may start and end well outside the image. */
const drags = fc.tuple(photoSizes, unitPoints, unitPoints).map(([size, start, end]) => {
  const area = expandRectangle(createRectangle(size), size.width / 4, size.height / 4);
  return { size, start: locatePoint(start, area), end: locatePoint(end, area) };
});

test('any drag leaves whole pixels selected inside the image', () => {
  const property = fc.property(drags, ({ size, start, end }) => {
    const selection = dragSelection(createCenteredSelection(size), start, end, size);

    expect(clipRectangle(selection, createRectangle(size))).toEqual(selection);
    expect(Object.values(selection).every(Number.isInteger)).toBe(true);
    expect(selection.w * selection.h).toBeGreaterThan(0);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('resizing never moves the opposite corner', () => {
  const property = fc.property(drags, cornerIndices, ({ size, end }, cornerIndex) => {
    const selection = createCenteredSelection(size);
    const oppositeIndex = (cornerIndex + 2) % 4;

    const resized = resizeSelection(selection, cornerIndex, end, size);

    expect(getCorners(resized)[oppositeIndex]).toEqual(getCorners(selection)[oppositeIndex]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a drag inside a selection of the whole image draws a new one', () => {
  const size = { width: 900, height: 100 };

  const selection = dragSelection(createRectangle(size), { x: 10, y: 20 }, { x: 310, y: 80 }, size);

  expect(selection).toEqual({ x: 10, y: 20, w: 300, h: 60 });
});

test.each([
  [200, 19, 'tooSmall'],
  [200, 20, null],
  [99, 50, 'tooNarrow'],
  [100, 50, null],
])('a selection of %d × %d px has the warning %s', (w, h, expectedWarning) => {
  expect(getSelectionWarning({ x: 0, y: 0, w, h })).toBe(expectedWarning);
});
