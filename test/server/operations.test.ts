import { randomBytes } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MIB } from '../../protocol/units';
import { deleteAbandonedBlobs } from '../../server/storage/blobs';
import { waitUntil } from '../support/waitUntil';
import { ApiClient, hashContent, readResult } from './support/ApiClient';
import { describeBackend } from './support/describeBackend';
import { FaultProxy } from './support/FaultProxy';
import { TestBackend } from './support/TestBackend';

describeBackend('running the server', (fixture) => {
  async function getStartupFailure(settings: NodeJS.ProcessEnv): Promise<string> {
    const server = fixture.backend.spawnCommand('main', [], settings);
    expect(await server.exitCode).toBe(1);
    return server.output;
  }

  it('names every bad setting', async () => {
    expect(await getStartupFailure({ DATABASE_URL: '', PORT: 'http' })).toBe(
      'DATABASE_URL must be a URL such as postgres://user:password@host:5432/database.\n' +
        'PORT must be an integer from 0 to 65535.\n',
    );
  });

  it('reports an unusable database in one line, without its password', async () => {
    const proxy = await FaultProxy.start(fixture.backend.database.url);
    proxy.setFault({ kind: 'outage' });
    const url = Object.assign(new URL(proxy.url), { password: 'secret-password' });

    const output = await getStartupFailure({ DATABASE_URL: url.href }).finally(() => proxy.stop());

    expect(output).toMatch(/^Cannot use the database at DATABASE_URL: .+\n$/);
    expect(output).not.toContain('secret-password');
  });

  it('reports a port that is in use', async () => {
    const { port } = new URL(fixture.serverUrl);
    expect(await getStartupFailure({ PORT: port })).toContain(`PORT ${port}: listen EADDRINUSE`);
  });

  it('starts several instances together on an empty database', async () => {
    const backend = await TestBackend.create();
    try {
      for (const { url } of await Promise.all([backend.startServer(), backend.startServer()])) {
        expect((await fetch(`${url}/health`)).status).toBe(200);
      }
    } finally {
      await backend.stop();
    }
  });

  it('logs JSON lines without keys or file names', async () => {
    const server = await fixture.backend.startServer({ LOG_LEVEL: 'debug' });
    const { libraryKey } = await fixture.backend.createLibrary();
    const api = new ApiClient(server.url, libraryKey);
    await api.uploadFile('content', { 'x-file-name': 'Nocturne' });
    await api.sendRequest('GET', `/${libraryKey}?key=${libraryKey}`);
    await server.process.sendSignal('SIGTERM');

    const { output } = server.process;
    const entries = output
      .trimEnd()
      .split('\n')
      .map((line) => JSON.parse(line) as unknown);
    const req = { method: 'POST', route: '/files', ip: '127.0.0.1' };
    expect(entries).toContainEqual(expect.objectContaining({ req }));
    expect(output).not.toMatch(new RegExp(`${libraryKey}|Nocturne`));
  });

  it('finishes a running upload on SIGTERM, and then exits', async () => {
    const { backend } = fixture;
    const server = await backend.startServer();
    const { libraryId, libraryKey } = await backend.createLibrary();
    const proxy = await FaultProxy.start(server.url);
    const content = randomBytes(3 * MIB);
    proxy.setFault({ kind: 'stall', afterBytes: 1.5 * MIB });
    const upload = new ApiClient(proxy.url, libraryKey).uploadFile(content);
    await waitUntil(async () => (await backend.countChunks(libraryId)) === 1);

    const exitCode = server.process.sendSignal('SIGTERM');
    await waitUntil(() => server.process.output.includes('Server stopping'));
    proxy.setFault(null);

    const otherInstance = new ApiClient(fixture.serverUrl, libraryKey);
    expect(await otherInstance.hashFile(await upload)).toBe(hashContent(content));
    expect(await exitCode).toBe(0);
    await proxy.stop();
  });

  it('deletes blobs that nothing has referred to for a day, and no others', async () => {
    const { postgres } = fixture.backend;
    const api = new ApiClient(
      fixture.serverUrl,
      (await fixture.backend.createLibrary()).libraryKey,
    );
    await api.uploadFile('old file');
    await api.sendRequest('POST', '/blobs', 'old blob');
    await postgres.queryRows("UPDATE blobs SET uploaded_at = now() - interval '25 hours'");
    await api.sendRequest('POST', '/blobs', 'new blob');

    await deleteAbandonedBlobs(postgres);

    const hashes = ['old file', 'old blob', 'new blob'].map(hashContent);
    const response = await api.postJson('/blobs/missing', hashes);
    expect(await response.json()).toEqual([hashContent('old blob')]);
  });

  it.each([
    ['malformed JSON', '{'],
    ['a manifest without its fields', '{}'],
    ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('refuses %s as a backup', async (_description, body) => {
    const api = new ApiClient(
      fixture.serverUrl,
      (await fixture.backend.createLibrary()).libraryKey,
    );
    const headers = { 'content-type': 'application/json' };
    const result = await readResult(api.sendRequest('POST', '/backups', body, headers));
    expect(result).toMatchObject({ status: 400, code: 'invalidRequest' });
  });

  it('lets browsers cache only the files of the app whose names have a hash', async () => {
    const webDirectory = path.join(fixture.backend.directory, 'web');
    await mkdir(path.join(webDirectory, 'assets'), { recursive: true });
    await writeFile(path.join(webDirectory, 'index.html'), 'app');
    await writeFile(path.join(webDirectory, 'assets/index-1a2b.js'), 'script');
    const getCacheControl = async (route: string) =>
      (await fetch(fixture.serverUrl + route)).headers.get('cache-control');

    expect(await getCacheControl('/')).toBe('no-cache');
    expect(await getCacheControl('/assets/index-1a2b.js')).toContain('immutable');
  });
});
