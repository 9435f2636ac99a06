import { PendingRequests } from '../../protocol/pendingRequests';
import { ViewerError } from '../../protocol/viewer/ViewerError';
import type { DocumentSource } from '../DocumentSource';
import { loadBlob, startWorker } from '../loadBlob';
import {
  FontRequiredError,
  type PdfOperationName,
  type PdfOperations,
  type PdfWorkerReply,
  type PdfWorkerRequest,
} from './workerProtocol';

type PostRequest = (request: PdfWorkerRequest) => void;

/** Runs PDFium in a worker. The worker starts on first use, and is replaced after a crash. */
export class PdfWorkerClient {
  private readonly pendingRequests = new PendingRequests();
  private connection: Promise<PostRequest> | null = null;

  async runOperation<Name extends PdfOperationName>(
    source: DocumentSource,
    name: Name,
    params: PdfOperations[Name]['params'],
    signal?: AbortSignal,
  ): Promise<PdfOperations[Name]['result']> {
    const postRequest = await (this.connection ??= this.connectToWorker());
    signal?.throwIfAborted();
    try {
      const result = await this.pendingRequests.addRequest((requestId) => {
        postRequest({ type: 'operation', requestId, source, name, params });
        signal?.addEventListener('abort', () => postRequest({ type: 'cancel', requestId }));
      });
      return result as PdfOperations[Name]['result'];
    } catch (error) {
      if (!(error instanceof FontRequiredError)) throw error;
      const { fileName } = error;
      postRequest({ type: 'installFont', fileName, font: await loadBlob(`fonts/${fileName}`) });
      return this.runOperation(source, name, params, signal);
    }
  }

  closeDocument(documentId: string): void {
    void this.connection?.then((postRequest) => postRequest({ type: 'closeDocument', documentId }));
  }

  private async connectToWorker(): Promise<PostRequest> {
    try {
      const [worker, wasm] = await Promise.all([
        startWorker('pdf.worker.js'),
        loadBlob('pdfium.wasm'),
      ]);
      worker.onmessage = (event: MessageEvent<PdfWorkerReply>) =>
        this.handleReply(worker, event.data);
      worker.onerror = (event) => this.discardWorker(worker, new Error(event.message));
      const postRequest: PostRequest = (request) => worker.postMessage(request);
      postRequest({ type: 'initialize', wasm });
      return postRequest;
    } catch (cause) {
      this.connection = null;
      throw new Error('Starting the PDF worker failed', { cause });
    }
  }

  private discardWorker(worker: Worker, error: Error): void {
    worker.terminate();
    this.connection = null;
    this.pendingRequests.rejectAllRequests(error);
  }

  private handleReply(worker: Worker, reply: PdfWorkerReply): void {
    switch (reply.type) {
      case 'result':
        this.pendingRequests.resolveRequest(reply.requestId, reply.result);
        break;
      case 'fontRequired':
        this.pendingRequests.rejectRequest(reply.requestId, new FontRequiredError(reply.fileName));
        break;
      case 'error': {
        const error = new ViewerError(reply.error.code, reply.error.message);
        if (reply.isFatal) this.discardWorker(worker, error);
        else this.pendingRequests.rejectRequest(reply.requestId, error);
      }
    }
  }
}
