import type { PlatformServices } from '../services';
import type { Settings } from '../settings/createSettings';
import type { Toasts } from '../toasts/createToasts';
import { createDeleter } from './createDeleter';
import { createDeletionQueue } from './createDeletionQueue';
import { createDraftWriter, type IdentificationInput } from './createDraftWriter';
import { createFileCleanup } from './createFileCleanup';
import { createMatcher } from './createMatcher';
import { createMatchQueue } from './createMatchQueue';
import { createOverlayLoader } from './createOverlayLoader';
import { createRepository } from './createRepository';
import { createSampleDownloader } from './createSampleDownloader';
import { createUploader } from './createUploader';
import type { Identification } from './identification';

export type Identifications = ReturnType<typeof createIdentifications>;

interface Dependencies extends PlatformServices {
  settings: Settings;
  toasts: Toasts;
  clearCaches: () => Promise<void>;
}

/** Wires this directory's modules together and exposes what screens call. */
export function createIdentifications(base: Dependencies) {
  const repository = createRepository(base);
  const deletionQueue = createDeletionQueue(base);
  const fileCleanup = createFileCleanup({ ...base, repository });
  const dependencies = { ...base, repository, deletionQueue, fileCleanup };

  const uploader = createUploader(dependencies);
  const deleter = createDeleter(dependencies);
  const sampleDownloader = createSampleDownloader(dependencies);
  const overlayLoader = createOverlayLoader({ ...dependencies, uploader });
  const draftWriter = createDraftWriter({ ...dependencies, deleter });
  const matchQueue = createMatchQueue({
    ...dependencies,
    matcher: createMatcher({ ...dependencies, uploader }),
    onMatched(id) {
      void draftWriter.completeReplacement(id);
      void sampleDownloader.downloadMissingSamples();
    },
  });

  function applyConnectivity(): void {
    if (!base.connectivity.getState().isConnected) return matchQueue.abortActiveAttempts();
    matchQueue.startPendingAttempts();
    void deletionQueue.flushDeletions();
    void sampleDownloader.downloadMissingSamples();
  }

  /** Reads the stored records and resumes the work that the previous launch left unfinished. */
  async function loadIdentifications(): Promise<void> {
    const { unreadableTexts } = await repository.loadAll();
    await deletionQueue.loadDeletions();
    await deleter.replaceDeletedDeviceId();
    await fileCleanup.deleteOrphanedFiles(unreadableTexts);
    base.connectivity.subscribe(applyConnectivity);
    applyConnectivity();
  }

  async function createIdentification(input: IdentificationInput): Promise<string> {
    const id = await draftWriter.storeDraft(input);
    matchQueue.startPendingAttempts();
    return id;
  }

  function setChosenFont(id: string, chosenFont: Identification['chosenFont']): void {
    void repository.updateRecord(id, (current) => ({ ...current, chosenFont }));
  }

  return {
    store: repository.store,
    loadIdentifications,
    createIdentification,
    setChosenFont,
    matchAgain: matchQueue.matchAgain,
    loadOverlayUri: overlayLoader.loadOverlayUri,
    releaseFiles: fileCleanup.releaseFiles,
    deleteIdentification: deleter.deleteIdentification,
    clearHistory: deleter.clearHistory,
    deleteAllData: deleter.deleteAllData,
  };
}
