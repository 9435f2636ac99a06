import { randomUUID } from 'node:crypto';
import { ApiError } from '../ApiError';
import { checkFileSize, writeChunks, type StoredBlob } from './blobChunks';
import type { Postgres, Sql } from './Postgres';
import { checkQuota, type Library } from './quota';

export interface Upload {
  content: AsyncIterable<Buffer>;
  /** A lower bound from the request's headers, for refusing an upload before it is read. */
  minSizeBytes: number;
  expectedSha256: string | undefined;
}

export const BLOB_COLUMNS = 'blobs.id, sha256, size_bytes AS "sizeBytes"';

const IS_UNREFERENCED = `NOT EXISTS (SELECT FROM files WHERE blob_id = blobs.id)
  AND NOT EXISTS (SELECT FROM backup_blobs WHERE blob_id = blobs.id)`;
/** A client has a day to finish an upload, and to create the backup that pins it. */
const IS_ABANDONED = `uploaded_at < now() - interval '1 day' AND ${IS_UNREFERENCED}`;

export function findBlobs(sql: Sql, libraryId: string, hashes: string[]): Promise<StoredBlob[]> {
  return sql.queryRows<StoredBlob>(
    `SELECT ${BLOB_COLUMNS} FROM blobs WHERE library_id = $1 AND sha256 = ANY($2)`,
    [libraryId, hashes],
  );
}

/** Content that the library already has takes no space, so a retry succeeds on a full quota. */
async function checkUploadHeaders(sql: Sql, library: Library, upload: Upload): Promise<void> {
  checkFileSize(upload.minSizeBytes);
  const [possibleDuplicate] = await sql.queryRows(
    `SELECT id FROM blobs
     WHERE library_id = $1 AND size_bytes >= $2 AND ($3::text IS NULL OR sha256 = $3) LIMIT 1`,
    [library.id, upload.minSizeBytes, upload.expectedSha256],
  );
  if (!possibleDuplicate) await checkQuota(sql, library, upload.minSizeBytes);
}

/** Makes an uploaded blob visible, or discards it and returns the blob with the same content. */
async function publishBlob(sql: Sql, library: Library, blob: StoredBlob): Promise<StoredBlob> {
  const [duplicate] = await sql.queryRows<StoredBlob>(
    `UPDATE blobs SET uploaded_at = now() WHERE library_id = $1 AND sha256 = $2
     RETURNING ${BLOB_COLUMNS}`,
    [library.id, blob.sha256],
  );
  if (duplicate) {
    await deletePartialBlob(sql, blob.id);
    return duplicate;
  }
  await checkQuota(sql, library, blob.sizeBytes);
  await sql.queryRow('UPDATE blobs SET sha256 = $2, size_bytes = $3 WHERE id = $1 RETURNING id', [
    blob.id,
    blob.sha256,
    blob.sizeBytes,
  ]);
  return blob;
}

async function deletePartialBlob(sql: Sql, blobId: string): Promise<void> {
  await sql.queryRows('DELETE FROM blobs WHERE id = $1 AND sha256 IS NULL', [blobId]);
}

/** Streams an upload into the database. `onPublish` runs in the transaction that makes it visible. */
export async function storeBlob<Result>(
  postgres: Postgres,
  library: Library,
  upload: Upload,
  onPublish: (blob: StoredBlob, sql: Sql) => Result | Promise<Result>,
): Promise<Result> {
  await checkUploadHeaders(postgres, library, upload);
  const blobId = randomUUID();
  await postgres.queryRows('INSERT INTO blobs (id, library_id) VALUES ($1, $2)', [
    blobId,
    library.id,
  ]);
  try {
    const blob = await writeChunks(postgres, blobId, upload.content);
    if (blob.sizeBytes === 0) throw new ApiError('invalidRequest', 'The file is empty');
    if (upload.expectedSha256 !== undefined && upload.expectedSha256 !== blob.sha256) {
      throw new ApiError('checksumMismatch', `The received content has SHA-256 ${blob.sha256}`);
    }
    return await postgres.runWithLibraryLock(library.id, async (sql) =>
      onPublish(await publishBlob(sql, library, blob), sql),
    );
  } catch (error) {
    // If the database is unavailable, `deleteAbandonedBlobs` removes the rows later.
    await deletePartialBlob(postgres, blobId).catch(() => undefined);
    throw error;
  }
}

/** The caller must hold the library's lock. */
export async function deleteUnreferencedBlobs(sql: Sql, blobIds: string[]): Promise<void> {
  await sql.queryRows(`DELETE FROM blobs WHERE id = ANY($1) AND ${IS_UNREFERENCED}`, [blobIds]);
}

/** Removes what killed instances and unfinished backups have left behind. */
export async function deleteAbandonedBlobs(postgres: Postgres): Promise<void> {
  const libraries = await postgres.queryRows<{ id: string }>(
    `SELECT DISTINCT library_id AS id FROM blobs WHERE ${IS_ABANDONED}`,
  );
  for (const { id } of libraries) {
    await postgres.runWithLibraryLock(id, (sql) =>
      sql.queryRows(`DELETE FROM blobs WHERE library_id = $1 AND ${IS_ABANDONED}`, [id]),
    );
  }
}
