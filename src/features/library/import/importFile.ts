import { createUuid } from '../../../core/uuid';
import type { ExternalFile } from '../../../ports/fileExchange';
import type { ProgressOptions } from '../../../ports/FileStore';
import { hasIntactFile } from '../../../storage/documentFiles';
import { createTemporaryPath, getDocumentPath } from '../../../storage/filePaths';
import { createDocumentFields, DOCUMENTS, normalizeTitle } from '../../../storage/schemas/document';
import { TUNE_LISTS } from '../../../storage/schemas/tuneList';
import { discardFile } from '../../../storage/temporaryFiles';
import type { LibraryDependencies } from '../LibraryDependencies';
import { getThumbnailKey } from '../ThumbnailCache';
import { checkSizeLimit, identifyFile, type FileIdentity } from './identifyFile';
import { readFileContent, type FileContent, type PasswordPrompt } from './readFileContent';

/** The rest of the progress is hashing the file and opening it. */
const COPY_PROGRESS_SHARE = 0.7;

/** The `updatedAt` of an outline's tunes, so that a restore prefers any list that was edited. */
const UNEDITED_AT = new Date(0).toISOString();

interface ImportOptions extends ProgressOptions {
  askForPassword: PasswordPrompt;
}

export interface ImportOutcome {
  /** `duplicate` means that the library already had the file, as the document `documentId`. */
  status: 'imported' | 'duplicate';
  documentId: string;
}

/**
 * Copies the file to a temporary path, validates it, renames it, and writes the record last. An
 * interruption at any step leaves at most a file without a record, which the sweep removes.
 */
export async function importFile(
  dependencies: LibraryDependencies,
  file: ExternalFile,
  { signal, onProgress, askForPassword }: ImportOptions,
): Promise<ImportOutcome> {
  const { database, fileStore } = dependencies;
  checkSizeLimit(file.sizeBytes ?? 0);
  const path = createTemporaryPath();

  async function storeFile(localPath: string, writeRecord: () => Promise<void>): Promise<void> {
    if (signal?.aborted) throw new Error('The import was aborted');
    await fileStore.moveFile(path, localPath);
    await writeRecord().catch(async (error: unknown) => {
      await discardFile(fileStore, localPath);
      throw error;
    });
  }

  try {
    await fileStore.copyFile(file.handle, path, {
      signal,
      onProgress: (fraction) => onProgress?.(fraction * COPY_PROGRESS_SHARE),
    });
    const identity = await identifyFile(fileStore, path);
    const documents = database.getCollection(DOCUMENTS).getRecords();
    const existing = documents.find((document) => document.sha256 === identity.sha256);
    const id = existing?.id ?? createUuid();
    const localPath = getDocumentPath(id, identity.type);

    if (existing) {
      if (await hasIntactFile(fileStore, existing)) return { status: 'duplicate', documentId: id };
      await storeFile(localPath, () => database.updateRecord(DOCUMENTS, id, () => ({ localPath })));
    } else {
      const content = await readFileContent(
        dependencies,
        { path, type: identity.type },
        askForPassword,
      );
      const title = chooseTitle(content.title, file.name);
      await storeFile(localPath, () =>
        addDocument(dependencies, { ...identity, ...content, id, title, localPath }),
      );
    }
    return { status: 'imported', documentId: id };
  } finally {
    await discardFile(fileStore, path);
  }
}

function chooseTitle(embeddedTitle: string | null, fileName: string): string {
  const baseName = fileName.replace(/(\.(pdf|epub))+$/i, '');
  return normalizeTitle(embeddedTitle ?? '') || normalizeTitle(baseName) || 'Untitled';
}

type NewDocument = FileIdentity & FileContent & { id: string; title: string; localPath: string };

async function addDocument(
  { database, cacheStore }: LibraryDependencies,
  { thumbnail, tunes, ...fields }: NewDocument,
): Promise<void> {
  // A failure is ignored, since a missing thumbnail is rendered when it is first displayed.
  await cacheStore.setMany({ [getThumbnailKey(fields.id)]: thumbnail }).catch(() => undefined);
  await database.commitBatch((batch) => {
    batch.putRecord(DOCUMENTS, createDocumentFields(fields));
    if (tunes.length > 0) batch.putRecord(TUNE_LISTS, { id: fields.id, tunes }, UNEDITED_AT);
  });
}
