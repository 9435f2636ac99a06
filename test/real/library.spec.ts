import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { createScorePdf } from '../fixtures/scorePdf';
import {
  expectPage,
  getButton,
  getDocumentButton,
  importFiles,
  openApp,
} from '../support/appActions';
import { listStoredFiles } from '../support/browserStorage';
import { requireDataDirectory } from '../support/externalData';
import { enableGestures } from '../support/faceActions';
import {
  chooseMenuItem,
  createSetList,
  expectGestureTurns,
  openLibraryWith,
  pickIndexFile,
  pressDialogButton,
  searchLibrary,
} from '../support/libraryActions';

const resolveDocument = requireDataDirectory('DOCUMENTS_DIR');
const songbookPath = resolveDocument('pdf/songbook-carols-210p.pdf');

test('a search for "gloucestershire" opens page 78 of the songbook', async ({ page }) => {
  await openLibraryWith(page, [songbookPath]);

  await searchLibrary(page, 'gloucestershire');
  await getDocumentButton(page, 'Gloucestershire Wassail').click();

  await expectPage(page, 78, 210);
});

test('carols of 1, 2 and 1 pages play in three gestures, and Back retraces them', async ({
  page,
}) => {
  await openLibraryWith(page, [songbookPath]);
  await createSetList(page, 'Carols', [
    'Gloucestershire Wassail',
    'Carol of the Bells',
    'The Angel Gabriel',
  ]);
  await getButton(page, 'Play set').click();
  await expectPage(page, 78, 210);
  await enableGestures(page);

  await expectGestureTurns(page, 'rightWink', [112, 113, 53]);
  await expectGestureTurns(page, 'leftWink', [113, 112, 78]);
});

test('every row of the published indexes becomes a tune', async ({ page }) => {
  const tuneCountByFileName = {
    'aspiers-RealBk1.csv': 444,
    'aspiers-RealBook2-quoted.csv': 398,
    'chordpro-mobilesheets.csv': 7,
    'sher.tsv': 177,
    'stompbox-557.csv': 556,
  };
  await openLibraryWith(page, [await createScorePdf('Latin Real Book', 600)]);
  await chooseMenuItem(page, 'Latin Real Book', 'Tunes');

  for (const [fileName, tuneCount] of Object.entries(tuneCountByFileName)) {
    await pickIndexFile(page, resolveDocument(`index/${fileName}`));
    await expect(page.getByRole('radio')).toHaveText([`${tuneCount} tunes`, '0 unusable rows']);
    await pressDialogButton(page, 'Cancel');
  }
});

test('every truncated PDF and EPUB is refused', async ({ page }, testInfo) => {
  const truncatedPaths: string[] = [];
  for (const directory of ['pdf', 'epub']) {
    for (const name of readdirSync(resolveDocument(directory))) {
      const bytes = readFileSync(resolveDocument(`${directory}/${name}`));
      for (const keptFraction of [0.5, 0.9]) {
        const path = testInfo.outputPath(`${keptFraction}-${name}`);
        writeFileSync(path, bytes.subarray(0, bytes.length * keptFraction));
        truncatedPaths.push(path);
      }
    }
  }
  await openApp(page);

  await importFiles(page, [...truncatedPaths, songbookPath]);

  await expect(getDocumentButton(page, 'songbook')).toBeVisible({ timeout: 120_000 });
  await expect(page.getByRole('button', { name: /Not opened yet/ })).toHaveText([/^songbook/]);
  expect(await listStoredFiles(page, 'documents')).toHaveLength(1);
});
