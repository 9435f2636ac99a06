import { randomUUID } from 'node:crypto';
import { createdResourceSchema } from '../../protocol/api/files';
import { ApiClient, hashContent, readResult } from './support/ApiClient';
import { describeBackend } from './support/describeBackend';

const CONTENT = 'private score';
const MANIFEST = {
  deviceId: randomUUID(),
  deviceName: 'Tablet',
  documentCount: 1,
  setListCount: 0,
  recordParts: [],
  fileHashes: [hashContent(CONTENT)],
};

const RESOURCE_ROUTES = [
  ['GET', '/files/FILE_ID'],
  ['DELETE', '/files/FILE_ID'],
  ['GET', `/blobs/${hashContent(CONTENT)}`],
  ['GET', '/backups/BACKUP_ID'],
  ['DELETE', '/backups/BACKUP_ID'],
];
const COLLECTION_ROUTES = [
  ['GET', '/library'],
  ['GET', '/files'],
  ['POST', '/files'],
  ['POST', '/blobs'],
  ['POST', '/blobs/missing'],
  ['GET', '/backups'],
  ['POST', '/backups'],
  ['POST', '/pages'],
];

describeBackend('access control', (fixture) => {
  let ownerKey: string;
  let owner: ApiClient;
  let otherClient: ApiClient;
  let fileId: string;
  let backupId: string;

  const resolveRoute = (route: string) =>
    route.replace('FILE_ID', fileId).replace('BACKUP_ID', backupId);

  beforeEach(async () => {
    const { backend, serverUrl } = fixture;
    ownerKey = (await backend.createLibrary()).libraryKey;
    owner = new ApiClient(serverUrl, ownerKey);
    otherClient = new ApiClient(serverUrl, (await backend.createLibrary()).libraryKey);
    fileId = await owner.uploadFile(CONTENT);
    backupId = createdResourceSchema.parse(
      await readResult(owner.postJson('/backups', MANIFEST)),
    ).id;
  });

  it.each([...RESOURCE_ROUTES, ...COLLECTION_ROUTES])(
    '%s %s needs a key',
    async (method, route) => {
      for (const authorization of [undefined, 'Bearer', 'Bearer 0123abcd', `Basic ${ownerKey}`]) {
        const headers = authorization ? { authorization } : undefined;
        const response = fetch(fixture.serverUrl + resolveRoute(route), { method, headers });
        expect(await readResult(response)).toMatchObject({ status: 401, code: 'unauthorized' });
      }
    },
  );

  it.each(RESOURCE_ROUTES)('%s %s is not found with another key', async (method, route) => {
    expect((await otherClient.sendRequest(method, resolveRoute(route))).status).toBe(404);
    expect((await owner.sendRequest(method, resolveRoute(route))).ok).toBe(true);
  });

  it.each(['/files', '/backups'])('GET %s lists nothing of another library', async (route) => {
    expect(await (await otherClient.sendRequest('GET', route)).json()).toEqual([]);
  });

  it('does not reveal that another library has a hash', async () => {
    const response = await otherClient.postJson('/blobs/missing', MANIFEST.fileHashes);
    expect(await response.json()).toEqual(MANIFEST.fileHashes);
  });

  it("does not let a manifest pin another library's content", async () => {
    const result = await readResult(otherClient.postJson('/backups', MANIFEST));
    expect(result).toMatchObject({ status: 409, code: 'blobsMissing' });
  });

  it('keeps equal content in two libraries apart', async () => {
    const otherFileId = await otherClient.uploadFile(CONTENT);
    await otherClient.sendRequest('DELETE', `/files/${otherFileId}`);

    expect(otherFileId).not.toBe(fileId);
    expect(await owner.hashFile(fileId)).toBe(hashContent(CONTENT));
  });

  it('stores only the hash of a key', async () => {
    const rows = await fixture.backend.postgres.queryRows('SELECT libraries::text FROM libraries');
    expect(JSON.stringify(rows)).toContain(hashContent(ownerKey));
    expect(JSON.stringify(rows)).not.toContain(ownerKey);
  });

  async function requestFromAddresses(serverUrl: string, addresses: string[]) {
    const responses: Response[] = [];
    for (const address of addresses) {
      const headers = { 'x-forwarded-for': address };
      responses.push(await fetch(`${serverUrl}/files`, { headers }));
    }
    return responses;
  }

  it('limits the rate of requests, whatever address they claim', async () => {
    const { url } = await fixture.backend.startServer({ RATE_LIMIT_PER_MINUTE: '2' });
    const responses = await requestFromAddresses(url, ['192.0.2.1', '192.0.2.2', '192.0.2.3']);

    expect(responses.map(({ status }) => status)).toEqual([401, 401, 429]);
    expect(Number(responses[2]?.headers.get('retry-after'))).toBeGreaterThan(0);
  });

  it("limits each of a trusted proxy's clients separately", async () => {
    const settings = { RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '127.0.0.1' };
    const { url } = await fixture.backend.startServer(settings);
    const responses = await requestFromAddresses(url, ['192.0.2.1', '192.0.2.2', '192.0.2.1']);

    expect(responses.map(({ status }) => status)).toEqual([401, 401, 429]);
  });
});
