import { createFakePdf } from '../../../test/support/library/FakeEngine';
import {
  launchLibrary,
  LIBRARY_COLLECTIONS,
  populateLibrary,
  type TestLibrary,
} from '../../../test/support/library/testLibrary';
import { describeError, STORAGE_FULL_MESSAGE, UserFacingError } from '../../core/errors';
import { moveItem } from '../setlists/setListItems';
import { deleteDocument, renameDocument } from './documentChanges';

type Operation = (
  library: TestLibrary,
  content: Awaited<ReturnType<typeof populateLibrary>>,
) => Promise<void>;

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const TIMESTAMP_PATTERN = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;

const OPERATIONS: Record<string, Operation> = {
  import: async ({ importQueue }) => {
    const outline = [{ title: 'Jig', depth: 0, pageIndex: 4, anchor: null }];
    const [result] = await importQueue.importFiles([createFakePdf('New.pdf', { outline })]);
    if (result?.status === 'failed') throw new UserFacingError(result.cause);
  },
  rename: ({ database }, { book }) => renameDocument(database, book.id, 'Renamed'),
  reorder: ({ database }, { firstItem }) => moveItem(database, firstItem, 2),
  delete: (library, { book }) => deleteDocument(library, book.id),
};

/** Serializes every record and file. IDs are numbered and times removed, so runs can be compared. */
async function serializeState({ database, fileStore }: TestLibrary): Promise<string> {
  const records = LIBRARY_COLLECTIONS.map((definition) =>
    database.getCollection(definition).getRecords(),
  );
  const files = await Promise.all(
    [...fileStore.files].map(async ([path, blob]) => [path, await blob.text()]),
  );
  const json = JSON.stringify(
    { records, files, unreadable: database.unreadableRecords.getState() },
    null,
    1,
  );
  const ids = [...new Set(json.match(UUID_PATTERN))];
  return json.replace(UUID_PATTERN, (id) => `id${ids.indexOf(id)}`).replace(TIMESTAMP_PATTERN, '');
}

/** Runs `operation` while the writes that `shouldFail` selects fail, and then restarts. */
async function runAndRestart(operation: Operation, shouldFail: (writeIndex: number) => boolean) {
  const library = await launchLibrary();
  const content = await populateLibrary(library);
  const initialState = await serializeState(library);
  const stores = Object.values(library.stores);
  let writeCount = 0;
  for (const store of stores) {
    store.beforeWrite = () =>
      shouldFail(writeCount++) ? Promise.reject(new Error('ENOSPC')) : Promise.resolve();
  }
  const errorMessage = await operation(library, content).then(() => null, describeError);

  for (const store of stores) store.beforeWrite = () => Promise.resolve();
  const finalState = await serializeState(await launchLibrary(library.stores));
  return { initialState, finalState, writeCount, errorMessage };
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test.each([
    ['the process dies at', (index: number, faultIndex: number) => index >= faultIndex],
    ['an error hits only', (index: number, faultIndex: number) => index === faultIndex],
  ])(
    'is complete if it reported success and absent otherwise, when %s each write in turn',
    async (_fault, isFailing) => {
      const reference = await runAndRestart(operation, () => false);
      expect(reference.finalState).not.toBe(reference.initialState);

      for (let faultIndex = 0; faultIndex < reference.writeCount; faultIndex++) {
        const run = await runAndRestart(operation, (index) => isFailing(index, faultIndex));
        expect(run.finalState).toBe(
          run.errorMessage === null ? reference.finalState : reference.initialState,
        );
      }
    },
  );

  test('reports a full disk and loses nothing', async () => {
    const run = await runAndRestart(operation, () => true);

    expect(run.errorMessage).toBe(STORAGE_FULL_MESSAGE);
    expect(run.finalState).toBe(run.initialState);
  });
});
