import { expect, test } from '@playwright/test';
import { MIB } from '../../../protocol/units';
import type { ViewerErrorCode } from '../../../protocol/viewer/ViewerError';
import {
  createEncryptionXml,
  createEpubFiles,
  createXhtml,
  createZip,
} from '../../fixtures/bookEpub';
import type { ViewerSuite } from '../ViewerSuite';

const BOOK_FILES = createEpubFiles('Book', { chapters: [createXhtml('<p>Text</p>')] });

/** Adds an entry of 4 MiB whose record in the central directory declares `declaredBytes`. */
async function createBookWithDeclaredSize(declaredBytes: number): Promise<Buffer> {
  const buffer = await createZip({ ...BOOK_FILES, filler: new Uint8Array(4 * MIB) });
  const sizeFieldOffset = 24;
  buffer.writeUInt32LE(declaredBytes, buffer.lastIndexOf('PK\x01\x02') + sizeFieldOffset);
  return buffer;
}

const AES_ENCRYPTION_XML = createEncryptionXml(
  'http://www.w3.org/2001/04/xmlenc#aes128-cbc',
  'EPUB/chapter1.xhtml',
);

const REFUSED_FILES: [description: string, ViewerErrorCode, () => Promise<Buffer>][] = [
  [
    'a book with DRM',
    'drmProtected',
    () => createZip({ ...BOOK_FILES, 'META-INF/encryption.xml': AES_ENCRYPTION_XML }),
  ],
  [
    'a book with undeclared DRM',
    'drmProtected',
    () =>
      createZip({ ...BOOK_FILES, 'rights.xml': '<kdrm/>', 'EPUB/chapter1.xhtml': 'ciphertext' }),
  ],
  [
    'an archive that expands to 600 MiB',
    'archiveTooLarge',
    () => createBookWithDeclaredSize(600 * MIB),
  ],
  [
    'an archive that understates its size',
    'archiveTooLarge',
    () => createBookWithDeclaredSize(100),
  ],
  [
    'a book with a chapter of 17 MiB',
    'archiveTooLarge',
    () => createZip({ ...BOOK_FILES, 'EPUB/chapter1.xhtml': new Uint8Array(17 * MIB) }),
  ],
  ['a ZIP that is no EPUB', 'unsupportedFormat', () => createZip({ 'word/document.xml': '<a/>' })],
  ['a truncated book', 'corruptFile', async () => (await createZip(BOOK_FILES)).subarray(0, 900)],
  [
    'a book with a malformed package',
    'corruptFile',
    () => createZip({ ...BOOK_FILES, 'EPUB/package.opf': '<package' }),
  ],
];

export function defineOpeningTests(suite: ViewerSuite): void {
  for (const [description, code, createFile] of REFUSED_FILES) {
    test(`${description} is refused as ${code}`, async () => {
      await expect(suite.openFile({ buffer: await createFile() })).rejects.toThrow(`${code}:`);
    });
  }

  test('a book that was zipped inside a directory opens', async () => {
    const entries = Object.entries(BOOK_FILES).map(
      ([name, content]) => [`Book/${name}`, content] as const,
    );
    const buffer = await createZip(Object.fromEntries(entries));

    expect(await suite.openFile({ buffer })).toEqual({
      title: 'Book',
      pageCount: 1,
      uniformLayout: 'reflowed',
    });
  });

  test('an unencrypted book with a rights file opens', async () => {
    const buffer = await createZip({ ...BOOK_FILES, 'rights.xml': '<kdrm/>' });

    expect(await suite.openFile({ buffer })).toMatchObject({ title: 'Book' });
  });

  test('a book opens without groupBy, as on iOS 16', async () => {
    await suite.driver.evaluateExpression('delete Object.groupBy && delete Map.groupBy');

    expect(await suite.openFile({ buffer: await createZip(BOOK_FILES) })).toMatchObject({
      title: 'Book',
    });
  });

  test('the cover is rendered at the requested size', async () => {
    await suite.openFile({ buffer: await createZip(BOOK_FILES) });
    const request = { documentId: 'book', pageIndex: 0, maxSizePx: 300 };

    expect(await suite.viewer.sendCommand('renderPageImage', request)).toMatchObject({
      widthPx: 200,
      heightPx: 300,
    });
  });
}
