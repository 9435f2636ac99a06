import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { createServer } from './createServer';
import { migrateDatabase } from './migrateDatabase';
import { webApp } from './routes/webApp';
import { CommandError, getErrorMessage, runCommand } from './runCommand';
import { parseSettings } from './settings';
import { Postgres } from './storage/Postgres';

/** Relative to the bundle in dist/server. */
const WEB_DIRECTORY = fileURLToPath(new URL('../web', import.meta.url));
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** Lets running requests finish, and closes the connections of those that exceed the timeout. */
async function stopServer(app: FastifyInstance): Promise<void> {
  app.log.info('Server stopping');
  const timeout = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // A keep-alive connection would otherwise stay open after its last response.
  const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await app.close();
  clearTimeout(timeout);
  clearInterval(idleCheck);
}

await runCommand(async () => {
  const settings = parseSettings(process.env);
  await migrateDatabase(settings.databaseUrl);
  const app = await createServer(settings, new Postgres(settings.databaseUrl));
  await app.register(webApp, { directory: WEB_DIRECTORY });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stopServer(app));

  const { host, port } = settings;
  try {
    await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw new CommandError(
      `Cannot listen on HOST ${host}, PORT ${port}: ${getErrorMessage(error)}`,
    );
  }
});
