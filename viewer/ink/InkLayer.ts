import { normalizeRect, type Rect } from '../../protocol/geometry';
import type { CommandHandlers } from '../../protocol/viewer/commands';
import type { BackdropRequest, inkCommandSchemas } from '../../protocol/viewer/inkMessages';
import type { ViewerEvent } from '../../protocol/viewer/messages';
import type { PageTheme } from '../../protocol/viewer/views';
import { createBitmapCanvas, createCanvasContext, encodeCanvas, releaseCanvas } from '../canvas';
import type { DocumentSource } from '../DocumentSource';
import { createPageRegion, type PageRegion } from '../pdf/pageRegion';
import type { PdfFile } from '../pdf/PdfFile';
import { PdfExporter } from './export/PdfExporter';
import { SavedInk } from './SavedInk';
import { renderTextPage } from './text/renderTextPage';
import { TextInkOverlay } from './text/TextInkOverlay';
import type { TextScreen } from './text/TextScreen';

export type { TextScreen };

/** The saved ink, as the engines see it. */
export interface InkLayer {
  /** Changes whenever the page's ink changes. It is part of a rendered view's cache key. */
  getPageRevision(documentId: string, pageIndex: number): number;
  /** In fractions of the page's size; `null` without ink. Margin cropping keeps this area. */
  getPageBounds(documentId: string, pageIndex: number, heightToWidthRatio: number): Rect | null;
  /** Returns a transparent canvas of the size of `region.clip`, or `null` without ink. */
  renderPageInk(documentId: string, region: PageRegion, theme: PageTheme): HTMLCanvasElement | null;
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
    getPageBounds(documentId, pageIndex, heightToWidthRatio) {
      const page = savedInk.findPdfPage(documentId, pageIndex);
      if (!page) return null;
      return savedInk.getDrawing(page, { width: 1, height: heightToWidthRatio }).getBounds();
    },
    renderPageInk(documentId, { pageIndex, pageSize, clip }, theme) {
      const page = savedInk.findPdfPage(documentId, pageIndex);
      if (!page) return null;
      const context = createCanvasContext(clip);
      const pageRect = { x: -clip.x, y: -clip.y, ...pageSize };
      savedInk.getDrawing(page, pageSize).paintOnto(context, pageRect, theme);
      return context.canvas;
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
