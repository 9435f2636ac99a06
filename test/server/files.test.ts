import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { MAX_FILE_SIZE_BYTES } from '../../protocol/api/files';
import { MIB } from '../../protocol/units';
import { waitUntil } from '../support/waitUntil';
import { ApiClient, createForm, hashContent, readResult } from './support/ApiClient';
import { describeBackend } from './support/describeBackend';
import { FaultProxy } from './support/FaultProxy';

describeBackend('the files API', (fixture) => {
  let api: ApiClient;
  let libraryId: string;
  let libraryKey: string;

  beforeEach(async () => {
    ({ libraryId, libraryKey } = await fixture.backend.createLibrary());
    api = new ApiClient(fixture.serverUrl, libraryKey);
  });

  const postFile = (body?: BodyInit, headers?: Record<string, string>) =>
    readResult(api.sendRequest('POST', '/files', body, headers));

  it.each([1, MIB - 1, MIB, MIB + 1, 3 * MIB])('round-trips a form of %i bytes', async (size) => {
    const content = randomBytes(size);
    const fileId = await api.uploadFile(createForm(content, 'Étude.pdf'));

    expect(await api.hashFile(fileId)).toBe(hashContent(content));
    expect(await api.listFiles()).toMatchObject([
      { id: fileId, name: 'Étude.pdf', sizeBytes: size },
    ]);
    expect(await fixture.backend.countChunks(libraryId)).toBe(Math.ceil(size / MIB));
  });

  it.each(['application/pdf', 'application/json', 'text/plain'])(
    'stores a raw body of type %s unparsed',
    async (contentType) => {
      const content = randomBytes(2000);
      const fileId = await api.uploadFile(content, { 'content-type': contentType });
      expect(await api.hashFile(fileId)).toBe(hashContent(content));
    },
  );

  it('keeps a name with quotes, markup and line breaks as text', async () => {
    const name = `楽譜'); DROP TABLE files;--<b>"\r\n.pdf`;
    await api.uploadFile('content', { 'x-file-name': encodeURIComponent(name) });
    expect(await api.listFiles()).toMatchObject([{ name }]);
  });

  it('serves uploaded HTML only as a download', async () => {
    const fileId = await api.uploadFile('<h1>Page</h1>', { 'content-type': 'text/html' });
    const { headers } = await api.sendRequest('GET', `/files/${fileId}`);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  it('frees the rows of a deleted file', async () => {
    const fileId = await api.uploadFile(randomBytes(2 * MIB));
    expect((await api.sendRequest('DELETE', `/files/${fileId}`)).status).toBe(204);
    expect(await fixture.backend.countChunks(libraryId)).toBe(0);
  });

  it.each([randomUUID(), 'not-a-uuid'])('answers 404 for an unknown ID', async (fileId) => {
    for (const method of ['GET', 'DELETE']) {
      const result = await readResult(api.sendRequest(method, `/files/${fileId}`));
      expect(result).toMatchObject({ status: 404, code: 'fileNotFound' });
    }
  });

  const twoFileForm = createForm('first', 'a.pdf');
  twoFileForm.append('file', new Blob(['second']), 'b.pdf');
  const unterminatedForm =
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\npartial';

  it.each<[string, BodyInit | undefined, Record<string, string>]>([
    ['no body', undefined, {}],
    ['an empty file', createForm('', 'a.pdf'), {}],
    ['a form without a file', new FormData(), {}],
    ['a file in another field', createForm('content', 'a.pdf', 'document'), {}],
    ['a form with two files', twoFileForm, {}],
    ['a form without a boundary', 'content', { 'content-type': 'multipart/form-data' }],
    ['a truncated form', unterminatedForm, { 'content-type': 'multipart/form-data; boundary=b' }],
    ['a malformed name', 'content', { 'x-file-name': '%E0' }],
    ['a name with NUL', 'content', { 'x-file-name': 'a%00b' }],
    ['a name of 256 characters', 'content', { 'x-file-name': 'a'.repeat(256) }],
    ['a malformed hash', 'content', { 'x-file-sha256': 'abc' }],
  ])('refuses %s', async (_description, body, headers) => {
    expect(await postFile(body, headers)).toMatchObject({ status: 400, code: 'invalidRequest' });
    expect(await api.listFiles()).toEqual([]);
  });

  it('keeps no row of an upload with the wrong hash', async () => {
    const result = await postFile(randomBytes(2 * MIB), { 'x-file-sha256': hashContent('other') });
    expect(result).toMatchObject({ status: 400, code: 'checksumMismatch' });
    expect(await fixture.backend.countChunks(libraryId)).toBe(0);
  });

  it.each([
    ['form', createForm(randomBytes(3 * MIB), 'a.pdf')],
    ['raw body', randomBytes(3 * MIB)],
  ])('deletes the rows of a %s whose connection is lost', async (_encoding, body) => {
    const proxy = await FaultProxy.start(fixture.serverUrl);
    proxy.setFault({ kind: 'stall', afterBytes: 1.5 * MIB });
    const failure = expect(new ApiClient(proxy.url, libraryKey).uploadFile(body)).rejects.toThrow();
    await waitUntil(async () => (await fixture.backend.countChunks(libraryId)) === 1);

    await proxy.stop();

    await failure;
    await waitUntil(async () => (await fixture.backend.countChunks(libraryId)) === 0);
    expect(await api.listFiles()).toEqual([]);
  });

  it('refuses an oversized file from its headers, before any content is sent', async () => {
    const headers = { ...api.headers, 'content-length': MAX_FILE_SIZE_BYTES + 1 };
    const upload = request(`${api.baseUrl}/files`, { method: 'POST', headers });
    upload.flushHeaders();

    const [response] = (await once(upload, 'response')) as [IncomingMessage];

    expect(response.statusCode).toBe(413);
    expect(await json(response)).toMatchObject({ code: 'tooLarge' });
    upload.destroy();
  });

  describe('with a quota of 3 MiB', () => {
    let serverUrl: string;
    beforeAll(async () => {
      serverUrl = (await fixture.backend.startServer({ LIBRARY_QUOTA_MIB: '3' })).url;
    });
    beforeEach(() => {
      api = new ApiClient(serverUrl, libraryKey);
    });

    it('refuses the first byte past the quota', async () => {
      await api.uploadFile(randomBytes(3 * MIB));
      expect(await postFile('x')).toMatchObject({ status: 413, code: 'quotaExceeded' });
      expect(await fixture.backend.countChunks(libraryId)).toBe(3);
    });

    it('accepts the retry of an upload that filled the quota', async () => {
      const content = randomBytes(3 * MIB);
      const fileId = await api.uploadFile(content);
      expect(await api.uploadFile(content, { 'x-file-sha256': hashContent(content) })).toBe(fileId);
    });

    it('delivers an early refusal to a client that is still sending', async () => {
      const result = await postFile(createForm(randomBytes(20 * MIB), 'a.pdf'));
      expect(result).toMatchObject({ status: 413, code: 'quotaExceeded' });
    });

    it('holds when uploads race for the remaining space', async () => {
      await Promise.all(Array.from({ length: 8 }, () => postFile(randomBytes(MIB))));
      expect(await api.listFiles()).toHaveLength(3);
    });
  });
});
