import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand';
import { categorySchema } from '../search/category';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { parseRecord, serializeRecord } from '../storage/recordFormat';

export const MAX_DEFAULT_PREVIEW_TEXT_LENGTH = 40;

const STORAGE_KEY = 'settings';

const settingValuesSchema = z.object({
  defaultCategory: categorySchema.catch('all'),
  defaultPreviewText: z.string().max(MAX_DEFAULT_PREVIEW_TEXT_LENGTH).catch(''),
  deviceId: z.string(),
});

export type SettingValues = z.infer<typeof settingValuesSchema>;

export type Settings = ReturnType<typeof createSettings>;

interface Dependencies {
  keyValueStorage: KeyValueStorage;
  generateId: () => string;
}

export function createSettings({ keyValueStorage, generateId }: Dependencies) {
  const writeMutex = new Mutex();
  const store = createStore<SettingValues>(() => ({
    defaultCategory: 'all',
    defaultPreviewText: '',
    deviceId: generateId(),
  }));

  /** Rejects, and changes nothing, when the write fails. */
  function updateSettings(changes: Partial<SettingValues>): Promise<void> {
    return writeMutex.runExclusive(async () => {
      const values = { ...store.getState(), ...changes };
      await keyValueStorage.setItem(STORAGE_KEY, serializeRecord(values));
      store.setState(values);
    });
  }

  async function loadSettings(): Promise<void> {
    const text = await keyValueStorage.getItem(STORAGE_KEY);
    const values = text === null ? null : parseRecord(settingValuesSchema, text);
    if (values) store.setState(values);
    // On the first launch, store the generated deviceId before any upload uses it.
    else await updateSettings({});
  }

  return { store, loadSettings, updateSettings };
}
