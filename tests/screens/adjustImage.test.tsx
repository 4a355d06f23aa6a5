import { screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { POINTS_PER_DEGREE } from '../../src/components/editor/adjust/RulerTicks';
import {
  computeCorrection,
  createDefaultCorners,
  createPhotoRotation,
  getRotatedOutline,
} from '../../src/services/images/geometry/correction';
import { transformQuad } from '../../src/services/images/geometry/matrix';
import { createRectangle, getBoundingBox } from '../../src/services/images/geometry/rectangle';
import type { Quad } from '../../src/services/images/geometry/types';
import { listIdentifications } from '../support/identificationFixtures';
import {
  dragOnCanvas,
  drawSelection,
  fitCanvas,
  layOutCanvas,
  performAccessibilityAction,
  performGesture,
  renderAdjustImage,
} from '../support/renderEditor';
import { CARD_COLORS, drawCardPhoto, PHOTO_SIZE, readCornerColors } from '../support/testImages';

jest.mock('expo-haptics');

const DEFAULT_CORNERS = createDefaultCorners(PHOTO_SIZE, 0);

function dragRuler(...anglesDeg: number[]) {
  const events = [0, ...anglesDeg].map((angleDeg) => ({
    translationX: -angleDeg * POINTS_PER_DEGREE,
  }));
  return performGesture('ruler-pan', events);
}

async function confirmAdjustment(app: Awaited<ReturnType<typeof renderAdjustImage>>) {
  await app.pressControl('Next');
  return app.services.editor.store.getState().session!.adjustment;
}

async function renderWithMovedCorner() {
  const app = await renderAdjustImage();
  await app.pressControl('Perspective');
  await dragOnCanvas('corners-pan', [DEFAULT_CORNERS[0], { x: -50, y: 20 }]);
  return app;
}

test('after a 15° rotation and a perspective fix, the selection and the crop are of the corrected image', async () => {
  const corners: Quad = [
    { x: 90, y: 90 },
    { x: 310, y: 110 },
    { x: 310, y: 190 },
    { x: 90, y: 210 },
  ];
  const png = drawCardPhoto(transformQuad(createPhotoRotation(PHOTO_SIZE, -15), corners));
  const app = await renderAdjustImage(png);

  await dragRuler(15);
  await app.pressControl('Perspective');
  const viewport = fitCanvas(getBoundingBox(getRotatedOutline(PHOTO_SIZE, 15)));
  for (const [index, corner] of corners.entries()) {
    await dragOnCanvas('corners-pan', [DEFAULT_CORNERS[index]!, corner], viewport);
  }
  const { correctedSize, subjectRegion } = computeCorrection(
    PHOTO_SIZE,
    await confirmAdjustment(app),
  );
  await layOutCanvas();
  await drawSelection(subjectRegion, fitCanvas(createRectangle(correctedSize), subjectRegion));
  expect(screen.getByText('100 px tall')).toBeOnTheScreen();
  await app.pressControl('Identify');

  const { crop } = listIdentifications(app.services)[0]!;
  const displayedPng = await app.platform.fileStore.readBytes(crop.displayFileName);
  expect(readCornerColors(displayedPng)).toEqual(CARD_COLORS);
  expect(crop.warp).toMatchObject({ outputHeightPx: 100 });
});

test.each([
  [4.25, '+4.3°'],
  [60, '+45.0°'],
  [-60, '−45.0°'],
])('dragging the ruler by %d° reads %s', async (angleDeg, expectedText) => {
  await renderAdjustImage();

  await dragRuler(angleDeg);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the ruler snaps to 0° with one haptic tick', async () => {
  await renderAdjustImage();

  await dragRuler(3, 0.4, 0.2);

  expect(screen.getByText('0°')).toBeOnTheScreen();
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['90° right', 92],
  ['90° left', 272],
])('%s adds to the fine rotation', async (label, expectedRotationDeg) => {
  const app = await renderAdjustImage();
  await dragRuler(2);

  await app.pressControl(label);

  expect((await confirmAdjustment(app)).rotationDeg).toBe(expectedRotationDeg);
});

test('a corner stops at the edge of the photo', async () => {
  const app = await renderWithMovedCorner();

  expect((await confirmAdjustment(app)).corners[0]).toEqual({ x: 0, y: 20 });
});

test('switching Perspective off discards the correction', async () => {
  const app = await renderWithMovedCorner();

  await app.pressControl('Perspective');

  expect((await confirmAdjustment(app)).corners).toEqual(DEFAULT_CORNERS);
});

test('Preview shows the corrected image without the handles', async () => {
  const app = await renderWithMovedCorner();

  await app.pressControl('Preview');

  expect(screen.getByText('This is the corrected image.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Top left corner')).toBeNull();
});

test('Reset undoes every adjustment', async () => {
  const app = await renderWithMovedCorner();
  await dragRuler(10);
  await app.pressControl('90° right');

  await app.pressControl('Reset');

  expect(await confirmAdjustment(app)).toEqual({ rotationDeg: 0, corners: DEFAULT_CORNERS });
});

test('a screen reader steps the ruler by a degree', async () => {
  await renderAdjustImage();

  await performAccessibilityAction('Fine rotation', 'decrement');

  expect(screen.getByLabelText('Fine rotation')).toHaveAccessibilityValue({ text: '−1.0°' });
});

test('a screen reader moves a corner', async () => {
  const app = await renderWithMovedCorner();

  await performAccessibilityAction('Top left corner', 'moveRight');

  expect((await confirmAdjustment(app)).corners[0]).toEqual({ x: 10, y: 20 });
});

test('an abandoned edit leaves no files', async () => {
  const { pressControl, platform } = await renderAdjustImage();

  await pressControl('Back');

  expect(await platform.fileStore.listFileNames()).toEqual([]);
});
