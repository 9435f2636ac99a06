import { ViewerError } from '../../../protocol/viewer/ViewerError';
import type { Archive } from './Archive';
import type { BookFile } from './bookPackage';
import { resolvePath } from './bookPaths';

/** Font obfuscation XORs the start of a file with a key that derives from the book's identifier. */
interface Obfuscation {
  byteCount: number;
  /** `identifiers` starts with the package's unique identifier. */
  deriveKey: (identifiers: string[]) => Uint8Array | Promise<Uint8Array>;
}

const RIGHTS_FILE_PATHS = ['rights.xml', 'META-INF/rights.xml', 'META-INF/sinf.xml'];
const UUID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/i;

const IDPF_OBFUSCATION: Obfuscation = {
  byteCount: 1040,
  async deriveKey([uniqueIdentifier = '']) {
    const bytes = new TextEncoder().encode(uniqueIdentifier.replace(/[ \t\r\n]/g, ''));
    return new Uint8Array(await crypto.subtle.digest('SHA-1', bytes));
  },
};

const ADOBE_OBFUSCATION: Obfuscation = {
  byteCount: 1024,
  deriveKey(identifiers) {
    const hexBytes = UUID_PATTERN.exec(identifiers.join(' '))?.[0].match(/\w\w/g) ?? [];
    return Uint8Array.from(hexBytes, (hexByte) => parseInt(hexByte, 16));
  },
};

const OBFUSCATIONS_BY_ALGORITHM = new Map([
  ['http://www.idpf.org/2008/embedding', IDPF_OBFUSCATION],
  ['http://ns.adobe.com/pdf/enc#RC', ADOBE_OBFUSCATION],
]);

/** Maps each obfuscated file's path to its obfuscation. Rejects any other encryption as DRM. */
export async function readObfuscations(archive: Archive): Promise<Map<string, Obfuscation>> {
  const xml = await archive.readText('META-INF/encryption.xml');
  if (!xml) return new Map();
  const encryption = new DOMParser().parseFromString(xml, 'application/xml');
  return new Map(
    Array.from(encryption.querySelectorAll('EncryptedData'), (data) => {
      const algorithm = data.querySelector('EncryptionMethod')?.getAttribute('Algorithm') ?? '';
      const uri = data.querySelector('CipherReference')?.getAttribute('URI') ?? '';
      const obfuscation = OBFUSCATIONS_BY_ALGORITHM.get(algorithm);
      if (!obfuscation)
        throw new ViewerError('drmProtected', `"${uri}" is encrypted with "${algorithm}"`);
      return [resolvePath(uri), obfuscation];
    }),
  );
}

/** Kobo encrypts chapters without listing them. Unprotected books may have a rights file too. */
export async function rejectUndeclaredDrm(archive: Archive, sections: BookFile[]): Promise<void> {
  const chapter = sections.find(({ mediaType }) => mediaType.includes('html'));
  if (!chapter || !RIGHTS_FILE_PATHS.some((path) => archive.findEntry(path))) return;
  const markup = await archive.readText(chapter.path);
  if (markup && !/<html/i.test(markup))
    throw new ViewerError(
      'drmProtected',
      `The book has a rights file, and "${chapter.path}" is not HTML`,
    );
}

/** Restores `bytes` in place. */
export async function deobfuscateBytes(
  bytes: Uint8Array,
  { byteCount, deriveKey }: Obfuscation,
  identifiers: string[],
): Promise<void> {
  const key = await deriveKey(identifiers);
  bytes.set(
    bytes.subarray(0, byteCount).map((byte, index) => byte ^ (key[index % key.length] ?? 0)),
  );
}
