import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { Image } from 'expo-image';
import { v4 as createUuid } from 'uuid';
import { createDeviceConnectivity } from './connectivity';
import { createDeviceFileStore } from './images/createDeviceFileStore';
import { createDeviceImagePicker } from './images/createDeviceImagePicker';
import { createDeviceImageTransformer } from './images/createDeviceImageTransformer';
import type { FontSearchClient } from './search/FontSearchClient';
import type { PlatformServices } from './services';

export function createDeviceServices(
  searchClient: FontSearchClient,
  fileStore = createDeviceFileStore(),
): PlatformServices {
  return {
    searchClient,
    keyValueStorage: AsyncStorage,
    fileStore,
    imagePicker: createDeviceImagePicker(),
    imageTransformer: createDeviceImageTransformer(),
    connectivity: createDeviceConnectivity(),
    // React Native has no global `crypto` for uuid to use.
    generateId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    async clearImageCache() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}
