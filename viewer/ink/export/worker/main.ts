import { serializeError } from '../../../../protocol/viewer/ViewerError';
import { PdfDocument } from '../../../pdf/worker/PdfDocument';
import { Pdfium } from '../../../pdf/worker/pdfium';
import type { ExportReply, ExportRequest } from '../exportProtocol';
import { addPageInk } from './addPageInk';
import { saveDocument } from './saveDocument';

/** The share of the progress bar that adding the ink takes. Writing the file takes the rest. */
const INK_PROGRESS_SHARE = 0.3;

function postReply(reply: ExportReply): void {
  self.postMessage(reply);
}

async function exportPdf({ wasm, source, pages }: ExportRequest): Promise<Blob> {
  const document = new PdfDocument(await Pdfium.load(wasm), source);
  pages.forEach((page, index) => {
    addPageInk(document, page);
    postReply({ type: 'progress', fraction: (INK_PROGRESS_SHARE * (index + 1)) / pages.length });
  });
  return saveDocument(document, (writtenBytes) => {
    const writtenShare = Math.min(1, writtenBytes / source.blob.size);
    const fraction = INK_PROGRESS_SHARE + (1 - INK_PROGRESS_SHARE) * writtenShare;
    postReply({ type: 'progress', fraction });
  });
}

self.onmessage = ({ data: request }: MessageEvent<ExportRequest>) => {
  exportPdf(request).then(
    (file) => postReply({ type: 'result', file }),
    (error: unknown) => postReply({ type: 'error', error: serializeError(error) }),
  );
};
