/** `code` is the service's code for a 4xx response, otherwise `timeout` or `unavailable`. */
export class FontSearchError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
    this.name = 'FontSearchError';
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof FontSearchError && error.code === code;
}

export function isServiceUnreachable(error: unknown): boolean {
  return hasErrorCode(error, 'timeout') || hasErrorCode(error, 'unavailable');
}
