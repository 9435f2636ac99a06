import type { CollectionDefinition, StoredRecord } from '../../../storage/collectionDefinition';
import type { Database } from '../../../storage/Database';
import { DOCUMENTS, type DocumentRecord } from '../../../storage/schemas/document';
import { SET_LISTS } from '../../../storage/schemas/setList';
import { formatAddress } from '../../web/webAddress';
import type { BackupRecords } from './downloadRecords';

/** A document's ID becomes part of a file name. */
const DOCUMENT_ID_PATTERN = /^[\w-]+$/;

/** What a restore does with the backup's documents and set lists, on which other records depend. */
export interface ParentMatches {
  /** Those that the library has afterwards. */
  localIdsByBackupId: Map<string, string>;
  /** Those that the restore adds. */
  addedIds: Set<string>;
  /** Those that stay deleted. */
  skippedIds: Set<string>;
  /** The `deletedAt` of those that the backup has deleted. Their records' tombstones share it. */
  parentDeletionTimes: Set<string>;
}

export function wasDeletedLater(
  database: Database,
  definition: CollectionDefinition<StoredRecord>,
  { id, updatedAt }: StoredRecord,
): boolean {
  const entry = database.getCollection(definition).getEntry(id);
  return entry?.status === 'tombstone' && entry.deletedAt >= updatedAt;
}

function getContentKey({ sha256, url, id }: DocumentRecord): string {
  return url === null ? (sha256 ?? id) : formatAddress(url);
}

/** Matches documents by ID, and then by file hash or address. Set lists match only by ID. */
export function matchParents(
  database: Database,
  backup: BackupRecords,
  includesDeleted: boolean,
): ParentMatches {
  const localIdsByBackupId = new Map<string, string>();
  const addedIds = new Set<string>();
  const skippedIds = new Set<string>();

  function matchParent(
    definition: CollectionDefinition<StoredRecord>,
    record: StoredRecord,
    equivalentId?: string,
  ): void {
    const localId = database.getCollection(definition).getRecord(record.id)?.id ?? equivalentId;
    if (localId !== undefined) {
      localIdsByBackupId.set(record.id, localId);
    } else if (includesDeleted || !wasDeletedLater(database, definition, record)) {
      localIdsByBackupId.set(record.id, record.id);
      addedIds.add(record.id);
    } else {
      skippedIds.add(record.id);
    }
  }

  const localDocuments = database.getCollection(DOCUMENTS).getRecords();
  const idsByContent = new Map(localDocuments.map((local) => [getContentKey(local), local.id]));
  for (const document of backup.getCollection(DOCUMENTS).getRecords()) {
    if (!DOCUMENT_ID_PATTERN.test(document.id)) {
      throw new Error(`The backup has a document with the invalid ID "${document.id}"`);
    }
    matchParent(DOCUMENTS, document, idsByContent.get(getContentKey(document)));
  }
  for (const setList of backup.getCollection(SET_LISTS).getRecords()) {
    matchParent(SET_LISTS, setList);
  }
  const tombstones = [
    ...backup.getCollection(DOCUMENTS).getTombstones(),
    ...backup.getCollection(SET_LISTS).getTombstones(),
  ];
  const parentDeletionTimes = new Set(tombstones.map(({ deletedAt }) => deletedAt));
  return { localIdsByBackupId, addedIds, skippedIds, parentDeletionTimes };
}
