import type { Settings } from '../settings/createSettings';
import type { DeletionQueue, RemoteDeletion } from './createDeletionQueue';
import type { FileCleanup } from './createFileCleanup';
import type { Repository } from './createRepository';
import { listFileNames, type Identification } from './identification';

/** `queued`: the local data is gone, but the service has not acknowledged its deletion yet. */
export type DataDeletionOutcome = 'deleted' | 'queued';

export type Deleter = ReturnType<typeof createDeleter>;

interface Dependencies {
  generateId: () => string;
  clearCaches: () => Promise<void>;
  settings: Settings;
  repository: Repository;
  deletionQueue: DeletionQueue;
  fileCleanup: FileCleanup;
}

/**
 * Deletes in an order that is safe to interrupt: queue the remote deletion, remove the record,
 * delete the files. A record that outlives its upload uploads again, and the next launch deletes
 * files that outlive their record. Each function rejects when the records cannot be removed.
 */
export function createDeleter(dependencies: Dependencies) {
  const { generateId, clearCaches, settings, repository, deletionQueue, fileCleanup } =
    dependencies;

  function createRemoteDeletion(remoteImageKey: string | null): RemoteDeletion {
    return { deviceId: settings.store.getState().deviceId, remoteImageKey };
  }

  function enqueueUploadDeletions(identifications: Identification[]): Promise<void> {
    const remoteImageKeys = identifications.flatMap(
      ({ progress }) => progress.remoteImageKey ?? [],
    );
    return deletionQueue.enqueueDeletions(remoteImageKeys.map(createRemoteDeletion));
  }

  async function deleteIdentification(id: string): Promise<void> {
    const removed = await repository.removeRecords([id], enqueueUploadDeletions);
    await fileCleanup.releaseFiles(removed.flatMap(listFileNames));
    void deletionQueue.flushDeletions();
  }

  async function deleteLocalHistory(): Promise<void> {
    await repository.removeRecords(await repository.listStoredIds(), enqueueUploadDeletions);
    await fileCleanup.deleteOrphanedFiles();
    await clearCaches();
  }

  async function clearHistory(): Promise<void> {
    await deleteLocalHistory();
    void deletionQueue.flushDeletions();
  }

  async function deleteAllData(): Promise<DataDeletionOutcome> {
    const deviceDeletion = createRemoteDeletion(null);
    await deletionQueue.enqueueDeletions([deviceDeletion]);
    await deleteLocalHistory();
    await settings.updateSettings({ deviceId: generateId() });
    await deletionQueue.flushDeletions();
    return deletionQueue.hasDeletion(deviceDeletion) ? 'queued' : 'deleted';
  }

  /** After an interrupted `deleteAllData`, keeps its queued request away from later uploads. */
  async function replaceDeletedDeviceId(): Promise<void> {
    if (deletionQueue.hasDeletion(createRemoteDeletion(null))) {
      await settings.updateSettings({ deviceId: generateId() });
    }
  }

  return { deleteIdentification, clearHistory, deleteAllData, replaceDeletedDeviceId };
}
