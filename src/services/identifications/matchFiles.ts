import { z } from 'zod';
import type { FileStore } from '../images/FileStore';
import { fontMatchSchema, type FontMatch } from '../search/fontMatch';
import { parseRecord, serializeRecord } from '../storage/recordFormat';
import type { MatchSummary } from './identification';

// The results of a match take about 15 kB, and AsyncStorage holds 6 MB in all on Android.
const resultsSchema = z.array(fontMatchSchema);

function getResultsFileName({ directoryName }: MatchSummary): string {
  return `${directoryName}/results.json`;
}

export function getSampleFileName({ directoryName }: MatchSummary, fontId: string): string {
  return `${directoryName}/sample-${encodeURIComponent(fontId)}.png`;
}

export function getOverlayFileName({ directoryName }: MatchSummary, fontId: string): string {
  return `${directoryName}/overlay-${encodeURIComponent(fontId)}.png`;
}

export function writeResults(
  fileStore: FileStore,
  match: MatchSummary,
  results: FontMatch[],
): Promise<void> {
  return fileStore.writeText(getResultsFileName(match), serializeRecord(results));
}

/** The index of a result is its rank. */
export async function readResults(fileStore: FileStore, match: MatchSummary): Promise<FontMatch[]> {
  const fileName = getResultsFileName(match);
  const results = parseRecord(resultsSchema, await fileStore.readText(fileName));
  if (!results) throw new Error(`${fileName} does not hold valid results.`);
  return results;
}
