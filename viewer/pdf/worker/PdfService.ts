import { MIB } from '../../../protocol/units';
import { ViewerError } from '../../../protocol/viewer/ViewerError';
import { ANALYSIS_SIZE_PX, analyzePage } from '../analysis/analyzePage';
import { createPrintMask } from '../analysis/printMask';
import { createWholePageRegion } from '../pageRegion';
import {
  FontRequiredError,
  isRenderOperation,
  type PdfOperationName,
  type PdfOperationRequest,
  type PdfOperations,
} from '../workerProtocol';
import { applyTheme } from './applyTheme';
import { FallbackFonts } from './FallbackFonts';
import { PdfDocument } from './PdfDocument';
import type { Pdfium } from './pdfium';
import { Rasterizer } from './Rasterizer';
import { readOutline } from './readOutline';

type OperationHandlers = {
  [Name in PdfOperationName]: (
    document: PdfDocument,
    params: PdfOperations[Name]['params'],
    signal: AbortSignal,
  ) => PdfOperations[Name]['result'] | Promise<PdfOperations[Name]['result']>;
};

/** A document is closed after reading this much, which frees the page images that PDFium keeps. */
const MAX_BYTES_READ_PER_OPEN = 12 * MIB;

/** Runs operations on documents, which it opens on demand. Renders must not overlap. */
export class PdfService {
  private readonly documents = new Map<string, PdfDocument>();
  private readonly fonts: FallbackFonts;
  private readonly rasterizer: Rasterizer;

  private readonly handlers: OperationHandlers = {
    getPageCount: (document) => document.getPageCount(),
    getPageSize: (document, pageIndex) => document.getPageSize(pageIndex),
    getOutline: readOutline,
    analyzePage: async (document, pageIndex, signal) => {
      const region = createWholePageRegion(
        pageIndex,
        document.getPageSize(pageIndex),
        ANALYSIS_SIZE_PX,
      );
      const image = await this.rasterizer.renderRegion(document, region, signal);
      return analyzePage(createPrintMask(image.data, image));
    },
    renderRegion: async (document, { region, theme }, signal) => {
      const image = await this.rasterizer.renderRegion(document, region, signal);
      applyTheme(image.data, theme);
      // Every pixel is opaque, so premultiplying would only take time.
      return createImageBitmap(image, { premultiplyAlpha: 'none' });
    },
  };

  constructor(private readonly pdfium: Pdfium) {
    this.fonts = new FallbackFonts(pdfium);
    this.rasterizer = new Rasterizer(pdfium);
  }

  async runOperation(
    { source, name, params }: PdfOperationRequest,
    signal: AbortSignal,
  ): Promise<unknown> {
    signal.throwIfAborted();
    const document = this.documents.get(source.documentId) ?? new PdfDocument(this.pdfium, source);
    this.documents.set(source.documentId, document);
    try {
      return await this.handlers[name](document, params as never, signal);
    } finally {
      if (isRenderOperation(name)) this.checkDocument(source.documentId, document);
    }
  }

  installFont(fileName: string, font: Blob): void {
    this.fonts.installFont(fileName, font);
  }

  closeDocument(documentId: string): void {
    this.documents.get(documentId)?.close();
    this.documents.delete(documentId);
  }

  /** Throws if the last result is incomplete. PDFium caches such gaps, so the document is closed. */
  private checkDocument(documentId: string, document: PdfDocument): void {
    const missingFontFileName = this.fonts.takeMissingFileName();
    if (
      missingFontFileName ||
      document.hasReadFailed ||
      document.bytesRead > MAX_BYTES_READ_PER_OPEN
    ) {
      this.closeDocument(documentId);
    }
    if (document.hasReadFailed)
      throw new ViewerError('fileUnreadable', `Reading document "${documentId}" failed`);
    if (missingFontFileName) throw new FontRequiredError(missingFontFileName);
  }
}
