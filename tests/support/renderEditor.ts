import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createRectangle, getCorners } from '../../src/services/images/geometry/rectangle';
import type { Point, Rectangle, Size } from '../../src/services/images/geometry/types';
import { fitViewport, mapToView } from '../../src/services/images/geometry/viewport';
import { createTestPlatform } from './createTestPlatform';
import { advanceTime, renderApp } from './renderApp';
import { createPickerResult, drawBlankPhoto, PHOTO_SIZE } from './testImages';

// expo-router's test library installs Reanimated's mock, whose derived values never update.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

/** Shows a photo of PHOTO_SIZE at one point a pixel. */
export const CANVAS_SIZE = { width: 440, height: 340 };

/** Long enough for derived values, animations and the renders that they cause. */
const SETTLE_DURATION_MS = 500;

export const settleFrames = () => advanceTime(SETTLE_DURATION_MS);

export function fitCanvas(content: Rectangle, region = content) {
  return fitViewport(region, content, CANVAS_SIZE);
}

export async function layOutCanvas(size: Size = CANVAS_SIZE): Promise<void> {
  fireEvent(await screen.findByLabelText('Photo'), 'layout', { nativeEvent: { layout: size } });
  await settleFrames();
}

export async function renderAdjustImage(png = drawBlankPhoto(), platform = createTestPlatform()) {
  platform.imagePicker.galleryResult = createPickerResult(platform.fileStore, png);
  const app = await renderApp(platform);

  async function pressControl(label: string): Promise<void> {
    await app.user.press(screen.queryByText(label) ?? screen.getByLabelText(label));
    await settleFrames();
  }

  await pressControl('Choose from gallery');
  await layOutCanvas();
  return { ...app, platform, pressControl };
}

export async function renderSelectText(...options: Parameters<typeof renderAdjustImage>) {
  const app = await renderAdjustImage(...options);
  await app.pressControl('Next');
  await layOutCanvas();
  return app;
}

/** Sends a whole gesture whose first event is the touch-down, and whose others are movements. */
export async function performGesture(testId: string, [first, ...movements]: object[]) {
  act(() =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN, ...first },
      ...[first, ...movements].map((event) => ({ state: State.ACTIVE, ...event })),
    ]),
  );
  await settleFrames();
}

/** `path` is in image pixels, which `viewport` maps to the canvas. */
export function dragOnCanvas(
  testId: string,
  path: Point[],
  viewport = fitCanvas(createRectangle(PHOTO_SIZE)),
) {
  return performGesture(
    testId,
    path.map((point) => mapToView(viewport, point)),
  );
}

export function drawSelection(region: Rectangle, viewport?: ReturnType<typeof fitCanvas>) {
  const [topLeft, , bottomRight] = getCorners(region);
  return dragOnCanvas('selection-pan', [topLeft, bottomRight], viewport);
}

export async function performAccessibilityAction(label: string, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await settleFrames();
}
