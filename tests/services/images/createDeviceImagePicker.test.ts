import * as expoImagePicker from 'expo-image-picker';
import { createDeviceImagePicker } from '../../../src/services/images/createDeviceImagePicker';

jest.mock('expo-image-picker');

const systemPicker = jest.mocked(expoImagePicker);
const ASSET = { uri: 'file:///cache/a.heic', mimeType: 'image/heic', width: 40, height: 30 };

beforeEach(() => jest.clearAllMocks());

test('the camera does not open without permission', async () => {
  const denial = { granted: false } as expoImagePicker.PermissionResponse;
  systemPicker.requestCameraPermissionsAsync.mockResolvedValue(denial);

  expect(await createDeviceImagePicker().takePhoto()).toEqual({ status: 'permissionDenied' });
  expect(systemPicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('closing the gallery is a cancellation', async () => {
  systemPicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createDeviceImagePicker().pickFromGallery()).toEqual({ status: 'canceled' });
});

test('a pending photo is returned with its type and size', async () => {
  systemPicker.getPendingResultAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await createDeviceImagePicker().getPendingResult()).toEqual({
    status: 'picked',
    image: { uri: ASSET.uri, mimeType: 'image/heic', size: { width: 40, height: 30 } },
  });
});

test('no pending result is a cancellation', async () => {
  systemPicker.getPendingResultAsync.mockResolvedValue(null);

  expect(await createDeviceImagePicker().getPendingResult()).toEqual({ status: 'canceled' });
});

test('a pending error rejects with its code', async () => {
  systemPicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: 'No file' });

  await expect(createDeviceImagePicker().getPendingResult()).rejects.toThrow('ERR_READ');
});
