import { toByteArray } from 'base64-js';
import type { FileStore } from '../../../ports/FileStore';
import { runWithTemporaryFile } from '../../../storage/temporaryFiles';
import type { ImportQueue } from '../import/ImportQueue';

const SAMPLE_FILE_NAME = 'Bach – Prelude in C major.pdf';

/**
 * Imports the score that `npm run build:sample` engraves. Resolves to its document ID, or to `null`
 * if the import was cancelled or has failed, which the queue reports.
 */
export async function importSampleScore(
  fileStore: FileStore,
  importQueue: ImportQueue,
): Promise<string | null> {
  const bytes = toByteArray((await import('./sampleScore.json')).default.base64);
  return runWithTemporaryFile(fileStore, async (path) => {
    await fileStore.writeFile(path, bytes);
    const handle = await fileStore.getFileHandle(path);
    const [result] = await importQueue.importFiles([
      { name: SAMPLE_FILE_NAME, sizeBytes: bytes.length, handle },
    ]);
    return result && result.status !== 'failed' ? result.documentId : null;
  });
}
