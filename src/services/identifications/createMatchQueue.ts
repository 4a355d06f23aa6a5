import type { Connectivity } from '../connectivity';
import { FontSearchError } from '../search/FontSearchError';
import type { FileCleanup } from './createFileCleanup';
import type { Matcher } from './createMatcher';
import type { Repository } from './createRepository';
import {
  applyEvent,
  type Identification,
  type MatchQuery,
  type MatchSummary,
} from './identification';
import { isPending, type ProgressEvent } from './progress';

const MAX_ACTIVE_ATTEMPTS = 3;

interface Dependencies {
  connectivity: Connectivity;
  repository: Repository;
  matcher: Matcher;
  fileCleanup: FileCleanup;
  /** Called once a match is stored. */
  onMatched: (id: string) => void;
}

/**
 * Runs pending identifications, newest first. The records are the queue: any that a restart finds
 * in `draft`, `uploading` or `matching` continues from that step.
 */
export function createMatchQueue(dependencies: Dependencies) {
  const { connectivity, repository, matcher, fileCleanup, onMatched } = dependencies;
  const activeAttemptsById = new Map<string, AbortController>();

  const dispatchEvent = (id: string, event: ProgressEvent) =>
    repository.updateRecord(id, (current) => applyEvent(current, event));

  async function storeMatch({ id, match: previousMatch }: Identification, match: MatchSummary) {
    const isStored = await repository.updateRecord(id, (current) =>
      applyEvent({ ...current, match }, { type: 'matched' }),
    );
    // After a failed write, the stored record still references the previous directory.
    if (!isStored) return;
    if (previousMatch) await fileCleanup.releaseFiles([previousMatch.directoryName]);
    onMatched(id);
  }

  /** An aborted attempt discards its outcome and returns the identification to the queue. */
  async function runAttempt(identification: Identification, signal: AbortSignal): Promise<void> {
    const { id } = identification;
    await dispatchEvent(id, { type: 'started' });
    try {
      const match = await matcher.matchCrop(identification, signal);
      if (signal.aborted) await dispatchEvent(id, { type: 'queued' });
      else await storeMatch(identification, match);
      // Deletes the results of an attempt that was aborted or whose identification was deleted.
      await fileCleanup.releaseFiles([match.directoryName]);
    } catch (error) {
      const errorCode = error instanceof FontSearchError ? error.code : 'storage_failed';
      await dispatchEvent(id, signal.aborted ? { type: 'queued' } : { type: 'failed', errorCode });
    }
  }

  function startPendingAttempts(): void {
    if (!connectivity.getState().isConnected) return;
    const waitingIdentifications = repository
      .listAll()
      .filter(({ id, progress }) => isPending(progress) && !activeAttemptsById.has(id))
      .slice(0, MAX_ACTIVE_ATTEMPTS - activeAttemptsById.size);

    for (const identification of waitingIdentifications) {
      const attempt = new AbortController();
      activeAttemptsById.set(identification.id, attempt);
      void runAttempt(identification, attempt.signal).finally(() => {
        activeAttemptsById.delete(identification.id);
        startPendingAttempts();
      });
    }
  }

  function abortActiveAttempts(): void {
    for (const attempt of activeAttemptsById.values()) attempt.abort();
  }

  /** Queues a new attempt, which skips the upload when an earlier one completed it. */
  function matchAgain(id: string, query?: MatchQuery): void {
    activeAttemptsById.get(id)?.abort();
    void repository.updateRecord(id, (current) =>
      applyEvent({ ...current, query: query ?? current.query }, { type: 'queued' }),
    );
    startPendingAttempts();
  }

  return { startPendingAttempts, abortActiveAttempts, matchAgain };
}
