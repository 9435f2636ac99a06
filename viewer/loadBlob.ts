import type { FileHandle } from '../protocol/viewer/documents';
import { ViewerError } from '../protocol/viewer/ViewerError';

/** Loads a document or an asset. It uses XHR because Android forbids `fetch` on file:// URLs. */
export function loadBlob(file: FileHandle): Promise<Blob> {
  if (typeof file !== 'string') return Promise.resolve(file);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const rejectAsUnreadable = () =>
      reject(new ViewerError('fileUnreadable', `GET ${file} failed with status ${request.status}`));
    request.open('GET', file);
    request.responseType = 'blob';
    // A successful file:// request has status 0.
    request.onload = () =>
      request.status < 300 ? resolve(request.response as Blob) : rejectAsUnreadable();
    request.onerror = rejectAsUnreadable;
    request.send();
  });
}

/** Starts a classic worker from a Blob, because a file:// page may not start one from its URL. */
export async function startWorker(scriptUrl: string): Promise<Worker> {
  const script = new Blob([await loadBlob(scriptUrl)], { type: 'text/javascript' });
  return new Worker(URL.createObjectURL(script));
}
