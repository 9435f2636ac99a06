import type { StoredRecord } from '../../../storage/collectionDefinition';
import { commitInBatches } from '../../../storage/commitInBatches';
import type { Database } from '../../../storage/Database';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { SET_LISTS } from '../../../storage/schemas/setList';
import type { WriteBatch } from '../../../storage/WriteBatch';
import { BACKUP_COLLECTIONS, type BackupCollection } from '../backup/backupCollections';
import { selectNewer } from './conflicts';
import type { BackupRecords } from './downloadRecords';
import { matchParents, wasDeletedLater, type ParentMatches } from './matchParents';

interface MergeOptions {
  isOwnBackup: boolean;
  /** Also restores what was deleted on this device after the backup's version of it. */
  includesDeleted: boolean;
}

type Merge = MergeOptions & ParentMatches & { database: Database; rules: BackupCollection };

export interface MergeSummary {
  changedCount: number;
  /** Documents and set lists of the backup that stay deleted. */
  skippedCount: number;
}

/** Returns whether it has deleted a local record. */
function mergeTombstone(
  { database, rules, parentDeletionTimes }: Merge,
  batch: WriteBatch,
  { id, deletedAt }: { id: string; deletedAt: string },
): boolean {
  const entry = database.getCollection(rules.definition).getEntry(id);
  const deletesRecord =
    rules.followsDeletions &&
    entry?.status === 'record' &&
    deletedAt > entry.record.updatedAt &&
    // A parent that was deleted elsewhere stays here, and so does what was deleted with it.
    !parentDeletionTimes.has(deletedAt);
  if (deletesRecord || !entry) batch.deleteRecord(rules.definition, id, deletedAt);
  return deletesRecord;
}

/** Returns whether it has changed the library. */
function mergeRecord(merge: Merge, batch: WriteBatch, backupRecord: StoredRecord): boolean {
  const { database, rules, localIdsByBackupId, addedIds, isOwnBackup, includesDeleted } = merge;
  const parentIds = rules.getParentIds(backupRecord);
  if (!parentIds.every((id) => localIdsByBackupId.has(id))) return false;

  const getLocalId = (id: string) => localIdsByBackupId.get(id) ?? id;
  let record = { ...backupRecord, ...rules.translateIds?.(backupRecord, getLocalId) };
  const local = database.getCollection(rules.definition).getRecord(record.id);
  if (local) {
    // Under another ID the document was imported again, so its records started from nothing.
    // A newer version comes from a device that was cloned from this one, with its device ID.
    const isDescendant =
      isOwnBackup && record.id === backupRecord.id && local.updatedAt >= record.updatedAt;
    const conflict = { local, restored: record, keepsBothSides: includesDeleted || !isDescendant };
    record = rules.resolveConflict?.(conflict) ?? selectNewer(conflict);
  } else if (wasDeletedLater(database, rules.definition, record)) {
    // A document or set list that returns brings back the records that were deleted with it.
    if (!includesDeleted && !parentIds.some((id) => addedIds.has(id))) return false;
    record = { ...record, updatedAt: batch.timestamp };
  }

  // Parsing puts the keys in the schema's order, which the comparison below depends on.
  record = rules.definition.schema.parse({ ...record, ...rules.getDeviceFields?.(local) });
  if (local && JSON.stringify(record) === JSON.stringify(local)) return false;
  batch.putRecord(rules.definition, record, record.updatedAt);
  return true;
}

function isUndeletedParent({ database, rules, addedIds }: Merge, record: StoredRecord): boolean {
  const isParent = [DOCUMENTS.name, SET_LISTS.name].includes(rules.definition.name);
  return (
    isParent &&
    addedIds.has(record.id) &&
    database.getCollection(rules.definition).getEntry(record.id)?.status === 'tombstone'
  );
}

/** Merges a backup into the library, by the rules in docs/cloud.md. It is idempotent. */
export async function mergeRecords(
  database: Database,
  backup: BackupRecords,
  options: MergeOptions,
): Promise<MergeSummary> {
  for (const { definition } of BACKUP_COLLECTIONS) await database.loadCollection(definition);
  const parents = matchParents(database, backup, options.includesDeleted);
  let changedCount = 0;
  const commitRecords = (merge: Merge, records: StoredRecord[]) =>
    commitInBatches(database, records, (batch, record) => {
      if (mergeRecord(merge, batch, record)) changedCount += 1;
    });

  const undeletions = new Map<Merge, StoredRecord[]>();
  for (const rules of BACKUP_COLLECTIONS) {
    const merge = { ...options, ...parents, database, rules };
    const collection = backup.getCollection(rules.definition);
    // Tombstones go first: a record with a translated ID may have to replace one of them.
    const tombstones = options.includesDeleted ? [] : collection.getTombstones();
    await commitInBatches(database, tombstones, (batch, tombstone) => {
      if (mergeTombstone(merge, batch, tombstone)) changedCount += 1;
    });
    const records = collection.getRecords();
    undeletions.set(
      merge,
      records.filter((record) => isUndeletedParent(merge, record)),
    );
    await commitRecords(
      merge,
      records.filter((record) => !isUndeletedParent(merge, record)),
    );
  }
  // A parent's tombstone tells the next attempt that its records have not all been restored yet.
  for (const [merge, records] of undeletions) await commitRecords(merge, records);
  return { changedCount, skippedCount: parents.skippedIds.size };
}
