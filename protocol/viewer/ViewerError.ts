import { z } from 'zod';

export const viewerErrorCodeSchema = z.enum([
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
]);
export type ViewerErrorCode = z.infer<typeof viewerErrorCodeSchema>;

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

export const serializedErrorSchema = z.object({ code: viewerErrorCodeSchema, message: z.string() });
export type SerializedError = z.infer<typeof serializedErrorSchema>;

export function serializeError(error: unknown): SerializedError {
  return {
    code: error instanceof ViewerError ? error.code : 'internal',
    message: error instanceof Error ? error.message : String(error),
  };
}
