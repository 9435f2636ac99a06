export const VIEWER_ERROR_CODES = [
  /** The PDF needs a password, and none or a wrong one was given. */
  'passwordRequired',
  'drmProtected',
  /** The bytes are a valid file of another format. */
  'unsupportedFormat',
  /** An archive expands beyond the engine's limits. */
  'archiveTooLarge',
  'corruptFile',
  'fileUnreadable',
  /** The system killed the viewer page before it answered. */
  'terminated',
  'internal',
] as const;
export type ViewerErrorCode = (typeof VIEWER_ERROR_CODES)[number];

/** A failed viewer command. The code survives the bridge; the message is for developers. */
export class ViewerError extends Error {
  override readonly name = 'ViewerError';
  readonly code: ViewerErrorCode;

  constructor(code: ViewerErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function hasViewerErrorCode(error: unknown, code: ViewerErrorCode): boolean {
  return error instanceof ViewerError && error.code === code;
}

export interface SerializedError {
  code: ViewerErrorCode;
  message: string;
}

export function serializeError(error: unknown): SerializedError {
  return {
    code: error instanceof ViewerError ? error.code : 'internal',
    message: error instanceof Error ? error.message : String(error),
  };
}
