import {
  listPinnedHashes,
  type BackupManifest,
  type BackupSummary,
} from '../../protocol/api/backups';
import { ApiError } from '../ApiError';
import { deleteUnreferencedBlobs, findBlobs } from './blobs';
import type { Postgres, Sql } from './Postgres';
import { checkQuota, type Library } from './quota';
import { selectExpiredBackupIds } from './retention';

type BackupRow = Omit<BackupSummary, 'createdAt'> & { createdAt: Date };

/** Newest first. */
export function listBackups(sql: Sql, libraryId: string): Promise<BackupRow[]> {
  return sql.queryRows<BackupRow>(
    `SELECT id, device_id AS "deviceId", device_name AS "deviceName", created_at AS "createdAt",
            document_count AS "documentCount", set_list_count AS "setListCount"
     FROM backups WHERE library_id = $1 ORDER BY created_at DESC`,
    [libraryId],
  );
}

export async function getManifestJson(
  sql: Sql,
  libraryId: string,
  backupId: string,
): Promise<string> {
  const [backup] = await sql.queryRows<{ manifest: string }>(
    'SELECT manifest FROM backups WHERE library_id = $1 AND id = $2',
    [libraryId, backupId],
  );
  if (!backup) throw new ApiError('backupNotFound', `The library has no backup ${backupId}`);
  return backup.manifest;
}

async function pinBlobs(sql: Sql, libraryId: string, backupId: string, hashes: string[]) {
  const blobs = await findBlobs(sql, libraryId, hashes);
  if (blobs.length < hashes.length) {
    const missingCount = hashes.length - blobs.length;
    throw new ApiError('blobsMissing', `The library lacks ${missingCount} of the manifest's blobs`);
  }
  await sql.queryRows(
    'INSERT INTO backup_blobs (backup_id, blob_id) SELECT $1, unnest($2::uuid[])',
    [backupId, blobs.map((blob) => blob.id)],
  );
}

async function deleteBackupRows(sql: Sql, backupIds: string[]): Promise<void> {
  const blobs = await sql.queryRows<{ id: string }>(
    'SELECT DISTINCT blob_id AS id FROM backup_blobs WHERE backup_id = ANY($1)',
    [backupIds],
  );
  const blobIds = blobs.map((blob) => blob.id);
  await sql.queryRows('DELETE FROM backups WHERE id = ANY($1)', [backupIds]);
  await deleteUnreferencedBlobs(sql, blobIds);
}

/** A manifest equal to the device's latest one returns that backup, so a retry adds nothing. */
export function createBackup(
  postgres: Postgres,
  library: Library,
  manifest: BackupManifest,
): Promise<{ id: string }> {
  const { deviceId, deviceName, documentCount, setListCount } = manifest;
  const manifestJson = JSON.stringify(manifest);
  return postgres.runWithLibraryLock(library.id, async (sql) => {
    const earlierBackups = await sql.queryRows<{ id: string; createdAt: Date }>(
      `SELECT id, created_at AS "createdAt" FROM backups
       WHERE library_id = $1 AND device_id = $2 ORDER BY created_at DESC`,
      [library.id, deviceId],
    );
    const [latest] = earlierBackups;
    if (latest && (await getManifestJson(sql, library.id, latest.id)) === manifestJson) {
      return { id: latest.id };
    }

    const backup = await sql.queryRow<{ id: string; createdAt: Date }>(
      `INSERT INTO backups
         (library_id, device_id, device_name, document_count, set_list_count, manifest)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING id, created_at AS "createdAt"`,
      [library.id, deviceId, deviceName, documentCount, setListCount, manifestJson],
    );
    await pinBlobs(sql, library.id, backup.id, listPinnedHashes(manifest));
    await deleteBackupRows(sql, selectExpiredBackupIds([backup, ...earlierBackups]));
    await checkQuota(sql, library);
    return { id: backup.id };
  });
}

export function deleteBackup(
  postgres: Postgres,
  libraryId: string,
  backupId: string,
): Promise<void> {
  return postgres.runWithLibraryLock(libraryId, async (sql) => {
    // Throws unless the backup belongs to this library.
    await getManifestJson(sql, libraryId, backupId);
    await deleteBackupRows(sql, [backupId]);
  });
}
