import { createHash } from 'node:crypto';
import { MAX_FILE_SIZE_BYTES } from '../../protocol/api/files';
import { MIB } from '../../protocol/units';
import { ApiError } from '../ApiError';
import type { Sql } from './Postgres';

const CHUNK_SIZE_BYTES = MIB;

export interface StoredBlob {
  id: string;
  sha256: string;
  sizeBytes: number;
}

export function checkFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_BYTES) {
    throw new ApiError('tooLarge', `A file can have at most ${MAX_FILE_SIZE_BYTES} bytes`);
  }
}

/** Every chunk shares one buffer, and is valid only until the next one is requested. */
async function* splitIntoChunks(content: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const chunk = Buffer.allocUnsafe(CHUNK_SIZE_BYTES);
  let chunkLength = 0;
  for await (const data of content) {
    let offset = 0;
    while (offset < data.length) {
      const copiedBytes = data.copy(chunk, chunkLength, offset);
      offset += copiedBytes;
      chunkLength += copiedBytes;
      if (chunkLength === CHUNK_SIZE_BYTES) {
        yield chunk;
        chunkLength = 0;
      }
    }
  }
  if (chunkLength > 0) yield chunk.subarray(0, chunkLength);
}

/** Each row is a statement of its own, so a slow client never holds a database connection. */
export async function writeChunks(
  sql: Pick<Sql, 'queryRows'>,
  blobId: string,
  content: AsyncIterable<Buffer>,
): Promise<StoredBlob> {
  const hash = createHash('sha256');
  let sizeBytes = 0;
  for await (const chunk of splitIntoChunks(content)) {
    checkFileSize(sizeBytes + chunk.length);
    await sql.queryRows(
      'INSERT INTO blob_chunks (blob_id, chunk_index, data) VALUES ($1, $2, $3)',
      [blobId, sizeBytes / CHUNK_SIZE_BYTES, chunk],
    );
    hash.update(chunk);
    sizeBytes += chunk.length;
  }
  return { id: blobId, sha256: hash.digest('hex'), sizeBytes };
}

export async function* readChunks(sql: Sql, blob: StoredBlob): AsyncGenerator<Buffer> {
  for (let chunkIndex = 0; chunkIndex * CHUNK_SIZE_BYTES < blob.sizeBytes; chunkIndex++) {
    const [chunk] = await sql.queryRows<{ data: Buffer }>(
      'SELECT data FROM blob_chunks WHERE blob_id = $1 AND chunk_index = $2',
      [blob.id, chunkIndex],
    );
    if (!chunk) throw new ApiError('fileNotFound', 'The file was removed during the download');
    yield chunk.data;
  }
}
