import { Mutex } from 'async-mutex';
import { createStore } from 'zustand';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { parseRecord, serializeRecord } from '../storage/recordFormat';
import type { Toasts } from '../toasts/createToasts';
import { identificationSchema, type Identification } from './identification';

const KEY_PREFIX = 'identification/';

export type Repository = ReturnType<typeof createRepository>;

interface Dependencies {
  keyValueStorage: KeyValueStorage;
  toasts: Toasts;
}

/** Holds the identifications in memory, newest first, and stores each under its own key. */
export function createRepository({ keyValueStorage, toasts }: Dependencies) {
  const store = createStore<{ identifications: Identification[] }>(() => ({ identifications: [] }));
  // Keeps writes in call order, so that a slow update cannot restore a removed record.
  const writeMutex = new Mutex();

  const listAll = () => store.getState().identifications;
  const findById = (id: string) => listAll().find((identification) => identification.id === id);

  function setAll(identifications: Identification[]): void {
    identifications.sort(
      (a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt),
    );
    store.setState({ identifications });
  }

  function writeRecord(identification: Identification): Promise<void> {
    return writeMutex.runExclusive(() =>
      keyValueStorage.setItem(KEY_PREFIX + identification.id, serializeRecord(identification)),
    );
  }

  /** Includes the ids of unreadable records. */
  async function listStoredIds(): Promise<string[]> {
    const keys = await keyValueStorage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length));
  }

  /** An unreadable record is skipped but stays in storage: a later app version may read it. */
  async function loadAll(): Promise<{ unreadableTexts: string[] }> {
    const ids = await listStoredIds();
    const entries = await keyValueStorage.multiGet(ids.map((id) => KEY_PREFIX + id));
    const identifications: Identification[] = [];
    const unreadableTexts: string[] = [];
    for (const [, text] of entries) {
      if (text === null) continue;
      const identification = parseRecord(identificationSchema, text);
      if (identification) identifications.push(identification);
      else unreadableTexts.push(text);
    }
    setAll(identifications);
    return { unreadableTexts };
  }

  /** Rejects, and adds nothing, when the write fails. */
  async function insertRecord(identification: Identification): Promise<void> {
    await writeRecord(identification);
    setAll([identification, ...listAll()]);
  }

  /**
   * Applies `update` in memory at once, and resolves to whether it was also stored. A failed write
   * is reported to the user. An id that has been removed is ignored.
   */
  async function updateRecord(
    id: string,
    update: (identification: Identification) => Identification,
  ): Promise<boolean> {
    const current = findById(id);
    if (!current) return false;
    const updated = update(current);
    setAll(
      listAll().map((identification) => (identification === current ? updated : identification)),
    );
    try {
      await writeRecord(updated);
      return true;
    } catch {
      toasts.showToast('writeFailed');
      return false;
    }
  }

  /**
   * Removes the records from memory at once, and from storage after `beforeCommit` has resolved.
   * Restores them and rejects when either step fails.
   */
  async function removeRecords(
    ids: string[],
    beforeCommit: (removed: Identification[]) => Promise<void>,
  ): Promise<Identification[]> {
    const idSet = new Set(ids);
    const removed = listAll().filter(({ id }) => idSet.has(id));
    setAll(listAll().filter(({ id }) => !idSet.has(id)));
    await writeMutex.runExclusive(async () => {
      try {
        await beforeCommit(removed);
        await keyValueStorage.multiRemove(ids.map((id) => KEY_PREFIX + id));
      } catch (error) {
        setAll([...removed, ...listAll()]);
        throw error;
      }
    });
    return removed;
  }

  /** Resolves when no write is pending. */
  async function waitForWrites(): Promise<void> {
    while (writeMutex.isLocked()) await writeMutex.waitForUnlock();
  }

  return {
    store,
    listAll,
    findById,
    listStoredIds,
    loadAll,
    insertRecord,
    updateRecord,
    removeRecords,
    waitForWrites,
  };
}
