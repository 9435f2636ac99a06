import type { CollectionDefinition, StoredRecord } from '../../storage/collectionDefinition';
import type { Database } from '../../storage/Database';
import { ANNOTATION_DRAFTS, ANNOTATIONS } from '../../storage/schemas/annotation';
import { BOOKMARKS } from '../../storage/schemas/bookmark';
import { DISPLAY_SETTINGS } from '../../storage/schemas/displaySettings';
import { DOCUMENTS } from '../../storage/schemas/document';
import { SET_LIST_ITEMS } from '../../storage/schemas/setList';
import { TUNE_LISTS } from '../../storage/schemas/tuneList';
import { discardFile } from '../../storage/temporaryFiles';
import { deleteItems } from '../setlists/setListItems';
import type { LibraryDependencies } from './LibraryDependencies';
import { getThumbnailKey } from './ThumbnailCache';

/** Collections whose IDs start with the document's ID. They may not be loaded yet. */
const PER_DOCUMENT_COLLECTIONS: CollectionDefinition<StoredRecord>[] = [
  ANNOTATIONS,
  ANNOTATION_DRAFTS,
  TUNE_LISTS,
  DISPLAY_SETTINGS,
];

export function renameDocument(
  database: Database,
  documentId: string,
  title: string,
): Promise<void> {
  const renamedAt = new Date().toISOString();
  return database.updateRecord(DOCUMENTS, documentId, () => ({ title, renamedAt }));
}

/** Writes the tombstones of the document and all its records in one batch, then removes its file. */
export async function deleteDocument(
  { database, fileStore, cacheStore }: Omit<LibraryDependencies, 'viewer'>,
  documentId: string,
): Promise<void> {
  const refersToDocument = (record: { documentId: string }) => record.documentId === documentId;
  await Promise.all(
    PER_DOCUMENT_COLLECTIONS.map((definition) => database.loadCollection(definition, documentId)),
  );

  const localPath = await database.commitBatch((batch) => {
    for (const definition of PER_DOCUMENT_COLLECTIONS) {
      for (const { id } of database.getCollection(definition).getRecords()) {
        if (id.startsWith(documentId)) batch.deleteRecord(definition, id);
      }
    }
    for (const { id } of database.getCollection(BOOKMARKS).getRecords().filter(refersToDocument)) {
      batch.deleteRecord(BOOKMARKS, id);
    }
    const items = database.getCollection(SET_LIST_ITEMS).getRecords().filter(refersToDocument);
    deleteItems(database, batch, items);
    batch.deleteRecord(DOCUMENTS, documentId);
    return database.getCollection(DOCUMENTS).getRecord(documentId)?.localPath;
  });

  // The document is deleted even if these fail, and the next sweep repeats them.
  if (localPath) await discardFile(fileStore, localPath);
  await cacheStore.removeMany([getThumbnailKey(documentId)]).catch(() => undefined);
}
