import { Mutex } from 'async-mutex';
import type { FileStore } from '../images/FileStore';
import type { FontSearchClient } from '../search/FontSearchClient';
import { hasErrorCode, isServiceUnreachable } from '../search/FontSearchError';
import { sendWithTimeout } from '../search/sendWithTimeout';
import type { FileCleanup } from './createFileCleanup';
import type { Repository } from './createRepository';
import { hasResults, type MatchedIdentification, type MatchSummary } from './identification';
import { getSampleFileName, readResults } from './matchFiles';
import { getResultsSampleSize, getSampleHeightPx } from '../previews/sampleSize';

interface Dependencies {
  searchClient: FontSearchClient;
  fileStore: FileStore;
  repository: Repository;
  fileCleanup: FileCleanup;
}

/** Stores each result's sample of the initial preview text, so that Results reopens offline. */
export function createSampleDownloader(dependencies: Dependencies) {
  const { searchClient, fileStore, repository, fileCleanup } = dependencies;
  const downloadMutex = new Mutex();

  async function downloadSample(match: MatchSummary, fontId: string, rank: number): Promise<void> {
    const heightPx = getSampleHeightPx(getResultsSampleSize(rank));
    const request = { fontId, text: match.initialPreviewText, heightPx };
    try {
      const png = await sendWithTimeout((signal) =>
        searchClient.downloadPreview(request, { signal }),
      );
      await fileStore.writeBytes(getSampleFileName(match, fontId), png);
    } catch (error) {
      // A font that has left the catalog will never have a sample.
      if (!hasErrorCode(error, 'font_not_found')) throw error;
    }
  }

  async function downloadSamples({ id, match }: MatchedIdentification): Promise<void> {
    const results = await readResults(fileStore, match);
    const outcomes = await Promise.allSettled(
      results.map(({ fontId }, rank) => downloadSample(match, fontId, rank)),
    );
    if (repository.findById(id)?.match !== match) {
      // The match was deleted or replaced meanwhile, and the writes recreated its directory.
      return fileCleanup.releaseFiles([match.directoryName]);
    }
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) throw failure.reason;
    await repository.updateRecord(id, (current) => ({
      ...current,
      match: { ...match, hasStoredSamples: true },
    }));
  }

  /** Samples that fail to download are requested again by the next call. */
  function downloadMissingSamples(): Promise<void> {
    return downloadMutex.runExclusive(async () => {
      for (const identification of repository.listAll().filter(hasResults)) {
        if (identification.match.hasStoredSamples) continue;
        try {
          await downloadSamples(identification);
        } catch (error) {
          if (isServiceUnreachable(error)) return;
        }
      }
    });
  }

  return { downloadMissingSamples };
}
