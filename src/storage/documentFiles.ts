import type { FileStore } from '../ports/FileStore';
import type { DocumentRecord } from './schemas/document';

/** Checks only the file's size. */
export async function hasLocalFile(fileStore: FileStore, { localPath, sizeBytes }: DocumentRecord) {
  return localPath !== null && (await fileStore.getFileSize(localPath)) === sizeBytes;
}

/** Reads the whole file, to check its hash. */
export async function hasIntactFile(fileStore: FileStore, document: DocumentRecord) {
  if (document.localPath === null || !(await hasLocalFile(fileStore, document))) return false;
  return (await fileStore.hashFile(document.localPath)) === document.sha256;
}
