import { createHash } from 'node:crypto';
import { createdResourceSchema, fileListSchema } from '../../../protocol/api/files';

export function hashContent(content: Uint8Array | string): string {
  return createHash('sha256').update(content).digest('hex');
}

export function createForm(content: BlobPart, fileName: string, fieldName = 'file'): FormData {
  const form = new FormData();
  form.append(fieldName, new Blob([content]), fileName);
  return form;
}

/** Returns the status together with the fields of the JSON body. */
export async function readResult(response: Promise<Response>): Promise<object> {
  const { status } = await response;
  return { ...((await (await response).json()) as object), status };
}

/** Calls the HTTP API directly, without the app's client. */
export class ApiClient {
  readonly headers: Record<string, string>;

  constructor(
    readonly baseUrl: string,
    libraryKey: string,
  ) {
    this.headers = { authorization: `Bearer ${libraryKey}` };
  }

  sendRequest(method: string, route: string, body?: BodyInit, headers?: Record<string, string>) {
    return fetch(this.baseUrl + route, { method, body, headers: { ...this.headers, ...headers } });
  }

  postJson(route: string, value: unknown) {
    const headers = { 'content-type': 'application/json' };
    return this.sendRequest('POST', route, JSON.stringify(value), headers);
  }

  async uploadFile(body: BodyInit, headers?: Record<string, string>): Promise<string> {
    const response = await this.sendRequest('POST', '/files', body, headers);
    if (!response.ok) throw new Error(`The upload failed: ${await response.text()}`);
    return createdResourceSchema.parse(await response.json()).id;
  }

  async listFiles() {
    return fileListSchema.parse(await (await this.sendRequest('GET', '/files')).json());
  }

  /** Downloads a file, and returns its SHA-256. */
  async hashFile(fileId: string): Promise<string> {
    const response = await this.sendRequest('GET', `/files/${fileId}`);
    if (!response.ok || !response.body) throw new Error(`The download answered ${response.status}`);
    const hash = createHash('sha256');
    for await (const chunk of response.body) hash.update(chunk);
    return hash.digest('hex');
  }
}
