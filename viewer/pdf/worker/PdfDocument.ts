import { ViewerError, type ViewerErrorCode } from '../../../protocol/viewer/ViewerError';
import type { DocumentSource } from '../../DocumentSource';
import type { Size } from '../../../protocol/geometry';
import { BlobReader } from './BlobReader';
import { isTruncated } from './isTruncated';
import type { Pdfium } from './pdfium';

const ERROR_CODES: Record<number, ViewerErrorCode> = {
  4: 'passwordRequired', // FPDF_ERR_PASSWORD
  5: 'drmProtected', // FPDF_ERR_SECURITY
};

/** An open PDF. PDFium reads it by ranges, so the file is never in memory as a whole. */
export class PdfDocument {
  readonly handle: number;
  /** PDFium keeps every object that it has read until the document closes. */
  bytesRead = 0;
  /** PDFium treats a failed read as a missing object, and would draw the page without it. */
  hasReadFailed = false;
  private readonly blob: Blob;
  private readonly reader: BlobReader;
  private readonly readCallback: number;
  private readonly fileAccess: number;

  constructor(
    readonly pdfium: Pdfium,
    { blob, password }: DocumentSource,
  ) {
    this.blob = blob;
    this.reader = new BlobReader(blob);
    this.readCallback = pdfium.runtime.addFunction((_context, position, pointer, byteCount) => {
      try {
        this.reader.readInto(
          pdfium.runtime.HEAPU8.subarray(pointer, pointer + byteCount),
          position,
        );
        this.bytesRead += byteCount;
        return 1;
      } catch {
        this.hasReadFailed = true;
        return 0;
      }
    }, 'iiiii');
    // FPDF_FILEACCESS: m_FileLen, m_GetBlock, m_Param.
    this.fileAccess = pdfium.allocateStruct([blob.size, this.readCallback, 0]);
    this.handle = pdfium.api.FPDF_LoadCustomDocument(this.fileAccess, password ?? '');
    if (this.handle === 0) {
      const errorNumber = pdfium.api.FPDF_GetLastError();
      this.close();
      const code = this.hasReadFailed
        ? 'fileUnreadable'
        : (ERROR_CODES[errorNumber] ?? 'corruptFile');
      throw new ViewerError(code, `FPDF_LoadCustomDocument failed with error ${errorNumber}`);
    }
  }

  getPageCount(): number {
    const readRange = (start: number, end: number) => {
      const bytes = new Uint8Array(end - start);
      this.reader.readInto(bytes, start);
      return bytes;
    };
    if (isTruncated(this.blob.size, readRange)) {
      throw new ViewerError('corruptFile', 'An object follows the last startxref');
    }
    return this.pdfium.api.FPDF_GetPageCount(this.handle);
  }

  /** Returns the size of the rotated crop box, in points. */
  getPageSize(pageIndex: number): Size {
    return this.pdfium.withBuffer(8, (pointer) => {
      if (!this.pdfium.api.FPDF_GetPageSizeByIndexF(this.handle, pageIndex, pointer)) {
        throw new ViewerError('corruptFile', `No page at pageIndex ${pageIndex}`);
      }
      const [width = 0, height = 0] = this.pdfium.runtime.HEAPF32.subarray(
        pointer / 4,
        pointer / 4 + 2,
      );
      return { width, height };
    });
  }

  close(): void {
    if (this.handle !== 0) this.pdfium.api.FPDF_CloseDocument(this.handle);
    this.reader.freeBlocks();
    this.pdfium.freeMemory(this.fileAccess);
    this.pdfium.runtime.removeFunction(this.readCallback);
  }
}
