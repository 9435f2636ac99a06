import { z } from 'zod';
import {
  recordSchema,
  timestampSchema,
  type CollectionDefinition,
  type SettingsDefinition,
} from '../collectionDefinition';
import type { SettingsValues } from '../settings';

const transferRequestSchema = z.object({
  /** `download` fetches the file of an existing document, and `import` creates the document. */
  kind: z.enum(['upload', 'download', 'import', 'remove']),
  sha256: z.string(),
  fileName: z.string(),
  /** `null` if the cloud does not list the content as a file. */
  fileId: z.string().nullable(),
});
export type TransferRequest = z.infer<typeof transferRequestSchema>;

const cloudTransferSchema = recordSchema.extend({
  request: transferRequestSchema,
  /** Why the transfer has stopped, for the user. `null` while it is retried automatically. */
  refusal: z.string().nullable(),
});

/** Unfinished transfers. The ID is `LIBRARY_ID/SHA256`, so a file has at most one per library. */
export const CLOUD_TRANSFERS: CollectionDefinition<z.infer<typeof cloudTransferSchema>> = {
  name: 'cloudTransfer',
  schema: cloudTransferSchema,
};

const backupSettingsSchema = recordSchema.extend({
  isAutomatic: z.boolean(),
  /** Created for the first backup. */
  deviceId: z.string().nullable(),
  lastBackup: z
    .object({
      id: z.string(),
      completedAt: timestampSchema,
      /** Documents whose file was neither intact on the device nor in the cloud. */
      omittedFileCount: z.int(),
    })
    .nullable(),
  /** Set from the first failed attempt until the next success. */
  failure: z
    .object({
      message: z.string(),
      isRetryable: z.boolean(),
      since: timestampSchema,
      /** Whether any of the attempts failed for a reason that needs the user. */
      wasRefused: z.boolean(),
    })
    .nullable(),
  /** Set while a restore writes its records, so that the next launch can finish it. */
  pendingRestore: z.object({ backupId: z.string(), includesDeleted: z.boolean() }).optional(),
});
type BackupSettingsRecord = z.infer<typeof backupSettingsSchema>;
export type BackupSettings = SettingsValues<BackupSettingsRecord>;

/** The ID is the cloud library's, so connecting another one sends it nothing unasked. */
export const BACKUP_SETTINGS: SettingsDefinition<BackupSettingsRecord> = {
  name: 'backupSettings',
  schema: backupSettingsSchema,
  defaults: { isAutomatic: false, deviceId: null, lastBackup: null, failure: null },
};
