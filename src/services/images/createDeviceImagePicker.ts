import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { ImagePicker, PickerResult } from './ImagePicker';

/** At quality 1 the picker copies the original file instead of compressing it again. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

export function createDeviceImagePicker(): ImagePicker {
  return {
    async takePhoto() {
      const permission = await requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'permissionDenied' };
      return convertResult(await launchCameraAsync(PICKER_OPTIONS));
    },

    // The system's photo picker runs outside the app, so it needs no permission.
    async pickFromGallery() {
      return convertResult(await launchImageLibraryAsync(PICKER_OPTIONS));
    },

    async getPendingResult() {
      const result = await getPendingResultAsync();
      if (result && 'code' in result) {
        throw new Error(`Pending picker result failed with code ${result.code}: ${result.message}`);
      }
      return convertResult(result);
    },
  };
}

function convertResult(result: ImagePickerResult | null): PickerResult {
  const asset = result?.assets?.[0];
  if (!asset) return { status: 'canceled' };
  const { uri, mimeType = null, width, height } = asset;
  return { status: 'picked', image: { uri, mimeType, size: { width, height } } };
}
