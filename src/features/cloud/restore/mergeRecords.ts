import type { CollectionDefinition, StoredRecord } from '../../../storage/collectionDefinition';
import type { Database } from '../../../storage/Database';
import { DOCUMENTS, type DocumentRecord } from '../../../storage/schemas/document';
import { SET_LISTS } from '../../../storage/schemas/setList';
import type { WriteBatch } from '../../../storage/WriteBatch';
import { BACKUP_COLLECTIONS, type BackupCollection } from '../backup/backupCollections';
import { selectNewer } from './conflicts';
import type { BackupRecords } from './downloadRecords';

/** A document's ID becomes part of a file name. */
const DOCUMENT_ID_PATTERN = /^[\w-]+$/;

interface Merge {
  /** Every backed-up collection must be loaded. */
  database: Database;
  backup: BackupRecords;
  batch: WriteBatch;
  isOwnBackup: boolean;
  /** Also restores what was deleted on this device after the backup's version of it. */
  includesDeleted: boolean;
}

/** The backup's documents and set lists that the library has after the merge. */
interface Parents {
  localIdsByBackupId: Map<string, string>;
  /** Those that the merge adds. */
  addedIds: Set<string>;
  /** How many stay deleted. */
  skippedCount: number;
}

export interface MergeSummary {
  changedCount: number;
  /** Documents and set lists of the backup that stay deleted. */
  skippedCount: number;
}

function wasDeletedLater(
  database: Database,
  definition: CollectionDefinition<StoredRecord>,
  { id, updatedAt }: StoredRecord,
): boolean {
  const entry = database.getCollection(definition).getEntry(id);
  return entry?.status === 'tombstone' && entry.deletedAt >= updatedAt;
}

/** Matches documents by ID, and then by file hash or address. Set lists match only by ID. */
function matchParents({ database, backup, includesDeleted }: Merge): Parents {
  const parents: Parents = { localIdsByBackupId: new Map(), addedIds: new Set(), skippedCount: 0 };

  function matchParent(
    definition: CollectionDefinition<StoredRecord>,
    record: StoredRecord,
    equivalentId?: string,
  ): void {
    const localId = database.getCollection(definition).getRecord(record.id)?.id ?? equivalentId;
    if (localId !== undefined) {
      parents.localIdsByBackupId.set(record.id, localId);
    } else if (includesDeleted || !wasDeletedLater(database, definition, record)) {
      parents.localIdsByBackupId.set(record.id, record.id);
      parents.addedIds.add(record.id);
    } else {
      parents.skippedCount += 1;
    }
  }

  const getContentKey = ({ sha256, url, id }: DocumentRecord) => sha256 ?? url ?? id;
  const localDocuments = database.getCollection(DOCUMENTS).getRecords();
  const idsByContent = new Map(localDocuments.map((local) => [getContentKey(local), local.id]));
  for (const document of backup.getCollection(DOCUMENTS).getRecords()) {
    if (!DOCUMENT_ID_PATTERN.test(document.id)) throw new Error('A document has an invalid ID');
    matchParent(DOCUMENTS, document, idsByContent.get(getContentKey(document)));
  }
  for (const setList of backup.getCollection(SET_LISTS).getRecords()) {
    matchParent(SET_LISTS, setList);
  }
  return parents;
}

/** Returns how many local records it has deleted. */
function mergeTombstones(merge: Merge, parents: Parents, rules: BackupCollection): number {
  const { definition, followsDeletions } = rules;
  let deletedCount = 0;
  for (const { id, deletedAt } of merge.backup.getCollection(definition).getTombstones()) {
    const entry = merge.database.getCollection(definition).getEntry(id);
    const deletesRecord =
      followsDeletions === true &&
      entry?.status === 'record' &&
      deletedAt > entry.record.updatedAt &&
      // A deleted parent stays on this device, and so do the records that were deleted with it.
      rules
        .getParentIds?.(entry.record)
        .every((parentId) => parents.localIdsByBackupId.has(parentId));
    if (deletesRecord) deletedCount += 1;
    if (deletesRecord || !entry) merge.batch.deleteRecord(definition, id, deletedAt);
  }
  return deletedCount;
}

/** Returns whether it has changed the library. */
function mergeRecord(
  { database, batch, isOwnBackup, includesDeleted }: Merge,
  { localIdsByBackupId, addedIds }: Parents,
  rules: BackupCollection,
  backupRecord: StoredRecord,
): boolean {
  const { definition } = rules;
  const parentIds = rules.getParentIds?.(backupRecord) ?? [];
  if (!parentIds.every((id) => localIdsByBackupId.has(id))) return false;

  const getLocalId = (id: string) => localIdsByBackupId.get(id) ?? id;
  let record = { ...backupRecord, ...rules.translateIds?.(backupRecord, getLocalId) };
  const local = database.getCollection(definition).getRecord(record.id);
  if (local) {
    const conflict = { local, restored: record, keepsBothSides: includesDeleted || !isOwnBackup };
    record = rules.resolveConflict?.(conflict) ?? selectNewer(conflict);
  } else if (wasDeletedLater(database, definition, record)) {
    // A document or set list that returns brings back the records that were deleted with it.
    if (!includesDeleted && !parentIds.some((id) => addedIds.has(id))) return false;
    record = { ...record, updatedAt: batch.timestamp };
  }

  record = { ...record, ...rules.getDeviceFields?.(local) };
  if (local && JSON.stringify(record) === JSON.stringify(local)) return false;
  batch.putRecord(definition, record, record.updatedAt);
  return true;
}

/** Adds the writes that merge a backup into the library. docs/cloud.md states the rules. */
export function mergeRecords(merge: Merge): MergeSummary {
  const parents = matchParents(merge);
  let changedCount = 0;
  for (const rules of BACKUP_COLLECTIONS) {
    // Tombstones go first: a record with a translated ID may have to replace one of them.
    if (!merge.includesDeleted) changedCount += mergeTombstones(merge, parents, rules);
    for (const record of merge.backup.getCollection(rules.definition).getRecords()) {
      if (mergeRecord(merge, parents, rules, record)) changedCount += 1;
    }
  }
  return { changedCount, skippedCount: parents.skippedCount };
}
