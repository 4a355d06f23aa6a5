import { createDefaultCorners } from '../../../src/services/images/geometry/correction';
import { planCrop } from '../../../src/services/images/geometry/cropPlan';
import { createRectangle, getCorners } from '../../../src/services/images/geometry/rectangle';
import type { Rectangle } from '../../../src/services/images/geometry/types';
import { importPhoto } from '../../../src/services/images/importPhoto';
import { prepareCrop } from '../../../src/services/images/prepareCrop';
import { decodeImage, renderImage } from '../../../src/services/images/skiaImages';
import { createTestPlatform } from '../../support/createTestPlatform';
import {
  CARD_COLORS,
  drawCardPhoto,
  fillRectangle,
  PHOTO_SIZE,
  readCornerColors,
} from '../../support/testImages';

const CARD_BOX = { x: 51, y: 41, w: 100, h: 200 };

async function cropPhoto(png: Uint8Array, selection: Rectangle, rotationDeg = 0) {
  const platform = createTestPlatform();
  const { fileStore } = platform;
  const photo = await importPhoto(platform, fileStore.createTemporaryFile(png), 'png');
  const corners = createDefaultCorners(photo.size, rotationDeg);
  const plan = planCrop(photo.size, { rotationDeg, corners }, selection)!;
  const crop = await prepareCrop(platform, photo, plan);
  return {
    uploadedPng: await fileStore.readBytes(crop.uploadFileName),
    displayedPng: await fileStore.readBytes(crop.displayFileName),
  };
}

function drawStrokeOnTransparency(color: string): Uint8Array {
  return renderImage(PHOTO_SIZE, (canvas) =>
    fillRectangle(canvas, color, 50, 150, 300, 2),
  ).encodeToBytes();
}

test('an unadjusted crop is uploaded with no blended pixel', async () => {
  const { uploadedPng } = await cropPhoto(drawCardPhoto(getCorners(CARD_BOX)), CARD_BOX);

  const pixels = new Uint32Array(decodeImage(uploadedPng).readPixels()!.buffer);
  expect(pixels).toHaveLength(CARD_BOX.w * CARD_BOX.h);
  expect(new Set(pixels).size).toBe(CARD_COLORS.length);
});

test('a quarter turn is applied before the upload', async () => {
  const [topLeft, topRight, bottomRight, bottomLeft] = getCorners(CARD_BOX);
  const sidewaysPhoto = drawCardPhoto([bottomLeft, topLeft, topRight, bottomRight]);

  const { uploadedPng } = await cropPhoto(sidewaysPhoto, { x: 59, y: 51, w: 200, h: 100 }, 90);

  expect(readCornerColors(uploadedPng)).toEqual(CARD_COLORS);
});

test.each([
  ['black', '#ffffffff'],
  ['white', '#000000ff'],
])('%s text on transparency is displayed on %s', async (textColor, expectedBackdrop) => {
  const png = drawStrokeOnTransparency(textColor);

  const { displayedPng } = await cropPhoto(png, createRectangle(PHOTO_SIZE));

  expect(readCornerColors(displayedPng)[0]).toBe(expectedBackdrop);
});

test('the upload keeps its transparency', async () => {
  const png = drawStrokeOnTransparency('white');

  const { uploadedPng } = await cropPhoto(png, createRectangle(PHOTO_SIZE));

  expect(readCornerColors(uploadedPng)[0]).toBe('#00000000');
});
