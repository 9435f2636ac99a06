import { MAX_FILE_SIZE_BYTES } from '../../../../protocol/api/files';
import type { FileType } from '../../../../protocol/viewer/documents';
import { UserFacingError } from '../../../core/errors';
import type { FileStore } from '../../../ports/FileStore';
import {
  EMPTY_FILE_MESSAGE,
  OVERSIZED_FILE_MESSAGE,
  UNSUPPORTED_FORMAT_MESSAGE,
} from './importErrors';

/** PDF readers accept up to 1,024 bytes of other data before the signature. */
const FILE_HEADER_LENGTH = 1024 + '%PDF-'.length;

/** Formats that are often mistaken for a score or a book, by the signature of their first bytes. */
const OTHER_FORMATS = [
  {
    signature: /^(\x89PNG|\xFF\xD8\xFF|GIF8|II\*\0|MM\0\*|.{4}ftyphei|RIFF.{4}WEBP)/s,
    message: 'It is a picture, not a PDF or an EPUB. Save it as a PDF, then import that.',
  },
  {
    signature: /<(!doctype )?html/i,
    message:
      'It is a saved webpage, not a PDF or an EPUB. If you meant to download a score, download it again.',
  },
  {
    signature: /score-(part|time)wise/,
    message: 'It is MusicXML, not a PDF or an EPUB. Export a PDF from your notation program.',
  },
  {
    signature: /^.{60}BOOKMOBI/s,
    message: 'It is a Kindle book, not a PDF or an EPUB. Look for its EPUB edition.',
  },
];

export interface FileIdentity {
  type: FileType;
  sizeBytes: number;
  sha256: string;
}

export function checkSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new UserFacingError(OVERSIZED_FILE_MESSAGE);
}

/** Any ZIP archive counts as an EPUB here. The engine rejects one that is not. */
function detectFileType(header: Uint8Array): FileType {
  const text = String.fromCharCode(...header);
  // Checked first, because an archive may hold an uncompressed PDF near its start.
  if (text.startsWith('PK\x03\x04')) return 'epub';
  if (text.includes('%PDF-')) return 'pdf';
  const format = OTHER_FORMATS.find(({ signature }) => signature.test(text));
  throw new UserFacingError(format?.message ?? UNSUPPORTED_FORMAT_MESSAGE);
}

/** Rejects with a `UserFacingError` unless the size and the first bytes are those of a document. */
export async function identifyFile(fileStore: FileStore, path: string): Promise<FileIdentity> {
  const sizeBytes = await fileStore.getFileSize(path);
  if (!sizeBytes) throw new UserFacingError(EMPTY_FILE_MESSAGE);
  checkSizeLimit(sizeBytes);
  const type = detectFileType(await fileStore.readFile(path, FILE_HEADER_LENGTH));
  return { type, sizeBytes, sha256: await fileStore.hashFile(path) };
}
