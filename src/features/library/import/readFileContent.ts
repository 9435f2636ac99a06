import type { DocumentSummary } from '../../../../protocol/viewer/documents';
import { hasViewerErrorCode } from '../../../../protocol/viewer/ViewerError';
import type { Tune } from '../../../storage/schemas/tuneList';
import { convertOutlineToTunes } from '../../tunes/outlineTunes';
import { inspectFile, type StoredFile } from '../inspectFile';
import type { LibraryDependencies } from '../LibraryDependencies';
import { renderThumbnail } from '../ThumbnailCache';

export interface FileContent extends DocumentSummary {
  needsPassword: boolean;
  /** A data URI, or an empty string. */
  thumbnail: string;
  tunes: Tune[];
}

/** Resolves to `false` if the password is wrong. */
export type PasswordCheck = (password: string) => Promise<boolean>;

/** Asks until `tryPassword` accepts a password, or the user cancels. */
export type PasswordPrompt = (tryPassword: PasswordCheck) => Promise<void>;

function extractContent(dependencies: LibraryDependencies, file: StoredFile): Promise<FileContent> {
  const { viewer } = dependencies;
  const needsPassword = file.password !== null;
  return inspectFile(dependencies, file, async (documentId, summary) => {
    const outline =
      file.type === 'pdf' ? await viewer.sendCommand('getOutline', { documentId }) : [];
    // The cache is not encrypted, so it gets no picture of a protected page.
    const thumbnail = needsPassword
      ? ''
      : await renderThumbnail(viewer, documentId).catch((error: unknown) => {
          // A book is readable without its cover. A PDF whose first page fails is damaged.
          if (file.type === 'epub') return '';
          throw error;
        });
    const tunes = convertOutlineToTunes(outline, summary.pageCount);
    return { ...summary, needsPassword, thumbnail, tunes };
  });
}

function isPasswordAccepted(extraction: Promise<FileContent>): Promise<boolean> {
  return extraction.then(
    () => true,
    (error: unknown) => !hasViewerErrorCode(error, 'passwordRequired'),
  );
}

/** Opens the file with the engine that will display it. Settles as the last attempt did. */
export async function readFileContent(
  dependencies: LibraryDependencies,
  file: Omit<StoredFile, 'password'>,
  askForPassword: PasswordPrompt,
): Promise<FileContent> {
  let extraction = extractContent(dependencies, { ...file, password: null });
  if (await isPasswordAccepted(extraction)) return extraction;
  await askForPassword((password) => {
    extraction = extractContent(dependencies, { ...file, password });
    return isPasswordAccepted(extraction);
  });
  return extraction;
}
