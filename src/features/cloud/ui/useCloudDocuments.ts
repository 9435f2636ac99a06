import { useMemo } from 'react';
import { UserFacingError } from '../../../core/errors';
import type { CloudCredentials } from '../../../ports/CloudStore';
import type { TransferRequest } from '../../../storage/schemas/cloud';
import type { DocumentRecord } from '../../../storage/schemas/document';
import { useStore } from '../../../ui/useStore';
import { createTransferRequest, getCloudCopyStatus, isFileDocument } from '../cloudCopies';
import type { CloudSession } from '../cloudSession';
import { useCloudConnector } from './CloudContext';

const NOT_SET_UP_MESSAGE = 'Cloud is not set up. Connect to your server under Settings, Cloud.';

/** What other features may ask of the cloud. A transfer that is cancelled resolves. */
export interface CloudDocuments {
  /** `null` if no backend is connected. */
  credentials: CloudCredentials | null;
  canUpload: (document: DocumentRecord) => boolean;
  /** Also without a cloud copy, since a backup may hold the file. */
  canDownload: (document: DocumentRecord) => boolean;
  hasCloudCopy: (document: DocumentRecord) => boolean;
  uploadDocument: (document: DocumentRecord) => Promise<void>;
  /** Resolves when the file is on the device. */
  downloadDocument: (document: DocumentRecord) => Promise<void>;
  /** Resolves when the removal is queued, so it also works offline. */
  removeCloudCopy: (document: DocumentRecord) => Promise<void>;
}

function createDocumentActions(session: CloudSession | null): Omit<CloudDocuments, 'credentials'> {
  const hasCloudCopy = (document: DocumentRecord) =>
    session !== null && getCloudCopyStatus(document, session.libraryId) === 'present';

  async function transferDocument(kind: TransferRequest['kind'], document: DocumentRecord) {
    if (!session) throw new UserFacingError(NOT_SET_UP_MESSAGE);
    if (!isFileDocument(document)) throw new TypeError(`Document ${document.id} has no file`);
    const request = createTransferRequest(kind, document, session.libraryId);
    if (kind === 'remove') await session.queue.enqueueTransfers([request]);
    else await session.queue.runTransfer(request);
  }

  return {
    hasCloudCopy,
    canUpload: (document) =>
      session !== null && document.localPath !== null && !hasCloudCopy(document),
    canDownload: (document) =>
      session !== null && isFileDocument(document) && document.localPath === null,
    uploadDocument: (document) => transferDocument('upload', document),
    downloadDocument: (document) => transferDocument('download', document),
    removeCloudCopy: (document) => transferDocument('remove', document),
  };
}

export function useCloudDocuments(): CloudDocuments {
  const { session, credentials } = useStore(useCloudConnector().state);
  return useMemo(
    () => ({ credentials, ...createDocumentActions(session) }),
    [credentials, session],
  );
}
