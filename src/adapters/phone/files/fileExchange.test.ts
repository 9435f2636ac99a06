import { existsSync } from 'node:fs';
import { fileSystem, nativeModules } from '../../../../test/phone/doubles/nativeModules';
import { PhoneDevice, PLATFORMS } from '../../../../test/phone/PhoneDevice';
import { isStorageFullError } from '../../../core/errors';
import { createFilePicker } from './createFilePicker';
import { createFileSharer } from './createFileSharer';
import { parseExternalFile } from './externalFile';
import { NativeFileStore } from './NativeFileStore';

async function storeFile(): Promise<string> {
  const store = new NativeFileStore();
  await store.writeFile('temporary/export', Uint8Array.of(65));
  return store.getFileHandle('temporary/export');
}

test.each([
  { platform: 'ios', file: "the system's copy", isKept: false },
  { platform: 'android', file: "the user's original", isKept: true },
] as const)(
  'releasing a picked file on $platform keeps $file: $isKept',
  async ({ platform, isKept }) => {
    new PhoneDevice(platform).preparePickerSelection([{ name: 'score.pdf', text: 'score' }]);
    const [file] = await createFilePicker().pickDocuments();

    await file?.release?.();

    expect(existsSync(`${fileSystem.externalDirectory}/score.pdf`)).toBe(isKept);
  },
);

test('a failure of the picker is not taken for Cancel', async () => {
  nativeModules.RNDocumentPicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(createFilePicker().pickDocuments()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test.each([{}, { name: null, size: null }, { name: '', size: -1 }])(
  'a file with the metadata %j has a default name and no size',
  (metadata) => {
    expect(parseExternalFile({ uri: 'content://a/1', ...metadata })).toMatchObject({
      name: 'Document',
      sizeBytes: null,
    });
  },
);

test.each([
  ['../Op. 27/2: Adagio.pdf', '.._Op. 27_2_ Adagio.pdf'],
  [`${'𝄞'.repeat(120)}.pdf`, `${'𝄞'.repeat(62)}.pdf`],
])('the name %s is made valid for sharing', async (fileName, expectedName) => {
  const device = new PhoneDevice('android');

  await createFileSharer().sharePdf(await storeFile(), fileName);

  expect(await device.getSharedFile()).toEqual({ name: expectedName, text: 'A' });
});

test('dismissing the share sheet is not an error', async () => {
  new PhoneDevice('ios');
  nativeModules.RNShare.open.mockResolvedValue({ success: false });

  await expect(createFileSharer().sharePdf(await storeFile(), 'a.pdf')).resolves.toBeUndefined();
});

test.each(PLATFORMS)('a copy onto a full disk is recognised as such on %s', async (platform) => {
  new PhoneDevice(platform);
  const source = await storeFile();
  fileSystem.isDiskFull = true;

  expect(
    await new NativeFileStore().copyFile(source, 'documents/a').catch(isStorageFullError),
  ).toBe(true);
});
