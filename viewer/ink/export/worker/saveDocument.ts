import { MIB } from '../../../../protocol/units';
import { ViewerError } from '../../../../protocol/viewer/ViewerError';
import type { PdfDocument } from '../../../pdf/worker/PdfDocument';

const FPDF_NO_INCREMENTAL = 2;
const PART_SIZE_BYTES = 4 * MIB;

/**
 * Writes a copy of the document, with the same encryption. PDFium copies one object at a time, and
 * each part moves into a Blob, which the browser can keep on disk.
 */
export function saveDocument(
  document: PdfDocument,
  onProgress: (writtenBytes: number) => void,
): Blob {
  const { pdfium, handle } = document;
  const parts: Blob[] = [];
  const pendingBlocks: BlobPart[] = [];
  let writtenBytes = 0;

  const writeBlock = pdfium.runtime.addFunction((_writer, pointer, byteCount) => {
    pendingBlocks.push(pdfium.runtime.HEAPU8.slice(pointer, pointer + byteCount));
    writtenBytes += byteCount;
    if (writtenBytes >= (parts.length + 1) * PART_SIZE_BYTES) {
      parts.push(new Blob(pendingBlocks.splice(0)));
      onProgress(writtenBytes);
    }
    return 1;
  }, 'iiii');
  // FPDF_FILEWRITE: version, WriteBlock.
  const writer = pdfium.allocateStruct([1, writeBlock]);

  const isSaved = pdfium.api.FPDF_SaveAsCopy(handle, writer, FPDF_NO_INCREMENTAL);
  if (document.hasReadFailed)
    throw new ViewerError('fileUnreadable', 'Reading the original failed');
  if (!isSaved) throw new Error('FPDF_SaveAsCopy failed');
  return new Blob([...parts, ...pendingBlocks], { type: 'application/pdf' });
}
