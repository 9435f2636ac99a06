import type { DocumentSummary, FileType } from '../../../protocol/viewer/documents';
import { createUuid } from '../../core/uuid';
import type { LibraryDependencies } from './LibraryDependencies';

export interface StoredFile {
  path: string;
  type: FileType;
  password: string | null;
}

/**
 * Keeps a file open in the viewer while `readContent` runs. It is opened under an ID of its own, so
 * that closing it never affects the Reader.
 */
export async function inspectFile<Result>(
  { viewer, fileStore }: LibraryDependencies,
  { path, type, password }: StoredFile,
  readContent: (viewerId: string, summary: DocumentSummary) => Promise<Result>,
): Promise<Result> {
  const documentId = createUuid();
  const file = await fileStore.getFileHandle(path);
  const summary = await viewer.sendCommand('openDocument', { documentId, type, file, password });
  try {
    return await readContent(documentId, summary);
  } finally {
    await viewer.sendCommand('closeDocument', { documentId });
  }
}
