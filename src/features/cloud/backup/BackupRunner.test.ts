import { HOUR_MS } from '../../../../protocol/units';
import {
  CloudDevice,
  createDirectoryLibrary,
  installFakeClock,
} from '../../../../test/support/CloudDevice';
import { waitUntil } from '../../../../test/support/waitUntil';
import { CloudError } from '../../../core/CloudError';
import type { CloudStore } from '../../../ports/CloudStore';
import { ANNOTATION_DRAFTS, ANNOTATIONS } from '../../../storage/schemas/annotation';
import { DOCUMENTS } from '../../../storage/schemas/document';
import { haveBackupsStopped } from './BackupRunner';
import { EDIT_DELAY_MS, POSITION_DELAY_MS } from './scheduleBackups';

let device: CloudDevice;
let store: CloudStore;
let score: Awaited<ReturnType<CloudDevice['addDocument']>>;

beforeEach(async () => {
  installFakeClock();
  device = await CloudDevice.start(createDirectoryLibrary());
  store = device.session.store;
  score = await device.addDocument('Sonata');
});

const getSettings = () => device.session.backups.getSettings();

describe('a backup', () => {
  it('of an unchanged library is not stored twice, even after a launch', async () => {
    const backupId = await device.createBackup();
    device = await device.restart();
    expect(await device.createBackup()).toBe(backupId);
  });

  it('reads and uploads only the part that has changed', async () => {
    for (let page = 0; page < 40; page++) await device.saveInk(score.id, ['#000000'], page);
    await device.createBackup();
    await device.saveInk(score.id, ['#ff0000'], 7);
    const readEnvelopes = jest.spyOn(device.storage.database, 'readEnvelopes');
    const uploadBlob = jest.spyOn(store, 'uploadBlob');

    await device.createBackup();

    expect(readEnvelopes).toHaveBeenCalledTimes(1);
    expect(uploadBlob).toHaveBeenCalledTimes(1);
  });

  it('after a launch encodes only the part that changed before it', async () => {
    await device.saveInk(score.id, ['#000000']);
    const firstId = await device.createBackup();
    jest.advanceTimersByTime(1);
    await device.saveInk(score.id, ['#ff0000']);
    device = await device.restart();
    const hashFile = jest.spyOn(device.storage.fileStore, 'hashFile');

    expect(await device.createBackup()).not.toBe(firstId);
    expect(new Set(hashFile.mock.calls.flat()).size).toBe(1);
  });

  it('does not load ink into memory', async () => {
    await device.saveInk(score.id, ['#000000']);
    device = await device.restart();
    await device.createBackup();
    expect(device.getRecords(ANNOTATIONS)).toEqual([]);
  });

  it('does not list a file again that the user has removed from the cloud', async () => {
    await device.createBackup();
    await device.transferDocument('remove', score);

    const { fileHashes } = await store.getBackup(await device.createBackup());

    expect(fileHashes).toEqual([score.sha256]);
    expect(await store.list()).toEqual([]);
  });

  it('is complete after the previous one was deleted', async () => {
    const firstId = await device.createBackup();
    await device.transferDocument('remove', score);
    await store.removeBackup(firstId);

    await device.createBackup();

    expect(await store.findMissingBlobs([score.sha256])).toEqual([]);
  });

  it('reports a file that is missing on the device, and includes the others', async () => {
    const other = await device.addDocument('Nocturne');
    await device.storage.fileStore.deleteFile(score.localPath);

    const { fileHashes } = await store.getBackup(await device.createBackup());

    expect(fileHashes).toEqual([other.sha256]);
    expect(getSettings().lastBackup?.omittedFileCount).toBe(1);
  });

  it('includes the file of a document that is imported while it runs', async () => {
    const upload = store.upload.bind(store);
    jest.spyOn(store, 'upload').mockImplementationOnce(async (file) => {
      await device.addDocument('Nocturne');
      return upload(file);
    });
    expect((await store.getBackup(await device.createBackup())).fileHashes).toHaveLength(2);
  });

  it('is not made of an empty library', async () => {
    await device.deleteRecord(DOCUMENTS, score.id);
    await device.session.backups.setAutomatic(true);
    expect(await store.listBackups()).toEqual([]);
  });

  it('is not made unless the user has asked for it', () => {
    const runBackup = jest.spyOn(device.session.backups, 'runBackup');
    jest.advanceTimersByTime(POSITION_DELAY_MS);
    expect(runBackup).not.toHaveBeenCalled();
  });
});

describe('automatic backups', () => {
  let runBackup: jest.SpyInstance;

  beforeEach(async () => {
    jest.advanceTimersByTime(EDIT_DELAY_MS);
    await device.session.backups.setAutomatic(true);
    runBackup = jest.spyOn(device.session.backups, 'runBackup');
  });

  const waitForSecondBackup = () => waitUntil(async () => (await store.listBackups()).length === 2);
  const updateScore = (changes: Partial<typeof score>) =>
    device.storage.database.updateRecord(DOCUMENTS, score.id, () => changes);

  async function failBackup(error: CloudError): Promise<void> {
    await device.addBookmark(score.id, 'Coda');
    jest.spyOn(store, 'createBackup').mockRejectedValueOnce(error);
    await device.session.backups.runBackup();
  }

  it('combine a burst of edits', async () => {
    await device.addBookmark(score.id, 'Coda');
    await device.saveInk(score.id, ['#000000']);
    jest.advanceTimersByTime(EDIT_DELAY_MS);

    await waitForSecondBackup();
    expect(runBackup).toHaveBeenCalledTimes(1);
  });

  it('treat a new title as an edit', async () => {
    await updateScore({ title: 'Sonata in C' });
    jest.advanceTimersByTime(EDIT_DELAY_MS);
    expect(runBackup).toHaveBeenCalledTimes(1);
  });

  it('run once in ten minutes of page turns', async () => {
    const turnCount = 20;
    for (let lastPage = 1; lastPage <= turnCount; lastPage++) {
      await updateScore({ lastPage });
      jest.advanceTimersByTime(POSITION_DELAY_MS / turnCount);
    }
    expect(runBackup).toHaveBeenCalledTimes(1);
  });

  it('ignore drafts', async () => {
    const draft = { id: 'draft', documentId: score.id, page: 0, strokes: [], notes: [] };
    await device.putRecord(ANNOTATION_DRAFTS, draft);
    jest.advanceTimersByTime(EDIT_DELAY_MS);
    expect(runBackup).not.toHaveBeenCalled();
  });

  it('start at once when the app is hidden with changes pending', async () => {
    await device.addBookmark(score.id, 'Coda');
    device.storage.appVisibility.setState(false);
    expect(runBackup).toHaveBeenCalledTimes(1);
  });

  it('catch up after a launch', async () => {
    await device.addDocument('Nocturne');
    device = await device.restart();
    jest.advanceTimersByTime(EDIT_DELAY_MS);

    await waitForSecondBackup();
    expect((await store.listBackups())[0]?.documentCount).toBe(2);
  });

  it('are off for a library that was just connected', async () => {
    device = await device.restart(createDirectoryLibrary('other'));
    expect(getSettings().isAutomatic).toBe(false);
  });

  it('report at once that a full quota has stopped them', async () => {
    await failBackup(new CloudError('quotaExceeded'));
    expect(haveBackupsStopped(getSettings())).toBe(true);
  });

  it('still report a refusal after an attempt that could not reach the server', async () => {
    await failBackup(new CloudError('quotaExceeded'));
    await failBackup(new CloudError('unreachable'));
    expect(haveBackupsStopped(getSettings())).toBe(true);
  });

  it('report an unreachable server only after a day', async () => {
    await failBackup(new CloudError('unreachable'));
    expect(haveBackupsStopped(getSettings())).toBe(false);
    jest.setSystemTime(Date.now() + 25 * HOUR_MS);
    expect(haveBackupsStopped(getSettings())).toBe(true);
  });

  it('resume on reconnecting', async () => {
    await failBackup(new CloudError('unreachable'));
    [false, true].forEach(device.storage.connectivity.setState);

    await waitUntil(() => getSettings().failure === null);
    expect(await store.listBackups()).toHaveLength(2);
  });
});
