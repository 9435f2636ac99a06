import {
  CloudDevice,
  createDirectoryLibrary,
  installFakeClock,
} from '../../../../test/support/CloudDevice';
import { MemoryKeyValueStore } from '../../../../test/support/MemoryKeyValueStore';
import { deleteDocument } from '../../library/documentChanges';

const [BLACK, RED, BLUE] = ['#000000', '#ff0000', '#0000ff'];

let library: ReturnType<typeof createDirectoryLibrary>;
let tablet: CloudDevice;
let scoreId: string;

beforeEach(async () => {
  installFakeClock();
  library = createDirectoryLibrary();
  tablet = await CloudDevice.start(library);
  scoreId = (await tablet.addDocument('Sonata')).id;
  await tablet.saveInk(scoreId, [BLACK]);
  jest.advanceTimersByTime(1);
});

it("does not bring back replaced ink from the device's own backup", async () => {
  const backupId = await tablet.createBackup();
  await tablet.saveInk(scoreId, [RED]);
  await tablet.restoreBackup(backupId);
  expect(tablet.listInkColors()).toEqual([RED]);
});

it('keeps the ink of its own backup and of a file that was deleted and imported again', async () => {
  const backupId = await tablet.createBackup();
  await deleteDocument(tablet.storage, scoreId);
  await tablet.saveInk((await tablet.addDocument('Sonata')).id, [RED]);
  await tablet.restoreBackup(backupId);
  expect(tablet.listInkColors().sort()).toEqual([BLACK, RED]);
});

it('keeps the ink of both when a device was set up as a copy of the other', async () => {
  await tablet.createBackup();
  const recordStore = new MemoryKeyValueStore();
  await recordStore.setMany(Object.fromEntries(tablet.storage.recordStore.values));
  const phone = await CloudDevice.start(library, { recordStore });
  await phone.saveInk(scoreId, [BLACK, BLUE]);
  jest.advanceTimersByTime(1);
  await tablet.saveInk(scoreId, [BLACK, RED]);

  await phone.restoreBackup(await tablet.createBackup());

  expect(phone.listInkColors()).toEqual([BLACK, BLUE, RED]);
});
