/** An error whose message is written for the user: what happened, and what to do next. */
export class UserFacingError extends Error {
  override readonly name: string = 'UserFacingError';
}

export const STORAGE_FULL_MESSAGE =
  'There is no space left on this device. Free some space and try again.';

// The storage libraries pass on only the platform's message: DOMException, SQLite, errno or Cocoa.
const STORAGE_FULL_PATTERN = /quota|disk is full|SQLITE_FULL|ENOSPC|out of space|enough space/i;

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}

/** Returns the text that explains `error` to the user. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isStorageFullError(error)) return STORAGE_FULL_MESSAGE;
  return 'Something unexpected went wrong. Please try again.';
}
