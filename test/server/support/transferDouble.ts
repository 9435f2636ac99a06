import { once } from 'node:events';
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import type { DownloadFileOptionsT, UploadFileOptionsT } from '@dr.pogodin/react-native-fs';
import { createFileSystemDouble } from '../../phone/doubles/reactNativeFs';

/**
 * Adds the transfers of @dr.pogodin/react-native-fs to its double. They fail in the ways that the
 * library's JavaScript and its Uploader and Downloader classes do on `platform`.
 */
export function createTransferDouble() {
  const double = createFileSystemDouble('ios');
  const requests: ClientRequest[] = [];
  const uploadListeners = new Set<UploadFileOptionsT['progress']>();

  async function sendUpload(jobId: number, { toUrl, files, headers }: UploadFileOptionsT) {
    const filepath = files[0]?.filepath ?? '';
    const totalBytesExpectedToSend = statSync(filepath).size;
    const upload = request(toUrl, { method: 'POST', headers, agent: false });
    requests[jobId] = upload.setHeader('content-length', totalBytesExpectedToSend);
    const content = createReadStream(filepath);
    content.pipe(upload);
    content.on('data', () => {
      const event = { jobId, totalBytesSent: content.bytesRead, totalBytesExpectedToSend };
      for (const listener of uploadListeners) listener?.(event);
    });
    try {
      const [response] = (await once(upload, 'response')) as [IncomingMessage];
      return { jobId, statusCode: response.statusCode, body: await text(response) };
    } catch (error) {
      if (double.platform === 'android') throw error;
      return { jobId, body: '' };
    } finally {
      content.destroy();
      upload.on('error', () => undefined);
    }
  }

  async function receiveDownload(jobId: number, options: DownloadFileOptionsT) {
    const download = request(options.fromUrl, { headers: options.headers, agent: false });
    requests[jobId] = download.end();
    const [response] = (await once(download, 'response')) as [IncomingMessage];
    const { statusCode = 0 } = response;
    if (statusCode >= 300) return { jobId, statusCode, body: await text(response) };

    const contentLength = Number(response.headers['content-length'] ?? -1);
    let bytesWritten = 0;
    response.on('data', (data: Buffer) => {
      bytesWritten += data.length;
      options.progress?.({ jobId, bytesWritten, contentLength });
    });
    await pipeline(response, createWriteStream(options.toFile));
    return { jobId, statusCode };
  }

  const stopJob = (jobId: number) => requests[jobId]?.destroy(new Error('Aborted'));

  return Object.assign(double, {
    stopUpload: stopJob,
    stopDownload: stopJob,

    uploadFiles(options: UploadFileOptionsT) {
      if (!options.binaryStreamOnly) throw new Error('iOS would build this body in memory');
      const jobId = requests.length;
      uploadListeners.add(options.progress);
      const promise = sendUpload(jobId, options).then((result) => {
        uploadListeners.delete(options.progress);
        if ((result.statusCode ?? 0) >= 400) throw Object.assign(new Error('Failed'), { result });
        return result;
      });
      return { jobId, promise };
    },

    downloadFile(options: DownloadFileOptionsT) {
      const jobId = requests.length;
      const promise = receiveDownload(jobId, options).catch((error: unknown) => {
        if (double.platform === 'android') throw error;
        options.resumable?.({ jobId });
        return new Promise(() => undefined);
      });
      return { jobId, promise };
    },
  });
}
