import { fromByteArray } from 'base64-js';
import type { CommandResult } from '../../../protocol/viewer/commands';
import { EXPORT_CHUNK_BYTES, type SavedPage } from '../../../protocol/viewer/inkMessages';
import { ViewerError } from '../../../protocol/viewer/ViewerError';
import { isInWebView } from '../../bridge';
import type { DocumentSource } from '../../DocumentSource';
import { loadBlob, startWorker } from '../../loadBlob';
import type { ExportReply, ExportRequest } from './exportProtocol';

/** Runs one export at a time, each in a new worker, so that its memory is freed afterwards. */
export class PdfExporter {
  private controller = new AbortController();
  private file: Blob | null = null;

  constructor(private readonly onProgress: (fraction: number) => void) {}

  async exportPdf(source: DocumentSource, pages: SavedPage[]): Promise<CommandResult<'exportPdf'>> {
    this.discardExport();
    const { signal } = this.controller;
    const wasm = await loadBlob('pdfium.wasm');
    const worker = await startWorker('export.worker.js');
    try {
      this.file = await this.runWorker(worker, { wasm, source, pages }, signal);
      return { file: isInWebView() ? null : this.file, sizeBytes: this.file.size };
    } finally {
      worker.terminate();
    }
  }

  async readChunk(offset: number): Promise<string> {
    if (!this.file) throw new Error('There is no finished export to read');
    const chunk = this.file.slice(offset, offset + EXPORT_CHUNK_BYTES);
    return fromByteArray(new Uint8Array(await chunk.arrayBuffer()));
  }

  discardExport(): void {
    this.controller.abort();
    this.controller = new AbortController();
    this.file = null;
  }

  private runWorker(worker: Worker, request: ExportRequest, signal: AbortSignal): Promise<Blob> {
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('The export was discarded')));
      worker.onerror = (event) => reject(new Error(event.message));
      worker.onmessage = ({ data: reply }: MessageEvent<ExportReply>) => {
        if (reply.type === 'progress') this.onProgress(reply.fraction);
        else if (reply.type === 'result') resolve(reply.file);
        else reject(new ViewerError(reply.error.code, reply.error.message));
      };
      worker.postMessage(request);
    });
  }
}
