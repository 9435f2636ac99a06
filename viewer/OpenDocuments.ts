import type { DocumentSummary, FileType, OpenRequest } from '../protocol/viewer/documents';
import type { DocumentEngine } from './DocumentEngine';
import type { DocumentSource } from './DocumentSource';
import { loadBlob } from './loadBlob';

type Engine = DocumentEngine<never>;

interface OpenDocument {
  engine: Engine;
  source: DocumentSource;
  summary: DocumentSummary;
}

/** Counts references, because a document may be opened again before an earlier close arrives. */
export class OpenDocuments {
  private readonly entries = new Map<
    string,
    { document: Promise<OpenDocument>; referenceCount: number }
  >();

  constructor(
    private readonly engines: Record<FileType, Engine>,
    private readonly onClose: (documentId: string) => void,
  ) {}

  async openDocument(request: OpenRequest): Promise<DocumentSummary> {
    const entry = this.entries.get(request.documentId) ?? {
      document: this.loadDocument(request),
      referenceCount: 0,
    };
    this.entries.set(request.documentId, entry);
    entry.referenceCount++;
    try {
      return (await entry.document).summary;
    } catch (error) {
      this.entries.delete(request.documentId);
      throw error;
    }
  }

  async closeDocument(documentId: string): Promise<void> {
    const entry = this.entries.get(documentId);
    if (!entry) return;
    const { engine } = await entry.document;
    if (--entry.referenceCount > 0) return;
    this.entries.delete(documentId);
    engine.closeDocument(documentId);
    this.onClose(documentId);
  }

  getDocument(documentId: string): Promise<OpenDocument> {
    return (
      this.entries.get(documentId)?.document ??
      Promise.reject(new Error(`Document "${documentId}" is not open`))
    );
  }

  private async loadDocument({
    documentId,
    type,
    file,
    password,
  }: OpenRequest): Promise<OpenDocument> {
    const engine = this.engines[type];
    const source = { documentId, password, blob: await loadBlob(file) };
    return { engine, source, summary: await engine.openDocument(source) };
  }
}
