import { useMemo, useState } from 'react';
import { useIsConnected } from '../connectivity';
import { useServices } from '../context';
import type { MatchSummary } from '../identifications/identification';
import { getSampleFileName } from '../identifications/matchFiles';
import { getResultsSampleSize, getSampleHeightPx, type SampleSize } from './sampleSize';

export interface Sample {
  match: MatchSummary;
  fontId: string;
  rank: number;
  text: string;
  size: SampleSize;
}

/** Chooses between the stored sample and a live preview. `uri` is undefined when neither loads. */
export function useSampleUri({ match, fontId, rank, text, size }: Sample) {
  const { searchClient, fileStore } = useServices();
  const isConnected = useIsConnected();
  const isStored = match.hasStoredSamples && text === match.initialPreviewText;
  const storedUri = isStored ? fileStore.getUri(getSampleFileName(match, fontId)) : null;

  const uris = useMemo(() => {
    const heightPx = getSampleHeightPx(size);
    const liveUri = isConnected ? searchClient.getPreviewUrl({ fontId, text, heightPx }) : null;
    // A stored sample of another size would be blurred, so it is only the fallback.
    const isStoredSize = size === getResultsSampleSize(rank);
    return (isStoredSize ? [storedUri, liveUri] : [liveUri, storedUri]).filter(
      (uri) => uri !== null,
    );
  }, [searchClient, fontId, rank, text, size, isConnected, storedUri]);

  // Failures are tied to one list, so that new text or a reconnection tries every URI again.
  const [failures, setFailures] = useState({ uris, count: 0 });
  const failureCount = failures.uris === uris ? failures.count : 0;

  return {
    uri: uris[failureCount],
    reportFailure: () => setFailures({ uris, count: failureCount + 1 }),
  };
}
