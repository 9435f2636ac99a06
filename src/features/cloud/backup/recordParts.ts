import { z } from 'zod';
import type { FileStore } from '../../../ports/FileStore';

// Phones have both, but React Native's types do not declare them.
declare const TextEncoder: new () => { encode(text: string): Uint8Array };
declare const TextDecoder: new () => { decode(bytes: Uint8Array): string };

/** On phones each write is converted to base64 on the thread that also turns pages. */
const WRITE_SIZE_BYTES = 128 * 1024;

const TIMESTAMP_PATTERN = /"(?:updatedAt|deletedAt)":"([^"]*)"/;

/** Pairs of a record's ID and its stored JSON, which includes its format version. */
const recordPartSchema = z.array(z.tuple([z.string().min(1), z.string()]));
type RecordPartEntries = z.infer<typeof recordPartSchema>;

/** FNV-1a, with the well-mixed high bits folded into the low ones. */
function hashId(id: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < id.length; index++) {
    hash = Math.imul(hash ^ id.charCodeAt(index), 0x01000193);
  }
  return (hash ^ (hash >>> 16)) >>> 0;
}

/**
 * Splits IDs into sorted groups of about `groupSize` at most. An ID stays in its group until the
 * number of IDs has doubled, so adding or changing a record changes only one part of the backup.
 */
export function groupRecordIds(ids: string[], groupSize: number): string[][] {
  const groupCount = 2 ** Math.ceil(Math.log2(Math.max(1, ids.length / groupSize)));
  const groups = Array.from({ length: groupCount }, (): string[] => []);
  for (const id of ids) groups[hashId(id) % groupCount]?.push(id);
  return groups.filter((group) => group.length > 0).map((group) => group.sort());
}

/**
 * Identifies the records' versions without hashing their content. An edit changes a record's
 * timestamp, and a merge that keeps the timestamp changes its length.
 */
export function getFingerprint(entries: RecordPartEntries): string {
  return entries.map(([id, json]) => [id, TIMESTAMP_PATTERN.exec(json)?.[1], json.length]).join();
}

/** `path` must not exist yet. */
export async function writeRecordPart(
  fileStore: FileStore,
  path: string,
  entries: RecordPartEntries,
): Promise<void> {
  const bytes = new TextEncoder().encode(JSON.stringify(entries));
  for (let offset = 0; offset < bytes.length; offset += WRITE_SIZE_BYTES) {
    await fileStore.appendToFile(path, bytes.subarray(offset, offset + WRITE_SIZE_BYTES));
  }
}

export async function readRecordPart(
  fileStore: FileStore,
  path: string,
): Promise<RecordPartEntries> {
  const bytes = await fileStore.readFile(path);
  return recordPartSchema.parse(JSON.parse(new TextDecoder().decode(bytes)));
}
