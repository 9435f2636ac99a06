import type { CloudFile } from '../../../protocol/api/files';
import type { FileType } from '../../../protocol/viewer/documents';
import type { Database } from '../../storage/Database';
import type { TransferRequest } from '../../storage/schemas/cloud';
import { DOCUMENTS, type DocumentRecord } from '../../storage/schemas/document';
import type { CloudDependencies } from './CloudDependencies';

/** A PDF or an EPUB. */
export type FileDocument = DocumentRecord & { type: FileType; sha256: string };

/** The fields that say where a document's file is. They differ between devices. */
export type FileLocation = Pick<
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

export function createTransferRequest(
  kind: TransferRequest['kind'],
  document: FileDocument,
  libraryId: string,
): TransferRequest {
  const fileId = document.cloudLibraryId === libraryId ? document.cloudFileId : null;
  return { kind, sha256: document.sha256, fileName: getFileName(document), fileId };
}

/** Keeps `updatedAt`, by which a restore tells whose work is newer. */
function updateFileLocations(
  database: Database,
  getChanges: (document: FileDocument) => Partial<FileLocation> | null,
): Promise<void> {
  return database.commitBatch((batch) => {
    for (const document of listFileDocuments(database)) {
      const changes = getChanges(document);
      if (changes) batch.putRecord(DOCUMENTS, { ...document, ...changes }, document.updatedAt);
    }
  });
}

export function updateFileLocation(
  database: Database,
  sha256: string,
  changes: Partial<FileLocation>,
): Promise<void> {
  return updateFileLocations(database, (document) => (document.sha256 === sha256 ? changes : null));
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

  await updateFileLocations(database, (document) => {
    const fileId = fileIdsByHash.get(document.sha256);
    const isLinked = getCloudCopyStatus(document, libraryId) === 'present';
    if (fileId) {
      const isCurrent = isLinked && document.cloudFileId === fileId;
      return isCurrent ? null : createCloudCopyFields(libraryId, fileId);
    }
    const isMissing = isLinked && earlierFileIds.has(document.cloudFileId);
    return isMissing ? { isCloudCopyMissing: true } : null;
  });
  return files;
}
