import type { OutlineEntry } from '../../protocol/viewer/documents';
import type { SerializedError } from '../../protocol/viewer/ViewerError';
import type { PageTheme } from '../../protocol/viewer/views';
import type { DocumentSource } from '../DocumentSource';
import type { Size } from '../../protocol/geometry';
import type { PageAnalysis } from './analysis/analyzePage';
import type { PageRegion } from './pageRegion';

/** What the worker can do with a document. */
export interface PdfOperations {
  getPageCount: { params: null; result: number };
  getPageSize: { params: number; result: Size };
  getOutline: { params: null; result: OutlineEntry[] };
  analyzePage: { params: number; result: PageAnalysis };
  renderRegion: { params: { region: PageRegion; theme: PageTheme }; result: ImageBitmap };
}
export type PdfOperationName = keyof PdfOperations;

/** Renders run one at a time. Any other operation is quick, and runs between a render's slices. */
export function isRenderOperation(name: PdfOperationName): boolean {
  return name === 'renderRegion' || name === 'analyzePage';
}

/** Each operation carries its source, so the worker can close and reopen documents at any time. */
export interface PdfOperationRequest {
  type: 'operation';
  requestId: number;
  source: DocumentSource;
  name: PdfOperationName;
  params: unknown;
}

export type PdfWorkerRequest =
  | PdfOperationRequest
  | { type: 'initialize'; wasm: Blob }
  | { type: 'installFont'; fileName: string; font: Blob }
  | { type: 'closeDocument'; documentId: string }
  | { type: 'cancel'; requestId: number };

export type PdfWorkerReply = { requestId: number } & (
  | { type: 'result'; result: unknown }
  /** The page needs a fallback font. The operation must be repeated after `installFont`. */
  | { type: 'fontRequired'; fileName: string }
  /** After a fatal error the WebAssembly instance is unusable, and the worker must be replaced. */
  | { type: 'error'; error: SerializedError; isFatal: boolean }
);

export class FontRequiredError extends Error {
  constructor(readonly fileName: string) {
    super(`Fallback font "${fileName}" is not installed`);
  }
}
