import type { Plugin } from 'vite';
import { createServer } from '../server/createServer';
import { migrateDatabase } from '../server/migrateDatabase';
import { parseSettings } from '../server/settings';
import { createLibrary, listLibraries, reissueKey } from '../server/storage/libraries';
import { Postgres, type Sql } from '../server/storage/Postgres';

const BACKEND_PATH = '/backend';
const LIBRARY_NAME = 'npm run dev';

/** What dev/main.ts receives as `DEVELOPMENT_BACKEND`. */
export interface DevelopmentBackend {
  path: string;
  libraryId: string;
  libraryKey: string;
}

/** The database keeps only a key's hash, so each run reissues the key of the same library. */
async function issueDevelopmentKey(sql: Sql) {
  const library = (await listLibraries(sql)).find(({ name }) => name === LIBRARY_NAME);
  return library ? reissueKey(sql, library.id) : createLibrary(sql, LIBRARY_NAME);
}

function createBackendConfig(backend: DevelopmentBackend | null) {
  return { define: { DEVELOPMENT_BACKEND: JSON.stringify(backend) } };
}

/** Mounts the real backend in the development server if `DATABASE_URL` is set. */
export async function createCloudPlugin(): Promise<Plugin> {
  if (!process.env.DATABASE_URL) {
    console.log('Cloud: DATABASE_URL is not set, so a stand-in keeps cloud files in the browser.');
    return { name: 'cloud', config: () => createBackendConfig(null) };
  }

  const settings = parseSettings({ LOG_LEVEL: 'warn', ...process.env });
  await migrateDatabase(settings.databaseUrl);
  const postgres = new Postgres(settings.databaseUrl);
  const issuedKey = await issueDevelopmentKey(postgres);
  const app = await createServer(settings, postgres);
  await app.ready();
  console.log(`Cloud: the app is connected to library ${issuedKey.libraryId} at DATABASE_URL.`);
  return {
    name: 'cloud',
    config: () => createBackendConfig({ path: BACKEND_PATH, ...issuedKey }),
    configureServer({ middlewares }) {
      middlewares.use(BACKEND_PATH, (request, response) => app.routing(request, response));
    },
  };
}
