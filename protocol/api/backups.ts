import { z } from 'zod';
import { nameSchema, sha256Schema } from './files';

const MAX_BLOB_COUNT = 50_000;

export const createdBlobSchema = z.object({ sha256: sha256Schema });
export const hashListSchema = z.array(sha256Schema).max(MAX_BLOB_COUNT);

const backupLabelSchema = z.object({
  deviceId: z.uuid(),
  deviceName: nameSchema,
  documentCount: z.int32().min(0),
  setListCount: z.int32().min(0),
});

/** A blob that holds some of one collection's records. The server never reads it. */
const recordPartSchema = z.object({ collection: z.string().max(64), sha256: sha256Schema });
export type RecordPart = z.infer<typeof recordPartSchema>;

export const backupManifestSchema = backupLabelSchema.extend({
  recordParts: z.array(recordPartSchema).max(MAX_BLOB_COUNT),
  fileHashes: hashListSchema,
});
export type BackupManifest = z.infer<typeof backupManifestSchema>;

const backupSummarySchema = backupLabelSchema.extend({ id: z.uuid(), createdAt: z.iso.datetime() });
export type BackupSummary = z.infer<typeof backupSummarySchema>;
export const backupListSchema = z.array(backupSummarySchema);

/** Returns the hash of every blob that the backup pins, without duplicates. */
export function listPinnedHashes({ recordParts, fileHashes }: BackupManifest): string[] {
  return [...new Set([...recordParts.map((part) => part.sha256), ...fileHashes])];
}
