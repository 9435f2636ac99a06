import { createHash, randomBytes } from 'node:crypto';
import type { Sql } from './Postgres';

const KEY_LENGTH_BYTES = 20;

export interface IssuedKey {
  libraryId: string;
  libraryKey: string;
}

interface LibrarySummary {
  id: string;
  name: string;
  hasKey: boolean;
  createdAt: Date;
}

/** A fast hash suffices, because a key is 160 random bits and not a password. */
function hashKey(libraryKey: string): Buffer {
  return createHash('sha256').update(libraryKey).digest();
}

function generateKey(): string {
  return randomBytes(KEY_LENGTH_BYTES).toString('hex');
}

export async function createLibrary(sql: Sql, name: string): Promise<IssuedKey> {
  const libraryKey = generateKey();
  const { id } = await sql.queryRow<{ id: string }>(
    'INSERT INTO libraries (name, key_hash) VALUES ($1, $2) RETURNING id',
    [name, hashKey(libraryKey)],
  );
  return { libraryId: id, libraryKey };
}

export async function reissueKey(sql: Sql, libraryId: string): Promise<IssuedKey> {
  const libraryKey = generateKey();
  await sql.queryRows('UPDATE libraries SET key_hash = $2 WHERE id = $1', [
    libraryId,
    hashKey(libraryKey),
  ]);
  return { libraryId, libraryKey };
}

export async function revokeKey(sql: Sql, libraryId: string): Promise<void> {
  await sql.queryRows('UPDATE libraries SET key_hash = NULL WHERE id = $1', [libraryId]);
}

export async function findLibraryId(sql: Sql, libraryKey: string): Promise<string | undefined> {
  const [library] = await sql.queryRows<{ id: string }>(
    'SELECT id FROM libraries WHERE key_hash = $1',
    [hashKey(libraryKey)],
  );
  return library?.id;
}

export function listLibraries(sql: Sql): Promise<LibrarySummary[]> {
  return sql.queryRows<LibrarySummary>(
    `SELECT id, name, key_hash IS NOT NULL AS "hasKey", created_at AS "createdAt"
     FROM libraries ORDER BY created_at`,
  );
}
