import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import { CommandError, getErrorMessage } from './runCommand';
import { CONNECTION_TIMEOUT_MS } from './storage/Postgres';

// The build copies the directory beside the bundle.
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

const discardMessage = () => undefined;

/** Applies pending migrations. Instances that start together wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  try {
    await runner({
      databaseUrl: {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      },
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: discardMessage,
    });
  } catch (error) {
    throw new CommandError(`Cannot use the database at DATABASE_URL: ${getErrorMessage(error)}`);
  }
}
