import type { FileStore } from '../images/FileStore';
import { MAX_TEXT_LENGTH, normalizeText } from '../latinText';
import type { FontSearchClient } from '../search/FontSearchClient';
import { sendWithTimeout } from '../search/sendWithTimeout';
import type { Settings } from '../settings/createSettings';
import type { Uploader } from './createUploader';
import type { Identification, MatchSummary } from './identification';
import { writeResults } from './matchFiles';

export type Matcher = ReturnType<typeof createMatcher>;

interface Dependencies {
  searchClient: FontSearchClient;
  fileStore: FileStore;
  generateId: () => string;
  settings: Settings;
  uploader: Uploader;
}

export function createMatcher(dependencies: Dependencies) {
  const { searchClient, fileStore, generateId, settings, uploader } = dependencies;

  /** Uploads the crop if necessary, matches it, and writes the results to a new directory. */
  async function matchCrop(
    { id, query }: Identification,
    cancelSignal: AbortSignal,
  ): Promise<MatchSummary> {
    const [response, fontCounts] = await Promise.all([
      uploader.sendWithUpload(
        id,
        (remoteImageKey, options) => searchClient.matchFonts({ remoteImageKey, ...query }, options),
        cancelSignal,
      ),
      // Results are useful without the count, so its failure does not fail the match.
      sendWithTimeout((signal) => searchClient.getFontCounts({ signal }), cancelSignal).catch(
        () => null,
      ),
    ]);

    const [topMatch] = response.results;
    const recognizedText = normalizeText(response.recognizedText.slice(0, MAX_TEXT_LENGTH));
    const match: MatchSummary = {
      directoryName: `match-${generateId()}`,
      query,
      recognizedText,
      topMatch: topMatch ? { name: topMatch.name, score: topMatch.score } : null,
      searchedFontCount: fontCounts?.[query.category] ?? null,
      initialPreviewText: settings.store.getState().defaultPreviewText || recognizedText,
      hasStoredSamples: false,
    };
    await writeResults(fileStore, match, response.results);
    return match;
  }

  return { matchCrop };
}
