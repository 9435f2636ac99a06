import { z } from 'zod';

const apiErrorCodeSchema = z.enum([
  'invalidRequest',
  'checksumMismatch',
  'unauthorized',
  'fileNotFound',
  'backupNotFound',
  'routeNotFound',
  'blobsMissing',
  'tooLarge',
  'quotaExceeded',
  'rateLimited',
  'internal',
  'databaseUnavailable',
]);
export type ApiErrorCode = z.infer<typeof apiErrorCodeSchema>;

/** The body of every failure. It tells the API's own errors from those of a proxy or portal. */
export const apiErrorSchema = z.object({ code: apiErrorCodeSchema, message: z.string() });
