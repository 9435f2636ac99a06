import { normalizeRect, type Size } from '../../protocol/geometry';
import type { CommandHandlers } from '../../protocol/viewer/commands';
import type { BackdropRequest, inkCommandSchemas } from '../../protocol/viewer/inkMessages';
import type { ViewerEvent } from '../../protocol/viewer/messages';
import { createBitmapCanvas, encodeCanvas, releaseCanvas } from '../canvas';
import type { DocumentSource } from '../DocumentSource';
import { createPageRegion } from '../pdf/pageRegion';
import type { PdfFile } from '../pdf/PdfFile';
import { PdfExporter } from './export/PdfExporter';
import type { InkDrawing } from './InkDrawing';
import { SavedInk } from './SavedInk';
import { renderTextPage } from './text/renderTextPage';
import { TextInkOverlay } from './text/TextInkOverlay';
import type { TextScreen } from './text/TextScreen';

export type { TextScreen };

/** The saved ink, as the engines see it. */
export interface InkLayer {
  /** Changes whenever the page's ink changes. It is part of a rendered view's cache key. */
  getPageRevision(documentId: string, pageIndex: number): number;
  /** Resolves to `null` for a PDF page without ink. Only the proportions of `pageSize` matter. */
  preparePageDrawing(
    documentId: string,
    pageIndex: number,
    pageSize: Size,
  ): Promise<InkDrawing | null>;
  /** Calls `listener` after any page's ink has changed, and awaits its result. */
  addChangeListener(listener: () => unknown): void;
  /** Draws an EPUB's ink. Call it in the same task as each change of the displayed text. */
  showTextScreen(screen: TextScreen | null): void;
  releaseDocument(documentId: string): void;
}

interface InkLayerContext {
  emitEvent: (event: ViewerEvent) => void;
  /** Waits for a document that is still opening, and rejects unless it opens. */
  getDocumentSource: (documentId: string) => Promise<DocumentSource>;
  getPdfFile: (documentId: string) => PdfFile;
}

export function createInkLayer({ emitEvent, getDocumentSource, getPdfFile }: InkLayerContext) {
  const savedInk = new SavedInk();
  const changeListeners: (() => unknown)[] = [];
  const exporter = new PdfExporter((fraction) => emitEvent({ type: 'exportProgressed', fraction }));
  const textOverlay = new TextInkOverlay(savedInk, (annotationId) =>
    emitEvent({ type: 'inkMarkerPressed', annotationId }),
  );

  const ink: InkLayer = {
    getPageRevision: (documentId, pageIndex) =>
      savedInk.findPdfPage(documentId, pageIndex)?.revision ?? 0,
    async preparePageDrawing(documentId, pageIndex, pageSize) {
      const page = savedInk.findPdfPage(documentId, pageIndex);
      const drawing = page ? savedInk.getDrawing(page, pageSize) : null;
      await drawing?.prepareGeometry();
      return drawing;
    },
    addChangeListener: (listener) => changeListeners.push(listener),
    showTextScreen: (screen) => textOverlay.showScreen(screen),
    releaseDocument: (documentId) => savedInk.releaseDocument(documentId),
  };

  async function renderBackdrop(request: BackdropRequest) {
    const { documentId, pageIndex, textPage, theme } = request;
    const size = textPage?.layout ?? (await getPdfFile(documentId).getPageSize(pageIndex));
    const region = createPageRegion(
      pageIndex,
      size,
      request.bounds,
      request.pageWidthPx / size.width,
    );
    const canvas = await (textPage
      ? renderTextPage(textPage, region, theme, textOverlay.chapterDocument)
      : getPdfFile(documentId).renderRegion(region, theme).then(createBitmapCanvas));
    const dataUri = await encodeCanvas(canvas);
    releaseCanvas(canvas);
    return { dataUri, bounds: normalizeRect(region.clip, region.pageSize) };
  }

  const inkCommands: CommandHandlers<keyof typeof inkCommandSchemas> = {
    async updateInk({ documentId, pages }) {
      await getDocumentSource(documentId);
      savedInk.updatePages(documentId, pages);
      textOverlay.redrawInk();
      await Promise.all(changeListeners.map((listener) => listener()));
      return null;
    },
    getPdfPageSize: ({ documentId, pageIndex }) => getPdfFile(documentId).getPageSize(pageIndex),
    captureTextPage: () => textOverlay.captureScreen(),
    renderBackdrop,
    exportPdf: async ({ documentId }) =>
      exporter.exportPdf(await getDocumentSource(documentId), savedInk.listPages(documentId)),
    readExportChunk: ({ offset }) => exporter.readChunk(offset),
    discardExport() {
      exporter.discardExport();
      return null;
    },
  };

  return { ink, inkCommands };
}
