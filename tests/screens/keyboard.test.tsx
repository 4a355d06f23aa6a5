import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { renderFontDetail, renderResults } from '../support/renderResults';

const SAMPLE_LABEL = '“Harbor Bakery” in Lobster';

function openKeyboard(window: { width: number; height: number }) {
  act(() => {
    Dimensions.set({ window: { ...window, scale: 2, fontScale: 1 } });
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 308, height: 260 } });
  });
}

beforeEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

test('Results keeps the crop pinned above the keyboard on a regular phone', async () => {
  await renderResults();

  openKeyboard({ width: 390, height: 844 });

  expect(screen.getByLabelText('The text you selected')).toBeOnTheScreen();
});

test('Results makes room for the sample above the keyboard on a small phone', async () => {
  await renderResults();

  openKeyboard({ width: 320, height: 568 });

  expect(screen.queryByLabelText('The text you selected')).not.toBeOnTheScreen();
  expect(screen.queryByText('All fonts')).not.toBeOnTheScreen();
  expect(screen.getByLabelText(SAMPLE_LABEL)).toBeOnTheScreen();
});

test('Font Detail makes room for the sample above the keyboard on a small phone', async () => {
  await renderFontDetail('Lobster');

  openKeyboard({ width: 320, height: 568 });

  expect(screen.queryByRole('heading', { name: 'Lobster' })).not.toBeOnTheScreen();
  expect(screen.getByLabelText(SAMPLE_LABEL)).toBeOnTheScreen();
});
