import { registerApp } from '../src/registerApp';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createBrowserFileStore } from './createBrowserFileStore';
import { createBrowserImagePicker } from './createBrowserImagePicker';
import { createDevSearchClient } from './createDevSearchClient';

/** Synchronous, because React Native starts the root component as soon as the bundle has run. */
export function startOnPhone(): void {
  registerApp(createDeviceServices(createDevSearchClient().searchClient));
}

export async function startInBrowser(): Promise<void> {
  const { searchClient, fontsLoaded } = createDevSearchClient();
  const [fileStore] = await Promise.all([createBrowserFileStore(), fontsLoaded]);
  registerApp({
    ...createDeviceServices(searchClient, fileStore),
    imagePicker: createBrowserImagePicker(),
  });
}
