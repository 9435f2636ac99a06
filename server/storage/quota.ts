import { ApiError } from '../ApiError';
import type { Sql } from './Postgres';

/** The library that a request's key belongs to. */
export interface Library {
  id: string;
  quotaBytes: number;
}

/** Counts complete blobs and manifests. An interrupted upload never uses up the quota. */
export async function getUsedBytes(sql: Sql, libraryId: string): Promise<number> {
  const { usedBytes } = await sql.queryRow<{ usedBytes: string }>(
    `SELECT (SELECT coalesce(sum(size_bytes), 0) FROM blobs WHERE library_id = $1)
          + (SELECT coalesce(sum(octet_length(manifest)), 0) FROM backups WHERE library_id = $1)
       AS "usedBytes"`,
    [libraryId],
  );
  return Number(usedBytes);
}

export async function checkQuota(sql: Sql, library: Library, additionalBytes = 0): Promise<void> {
  if ((await getUsedBytes(sql, library.id)) + additionalBytes > library.quotaBytes) {
    throw new ApiError('quotaExceeded', `The library's quota is ${library.quotaBytes} bytes`);
  }
}
