import type { CloudFile } from '../../protocol/api/files';
import { ApiError } from '../ApiError';
import type { StoredBlob } from './blobChunks';
import { BLOB_COLUMNS, deleteUnreferencedBlobs, storeBlob, type Upload } from './blobs';
import type { Postgres, Sql } from './Postgres';
import type { Library } from './quota';

type FileRow = Omit<CloudFile, 'createdAt'> & { createdAt: Date };

/** The same content always yields the same file, under the name of its latest upload. */
export function storeFile(
  postgres: Postgres,
  library: Library,
  upload: Upload & { name: string },
): Promise<{ id: string }> {
  return storeBlob(postgres, library, upload, (blob, sql) =>
    sql.queryRow<{ id: string }>(
      `INSERT INTO files (blob_id, name) VALUES ($1, $2)
       ON CONFLICT (blob_id) DO UPDATE SET name = excluded.name RETURNING id`,
      [blob.id, upload.name],
    ),
  );
}

export function listFiles(sql: Sql, libraryId: string): Promise<FileRow[]> {
  return sql.queryRows<FileRow>(
    `SELECT files.id, name, size_bytes AS "sizeBytes", sha256, created_at AS "createdAt"
     FROM files JOIN blobs ON blobs.id = blob_id
     WHERE library_id = $1 ORDER BY created_at DESC`,
    [libraryId],
  );
}

export async function getFileBlob(
  sql: Sql,
  libraryId: string,
  fileId: string,
): Promise<StoredBlob> {
  const [blob] = await sql.queryRows<StoredBlob>(
    `SELECT ${BLOB_COLUMNS} FROM files JOIN blobs ON blobs.id = blob_id
     WHERE library_id = $1 AND files.id = $2`,
    [libraryId, fileId],
  );
  if (!blob) throw new ApiError('fileNotFound', `The library has no file ${fileId}`);
  return blob;
}

/** The content stays for as long as a backup pins it. */
export function deleteFile(postgres: Postgres, libraryId: string, fileId: string): Promise<void> {
  return postgres.runWithLibraryLock(libraryId, async (sql) => {
    const blob = await getFileBlob(sql, libraryId, fileId);
    await sql.queryRows('DELETE FROM files WHERE id = $1', [fileId]);
    await deleteUnreferencedBlobs(sql, [blob.id]);
  });
}
