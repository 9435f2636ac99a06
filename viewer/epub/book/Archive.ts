import {
  BlobReader,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  type FileEntry,
} from '@zip.js/zip.js/lib/zip-core-custom.js';
import { MIB } from '../../../protocol/units';
import { ViewerError } from '../../../protocol/viewer/ViewerError';

const MAX_ENTRY_COUNT = 20_000;
const MAX_EXPANDED_BYTES = 512 * MIB;
const MAX_RESOURCE_BYTES = 64 * MIB;
const MAX_TEXT_BYTES = 16 * MIB;
/** Each read from a Blob is a round trip to another process, so a small book is read at once. */
const MAX_IN_MEMORY_BYTES = 8 * MIB;
const CONTAINER_PATH = 'META-INF/container.xml';

/** Deflate barely grows its input, so such an entry understates what it expands to. */
function hasFalseSize({ compressedSize, uncompressedSize }: FileEntry): boolean {
  return compressedSize > 2 * uncompressedSize + 1024;
}

function assertEntrySize(entry: FileEntry | undefined, maxBytes: number): void {
  if (entry && entry.uncompressedSize > maxBytes)
    throw new ViewerError('archiveTooLarge', `"${entry.filename}" exceeds ${maxBytes} bytes`);
}

/** The limits apply to declared sizes. zip.js stops reading an entry that outgrows its own. */
async function listEntries(blob: Blob): Promise<FileEntry[]> {
  const source =
    blob.size <= MAX_IN_MEMORY_BYTES
      ? new Uint8ArrayReader(new Uint8Array(await blob.arrayBuffer()))
      : new BlobReader(blob);
  const reader = new ZipReader(source, { useWebWorkers: false });
  const entries: FileEntry[] = [];
  let entryCount = 0;
  let expandedBytes = 0;
  for await (const entry of reader.getEntriesGenerator()) {
    expandedBytes += entry.uncompressedSize;
    if (++entryCount > MAX_ENTRY_COUNT || expandedBytes > MAX_EXPANDED_BYTES)
      throw new ViewerError('archiveTooLarge', `${entryCount} entries hold ${expandedBytes} bytes`);
    if (entry.directory) continue;
    if (entry.encrypted) throw new ViewerError('drmProtected', `"${entry.filename}" is encrypted`);
    if (hasFalseSize(entry))
      throw new ViewerError('archiveTooLarge', `"${entry.filename}" understates its size`);
    entries.push(entry);
  }
  return entries;
}

/** The files of an EPUB. Each is inflated on demand. */
export class Archive {
  constructor(private readonly entries: Map<string, FileEntry>) {}

  findEntry(path: string): FileEntry | undefined {
    return this.entries.get(path);
  }

  assertTextSize(path: string): void {
    assertEntrySize(this.findEntry(path), MAX_TEXT_BYTES);
  }

  /** Resolves to `null` if there is no such entry. */
  async readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
    const entry = this.findEntry(path);
    assertEntrySize(entry, MAX_RESOURCE_BYTES);
    return (await entry?.getData(new Uint8ArrayWriter())) ?? null;
  }

  /** EPUB allows UTF-8 and UTF-16. Unlike `Blob.text`, `FileReader` decodes both. */
  async readText(path: string): Promise<string | null> {
    this.assertTextSize(path);
    const bytes = await this.readBytes(path);
    if (!bytes) return null;
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      // An XML parser rejects white space before the XML declaration.
      reader.onload = () => resolve((reader.result as string).trimStart());
      reader.onerror = () => reject(new Error(`Cannot decode "${path}"`, { cause: reader.error }));
      reader.readAsText(new Blob([bytes]));
    });
  }
}

export async function openArchive(blob: Blob): Promise<Archive> {
  const entries = await listEntries(blob);
  const container = entries.find(({ filename }) => filename.endsWith(CONTAINER_PATH));
  if (!container) throw new ViewerError('unsupportedFormat', `No ${CONTAINER_PATH} in the archive`);
  // Compressing an unpacked book in a file manager puts everything inside one more directory.
  const rootDirectory = container.filename.slice(0, -CONTAINER_PATH.length);
  return new Archive(
    new Map(
      entries
        .filter(({ filename }) => filename.startsWith(rootDirectory))
        .map((entry) => [entry.filename.slice(rootDirectory.length).normalize(), entry]),
    ),
  );
}
