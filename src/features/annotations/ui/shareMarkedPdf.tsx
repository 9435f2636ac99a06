import { createStore } from '../../../core/store';
import type { Runtime } from '../../../runtime/RuntimeContext';
import { createTemporaryPath } from '../../../storage/filePaths';
import type { DocumentRecord } from '../../../storage/schemas/document';
import { discardFile } from '../../../storage/temporaryFiles';
import type { DialogController } from '../../../ui/dialogs/DialogController';
import { exportPdf } from '../exportPdf';
import { ExportSheet } from './ExportSheet';

/** Exports an open PDF behind a progress dialog, and hands the copy to the user. */
export async function shareMarkedPdf(
  { viewer, services: { fileStore, fileSharer } }: Runtime,
  dialogs: DialogController,
  { id, title }: DocumentRecord,
): Promise<void> {
  const temporaryPath = createTemporaryPath('pdf');
  const progress = createStore(0);
  const controller = new AbortController();
  const exporting = exportPdf({ viewer, fileStore }, id, temporaryPath, {
    signal: controller.signal,
    onProgress: progress.setState,
  });
  const settled = Promise.allSettled([exporting]);
  // iOS cannot present the share sheet until this dialog has closed.
  const isFinished = await dialogs.showDialog<true>({
    label: 'Exporting PDF',
    hasInput: true,
    render(close) {
      void settled.then(() => close(true));
      return <ExportSheet progress={progress} onCancel={close} />;
    },
  });
  try {
    if (isFinished) await fileSharer.sharePdf(await exporting, `${title} (annotated).pdf`);
    else controller.abort();
  } finally {
    await settled;
    await discardFile(fileStore, temporaryPath);
  }
}
