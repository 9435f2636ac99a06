import './configureZod';
import type { ViewerEvent } from '../protocol/viewer/messages';
import { connectToApp, postMessageToApp } from './bridge';
import type { EngineContext } from './DocumentEngine';
import { createEpubEngine } from './epub/createEpubEngine';
import { createInkLayer } from './ink/InkLayer';
import { observeKeys } from './input/pageInput';
import { OpenDocuments } from './OpenDocuments';
import { PdfEngine } from './pdf/PdfEngine';
import { createViewCommands } from './viewCommands';

const emitEvent = (event: ViewerEvent) => postMessageToApp({ type: 'event', event });

const { ink, inkCommands } = createInkLayer({
  emitEvent,
  getPdfFile: (documentId) => engines.pdf.getFile(documentId),
  getDocumentSource: async (documentId) => (await documents.getDocument(documentId)).source,
});

function createEngineContext(): EngineContext {
  const container = document.body.appendChild(document.createElement('div'));
  container.className = 'engine';
  return {
    container,
    ink,
    emitEvent(event) {
      if (container.classList.contains('active')) emitEvent(event);
    },
    isLocked: () => document.body.classList.contains('locked'),
  };
}

const pdfContext = createEngineContext();
const epubContext = createEngineContext();
const engines = { pdf: new PdfEngine(pdfContext), epub: createEpubEngine(epubContext) };
const documents = new OpenDocuments(engines, (documentId) => ink.releaseDocument(documentId));

observeKeys(document, emitEvent);
// The engines zoom their own content. WebKit must not also zoom the whole page.
document.addEventListener('gesturestart', (event) => event.preventDefault());

connectToApp({
  ...createViewCommands(engines, { pdf: pdfContext.container, epub: epubContext.container }),
  ...inkCommands,
  openDocument: (request) => documents.openDocument(request),
  closeDocument: ({ documentId }) => documents.closeDocument(documentId).then(() => null),
  getOutline: async ({ documentId }) =>
    (await documents.getDocument(documentId)).engine.getOutline(documentId),
  renderPageImage: async (request) =>
    (await documents.getDocument(request.documentId)).engine.renderPageImage(request),
  filterVisibleAnchors: ({ anchors }) => engines.epub.filterVisibleAnchors(anchors),
  flashLandingMark({ pageIndex, point }) {
    engines.pdf.flashLandingMark(pageIndex, point);
    return null;
  },
  setLocked({ isLocked }) {
    document.body.classList.toggle('locked', isLocked);
    return null;
  },
});
