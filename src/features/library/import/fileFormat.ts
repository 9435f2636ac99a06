import type { FileType } from '../../../../protocol/viewer/documents';

/** PDF readers accept up to 1,024 bytes of other data before the signature. */
export const FILE_HEADER_LENGTH = 1024 + '%PDF-'.length;

/** Any ZIP archive counts as an EPUB here. The engine rejects one that is not. */
export function detectFileType(header: Uint8Array): FileType | null {
  const text = String.fromCharCode(...header);
  // Checked first, because an archive may hold an uncompressed PDF near its start.
  if (text.startsWith('PK\x03\x04')) return 'epub';
  return text.includes('%PDF-') ? 'pdf' : null;
}
