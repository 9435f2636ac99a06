import type { Plugin } from 'vite';
import { createServer } from '../server/createServer';
import { migrateDatabase } from '../server/migrateDatabase';
import { parseSettings } from '../server/settings';
import { createLibrary, listLibraries, reissueKey } from '../server/storage/libraries';
import { Postgres, type Sql } from '../server/storage/Postgres';
import { createBackendModulePlugin } from './backendModulePlugin';

const BACKEND_PATH = '/backend';
const LIBRARY_NAME = 'npm run dev';

/** The database keeps only a key's hash, so each run reissues the key of the same library. */
async function issueDevelopmentKey(sql: Sql) {
  const library = (await listLibraries(sql)).find(({ name }) => name === LIBRARY_NAME);
  return library ? reissueKey(sql, library.id) : createLibrary(sql, LIBRARY_NAME);
}

/** Mounts the real backend in the development server if `DATABASE_URL` is set. */
export async function createCloudPlugin(): Promise<Plugin[]> {
  if (!process.env.DATABASE_URL) {
    console.log('Cloud: DATABASE_URL is not set, so a stand-in keeps cloud files in the browser.');
    return [createBackendModulePlugin(null)];
  }

  const settings = parseSettings({ LOG_LEVEL: 'warn', ...process.env });
  await migrateDatabase(settings.databaseUrl);
  const postgres = new Postgres(settings.databaseUrl);
  const issuedKey = await issueDevelopmentKey(postgres);
  const app = await createServer(settings, postgres);
  await app.ready();
  console.log(`Cloud: the app is connected to library ${issuedKey.libraryId} at DATABASE_URL.`);
  const routesPlugin: Plugin = {
    name: 'cloud',
    configureServer({ middlewares }) {
      middlewares.use(BACKEND_PATH, (request, response) => app.routing(request, response));
    },
  };
  return [createBackendModulePlugin({ path: BACKEND_PATH, ...issuedKey }), routesPlugin];
}
