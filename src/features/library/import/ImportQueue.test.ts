import { MAX_FILE_SIZE_BYTES } from '../../../../protocol/api/files';
import { MIB } from '../../../../protocol/units';
import {
  createExternalFile,
  createFakeEpub,
  createFakePdf,
  FAKE_PAGE_COUNT,
} from '../../../../test/support/library/FakeEngine';
import { launchLibrary, type TestLibrary } from '../../../../test/support/library/testLibrary';
import { DOCUMENTS } from '../../../storage/schemas/document';

let library: TestLibrary;
beforeEach(async () => {
  library = await launchLibrary();
});

const getFilePaths = () => [...library.fileStore.files.keys()];
const getTitles = () => library.getDocuments().map(({ title }) => title);

test('stores one file, and a record that describes it', async () => {
  const file = createFakePdf('Sonata.pdf');

  const document = await library.importDocument(file);

  const path = `documents/${document.id}.pdf`;
  expect(getFilePaths()).toEqual([path]);
  expect(document).toMatchObject({
    localPath: path,
    pageCount: FAKE_PAGE_COUNT,
    sizeBytes: file.sizeBytes,
    sha256: await library.fileStore.hashFile(path),
  });
});

test('leaves no document open in the viewer', async () => {
  await library.importDocument(createFakePdf('Sonata.pdf'));

  expect(library.viewer.openDocuments.size).toBe(0);
});

test('takes the type from the bytes, not the name', async () => {
  expect((await library.importDocument(createFakeEpub('Novel.pdf'))).type).toBe('epub');
  expect((await library.importDocument(createFakePdf('Score.epub'))).type).toBe('pdf');
});

test.each([
  ['Op. 27 No. 2', createFakePdf('Op. 27 No. 2.PDF')],
  ['Op. 27 No. 3', createFakePdf('Op. 27 No. 3')],
  ['Fauré', createFakePdf('Faure\u0301.pdf')],
  ['Untitled', createFakePdf('.pdf')],
  ['a'.repeat(119), createFakePdf(`${'a'.repeat(119)}𝄞.pdf`)],
  ['Moby-Dick', createFakeEpub('pg2701.epub', { title: '\n Moby-Dick ' })],
  ['pg2701', createFakeEpub('pg2701.epub', { title: ' ' })],
])('derives the title "%s"', async (expectedTitle, file) => {
  expect((await library.importDocument(file)).title).toBe(expectedTitle);
});

test.each([
  ['empty', createExternalFile('a.pdf', '')],
  ['not a PDF or an EPUB', createExternalFile('a.pdf', 'Shopping list')],
  ['a picture', createExternalFile('a.pdf', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0))],
  ['a saved webpage', createExternalFile('a.pdf', '<!DOCTYPE html><p>Sign in')],
  ['damaged or incomplete', createFakePdf('a.pdf', { errorCode: 'corruptFile' })],
  ['DRM', createFakeEpub('a.epub', { errorCode: 'drmProtected' })],
  ['needs a password', createFakePdf('a.pdf', { password: 'secret' })],
])('rejects a file with the cause "%s", and leaves no record or file', async (cause, file) => {
  const [result] = await library.importQueue.importFiles([file]);

  expect(result).toHaveProperty('cause', expect.stringContaining(cause));
  expect(library.recordStore.values.size).toBe(0);
  expect(getFilePaths()).toEqual([]);
});

describe('the size limit', () => {
  test('is inclusive', async () => {
    await library.importDocument({ ...createFakePdf('Opera.pdf'), sizeBytes: 200 * MIB });

    expect(getTitles()).toEqual(['Opera']);
  });

  test('is checked before copying', async () => {
    const copyFile = jest.spyOn(library.fileStore, 'copyFile');

    const [result] = await library.importQueue.importFiles([
      { ...createFakePdf('Opera.pdf'), sizeBytes: MAX_FILE_SIZE_BYTES + 1 },
    ]);

    expect(result).toHaveProperty('cause', expect.stringContaining('200 MB'));
    expect(copyFile).not.toHaveBeenCalled();
  });

  test('is checked after copying if the provider reports no size', async () => {
    jest.spyOn(library.fileStore, 'getFileSize').mockResolvedValue(MAX_FILE_SIZE_BYTES + 1);

    const [result] = await library.importQueue.importFiles([
      { ...createFakePdf('Opera.pdf'), sizeBytes: null },
    ]);

    expect(result).toHaveProperty('cause', expect.stringContaining('200 MB'));
  });
});

test('continues after a bad file', async () => {
  await library.importQueue.importFiles([
    createFakePdf('A.pdf'),
    createExternalFile('B.pdf', ''),
    createFakePdf('C.pdf'),
  ]);

  expect(getTitles()).toEqual(['A', 'C']);
});

test('reports the progress of each file, and none when it is idle', async () => {
  const { progress } = library.importQueue;
  const labels = new Set<string | null>();
  progress.subscribe(() => {
    const state = progress.getState();
    labels.add(state && `${state.fileName} ${state.fileNumber}/${state.fileCount}`);
  });

  await library.importQueue.importFiles([createFakePdf('A.pdf'), createFakePdf('B.pdf')]);

  expect([...labels]).toEqual(['A.pdf 1/2', 'B.pdf 2/2', null]);
});

describe('cancelling', () => {
  test('keeps finished files, and drops the current and the queued ones without an error', async () => {
    const { importQueue } = library;
    importQueue.progress.subscribe(() => {
      const state = importQueue.progress.getState();
      if (state?.fileName === 'B' && state.fileFraction > 0) importQueue.cancelImports();
    });

    const results = await importQueue.importFiles(
      ['A', 'B', 'C'].map((name) => createFakePdf(name)),
    );

    expect(results).toMatchObject([{ fileName: 'A', status: 'imported' }]);
    expect(getFilePaths()).toHaveLength(1);
  });

  test('releases skipped files', async () => {
    const release = jest.fn(() => Promise.resolve());
    const importing = library.importQueue.importFiles([{ ...createFakePdf('A.pdf'), release }]);

    library.importQueue.cancelImports();
    await importing;

    expect(release).toHaveBeenCalledTimes(1);
  });

  test('does not affect later imports', async () => {
    library.importQueue.cancelImports();

    await library.importDocument(createFakePdf('A.pdf'));

    expect(getTitles()).toEqual(['A']);
  });
});

describe('a protected PDF', () => {
  const protectedFile = createFakePdf('Hire part.pdf', { password: 'secret' });

  test('is imported once the right password is entered', async () => {
    library.typedPasswords.push('wrong', 'secret');

    expect((await library.importDocument(protectedFile)).needsPassword).toBe(true);
  });

  test('leaves neither its password nor a thumbnail in storage', async () => {
    library.typedPasswords.push('secret');

    await library.importDocument(protectedFile);

    const storedText = [...library.recordStore.values, ...library.cacheStore.values].join();
    expect(storedText).not.toMatch(/secret|data:image/);
  });
});

describe('a file that the library already has', () => {
  const original = createFakePdf('Original.pdf', { text: 'same' });
  const copy = createFakePdf('Copy.pdf', { text: 'same' });

  test('is reported as a duplicate of that document', async () => {
    const { id, localPath } = await library.importDocument(original);

    const results = await library.importQueue.importFiles([copy]);

    expect(results).toMatchObject([{ status: 'duplicate', documentId: id }]);
    expect(getFilePaths()).toEqual([localPath]);
  });

  test('brings a cloud-only document back to the device', async () => {
    const { id, localPath } = await library.importDocument(original);
    await library.database.updateRecord(DOCUMENTS, id, () => ({ localPath: null }));
    library.fileStore.files.clear();

    await library.importDocument(copy);

    expect(library.getDocuments()).toMatchObject([{ id, localPath, title: 'Original' }]);
    expect(getFilePaths()).toEqual([localPath]);
  });

  test('replaces a damaged file of the same size', async () => {
    const { localPath, sizeBytes, sha256 } = await library.importDocument(original);
    await library.fileStore.writeFile(localPath ?? '', new Uint8Array(sizeBytes));

    await library.importDocument(copy);

    expect(await library.fileStore.hashFile(localPath ?? '')).toBe(sha256);
  });

  test('replaces a file that has gone missing', async () => {
    const { localPath } = await library.importDocument(original);
    library.fileStore.files.clear();

    await library.importDocument(copy);

    expect(getFilePaths()).toEqual([localPath]);
  });
});
