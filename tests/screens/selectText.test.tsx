import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import type { Services } from '../../src/services/services';
import {
  dragOnCanvas,
  drawSelection,
  layOutCanvas,
  performAccessibilityAction,
  performGesture,
  renderAdjustImage,
  renderSelectText,
  settleFrames,
} from '../support/renderEditor';
import { drawBlankPhoto } from '../support/testImages';

const LINE = { x: 100, y: 100, w: 200, h: 50 };

function getSelection({ editor }: Services) {
  return editor.store.getState().selection;
}

async function renderWithSelection() {
  const app = await renderSelectText();
  await drawSelection(LINE);
  return app;
}

test('Identify is disabled until something is selected', async () => {
  await renderSelectText();

  expect(screen.getByRole('button', { name: 'Identify' })).toBeDisabled();
});

test('a selection shows its height, and no warning', async () => {
  await renderWithSelection();

  expect(screen.getByText('50 px tall')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  ['15 px tall', { ...LINE, h: 15 }, 'Text too small for reliable matching'],
  ['narrower than twice its height', { ...LINE, w: 60 }, /^Too narrow/],
])('a selection %s shows a warning, and Identify is still enabled', async (_, region, warning) => {
  await renderSelectText();

  await drawSelection(region);

  expect(screen.getByText(warning)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Identify' })).toBeEnabled();
});

test('a selection beside the rotated photo cannot be identified', async () => {
  const { pressControl } = await renderAdjustImage();
  await performGesture('ruler-pan', [{ translationX: 0 }, { translationX: 400 }]);
  await pressControl('Next');
  await layOutCanvas();

  await performGesture('selection-pan', [
    { x: 70, y: 20 },
    { x: 120, y: 40 },
  ]);

  expect(screen.getByText('Move the selection onto the photo')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Identify' })).toBeDisabled();
});

test('an image of a single line starts fully selected', async () => {
  await renderSelectText(drawBlankPhoto({ width: 600, height: 80 }));

  expect(screen.getByText('80 px tall')).toBeOnTheScreen();
});

test.each([
  ['inside the selection moves it', { x: 200, y: 125 }, { ...LINE, x: 130, y: 140 }],
  ['near a handle resizes it', { x: 310, y: 160 }, { ...LINE, w: 230, h: 90 }],
  ['elsewhere replaces it', { x: 20, y: 220 }, { x: 20, y: 220, w: 30, h: 40 }],
])('a drag that starts %s', async (_, start, expectedSelection) => {
  const { services } = await renderWithSelection();

  await dragOnCanvas('selection-pan', [start, { x: start.x + 30, y: start.y + 40 }]);

  expect(getSelection(services)).toEqual(expectedSelection);
});

test('a second finger undoes what the first one drew', async () => {
  const { services } = await renderWithSelection();

  await performGesture('selection-pan', [
    { x: 30, y: 250 },
    { x: 50, y: 270 },
    { x: 90, y: 280, numberOfPointers: 2 },
  ]);

  expect(getSelection(services)).toEqual(LINE);
});

test('pinch and pan let 20 px text be selected in a 12-megapixel photo', async () => {
  const { services } = await renderSelectText(drawBlankPhoto({ width: 4000, height: 3000 }));
  const center = { focalX: 220, focalY: 170 };
  const twoFingers = { numberOfPointers: 2, translationX: 0, translationY: 0 };

  await performGesture('selection-pinch', [
    { ...center, scale: 1 },
    { ...center, scale: 20 },
  ]);
  await performGesture('selection-pan', [twoFingers, { ...twoFingers, translationX: 200 }]);
  await performGesture('selection-pan', [
    { x: 220, y: 170 },
    { x: 420, y: 210 },
  ]);

  expect(getSelection(services)).toEqual({ x: 1900, y: 1500, w: 100, h: 20 });
});

test('Zoom to selection offers the way back to the whole photo', async () => {
  const { pressControl } = await renderWithSelection();

  await pressControl('Zoom to selection');
  await pressControl('Show whole photo');

  expect(screen.queryByLabelText('Show whole photo')).toBeNull();
});

test('a screen reader places, moves and resizes the selection', async () => {
  const { services } = await renderSelectText();

  await performAccessibilityAction('Photo', 'activate');
  await performAccessibilityAction('Photo', 'moveUp');
  await performAccessibilityAction('Bottom right corner', 'moveLeft');

  expect(getSelection(services)).toEqual({ x: 60, y: 106, w: 270, h: 68 });
});

test('the category chips give way to the keyboard', async () => {
  await renderWithSelection();

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 300 } }));
  await settleFrames();
  expect(screen.queryByText('All fonts')).toBeNull();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(screen.getByText('All fonts')).toBeOnTheScreen();
});

test('the selection and the typed letters survive a look back at Adjust Image', async () => {
  const { user, pressControl } = await renderWithSelection();
  await user.type(screen.getByLabelText('Letters in the selection (optional)'), 'Open');

  await pressControl('Back');
  await pressControl('Next');

  expect(screen.getByText('50 px tall')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Open')).toBeOnTheScreen();
});

test('a changed adjustment clears the selection', async () => {
  const { pressControl } = await renderWithSelection();

  await pressControl('Back');
  await pressControl('90° right');
  await pressControl('Next');

  expect(screen.queryByText(/px tall/)).toBeNull();
});
