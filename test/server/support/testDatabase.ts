import { randomBytes } from 'node:crypto';
import { Postgres } from '../../../server/storage/Postgres';

/** Says so when a suite must be skipped. In CI a skipped suite would hide failures, so it throws. */
export function hasTestDatabase(suiteName: string): boolean {
  if (process.env.TEST_DATABASE_URL) return true;
  if (process.env.CI) throw new Error(`TEST_DATABASE_URL must be set in CI, for "${suiteName}"`);
  process.stderr.write(`TEST_DATABASE_URL is not set: skipping "${suiteName}".\n`);
  return false;
}

/** Creates an empty database on the PostgreSQL server at `TEST_DATABASE_URL`. */
export async function createTestDatabase() {
  const adminUrl = process.env.TEST_DATABASE_URL ?? '';
  const name = `page_turner_test_${randomBytes(8).toString('hex')}`;

  async function executeStatement(statement: string): Promise<void> {
    const postgres = new Postgres(adminUrl);
    await postgres.queryRows(statement).finally(() => postgres.close());
  }

  await executeStatement(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => executeStatement(`DROP DATABASE ${name} WITH (FORCE)`) };
}
