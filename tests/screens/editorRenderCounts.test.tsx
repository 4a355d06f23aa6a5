import { screen } from '@testing-library/react-native';
import * as photoCanvas from '../../src/components/editor/canvas/PhotoCanvas';
import * as screenHeader from '../../src/components/ui/ScreenHeader';
import { createDefaultCorners } from '../../src/services/images/geometry/correction';
import type { Point } from '../../src/services/images/geometry/types';
import {
  dragOnCanvas,
  drawSelection,
  performGesture,
  renderAdjustImage,
  renderSelectText,
} from '../support/renderEditor';
import { PHOTO_SIZE } from '../support/testImages';

const MOVE_COUNT = 60;

// Neither is memoized, so a render of a screen, or of anything above the canvas, calls one of them.
const renderSpies = [
  jest.spyOn(screenHeader, 'ScreenHeader'),
  jest.spyOn(photoCanvas, 'PhotoCanvas'),
];

async function countScreenRenders(interact: () => Promise<void>): Promise<number> {
  renderSpies.forEach((spy) => spy.mockClear());
  await interact();
  return renderSpies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
}

function dragDown(testId: string, { x, y }: Point): Promise<void> {
  return dragOnCanvas(
    testId,
    Array.from({ length: MOVE_COUNT + 1 }, (_, step) => ({ x, y: y + step })),
  );
}

test('switching a tool is counted as a render of the screen', async () => {
  const { pressControl } = await renderAdjustImage();

  expect(await countScreenRenders(() => pressControl('Perspective'))).toBeGreaterThan(0);
});

test('dragging a perspective handle re-renders no screen', async () => {
  const { pressControl, services } = await renderAdjustImage();
  const [corner] = createDefaultCorners(PHOTO_SIZE, 0);
  await pressControl('Perspective');

  expect(await countScreenRenders(() => dragDown('corners-pan', corner))).toBe(0);

  await pressControl('Next');
  const { corners } = services.editor.store.getState().session!.adjustment;
  expect(corners[0].y).toBe(corner.y + MOVE_COUNT);
});

test('dragging the ruler re-renders no screen', async () => {
  await renderAdjustImage();
  const events = Array.from({ length: MOVE_COUNT + 1 }, (_, step) => ({ translationX: -step }));

  expect(await countScreenRenders(() => performGesture('ruler-pan', events))).toBe(0);

  expect(screen.getByText('+7.5°')).toBeOnTheScreen();
});

test('dragging a selection handle re-renders no screen', async () => {
  await renderSelectText();
  await drawSelection({ x: 100, y: 100, w: 200, h: 50 });

  expect(await countScreenRenders(() => dragDown('selection-pan', { x: 300, y: 150 }))).toBe(0);

  expect(screen.getByText('110 px tall')).toBeOnTheScreen();
});
