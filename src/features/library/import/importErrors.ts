import { ViewerError, type ViewerErrorCode } from '../../../../protocol/viewer/ViewerError';
import { isStorageFullError, STORAGE_FULL_MESSAGE, UserFacingError } from '../../../core/errors';

export const IMPORT_FAILED_MESSAGE = 'This file could not be opened';
export const EMPTY_FILE_MESSAGE = 'It is empty. Download or export it again.';
export const OVERSIZED_FILE_MESSAGE = 'It is larger than 200 MB. Split it into smaller files.';
export const UNSUPPORTED_FORMAT_MESSAGE =
  'It is not a PDF or an EPUB. Export it as a PDF, then import that.';

const UNREADABLE_FILE_MESSAGE =
  'It could not be copied. Check that it is still available and that the device has free space.';
const ENGINE_FAILURE_MESSAGE = 'The app was interrupted while reading it. Please try again.';

const VIEWER_ERROR_MESSAGES: Record<ViewerErrorCode, string> = {
  passwordRequired: 'It needs a password.',
  drmProtected: 'It is protected by DRM, so only its seller’s app can open it.',
  unsupportedFormat: UNSUPPORTED_FORMAT_MESSAGE,
  archiveTooLarge: 'Its contents are too large when unpacked.',
  corruptFile: 'It is damaged or incomplete. Download or export it again.',
  fileUnreadable: UNREADABLE_FILE_MESSAGE,
  terminated: ENGINE_FAILURE_MESSAGE,
  internal: ENGINE_FAILURE_MESSAGE,
};

/** Returns the cause that follows `IMPORT_FAILED_MESSAGE`. */
export function describeImportError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof ViewerError) return VIEWER_ERROR_MESSAGES[error.code];
  return isStorageFullError(error) ? STORAGE_FULL_MESSAGE : UNREADABLE_FILE_MESSAGE;
}
