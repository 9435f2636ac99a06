import type { FileType } from '../../protocol/viewer/documents';
import { createUuid } from '../core/uuid';

export const DOCUMENTS_DIRECTORY = 'documents';
export const TEMPORARY_DIRECTORY = 'temporary';

/** The name holds the record's ID, so the sweep can tell whose file it is without the record. */
export function getDocumentPath(documentId: string, type: FileType): string {
  return `${DOCUMENTS_DIRECTORY}/${documentId}.${type}`;
}

export function parseDocumentId(documentPath: string): string {
  return documentPath.slice(DOCUMENTS_DIRECTORY.length + 1).replace(/\.[^.]*$/, '');
}

/** The name holds the creation time, so the sweep can tell that a file is from an earlier run. */
export function createTemporaryPath(extension = 'tmp'): string {
  return `${TEMPORARY_DIRECTORY}/${Date.now()}-${createUuid()}.${extension}`;
}

export function parseCreationTimeMs(temporaryPath: string): number {
  return Number.parseInt(temporaryPath.slice(TEMPORARY_DIRECTORY.length + 1), 10);
}
