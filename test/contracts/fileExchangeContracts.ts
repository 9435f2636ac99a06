import type { ExternalFile } from '../../src/ports/fileExchange';
import { readText } from './fileStoreContract';
import type { ContractCase, TestDevice } from './ContractCase';

// These names change when they are percent-encoded in a URI.
const SCORE = { name: 'Étude #3, 100%.pdf', text: 'score', sizeBytes: 5 };
const BOOK = { name: '草枕.epub', text: 'book', sizeBytes: 4 };
const TABLE = { name: 'Real Book.csv', text: 'a,1', sizeBytes: 3 };

function readExternalFiles({ services: { fileStore } }: TestDevice, files: ExternalFile[]) {
  return Promise.all(
    files.map(async ({ name, sizeBytes, handle }, index) => {
      const path = `temporary/${index}`;
      await fileStore.copyFile(handle, path);
      return { name, sizeBytes, text: await readText(fileStore, path) };
    }),
  );
}

export const FILE_PICKER_CONTRACT: ContractCase[] = [
  {
    name: 'returns documents that the file store can copy',
    async run(device) {
      device.preparePickerSelection([SCORE, BOOK]);
      return readExternalFiles(device, await device.services.filePicker.pickDocuments());
    },
    expected: [SCORE, BOOK],
  },
  {
    name: 'returns a table that the file store can copy',
    async run(device) {
      device.preparePickerSelection([TABLE]);
      const table = await device.services.filePicker.pickTable();
      return table && readExternalFiles(device, [table]);
    },
    expected: [TABLE],
  },
  {
    name: 'returns nothing when the user cancels',
    async run(device) {
      const { filePicker } = device.services;
      device.preparePickerSelection([]);
      return [await filePicker.pickDocuments(), await filePicker.pickTable()];
    },
    expected: [[], null],
  },
];

export const INCOMING_FILES_CONTRACT: ContractCase[] = [
  {
    name: 'delivers files that the file store can copy',
    async run(device) {
      const files = new Promise<ExternalFile[]>((resolve) => {
        const unsubscribe = device.services.incomingFiles.subscribe((incomingFiles) => {
          unsubscribe();
          resolve(incomingFiles);
        });
      });
      device.sendFiles([SCORE, BOOK]);
      return readExternalFiles(device, await files);
    },
    expected: [SCORE, BOOK],
  },
];

export const FILE_SHARER_CONTRACT: ContractCase[] = [
  {
    name: 'hands over the content under the given name',
    async run(device) {
      const { fileStore, fileSharer } = device.services;
      await fileStore.writeFile('temporary/export', new TextEncoder().encode(SCORE.text));
      await fileSharer.sharePdf(await fileStore.getFileHandle('temporary/export'), SCORE.name);
      return device.getSharedFile();
    },
    expected: { name: SCORE.name, text: SCORE.text },
  },
];
