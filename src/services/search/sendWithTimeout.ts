import { FontSearchError } from './FontSearchError';

export const REQUEST_TIMEOUT_MS = 20_000;

/** Runs one client call. Every failure rejects with a `FontSearchError`. */
export async function sendWithTimeout<T>(
  sendRequest: (signal: AbortSignal) => Promise<T>,
  cancelSignal?: AbortSignal,
): Promise<T> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await sendRequest(
      cancelSignal ? AbortSignal.any([timeout.signal, cancelSignal]) : timeout.signal,
    );
  } catch (error) {
    if (error instanceof FontSearchError) throw error;
    // Expo's fetch rejects with a plain Error when aborted, so only the signal identifies a timeout.
    throw timeout.signal.aborted
      ? new FontSearchError('timeout', `No response within ${REQUEST_TIMEOUT_MS} ms.`)
      : new FontSearchError('unavailable', String(error));
  } finally {
    clearTimeout(timer);
  }
}
