import {
  backupListSchema,
  backupManifestSchema,
  createdBlobSchema,
  hashListSchema,
  type BackupManifest,
} from '../../../../protocol/api/backups';
import {
  cloudLibrarySchema,
  createdResourceSchema,
  FILE_NAME_HEADER,
  FILE_SHA256_HEADER,
  fileListSchema,
} from '../../../../protocol/api/files';
import type { CloudCredentials, CloudStore, LocalContent } from '../../../ports/CloudStore';
import type { ProgressOptions } from '../../../ports/FileStore';
import { checkStatus, NETWORK_FAILURE, parseResponse, type HttpResponse } from './httpResponse';
import { runWithWatchdog } from './watchdog';

export interface HttpFileRequest extends Required<ProgressOptions> {
  url: string;
  headers: Record<string, string>;
  /** The `FileStore` path to read from or write to. */
  path: string;
}

/** Moves files without holding them in memory. Resolves to `NETWORK_FAILURE` without a response. */
export interface FileTransport {
  uploadFile(request: HttpFileRequest): Promise<HttpResponse>;
  /** The response has a body only if the request failed. */
  downloadFile(request: HttpFileRequest): Promise<HttpResponse>;
}

/** The client of the backend's HTTP API, which docs/http-api.md describes. */
export class HttpCloudStore implements CloudStore {
  readonly description: string;
  private readonly baseUrl: string;
  private readonly headers: Record<string, string>;

  constructor(
    { baseUrl, libraryKey }: CloudCredentials,
    private readonly transport: FileTransport,
  ) {
    this.description = `Files go to your server at ${baseUrl}.`;
    this.baseUrl = baseUrl;
    this.headers = { authorization: `Bearer ${libraryKey}` };
  }

  async getLibrary(options?: ProgressOptions) {
    return parseResponse(await this.sendRequest('GET', '/library', options), cloudLibrarySchema);
  }

  async upload(file: LocalContent & { name: string }, options?: ProgressOptions) {
    return parseResponse(await this.sendFile('/files', file, options), createdResourceSchema).id;
  }

  download(id: string, targetPath: string, options?: ProgressOptions) {
    return this.receiveFile(`/files/${id}`, targetPath, options);
  }

  async remove(id: string) {
    checkStatus(await this.sendRequest('DELETE', `/files/${id}`), 204);
  }

  async list() {
    return parseResponse(await this.sendRequest('GET', '/files'), fileListSchema);
  }

  async findMissingBlobs(hashes: string[], options?: ProgressOptions) {
    const response = await this.sendRequest('POST', '/blobs/missing', options, hashes);
    return parseResponse(response, hashListSchema);
  }

  async uploadBlob(content: LocalContent, options?: ProgressOptions) {
    parseResponse(await this.sendFile('/blobs', content, options), createdBlobSchema);
  }

  downloadBlob(sha256: string, targetPath: string, options?: ProgressOptions) {
    return this.receiveFile(`/blobs/${sha256}`, targetPath, options);
  }

  async createBackup(manifest: BackupManifest, options?: ProgressOptions) {
    const response = await this.sendRequest('POST', '/backups', options, manifest);
    return parseResponse(response, createdResourceSchema).id;
  }

  async listBackups() {
    return parseResponse(await this.sendRequest('GET', '/backups'), backupListSchema);
  }

  async getBackup(id: string, options?: ProgressOptions) {
    const response = await this.sendRequest('GET', `/backups/${id}`, options);
    return parseResponse(response, backupManifestSchema);
  }

  async removeBackup(id: string) {
    checkStatus(await this.sendRequest('DELETE', `/backups/${id}`), 204);
  }

  private sendRequest(method: string, route: string, options?: ProgressOptions, json?: object) {
    const headers = { ...this.headers, ...(json && { 'content-type': 'application/json' }) };
    const body = json && JSON.stringify(json);
    return runWithWatchdog(async ({ signal }) => {
      try {
        const response = await fetch(this.baseUrl + route, { method, headers, body, signal });
        return { status: response.status, body: await response.text() };
      } catch {
        return NETWORK_FAILURE;
      }
    }, options);
  }

  private sendFile(
    route: string,
    { path, sha256, name }: LocalContent & { name?: string },
    options?: ProgressOptions,
  ) {
    const headers: Record<string, string> = { ...this.headers, [FILE_SHA256_HEADER]: sha256 };
    if (name) headers[FILE_NAME_HEADER] = encodeURIComponent(name);
    const request = { url: this.baseUrl + route, headers, path };
    return runWithWatchdog(
      (progressOptions) => this.transport.uploadFile({ ...request, ...progressOptions }),
      options,
    );
  }

  private async receiveFile(route: string, path: string, options?: ProgressOptions) {
    const request = { url: this.baseUrl + route, headers: this.headers, path };
    const response = await runWithWatchdog(
      (progressOptions) => this.transport.downloadFile({ ...request, ...progressOptions }),
      options,
    );
    checkStatus(response, 200);
  }
}
