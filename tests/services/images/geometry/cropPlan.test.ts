import * as fc from 'fast-check';
import { createDefaultCorners } from '../../../../src/services/images/geometry/correction';
import { MAX_CROP_SIDE_PX, planCrop } from '../../../../src/services/images/geometry/cropPlan';
import type { Rectangle } from '../../../../src/services/images/geometry/types';
import { edits, PROPERTY_OPTIONS } from '../../../support/geometryArbitraries';

const PHOTO_SIZE = { width: 4001, height: 3000 };

const plans = edits
  .map(({ photoSize, adjustment, selection }) => ({
    photoSize,
    plan: planCrop(photoSize, adjustment, selection)!,
  }))
  .filter(({ plan }) => plan !== null);

function planRotatedCrop(rotationDeg: number, selection: Rectangle) {
  const corners = createDefaultCorners(PHOTO_SIZE, rotationDeg);
  return planCrop(PHOTO_SIZE, { rotationDeg, corners }, selection);
}

test.each([
  [0, { x: 100, y: 200, w: 300, h: 20 }],
  [90, { x: 200, y: 2600, w: 20, h: 300 }],
  [180, { x: 3601, y: 2780, w: 300, h: 20 }],
  [270, { x: 3781, y: 100, w: 20, h: 300 }],
])('at %d° the selection is cut out exactly, with no warp', (rotationDeg, expectedBox) => {
  expect(planRotatedCrop(rotationDeg, { x: 100, y: 200, w: 300, h: 20 })).toEqual({
    cropBox: expectedBox,
    scaledSize: { width: expectedBox.w, height: expectedBox.h },
    rotationDeg,
    warpCorners: null,
    outputSize: { width: 300, height: 20 },
  });
});

test('a long selection is downscaled to 1600 px, with no warp', () => {
  expect(planRotatedCrop(0, { x: 0, y: 0, w: 3200, h: 300 })).toMatchObject({
    scaledSize: { width: 1600, height: 150 },
    warpCorners: null,
  });
});

test('a fine rotation sends corners that are tilted the other way', () => {
  const [start, end] = planRotatedCrop(15, { x: 2000, y: 2000, w: 300, h: 50 })!.warpCorners!;

  expect((Math.atan2(end.y - start.y, end.x - start.x) * 180) / Math.PI).toBeCloseTo(-15);
});

test('a selection in the empty margin of a rotated photo has no plan', () => {
  expect(planRotatedCrop(45, { x: 0, y: 0, w: 300, h: 50 })).toBeNull();
});

test('the crop box is whole pixels inside the photo', () => {
  const property = fc.property(plans, ({ photoSize, plan }) => {
    const { x, y, w, h } = plan.cropBox;

    expect([x, y, w, h].every((value) => Number.isInteger(value) && value >= 0)).toBe(true);
    expect(x + w).toBeLessThanOrEqual(photoSize.width);
    expect(y + h).toBeLessThanOrEqual(photoSize.height);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the sides of the upload and of the warp are between 1 and 1600 px', () => {
  const property = fc.property(plans, ({ plan }) => {
    const sides = [plan.scaledSize, plan.outputSize].flatMap(({ width, height }) => [
      width,
      height,
    ]);

    expect(Math.min(...sides)).toBeGreaterThanOrEqual(1);
    expect(Math.max(...sides)).toBeLessThanOrEqual(MAX_CROP_SIDE_PX);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the corners lie no farther outside the upload than the server accepts', () => {
  const property = fc.property(plans, ({ plan: { scaledSize, rotationDeg, warpCorners } }) => {
    const sides = [scaledSize.width, scaledSize.height];
    const [width, height] = rotationDeg % 180 === 0 ? sides : sides.reverse();

    for (const { x, y } of warpCorners ?? []) {
      expect(Math.max(-x, -y, x - width!, y - height!)).toBeLessThanOrEqual(MAX_CROP_SIDE_PX);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
