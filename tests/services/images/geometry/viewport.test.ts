import {
  fitViewport,
  getVisibleRegion,
  mapToView,
} from '../../../../src/services/images/geometry/viewport';

const CONTENT = { x: 0, y: 0, w: 4000, h: 2000 };
const VIEW_SIZE = { width: 440, height: 440 };

test('zooming out stops at the whole content, centered', () => {
  const viewport = fitViewport({ x: 0, y: 0, w: 9000, h: 9000 }, CONTENT, VIEW_SIZE);

  expect(viewport).toEqual({ scale: 0.1, offsetX: 20, offsetY: 120 });
});

test('zooming in stops at 6 points a pixel', () => {
  expect(fitViewport({ x: 500, y: 500, w: 1, h: 1 }, CONTENT, VIEW_SIZE).scale).toBe(6);
});

test('panning stops at the edge of the content', () => {
  const viewport = fitViewport({ x: -900, y: -900, w: 400, h: 400 }, CONTENT, VIEW_SIZE);

  expect(mapToView(viewport, { x: 0, y: 0 })).toEqual({ x: 20, y: 20 });
});

test('the visible region is the one that was fitted', () => {
  const region = { x: 1000, y: 600, w: 800, h: 800 };

  expect(getVisibleRegion(fitViewport(region, CONTENT, VIEW_SIZE), VIEW_SIZE)).toEqual(region);
});
