import { createTaskQueue } from '../../../protocol/taskQueue';
import { serializeError } from '../../../protocol/viewer/ViewerError';
import {
  FontRequiredError,
  isRenderOperation,
  type PdfOperationRequest,
  type PdfWorkerReply,
  type PdfWorkerRequest,
} from '../workerProtocol';
import { Pdfium } from './pdfium';
import { PdfService } from './PdfService';

const enqueueTask = createTaskQueue();
const abortControllers = new Map<number, AbortController>();
let service: Promise<PdfService>;

function enqueueServiceCall<Result>(call: (service: PdfService) => Result | Promise<Result>) {
  return enqueueTask(async () => call(await service));
}

function postReply(reply: PdfWorkerReply, transfer: Transferable[] = []): void {
  self.postMessage(reply, { transfer });
}

async function answerOperation(request: PdfOperationRequest): Promise<void> {
  const { requestId } = request;
  const controller = new AbortController();
  abortControllers.set(requestId, controller);
  try {
    const runOperation = (service: PdfService) => service.runOperation(request, controller.signal);
    const result = await (isRenderOperation(request.name)
      ? enqueueServiceCall(runOperation)
      : service.then(runOperation));
    postReply({ type: 'result', requestId, result }, result instanceof ImageBitmap ? [result] : []);
  } catch (error) {
    if (error instanceof FontRequiredError) {
      postReply({ type: 'fontRequired', requestId, fileName: error.fileName });
    } else {
      const isFatal = error instanceof WebAssembly.RuntimeError;
      postReply({ type: 'error', requestId, error: serializeError(error), isFatal });
    }
  } finally {
    abortControllers.delete(requestId);
  }
}

self.onmessage = ({ data: request }: MessageEvent<PdfWorkerRequest>) => {
  switch (request.type) {
    case 'initialize':
      service = Pdfium.load(request.wasm).then((pdfium) => new PdfService(pdfium));
      break;
    case 'operation':
      void answerOperation(request);
      break;
    case 'cancel':
      abortControllers.get(request.requestId)?.abort();
      break;
    case 'installFont':
      void enqueueServiceCall((service) => service.installFont(request.fileName, request.font));
      break;
    case 'closeDocument':
      void enqueueServiceCall((service) => service.closeDocument(request.documentId));
      break;
  }
};
