import type { SavedPage } from '../../../protocol/viewer/inkMessages';
import type { SerializedError } from '../../../protocol/viewer/ViewerError';
import type { DocumentSource } from '../../DocumentSource';

/** The only message that an export worker receives. */
export interface ExportRequest {
  wasm: Blob;
  source: DocumentSource;
  pages: SavedPage[];
}

export type ExportReply =
  | { type: 'progress'; fraction: number }
  | { type: 'result'; file: Blob }
  | { type: 'error'; error: SerializedError };
