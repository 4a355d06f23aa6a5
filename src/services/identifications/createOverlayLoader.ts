import type { FileStore } from '../images/FileStore';
import type { FontSearchClient } from '../search/FontSearchClient';
import type { FileCleanup } from './createFileCleanup';
import type { Uploader } from './createUploader';
import type { MatchedIdentification } from './identification';
import { getOverlayFileName } from './matchFiles';

interface Dependencies {
  searchClient: FontSearchClient;
  fileStore: FileStore;
  uploader: Uploader;
  fileCleanup: FileCleanup;
}

export function createOverlayLoader(dependencies: Dependencies) {
  const { searchClient, fileStore, uploader, fileCleanup } = dependencies;

  /** Returns the URI of a result's overlay. It is downloaded once and then opens offline. */
  async function loadOverlayUri(
    { id, match }: MatchedIdentification,
    fontId: string,
  ): Promise<string> {
    const fileName = getOverlayFileName(match, fontId);
    if (!(await fileStore.hasFile(fileName))) {
      const png = await uploader.sendWithUpload(id, (remoteImageKey, options) =>
        searchClient.getOverlay({ remoteImageKey, fontId, text: match.recognizedText }, options),
      );
      await fileStore.writeBytes(fileName, png);
      // The write recreates the directory of a match that was deleted or replaced meanwhile.
      await fileCleanup.releaseFiles([match.directoryName]);
    }
    return fileStore.getUri(fileName);
  }

  return { loadOverlayUri };
}
