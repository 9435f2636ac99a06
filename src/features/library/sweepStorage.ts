import {
  DOCUMENTS_DIRECTORY,
  parseCreationTimeMs,
  parseDocumentId,
  TEMPORARY_DIRECTORY,
} from '../../storage/filePaths';
import { DOCUMENTS } from '../../storage/schemas/document';
import type { LibraryDependencies } from './LibraryDependencies';
import { THUMBNAIL_KEY_PREFIX } from './ThumbnailCache';

/**
 * Removes what an interrupted import, download or deletion has left. It is idempotent. It must not
 * overlap an import, whose file is in the documents directory before its record exists.
 */
export async function sweepStorage(
  { database, fileStore, cacheStore }: LibraryDependencies,
  launchTimeMs: number,
): Promise<void> {
  function isOrphaned(documentId: string): boolean {
    // A corrupt record, or one of a newer format, still owns its file.
    const entry = database.getCollection(DOCUMENTS).getEntry(documentId);
    return entry === undefined || entry.status === 'tombstone';
  }

  for (const path of await fileStore.listFiles(DOCUMENTS_DIRECTORY)) {
    if (isOrphaned(parseDocumentId(path))) await fileStore.deleteFile(path);
  }
  for (const path of await fileStore.listFiles(TEMPORARY_DIRECTORY)) {
    if (parseCreationTimeMs(path) < launchTimeMs) await fileStore.deleteFile(path);
  }
  const orphanedKeys = (await cacheStore.getAllKeys()).filter(
    (key) =>
      key.startsWith(THUMBNAIL_KEY_PREFIX) && isOrphaned(key.slice(THUMBNAIL_KEY_PREFIX.length)),
  );
  if (orphanedKeys.length > 0) await cacheStore.removeMany(orphanedKeys);
}
