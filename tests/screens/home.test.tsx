import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createTestPlatform } from '../support/createTestPlatform';
import { seedIdentification } from '../support/identificationFixtures';
import { renderApp } from '../support/renderApp';
import { renderAdjustImage } from '../support/renderEditor';
import { createPickerResult, drawBlankPhoto } from '../support/testImages';

async function denyCamera() {
  const platform = createTestPlatform();
  platform.imagePicker.cameraResult = { status: 'permissionDenied' };
  platform.imagePicker.galleryResult = createPickerResult(platform.fileStore);
  const app = await renderApp(platform);
  await app.user.press(screen.getByText('Take photo'));
  return app;
}

test('a denied camera shows the permission message, and the gallery still works', async () => {
  const { user } = await denyCamera();
  expect(await screen.findByText('Camera access needed – enable in Settings')).toBeOnTheScreen();

  await user.press(screen.getByText('Choose from gallery'));

  expect(await screen.findByText('Adjust image')).toBeOnTheScreen();
});

test('Open Settings opens the system settings', async () => {
  const { user } = await denyCamera();

  await user.press(await screen.findByText('Open Settings'));

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('canceling the picker returns to Home without a message', async () => {
  const { user } = await renderApp(createTestPlatform());

  await user.press(screen.getByText('Take photo'));

  expect(await screen.findByRole('button', { name: 'Take photo', busy: false })).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('an unreadable image is reported and leaves no file', async () => {
  const platform = createTestPlatform();
  platform.imagePicker.galleryResult = createPickerResult(platform.fileStore, Buffer.from('text'));
  const { user } = await renderApp(platform);

  await user.press(screen.getByText('Choose from gallery'));

  expect(await screen.findByText(/^Couldn’t open that image/)).toBeOnTheScreen();
  expect(platform.fileStore.files.size + platform.fileStore.temporaryFiles.size).toBe(0);
});

test('an image over the pixel limit is refused with its size and the limit', async () => {
  const platform = createTestPlatform();
  const size = { width: 16320, height: 12240 };
  platform.imagePicker.cameraResult = createPickerResult(platform.fileStore, drawBlankPhoto(), {
    size,
  });
  const { user } = await renderApp(platform);

  await user.press(screen.getByText('Take photo'));

  expect(await screen.findByText(/has 200 megapixels and the limit is 110/)).toBeOnTheScreen();
});

test('the picker’s copy of the photo, which has its EXIF data, is deleted', async () => {
  const { platform } = await renderAdjustImage();

  expect(platform.fileStore.temporaryFiles.size).toBe(0);
});

test('a photo taken while Android destroyed the app opens at the next launch', async () => {
  const platform = createTestPlatform();
  platform.imagePicker.pendingResult = createPickerResult(platform.fileStore);

  await renderApp(platform);

  expect(await screen.findByText('Adjust image')).toBeOnTheScreen();
});

test('a sample goes through the editor with its headline already selected', async () => {
  const { user } = await renderApp(createTestPlatform());

  await user.press(screen.getByLabelText('Script sample'));
  await user.press(await screen.findByText('Next'));
  await user.press(await screen.findByText('Identify'));

  expect(await screen.findByText('Exact match')).toBeOnTheScreen();
});

test('the three latest identifications take the place of the samples', async () => {
  const platform = createTestPlatform();
  for (let count = 0; count < 4; count += 1) await seedIdentification(platform);

  await renderApp(platform);

  expect(screen.getAllByRole('button', { name: 'Lobster' })).toHaveLength(3);
  expect(screen.queryByText('Try a sample')).toBeNull();
});

test('a recent identification opens its results', async () => {
  const platform = createTestPlatform();
  await seedIdentification(platform);
  const { user } = await renderApp(platform);

  await user.press(screen.getByText('Lobster'));

  expect(await screen.findByText('Exact match')).toBeOnTheScreen();
});

test.each(['/adjust', '/select'])('a link to %s without a photo leads to Home', async (url) => {
  await renderApp(createTestPlatform(), url);

  expect(await screen.findByText('Take photo')).toBeOnTheScreen();
});
