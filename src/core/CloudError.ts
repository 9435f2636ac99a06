import { UserFacingError } from './errors';

const MESSAGES = {
  unreachable: 'The server could not be reached. Check your connection.',
  timeout: 'The server made no progress for 60 seconds.',
  unavailable: 'The server is busy or has a problem.',
  unexpectedResponse:
    'Something other than your server answered. Check the address, or sign in to this Wi-Fi network.',
  refused: 'The server at this address refused the request. Check the address.',
  unauthorized: 'The server does not accept this library key. It may have been replaced.',
  tooLarge: 'It is larger than the server accepts.',
  quotaExceeded:
    'Your cloud storage has no room left for this. Remove files and old backups, or ask whoever runs the server for more space.',
  checksumMismatch: 'The file arrived damaged. Please try again.',
  fileNotFound: 'Its cloud copy is missing.',
  backupNotFound: 'This backup no longer exists.',
  blobsMissing: 'A file was removed from the cloud during the backup.',
  cancelled: 'It was cancelled.',
};
export type CloudErrorReason = keyof typeof MESSAGES;

const RETRYABLE_REASONS: CloudErrorReason[] = [
  'unreachable',
  'timeout',
  'unavailable',
  'unexpectedResponse',
  'blobsMissing',
];

export class CloudError extends UserFacingError {
  override readonly name = 'CloudError';

  constructor(readonly reason: CloudErrorReason) {
    super(MESSAGES[reason]);
  }
}

export function isCloudError(error: unknown, ...reasons: CloudErrorReason[]): boolean {
  return error instanceof CloudError && reasons.includes(error.reason);
}

/** Tells whether the same request may succeed later without the user changing anything. */
export function isRetryableError(error: unknown): boolean {
  return isCloudError(error, ...RETRYABLE_REASONS);
}
