import type { CloudFile } from '../../../protocol/api/files';
import { sortByTitle } from '../../core/searchText';
import type { TransferRequest } from '../../storage/schemas/cloud';
import type { DocumentRecord } from '../../storage/schemas/document';
import {
  getCloudCopyStatus,
  getTransferTarget,
  isFileDocument,
  type FileDocument,
} from './cloudCopies';

/** A file that is on this device, in the cloud, or both. */
export interface CloudEntry extends Omit<TransferRequest, 'kind'> {
  title: string;
  sizeBytes: number;
  /** `recordOnly` is a document of the Library whose file has not been downloaded. */
  deviceStatus: 'present' | 'recordOnly' | 'none';
  cloudStatus: ReturnType<typeof getCloudCopyStatus>;
}

function createDocumentEntry(document: FileDocument, libraryId: string): CloudEntry {
  return {
    ...getTransferTarget(document, libraryId),
    title: document.title,
    sizeBytes: document.sizeBytes,
    deviceStatus: document.localPath === null ? 'recordOnly' : 'present',
    cloudStatus: getCloudCopyStatus(document, libraryId),
  };
}

function createFileEntry({ id, name, sha256, sizeBytes }: CloudFile): CloudEntry {
  return {
    title: name.replace(/\.(pdf|epub)$/i, ''),
    sha256,
    sizeBytes,
    fileName: name,
    fileId: id,
    deviceStatus: 'none',
    cloudStatus: 'present',
  };
}

/**
 * Returns a function that joins the Library's documents and the cloud's files by hash, in title
 * order. Every finished transfer changes a document, so it sorts only when a title has changed.
 */
export function createEntryLister() {
  let sortedEntries: CloudEntry[] = [];
  return (documents: readonly DocumentRecord[], files: CloudFile[], libraryId: string) => {
    const entries = new Map(files.map((file) => [file.sha256, createFileEntry(file)]));
    for (const document of documents.filter(isFileDocument)) {
      entries.set(document.sha256, createDocumentEntry(document, libraryId));
    }
    const hasSameTitles =
      sortedEntries.length === entries.size &&
      sortedEntries.every(({ sha256, title }) => entries.get(sha256)?.title === title);
    sortedEntries = hasSameTitles
      ? sortedEntries.map((entry) => entries.get(entry.sha256) ?? entry)
      : sortByTitle([...entries.values()], (entry) => entry.title);
    return sortedEntries;
  };
}

export function describeEntryLocation({ deviceStatus, cloudStatus }: CloudEntry): string {
  if (cloudStatus === 'missing') return 'cloud copy missing';
  if (deviceStatus === 'present') {
    return cloudStatus === 'present' ? 'In the cloud and on this device' : 'Only on this device';
  }
  return cloudStatus === 'present' ? 'Only in the cloud' : 'Not on this device';
}
