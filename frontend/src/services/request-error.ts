/** Every failed request. `code` is the server's, or `offline`, `timeout` or `network` when no reply came. */
export class RequestError extends Error {
  constructor(
    readonly code: string,
    readonly status?: number,
    /** Problem codes by field path. */
    readonly fields: Record<string, string> = {},
  ) {
    super(code);
    this.name = 'RequestError';
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: string[]
): error is RequestError {
  return error instanceof RequestError && codes.includes(error.code);
}

/** The server said no. After any other failure, a write may have gone through. */
export function wasRefused(failure: unknown): boolean {
  return failure instanceof RequestError && (failure.status ?? 500) < 500;
}
