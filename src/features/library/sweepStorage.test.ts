import { createFakePdf } from '../../../test/support/library/FakeEngine';
import { launchLibrary } from '../../../test/support/library/testLibrary';
import { createTemporaryPath } from '../../storage/filePaths';
import { DOCUMENTS } from '../../storage/schemas/document';
import { sweepStorage } from './sweepStorage';

test('removes the file and the thumbnail of a tombstone', async () => {
  const library = await launchLibrary();
  const { id } = await library.importDocument(createFakePdf('A.pdf'));
  await library.database.commitBatch((batch) => batch.deleteRecord(DOCUMENTS, id));

  await launchLibrary(library.stores);

  expect(library.fileStore.files.size).toBe(0);
  expect(library.cacheStore.values.size).toBe(0);
});

test.each([
  ['corrupt', '{"version":1,"rec'],
  ['of a newer format', '{"version":99,"record":{}}'],
])('keeps the file of a record that is %s', async (_description, storedValue) => {
  const library = await launchLibrary();
  const { id, localPath } = await library.importDocument(createFakePdf('A.pdf'));
  library.recordStore.values.set(`document/${id}`, storedValue);

  await launchLibrary(library.stores);

  expect([...library.fileStore.files.keys()]).toEqual([localPath]);
});

test('removes temporary files of earlier runs, but not of this one', async () => {
  const library = await launchLibrary();
  const launchTimeMs = Date.now();
  const currentPath = createTemporaryPath();
  await library.fileStore.writeFile(currentPath, Uint8Array.of(1));
  await library.fileStore.writeFile(`temporary/${launchTimeMs - 1}-earlier.tmp`, Uint8Array.of(1));

  await sweepStorage(library, launchTimeMs);

  expect([...library.fileStore.files.keys()]).toEqual([currentPath]);
});
