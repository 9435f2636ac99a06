import { toByteArray } from 'base64-js';
import type { FileHandle } from '../../../protocol/viewer/documents';
import { EXPORT_CHUNK_BYTES } from '../../../protocol/viewer/inkMessages';
import type { ViewerClient } from '../../core/ViewerClient';
import type { FileStore, ProgressOptions } from '../../ports/FileStore';

/** The share of the progress that the viewer's work takes. The transfer takes the rest. */
const VIEWER_PROGRESS_SHARE = 0.7;

interface ExportDependencies {
  viewer: Pick<ViewerClient, 'sendCommand' | 'postCommand' | 'subscribeToEvents'>;
  fileStore: Pick<FileStore, 'writeFile' | 'appendToFile' | 'getFileHandle'>;
}

/**
 * Makes a copy of an open PDF with its saved ink. If the bridge cannot carry the file, it is
 * written to `temporaryPath`, which the caller deletes. Rejects when `signal` aborts it.
 */
export async function exportPdf(
  { viewer, fileStore }: ExportDependencies,
  documentId: string,
  temporaryPath: string,
  { signal, onProgress }: Required<ProgressOptions>,
): Promise<FileHandle> {
  const discardExport = () => viewer.postCommand('discardExport', {});
  signal.addEventListener('abort', discardExport);
  const unsubscribe = viewer.subscribeToEvents((event) => {
    if (event.type === 'exportProgressed') onProgress(event.fraction * VIEWER_PROGRESS_SHARE);
  });
  try {
    const { file, sizeBytes } = await viewer.sendCommand('exportPdf', { documentId });
    if (file) return file;

    await fileStore.writeFile(temporaryPath, new Uint8Array());
    for (let offset = 0; offset < sizeBytes; offset += EXPORT_CHUNK_BYTES) {
      const chunk = await viewer.sendCommand('readExportChunk', { offset });
      await fileStore.appendToFile(temporaryPath, toByteArray(chunk));
      onProgress(VIEWER_PROGRESS_SHARE + ((1 - VIEWER_PROGRESS_SHARE) * offset) / sizeBytes);
    }
    return await fileStore.getFileHandle(temporaryPath);
  } finally {
    unsubscribe();
    signal.removeEventListener('abort', discardExport);
    discardExport();
  }
}
