import type { DocumentRecord } from '../../../storage/schemas/document';

/** What other features may ask of the cloud. */
export interface CloudDocuments {
  /** `null` if no backend is connected. */
  credentials: { baseUrl: string; libraryKey: string } | null;
  canUpload: (document: DocumentRecord) => boolean;
  hasCloudCopy: (document: DocumentRecord) => boolean;
  uploadDocument: (document: DocumentRecord) => Promise<void>;
  /** Resolves when the file is on the device. */
  downloadDocument: (document: DocumentRecord) => Promise<void>;
  removeCloudCopy: (document: DocumentRecord) => Promise<void>;
}

export function useCloudDocuments(): CloudDocuments {
  return {
    credentials: null,
    canUpload: () => false,
    hasCloudCopy: () => false,
    uploadDocument: () => Promise.resolve(),
    downloadDocument: () => Promise.resolve(),
    removeCloudCopy: () => Promise.resolve(),
  };
}
