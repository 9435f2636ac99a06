import { randomBytes } from 'node:crypto';
import { MIB } from '../../protocol/units';
import { deleteAbandonedBlobs } from '../../server/storage/blobs';
import { TEMPORARY_DIRECTORY } from '../../src/storage/filePaths';
import { DOCUMENTS } from '../../src/storage/schemas/document';
import type { PhonePlatform } from '../phone/doubles/reactNativeFs';
import { CloudDevice } from '../support/CloudDevice';
import { waitUntil } from '../support/waitUntil';
import { ApiClient, createForm } from './support/ApiClient';
import { describeBackend } from './support/describeBackend';
import { FaultProxy } from './support/FaultProxy';
import { createPhoneStores } from './support/phoneCloudStore';

const CHUNK_COUNT = 4;
const CONTENT = randomBytes(CHUNK_COUNT * MIB);
const MID_TRANSFER_BYTES = 2.5 * MIB;
const PLATFORMS: PhonePlatform[] = ['ios', 'android'];

describeBackend("the app's transfers under faults", (fixture) => {
  const proxies: FaultProxy[] = [];
  let libraryId: string;
  let libraryKey: string;
  /** Reaches the library without any fault. */
  let api: ApiClient;
  let device: CloudDevice;
  let score: Awaited<ReturnType<CloudDevice['addDocument']>>;

  beforeEach(async () => {
    ({ libraryId, libraryKey } = await fixture.backend.createLibrary());
    api = new ApiClient(fixture.serverUrl, libraryKey);
  });

  afterEach(async () => {
    device.session.stop();
    await Promise.all(proxies.splice(0).map((proxy) => proxy.stop()));
  });

  async function startProxy(targetUrl: string): Promise<FaultProxy> {
    const proxy = await FaultProxy.start(targetUrl);
    proxies.push(proxy);
    return proxy;
  }

  function locateLibrary(baseUrl: string, platform: PhonePlatform = 'ios') {
    const { store, fileStore } = createPhoneStores(platform, { baseUrl, libraryKey });
    return { libraryId, createStore: () => store, fileStore };
  }

  async function startDevice(baseUrl: string, platform?: PhonePlatform): Promise<void> {
    const library = locateLibrary(baseUrl, platform);
    device = await CloudDevice.start(library, { fileStore: library.fileStore });
    score = await device.addDocument('Symphony', CONTENT);
  }

  function expectPostponedTransfer(kind: 'upload' | 'download'): Promise<void> {
    return expect(device.transferDocument(kind, score)).rejects.toThrow('will be tried again');
  }

  async function retryAndExpectOneWholeCopy(): Promise<void> {
    device.session.queue.retryWaitingTransfers();
    await device.waitUntilQueueIsEmpty();
    const fileId = device.getRecords(DOCUMENTS)[0]?.cloudFileId ?? '';

    expect(await device.storage.fileStore.hashFile(score.localPath)).toBe(score.sha256);
    expect(await api.listFiles()).toMatchObject([{ id: fileId }]);
    expect(await api.hashFile(fileId)).toBe(score.sha256);

    const { postgres } = fixture.backend;
    await postgres.queryRows("UPDATE blobs SET uploaded_at = now() - interval '25 hours'");
    await deleteAbandonedBlobs(postgres);
    expect(await fixture.backend.countChunks(libraryId)).toBe(CHUNK_COUNT);
  }

  it('survive a server that is killed in mid-upload', async () => {
    const server = await fixture.backend.startServer();
    const proxy = await startProxy(server.url);
    await startDevice(proxy.url);
    proxy.setFault({ kind: 'stall', afterBytes: MID_TRANSFER_BYTES });
    const failure = expectPostponedTransfer('upload');
    await waitUntil(async () => (await fixture.backend.countChunks(libraryId)) === 2);

    await server.process.sendSignal('SIGKILL');

    await failure;
    expect(await api.listFiles()).toEqual([]);
    device = await device.restart(locateLibrary(fixture.serverUrl));
    await retryAndExpectOneWholeCopy();
  });

  it.each(PLATFORMS)('survive a connection that is cut in mid-upload on %s', async (platform) => {
    const proxy = await startProxy(fixture.serverUrl);
    await startDevice(proxy.url, platform);
    proxy.setFault({ kind: 'cut', afterBytes: MID_TRANSFER_BYTES });

    await expectPostponedTransfer('upload');

    expect(await api.listFiles()).toEqual([]);
    proxy.setFault(null);
    await retryAndExpectOneWholeCopy();
  });

  it('survive a lost response', async () => {
    const proxy = await startProxy(fixture.serverUrl);
    await startDevice(proxy.url);
    proxy.setFault({ kind: 'lostResponse' });

    await expectPostponedTransfer('upload');

    expect(await api.listFiles()).toHaveLength(1);
    proxy.setFault(null);
    await retryAndExpectOneWholeCopy();
  });

  it('survive duplicate uploads that race through two instances', async () => {
    await startDevice((await fixture.backend.startServer()).url);

    const [, ...fileIds] = await Promise.all([
      device.transferDocument('upload', score),
      ...Array.from({ length: 5 }, () => api.uploadFile(createForm(CONTENT, 'Symphony.pdf'))),
    ]);

    expect(new Set(fileIds).size).toBe(1);
    await retryAndExpectOneWholeCopy();
  });

  it('survive a database outage that begins in mid-upload', async () => {
    const proxy = await startProxy(fixture.backend.database.url);
    const server = await fixture.backend.startServer({ DATABASE_URL: proxy.url });
    const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;
    await startDevice(server.url);
    proxy.setFault({ kind: 'stall', afterBytes: 1.5 * MIB });
    const failure = expectPostponedTransfer('upload');
    await waitUntil(async () => (await fixture.backend.countChunks(libraryId)) > 0);

    proxy.setFault({ kind: 'outage' });

    await failure;
    expect(await getHealthStatus()).toBe(503);
    expect(await api.listFiles()).toEqual([]);
    proxy.setFault(null);
    expect(await getHealthStatus()).toBe(200);
    await retryAndExpectOneWholeCopy();
  });

  it.each(PLATFORMS)('survive a connection that is cut in mid-download on %s', async (platform) => {
    const proxy = await startProxy(fixture.serverUrl);
    await startDevice(proxy.url, platform);
    await device.transferDocument('upload', score);
    const { fileStore } = device.storage;
    await fileStore.deleteFile(score.localPath);
    proxy.setFault({ kind: 'cut', afterBytes: MID_TRANSFER_BYTES });

    await expectPostponedTransfer('download');

    expect(await fileStore.getFileSize(score.localPath)).toBeNull();
    expect(await fileStore.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
    proxy.setFault(null);
    await retryAndExpectOneWholeCopy();
  });
});
