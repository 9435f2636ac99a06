import { z } from 'zod';
import { MIB } from '../units';

export const MAX_FILE_SIZE_BYTES = 200 * MIB;

export const MULTIPART_FILE_FIELD = 'file';
/** Percent-encoded UTF-8. A header keeps titles out of the access logs of proxies. */
export const FILE_NAME_HEADER = 'x-file-name';
export const FILE_SHA256_HEADER = 'x-file-sha256';

export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/, 'Expected a lowercase hex SHA-256');

/** PostgreSQL's text type cannot hold NUL. */
export const nameSchema = z
  .string()
  .min(1)
  .max(255)
  .refine((name) => !name.includes('\0'), 'Must not contain NUL');

export const cloudLibrarySchema = z.object({
  id: z.uuid(),
  usedBytes: z.int(),
  quotaBytes: z.int(),
});
export type CloudLibrary = z.infer<typeof cloudLibrarySchema>;

export const createdResourceSchema = z.object({ id: z.uuid() });

const cloudFileSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  sizeBytes: z.int(),
  sha256: sha256Schema,
  createdAt: z.iso.datetime(),
});
export type CloudFile = z.infer<typeof cloudFileSchema>;
export const fileListSchema = z.array(cloudFileSchema);
