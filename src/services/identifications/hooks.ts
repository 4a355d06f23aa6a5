import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useIsConnected } from '../connectivity';
import { useServices } from '../context';
import type { Identification, MatchedIdentification, MatchSummary } from './identification';
import { readResults } from './matchFiles';
import { isPending } from './progress';

/** Newest first. */
export function useIdentifications(): Identification[] {
  return useStore(useServices().identifications.store, (state) => state.identifications);
}

export function useIdentification(id: string | null): Identification | undefined {
  return useStore(useServices().identifications.store, (state) =>
    state.identifications.find((identification) => identification.id === id),
  );
}

/** False for a pending identification that waits for a connection. */
export function useIsIdentifying({ progress }: Identification): boolean {
  return useIsConnected() && isPending(progress);
}

/** While a new match's file is read, `data` holds the previous results. */
export function useResults(match: MatchSummary) {
  const { fileStore } = useServices();
  return useQuery({
    queryKey: ['results', match.directoryName],
    queryFn: () => readResults(fileStore, match),
    placeholderData: keepPreviousData,
  });
}

export function useOverlayUri(identification: MatchedIdentification, fontId: string) {
  const { identifications } = useServices();
  const isConnected = useIsConnected();
  return useQuery({
    // With `isConnected` in the key, a load that failed offline runs again on reconnection.
    queryKey: ['overlay', identification.match.directoryName, fontId, isConnected],
    queryFn: () => identifications.loadOverlayUri(identification, fontId),
    placeholderData: keepPreviousData,
  });
}
