import { MULTIPART_FILE_FIELD } from '../../../../protocol/api/files';
import type { FileStore } from '../../../ports/FileStore';
import type { FileTransport, HttpFileRequest } from '../../common/cloud/HttpCloudStore';
import { requireBlob } from '../OpfsFileStore';

/** Resolves with status 0 after a network failure. `fetch` cannot report an upload's progress. */
function sendRequest(
  { url, headers, signal, onProgress }: HttpFileRequest,
  form?: FormData,
): Promise<{ status: number; content: Blob }> {
  signal.throwIfAborted();
  const xhr = new XMLHttpRequest();
  xhr.open(form ? 'POST' : 'GET', url);
  xhr.responseType = 'blob';
  for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
  (form ? xhr.upload : xhr).onprogress = ({ loaded, total }) => {
    onProgress(total > 0 ? loaded / total : 0);
  };
  signal.addEventListener('abort', () => xhr.abort());
  return new Promise((resolve) => {
    xhr.onloadend = () => {
      resolve({ status: xhr.status, content: (xhr.response as Blob | null) ?? new Blob() });
    };
    xhr.send(form);
  });
}

export function createXhrTransport(fileStore: FileStore): FileTransport {
  return {
    async uploadFile(request) {
      const form = new FormData();
      form.append(MULTIPART_FILE_FIELD, requireBlob(await fileStore.getFileHandle(request.path)));
      const { status, content } = await sendRequest(request, form);
      return { status, body: await content.text() };
    },

    async downloadFile(request) {
      const { path, signal, onProgress } = request;
      const { status, content } = await sendRequest(request);
      if (status !== 200) return { status, body: await content.text() };
      // Writing a large file to a slow disk is progress too.
      await fileStore.copyFile(content, path, { signal, onProgress: () => onProgress(1) });
      return { status, body: '' };
    },
  };
}
