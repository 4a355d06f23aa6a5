import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';
import type { TextRenderer } from '../../dev/fakeSearch/createTextRenderer';
import { FakeFontSearchClient, type Scenario } from '../../dev/fakeSearch/FakeFontSearchClient';
import type { PlatformServices } from '../../src/services/services';
import { CanvasKitImageTransformer } from './CanvasKitImageTransformer';
import { FakeImagePicker } from './FakeImagePicker';
import { MemoryFileStore } from './MemoryFileStore';
import { MemoryKeyValueStorage } from './MemoryKeyValueStorage';

/** Returns a description in place of each image, so that a test can read what was rendered. */
const describingRenderer: TextRenderer = {
  renderPreview: (font, text) => Buffer.from(`${text} in ${font.name}`),
  renderOverlay: (font, text) => Buffer.from(`${text} fitted in ${font.name}`),
};

export type TestPlatform = ReturnType<typeof createTestPlatform>;

/** A freshly installed phone. Launching the app on it a second time simulates a restart. */
export function createTestPlatform(scenario: Scenario = 'success') {
  const fileStore = new MemoryFileStore();
  return {
    searchClient: new FakeFontSearchClient(describingRenderer, scenario),
    keyValueStorage: new MemoryKeyValueStorage(),
    fileStore,
    imagePicker: new FakeImagePicker(),
    imageTransformer: new CanvasKitImageTransformer(fileStore),
    connectivity: createStore<{ isConnected: boolean }>(() => ({ isConnected: true })),
    generateId: (): string => randomUUID(),
    clearImageCache: jest.fn(async () => {}),
  } satisfies PlatformServices;
}
