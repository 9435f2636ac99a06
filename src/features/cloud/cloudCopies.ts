import type { CloudFile } from '../../../protocol/api/files';
import type { FileType } from '../../../protocol/viewer/documents';
import { commitInBatches } from '../../storage/commitInBatches';
import type { Database } from '../../storage/Database';
import { hasLocalFile } from '../../storage/documentFiles';
import type { TransferRequest } from '../../storage/schemas/cloud';
import { DOCUMENTS, type DocumentRecord } from '../../storage/schemas/document';
import type { CloudDependencies } from './CloudDependencies';

/** A PDF or an EPUB. */
export type FileDocument = DocumentRecord & { type: FileType; sha256: string };

/** The fields that say where a document's file is. They differ between devices. */
type FileLocation = Pick<
  DocumentRecord,
  'localPath' | 'cloudFileId' | 'cloudLibraryId' | 'isCloudCopyMissing'
>;

export const NO_CLOUD_COPY = { cloudFileId: null, cloudLibraryId: null, isCloudCopyMissing: false };

export function isFileDocument(document: DocumentRecord): document is FileDocument {
  return document.type !== 'web' && document.sha256 !== null;
}

export function listFileDocuments(database: Database): FileDocument[] {
  return database.getCollection(DOCUMENTS).getRecords().filter(isFileDocument);
}

export function findFileDocument(database: Database, sha256: string): FileDocument | undefined {
  return listFileDocuments(database).find((document) => document.sha256 === sha256);
}

export function getFileName(document: FileDocument): string {
  return `${document.title}.${document.type}`;
}

export function getCloudCopyStatus(document: DocumentRecord, libraryId: string) {
  if (document.cloudLibraryId !== libraryId) return 'none';
  return document.isCloudCopyMissing ? 'missing' : 'present';
}

export function createCloudCopyFields(libraryId: string, fileId: string): Partial<FileLocation> {
  return { cloudFileId: fileId, cloudLibraryId: libraryId, isCloudCopyMissing: false };
}

/** Identifies the document's file, and its copy in the cloud library `libraryId`. */
export function getTransferTarget(document: FileDocument, libraryId: string) {
  const fileId = document.cloudLibraryId === libraryId ? document.cloudFileId : null;
  return { sha256: document.sha256, fileName: getFileName(document), fileId };
}

export function createTransferRequest(
  kind: TransferRequest['kind'],
  document: FileDocument,
  libraryId: string,
): TransferRequest {
  return { kind, ...getTransferTarget(document, libraryId) };
}

/** Keeps `updatedAt`, by which a restore tells whose work is newer. */
export function updateFileLocations(
  database: Database,
  updates: { id: string; changes: Partial<FileLocation> }[],
): Promise<void> {
  return commitInBatches(database, updates, (batch, { id, changes }) => {
    const document = database.getCollection(DOCUMENTS).getRecord(id);
    if (document) batch.putRecord(DOCUMENTS, { ...document, ...changes }, document.updatedAt);
  });
}

/** Does nothing if no document has this hash. */
export function updateFileLocation(
  database: Database,
  sha256: string,
  changes: Partial<FileLocation>,
): Promise<void> {
  const document = findFileDocument(database, sha256);
  return updateFileLocations(database, document ? [{ id: document.id, changes }] : []);
}

/** Resolves to whether the file is on the device. If it is gone, clears the stale `localPath`. */
export async function verifyLocalFile(
  { database, fileStore }: Pick<CloudDependencies, 'database' | 'fileStore'>,
  sha256: string,
): Promise<boolean> {
  const document = findFileDocument(database, sha256);
  if (!document?.localPath) return false;
  if (await hasLocalFile(fileStore, document)) return true;
  await updateFileLocations(database, [{ id: document.id, changes: { localPath: null } }]);
  return false;
}

/** Lists the cloud's files, links documents to them by hash, and marks copies that are gone. */
export async function reconcileCloudCopies({
  database,
  store,
  libraryId,
}: CloudDependencies): Promise<CloudFile[]> {
  // An upload that finishes during the request is not in the response, and is not missing.
  const earlierFileIds = new Set(listFileDocuments(database).map(({ cloudFileId }) => cloudFileId));
  const files = await store.list();
  const fileIdsByHash = new Map(files.map((file) => [file.sha256, file.id]));

  function getChanges(document: FileDocument): Partial<FileLocation> | null {
    const fileId = fileIdsByHash.get(document.sha256);
    const isLinked = getCloudCopyStatus(document, libraryId) === 'present';
    if (fileId) {
      const isCurrent = isLinked && document.cloudFileId === fileId;
      return isCurrent ? null : createCloudCopyFields(libraryId, fileId);
    }
    const isMissing = isLinked && earlierFileIds.has(document.cloudFileId);
    return isMissing ? { isCloudCopyMissing: true } : null;
  }

  const updates = listFileDocuments(database).flatMap((document) => {
    const changes = getChanges(document);
    return changes ? [{ id: document.id, changes }] : [];
  });
  await updateFileLocations(database, updates);
  return files;
}
