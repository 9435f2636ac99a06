import type { ApiErrorCode } from '../protocol/api/errors';

const STATUS_CODES: Record<ApiErrorCode, number> = {
  invalidRequest: 400,
  checksumMismatch: 400,
  unauthorized: 401,
  fileNotFound: 404,
  backupNotFound: 404,
  routeNotFound: 404,
  blobsMissing: 409,
  tooLarge: 413,
  // Not 507: clients retry every 5xx, and a full quota needs the user.
  quotaExceeded: 413,
  rateLimited: 429,
  internal: 500,
  databaseUnavailable: 503,
};

/** A failure whose code and message are sent to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly statusCode: number;

  constructor(
    readonly code: ApiErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.statusCode = STATUS_CODES[code];
  }
}
