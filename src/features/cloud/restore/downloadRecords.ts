import type { RecordPart } from '../../../../protocol/api/backups';
import { UserFacingError } from '../../../core/errors';
import type { ProgressOptions } from '../../../ports/FileStore';
import { Collection } from '../../../storage/Collection';
import type { CollectionDefinition, StoredRecord } from '../../../storage/collectionDefinition';
import { decodeEnvelope } from '../../../storage/envelope';
import { findBackupCollection } from '../backup/backupCollections';
import { readRecordPart } from '../backup/recordParts';
import type { CloudDependencies } from '../CloudDependencies';
import { downloadVerifiedFile } from '../transfers/downloadVerifiedFile';
import { runConcurrently } from '../transfers/runConcurrently';

const NEWER_BACKUP_MESSAGE =
  'This backup was made by a newer version of the app. Update the app, then restore it.';

/** The records and tombstones of one backup, validated and migrated to the current format. */
export class BackupRecords {
  corruptCount = 0;
  private readonly collections = new Map<string, Collection<StoredRecord>>();

  getCollection<Value extends StoredRecord>({ name }: CollectionDefinition<Value>) {
    if (!this.collections.has(name)) this.collections.set(name, new Collection());
    return this.collections.get(name) as Collection<Value>;
  }
}

export async function downloadRecords(
  { store, fileStore }: CloudDependencies,
  parts: RecordPart[],
  { signal, onProgress }: ProgressOptions,
): Promise<BackupRecords> {
  const records = new BackupRecords();
  let downloadedCount = 0;
  await runConcurrently(parts, async ({ collection, sha256 }) => {
    const definition = findBackupCollection(collection)?.definition;
    if (!definition) throw new UserFacingError(NEWER_BACKUP_MESSAGE);
    const entries = await downloadVerifiedFile(
      fileStore,
      sha256,
      (path) => store.downloadBlob(sha256, path, { signal }),
      (path) => readRecordPart(fileStore, path),
    );
    for (const [id, json] of entries) {
      const entry = decodeEnvelope(definition, json);
      if (entry.status === 'newerFormat') throw new UserFacingError(NEWER_BACKUP_MESSAGE);
      if (entry.status === 'corrupt') records.corruptCount += 1;
      records.getCollection(definition).setEntry(id, entry);
    }
    downloadedCount += 1;
    onProgress?.(downloadedCount / parts.length);
  });
  return records;
}
