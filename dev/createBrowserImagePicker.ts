import { createDeviceImagePicker } from '../src/services/images/createDeviceImagePicker';
import type { ImagePicker } from '../src/services/images/ImagePicker';

/** On the web expo-image-picker always reports the camera as granted, so this asks the browser. */
export function createBrowserImagePicker(): ImagePicker {
  const filePicker = createDeviceImagePicker();
  return {
    ...filePicker,
    async takePhoto() {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      return state === 'denied' ? { status: 'permissionDenied' } : filePicker.takePhoto();
    },
  };
}
