import {
  CloudDevice,
  createDirectoryLibrary,
  installFakeClock,
} from '../../../../test/support/CloudDevice';
import { waitUntil } from '../../../../test/support/waitUntil';
import { CloudError, type CloudErrorReason } from '../../../core/CloudError';
import type { CloudStore } from '../../../ports/CloudStore';
import { TEMPORARY_DIRECTORY } from '../../../storage/filePaths';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { createTransferRequest } from '../cloudCopies';
import { MIN_RETRY_DELAY_MS } from '../scheduleRetries';

let device: CloudDevice;
let store: CloudStore;
let score: Awaited<ReturnType<CloudDevice['addDocument']>>;

beforeEach(async () => {
  installFakeClock();
  device = await CloudDevice.start(createDirectoryLibrary());
  store = device.session.store;
  score = await device.addDocument('Sonata');
});

const getScoreRecord = () => device.getRecords(DOCUMENTS).find(({ id }) => id === score.id);
const listStatuses = () => device.session.queue.listTransfers().map(({ status }) => status);

async function failUpload(reason: CloudErrorReason): Promise<void> {
  const error = new CloudError(reason);
  jest.spyOn(store, 'upload').mockRejectedValueOnce(error);
  await expect(device.transferDocument('upload', score)).rejects.toThrow(error.message);
  await device.storage.database.commitBatch(() => undefined);
}

describe('an upload', () => {
  it('links the document without counting as an edit', async () => {
    jest.advanceTimersByTime(1000);
    await device.transferDocument('upload', score);

    const [file] = await store.list();
    expect(file).toMatchObject({ name: 'Sonata.pdf', sha256: score.sha256 });
    expect(getScoreRecord()).toMatchObject({ cloudFileId: file?.id, updatedAt: score.updatedAt });
  });

  it.each<[string, () => unknown]>([
    ['at the next launch', async () => (device = await device.restart())],
    ['on request', () => device.session.queue.retryWaitingTransfers()],
    ['after a delay', () => jest.advanceTimersByTime(MIN_RETRY_DELAY_MS)],
    ['on reconnecting', () => [false, true].forEach(device.storage.connectivity.setState)],
  ])('to an unreachable server is retried %s', async (_occasion, triggerRetry) => {
    await failUpload('unreachable');
    expect(listStatuses()).toEqual(['waiting']);

    await triggerRetry();

    await device.waitUntilQueueIsEmpty();
    expect(await store.list()).toHaveLength(1);
  });

  it('that was refused stays stopped after a launch', async () => {
    await failUpload('quotaExceeded');
    device = await device.restart();
    device.session.queue.retryWaitingTransfers();
    expect(listStatuses()).toEqual(['refused']);
  });

  it('that was refused can be repeated by the user', async () => {
    await failUpload('quotaExceeded');
    await device.transferDocument('upload', score);
    expect(await store.list()).toHaveLength(1);
  });

  it('that is waiting never goes to another library', async () => {
    await failUpload('unreachable');
    device = await device.restart(createDirectoryLibrary('other'));
    expect(listStatuses()).toEqual([]);
  });

  it('that is cancelled is aborted and forgotten', async () => {
    const upload = jest.spyOn(store, 'upload').mockReturnValueOnce(new Promise(() => undefined));
    const transfer = device.transferDocument('upload', score);
    await waitUntil(() => upload.mock.calls.length === 1);

    await device.session.queue.cancelTransfers([score.sha256]);
    await transfer;
    device = await device.restart();

    expect(upload.mock.calls[0]?.[1]?.signal?.aborted).toBe(true);
    expect(listStatuses()).toEqual([]);
  });

  it('of a file that is damaged on the device names that cause', async () => {
    await device.storage.fileStore.writeFile(score.localPath, new Uint8Array(score.sizeBytes));
    await expect(device.transferDocument('upload', score)).rejects.toThrow('missing or damaged');
  });

  it('that always fails does not hold up the others', async () => {
    const upload = store.upload.bind(store);
    jest
      .spyOn(store, 'upload')
      .mockImplementation((file) =>
        file.sha256 === score.sha256 ? Promise.reject(new CloudError('unavailable')) : upload(file),
      );
    const others = await Promise.all(
      ['A', 'B', 'C', 'D', 'E'].map((title) => device.addDocument(title)),
    );
    const { queue, libraryId } = device.session;

    await queue.enqueueTransfers(
      [score, ...others].map((document) => createTransferRequest('upload', document, libraryId)),
    );

    await waitUntil(() => !listStatuses().includes('running'));
    expect(await store.list()).toHaveLength(others.length);
    expect(listStatuses()).toEqual(['waiting']);
  });
});

describe('with the file only in the cloud', () => {
  beforeEach(async () => {
    await device.transferDocument('upload', score);
    await device.storage.fileStore.deleteFile(score.localPath);
    await device.storage.database.updateRecord(DOCUMENTS, score.id, () => ({ localPath: null }));
  });

  it('a download puts it on the device', async () => {
    await device.transferDocument('download', score);
    expect(getScoreRecord()?.localPath).toBe(score.localPath);
    expect(await device.storage.fileStore.hashFile(score.localPath)).toBe(score.sha256);
  });

  it('a download does not change a document that was imported again meanwhile', async () => {
    const download = store.download.bind(store);
    let reimported = score;
    jest.spyOn(store, 'download').mockImplementation(async (id, path) => {
      await device.deleteRecord(DOCUMENTS, score.id);
      reimported = await device.addDocument('Sonata');
      await download(id, path);
    });

    await device.transferDocument('download', score);

    expect(device.getRecords(DOCUMENTS)).toMatchObject([
      { id: reimported.id, localPath: reimported.localPath },
    ]);
  });

  it('a download is not blocked by imports that wait for a password', async () => {
    device.storage.importFile.mockReturnValue(new Promise(() => undefined));
    const { queue, libraryId } = device.session;
    for (const title of ['A', 'B', 'C']) {
      const document = await device.addDocument(title);
      await device.transferDocument('upload', document);
      await queue.enqueueTransfers([createTransferRequest('import', document, libraryId)]);
    }

    await device.transferDocument('download', score);

    expect(getScoreRecord()?.localPath).toBe(score.localPath);
  });

  it('a download with the wrong hash leaves no file', async () => {
    const { fileStore } = device.storage;
    jest
      .spyOn(store, 'download')
      .mockImplementation((_id, path) => fileStore.writeFile(path, Buffer.from('Sign in')));

    await expect(device.transferDocument('download', score)).rejects.toThrow('arrived damaged');

    expect(getScoreRecord()?.localPath).toBeNull();
    expect(await fileStore.listFiles(TEMPORARY_DIRECTORY)).toEqual([]);
  });

  it("the API's 404 marks the cloud copy as missing", async () => {
    await store.remove(getScoreRecord()?.cloudFileId ?? '');
    await expect(device.transferDocument('download', score)).rejects.toThrow('missing');
    expect(getScoreRecord()?.isCloudCopyMissing).toBe(true);
  });

  it("another server's 404 marks nothing", async () => {
    jest.spyOn(store, 'download').mockRejectedValue(new CloudError('refused'));
    await expect(device.transferDocument('download', score)).rejects.toThrow('refused');
    expect(getScoreRecord()?.isCloudCopyMissing).toBe(false);
  });

  it('a refresh marks a copy that another device has removed', async () => {
    await store.remove(getScoreRecord()?.cloudFileId ?? '');
    await device.session.catalog.refreshContents();
    expect(getScoreRecord()?.isCloudCopyMissing).toBe(true);
  });

  it('connecting another library marks nothing', async () => {
    device = await device.restart(createDirectoryLibrary('other'));
    await device.session.catalog.refreshContents();
    await expect(device.transferDocument('download', score)).rejects.toThrow();
    expect(getScoreRecord()?.isCloudCopyMissing).toBe(false);
  });

  it('a removal succeeds if the file is already gone', async () => {
    await store.remove(getScoreRecord()?.cloudFileId ?? '');
    await device.transferDocument('remove', score);
    expect(getScoreRecord()).toMatchObject({ cloudFileId: null, isCloudCopyMissing: false });
  });

  it('a removal that was queued offline outlives its document', async () => {
    jest.spyOn(store, 'remove').mockRejectedValueOnce(new CloudError('unreachable'));
    await expect(device.transferDocument('remove', score)).rejects.toThrow('tried again');
    await device.deleteRecord(DOCUMENTS, score.id);

    await (await device.restart()).waitUntilQueueIsEmpty();

    expect(await store.list()).toEqual([]);
  });
});
