import * as fs from '@dr.pogodin/react-native-fs';
import { z } from 'zod';
import { isStorageFullError } from '../../../core/errors';
import type { FileStore } from '../../../ports/FileStore';
import type { FileTransport, HttpFileRequest } from '../../common/cloud/HttpCloudStore';
import { NETWORK_FAILURE, type HttpResponse } from '../../common/cloud/httpResponse';
import { STALL_TIMEOUT_MS } from '../../common/cloud/watchdog';
import { convertToNativePath } from '../files/nativePaths';

const CONTENT_TYPE = 'application/octet-stream';
const PROGRESS_INTERVAL_MS = 200;

/** After a network error, an upload on iOS resolves without a status code. */
const nativeResultSchema = z
  .object({ statusCode: z.number(), body: z.string().nullish() })
  .transform(({ statusCode, body }): HttpResponse => ({ status: statusCode, body: body ?? '' }))
  .catch(NETWORK_FAILURE);

/** An upload also rejects for a status from 400, with the response in the error's `result`. */
function convertNativeError(error: unknown): HttpResponse {
  if (error instanceof Error && 'result' in error) return nativeResultSchema.parse(error.result);
  if (isStorageFullError(error)) throw error;
  return NETWORK_FAILURE;
}

function startUpload({ url, headers, signal, onProgress }: HttpFileRequest, filepath: string) {
  const { jobId, promise } = fs.uploadFiles({
    toUrl: url,
    // iOS would build a multipart body in memory.
    binaryStreamOnly: true,
    files: [{ filename: 'file', filepath, filetype: CONTENT_TYPE }],
    headers: { ...headers, 'content-type': CONTENT_TYPE },
    progress(event) {
      // The library passes on the events of every upload.
      if (event.jobId === jobId) onProgress(event.totalBytesSent / event.totalBytesExpectedToSend);
    },
  });
  signal.addEventListener('abort', () => fs.stopUpload(jobId));
  return promise;
}

function startDownload({ url, headers, signal, onProgress }: HttpFileRequest, toFile: string) {
  return new Promise((resolve, reject) => {
    const { jobId, promise } = fs.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: STALL_TIMEOUT_MS,
      readTimeout: STALL_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) =>
        onProgress(contentLength > 0 ? bytesWritten / contentLength : 0),
      // On iOS an interrupted download calls only this, and never settles its promise.
      resumable: () => reject(new Error('The download was interrupted')),
    });
    signal.addEventListener('abort', () => fs.stopDownload(jobId));
    promise.then(resolve, reject);
  });
}

export function createNativeTransport(fileStore: FileStore): FileTransport {
  async function runTransfer(
    request: HttpFileRequest,
    startTransfer: (request: HttpFileRequest, nativePath: string) => Promise<unknown>,
  ): Promise<HttpResponse> {
    const nativePath = convertToNativePath(await fileStore.getFileHandle(request.path));
    if (request.signal.aborted) return NETWORK_FAILURE;
    return startTransfer(request, nativePath).then(
      (result) => nativeResultSchema.parse(result),
      convertNativeError,
    );
  }

  return {
    uploadFile: (request) => runTransfer(request, startUpload),
    async downloadFile(request) {
      // The native download does not create the target's directory.
      await fileStore.writeFile(request.path, new Uint8Array());
      return runTransfer(request, startDownload);
    },
  };
}
