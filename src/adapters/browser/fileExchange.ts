import type { ExternalFile, FilePicker, FileSharer, IncomingFiles } from '../../ports/fileExchange';
import { requireBlob } from './OpfsFileStore';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function convertFileList(files: FileList | null | undefined): ExternalFile[] {
  return [...(files ?? [])].map((file) => ({
    name: file.name,
    sizeBytes: file.size,
    handle: file,
  }));
}

function showFileChooser(accept: string, multiple: boolean): Promise<ExternalFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  // Safari fires no `change` event on a detached input.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(convertFileList(input.files));
    };
    input.click();
  });
}

export function createFilePicker(): FilePicker {
  return {
    pickDocuments: () => showFileChooser('.pdf,.epub,application/pdf,application/epub+zip', true),
    pickTable: async () => (await showFileChooser('.csv,.tsv,.txt', false))[0] ?? null,
  };
}

/** Reports the files that are dropped anywhere on the window. */
export function createIncomingFiles(): IncomingFiles {
  return {
    subscribe(listener) {
      const controller = new AbortController();
      const handleDragEvent = (event: DragEvent) => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        event.preventDefault();
        if (event.type === 'drop') listener(convertFileList(event.dataTransfer.files));
      };
      window.addEventListener('dragover', handleDragEvent, { signal: controller.signal });
      window.addEventListener('drop', handleDragEvent, { signal: controller.signal });
      return () => controller.abort();
    },
  };
}

export function createFileSharer(): FileSharer {
  return {
    sharePdf(file, fileName) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([requireBlob(file)], { type: 'application/pdf' }));
      link.download = fileName;
      link.click();
      setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
      return Promise.resolve();
    },
  };
}
