import type { CommandHandlers } from '../../protocol/viewer/commands';
import type { inkCommandSchemas } from '../../protocol/viewer/inkMessages';
import type { ViewerEvent } from '../../protocol/viewer/messages';
import type { PageTheme } from '../../protocol/viewer/views';
import type { DocumentSource } from '../DocumentSource';
import type { Rect } from '../geometry';
import type { PageRegion } from '../pdf/pageRegion';
import type { PdfFile } from '../pdf/PdfFile';

/** What the EPUB engine is displaying. */
export interface TextScreen {
  documentId: string;
  theme: PageTheme;
  isFixedLayout: boolean;
  /** Receives the ink's overlay. */
  container: HTMLElement;
  /** The element whose box clips the text. */
  viewport: HTMLElement;
  /** The displayed spine items. */
  sections: { index: number; document: Document }[];
}

/** The saved ink, as the engines see it. */
export interface InkLayer {
  /** Changes whenever the page's ink changes. It is part of a rendered view's cache key. */
  getPageRevision(documentId: string, pageIndex: number): string | number;
  /** In fractions of the page's size; `null` without ink. Margin cropping keeps this area. */
  getPageBounds(documentId: string, pageIndex: number, heightToWidthRatio: number): Rect | null;
  /** Returns a transparent canvas of the size of `region.clip`, or `null` without ink. */
  renderPageInk(documentId: string, region: PageRegion, theme: PageTheme): HTMLCanvasElement | null;
  /** Calls `listener` after any page's ink has changed. */
  addChangeListener(listener: () => void): void;
  /** Draws an EPUB's ink. Call it in the same task as each change of the displayed text. */
  showTextScreen(screen: TextScreen | null): void;
  releaseDocument(documentId: string): void;
}

interface InkLayerContext {
  emitEvent: (event: ViewerEvent) => void;
  getDocumentSource: (documentId: string) => Promise<DocumentSource>;
  getPdfFile?: (documentId: string) => PdfFile;
}

export const createInkLayer: (context: InkLayerContext) => {
  ink: InkLayer;
  inkCommands: CommandHandlers<keyof typeof inkCommandSchemas>;
} = () => ({
  ink: {
    getPageRevision: () => 0,
    getPageBounds: () => null,
    renderPageInk: () => null,
    addChangeListener: () => undefined,
    showTextScreen: () => undefined,
    releaseDocument: () => undefined,
  },
  inkCommands: {},
});
