import type { FileStore } from '../images/FileStore';
import type { DeviceRequestOptions, FontSearchClient } from '../search/FontSearchClient';
import { hasErrorCode } from '../search/FontSearchError';
import { sendWithTimeout } from '../search/sendWithTimeout';
import type { Settings } from '../settings/createSettings';
import type { DeletionQueue } from './createDeletionQueue';
import type { Repository } from './createRepository';
import { applyEvent, type Identification } from './identification';

export type Uploader = ReturnType<typeof createUploader>;

interface Dependencies {
  searchClient: FontSearchClient;
  fileStore: FileStore;
  settings: Settings;
  repository: Repository;
  deletionQueue: DeletionQueue;
}

export function createUploader(dependencies: Dependencies) {
  const { searchClient, fileStore, settings, repository, deletionQueue } = dependencies;
  const activeUploadsById = new Map<string, Promise<string>>();

  // An upload is never canceled: the service could store a crop whose key the app never learns.
  async function uploadCrop({ id, crop }: Identification): Promise<string> {
    const { deviceId } = settings.store.getState();
    const image = await fileStore.getUploadPart(crop.uploadFileName);
    const remoteImageKey = await sendWithTimeout((signal) =>
      searchClient.uploadCrop({ image, warp: crop.warp }, { deviceId, signal }),
    );
    if (!repository.findById(id)) {
      await deletionQueue.enqueueDeletions([{ deviceId, remoteImageKey }]);
      void deletionQueue.flushDeletions();
      throw new Error(`Identification ${id} was deleted during its upload.`);
    }
    await repository.updateRecord(id, (current) =>
      applyEvent(current, { type: 'uploaded', remoteImageKey }),
    );
    return remoteImageKey;
  }

  /** Returns the stored key, or uploads the crop when there is none or it is `expiredKey`. */
  async function getRemoteImageKey(id: string, expiredKey?: string): Promise<string> {
    const identification = repository.findById(id);
    if (!identification) throw new Error(`Identification ${id} does not exist.`);
    const { remoteImageKey } = identification.progress;
    if (remoteImageKey !== null && remoteImageKey !== expiredKey) return remoteImageKey;

    const upload =
      activeUploadsById.get(id) ??
      uploadCrop(identification).finally(() => activeUploadsById.delete(id));
    activeUploadsById.set(id, upload);
    return upload;
  }

  /** Sends a request about the uploaded crop. An expired upload is repeated, once. */
  async function sendWithUpload<T>(
    id: string,
    sendRequest: (remoteImageKey: string, options: DeviceRequestOptions) => Promise<T>,
    cancelSignal?: AbortSignal,
  ): Promise<T> {
    const { deviceId } = settings.store.getState();
    const sendWithKey = (remoteImageKey: string) =>
      sendWithTimeout((signal) => sendRequest(remoteImageKey, { deviceId, signal }), cancelSignal);

    const remoteImageKey = await getRemoteImageKey(id);
    try {
      return await sendWithKey(remoteImageKey);
    } catch (error) {
      if (!hasErrorCode(error, 'upload_not_found')) throw error;
      return sendWithKey(await getRemoteImageKey(id, remoteImageKey));
    }
  }

  return { sendWithUpload };
}
