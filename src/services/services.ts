import { QueryClient } from '@tanstack/react-query';
import type { Connectivity } from './connectivity';
import { createEditor } from './editor/createEditor';
import { createIdentifications } from './identifications/createIdentifications';
import type { FileStore } from './images/FileStore';
import type { ImagePicker } from './images/ImagePicker';
import type { ImageTransformer } from './images/ImageTransformer';
import { createPreviewTextStore } from './previews/previewTextStore';
import type { FontSearchClient } from './search/FontSearchClient';
import { createSettings } from './settings/createSettings';
import type { KeyValueStorage } from './storage/KeyValueStorage';
import { createToasts } from './toasts/createToasts';

/** Everything that an entry point hands in. */
export interface PlatformServices {
  searchClient: FontSearchClient;
  keyValueStorage: KeyValueStorage;
  fileStore: FileStore;
  imagePicker: ImagePicker;
  imageTransformer: ImageTransformer;
  connectivity: Connectivity;
  generateId: () => string;
  clearImageCache: () => Promise<void>;
}

export type Services = ReturnType<typeof createServices>;

export function createServices(platform: PlatformServices) {
  // Queries read files that never change, and must also run offline.
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });

  async function clearCaches(): Promise<void> {
    queryClient.removeQueries({ type: 'inactive' });
    await platform.clearImageCache();
  }

  const toasts = createToasts();
  const settings = createSettings(platform);
  const identifications = createIdentifications({ ...platform, settings, toasts, clearCaches });
  const editor = createEditor({ ...platform, settings, identifications });
  const previewTextStore = createPreviewTextStore();

  /** Must resolve before any screen mounts. */
  async function loadStoredData(): Promise<void> {
    await settings.loadSettings();
    await identifications.loadIdentifications();
  }

  return {
    ...platform,
    queryClient,
    toasts,
    settings,
    identifications,
    editor,
    previewTextStore,
    loadStoredData,
  };
}
