import { Mutex } from 'async-mutex';
import { z } from 'zod';
import type { Connectivity } from '../connectivity';
import type { FontSearchClient } from '../search/FontSearchClient';
import { isServiceUnreachable } from '../search/FontSearchError';
import { sendWithTimeout } from '../search/sendWithTimeout';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { parseRecord, serializeRecord } from '../storage/recordFormat';
import type { Toasts } from '../toasts/createToasts';

const KEY_PREFIX = 'deletion/';

const remoteDeletionSchema = z.object({
  deviceId: z.string(),
  /** Null stands for every upload of the device. */
  remoteImageKey: z.string().nullable(),
});

export type RemoteDeletion = z.infer<typeof remoteDeletionSchema>;

export type DeletionQueue = ReturnType<typeof createDeletionQueue>;

interface Dependencies {
  keyValueStorage: KeyValueStorage;
  searchClient: FontSearchClient;
  connectivity: Connectivity;
  toasts: Toasts;
}

function getStorageKey({ deviceId, remoteImageKey }: RemoteDeletion): string {
  return `${KEY_PREFIX}${deviceId}/${remoteImageKey ?? '*'}`;
}

/** Keeps each deletion request in storage until the search service has acknowledged it. */
export function createDeletionQueue(dependencies: Dependencies) {
  const { keyValueStorage, searchClient, connectivity, toasts } = dependencies;
  const deletionsByKey = new Map<string, RemoteDeletion>();
  const flushMutex = new Mutex();

  const hasDeletion = (deletion: RemoteDeletion) => deletionsByKey.has(getStorageKey(deletion));

  async function loadDeletions(): Promise<void> {
    const keys = await keyValueStorage.getAllKeys();
    const entries = await keyValueStorage.multiGet(
      keys.filter((key) => key.startsWith(KEY_PREFIX)),
    );
    for (const [key, text] of entries) {
      const deletion = parseRecord(remoteDeletionSchema, text ?? '');
      if (deletion) deletionsByKey.set(key, deletion);
    }
  }

  /** A failed write is reported but does not reject: deleting must work on a full disk. */
  async function enqueueDeletions(deletions: RemoteDeletion[]): Promise<void> {
    if (deletions.length === 0) return;
    for (const deletion of deletions) deletionsByKey.set(getStorageKey(deletion), deletion);
    try {
      await keyValueStorage.multiSet(
        deletions.map((deletion) => [getStorageKey(deletion), serializeRecord(deletion)]),
      );
    } catch {
      toasts.showToast('writeFailed');
    }
  }

  function sendDeletion({ deviceId, remoteImageKey }: RemoteDeletion): Promise<void> {
    return sendWithTimeout((signal) =>
      remoteImageKey === null
        ? searchClient.deleteAllUploads({ deviceId, signal })
        : searchClient.deleteUpload(remoteImageKey, { deviceId, signal }),
    );
  }

  /** Sends the queued requests. Those that fail stay queued for the next call. */
  function flushDeletions(): Promise<void> {
    return flushMutex.runExclusive(async () => {
      for (const [key, deletion] of deletionsByKey) {
        if (!connectivity.getState().isConnected) return;
        try {
          await sendDeletion(deletion);
          await keyValueStorage.multiRemove([key]);
          deletionsByKey.delete(key);
        } catch (error) {
          if (isServiceUnreachable(error)) return;
        }
      }
    });
  }

  return { hasDeletion, loadDeletions, enqueueDeletions, flushDeletions };
}
