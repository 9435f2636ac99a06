import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { HOUR_MS, MIB } from '../protocol/units';
import { ApiError } from './ApiError';
import { handleError } from './errorHandler';
import { createHealthCheck } from './healthCheck';
import { libraryApi } from './routes/libraryApi';
import { getErrorMessage } from './runCommand';
import type { Settings } from './settings';
import { deleteAbandonedBlobs } from './storage/blobs';
import type { Postgres } from './storage/Postgres';

const IDLE_SOCKET_TIMEOUT_MS = 120_000;
const MAX_JSON_BODY_BYTES = 8 * MIB;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Logs list their fields, so that no header, query string or connection setting reaches them. */
function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: ({ method, routeOptions, ip }) => ({ method, route: routeOptions.url, ip }),
      err: ({ name, message, stack = '', cause }) => ({
        type: name,
        message,
        stack,
        cause: cause === undefined ? undefined : getErrorMessage(cause),
      }),
    },
  };
}

function scheduleCleanup(app: FastifyInstance, postgres: Postgres): void {
  const runCleanup = () => {
    deleteAbandonedBlobs(postgres).catch((error: unknown) => {
      app.log.error({ err: error }, 'Deleting abandoned blobs failed');
    });
  };
  const timer = setInterval(runCleanup, HOUR_MS);
  app.addHook('onClose', () => clearInterval(timer));
  runCleanup();
}

/** Creates the API on a migrated database. Closing it also closes `postgres`. */
export async function createServer(
  settings: Settings,
  postgres: Postgres,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(settings.logLevel),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    requestTimeout: 3 * HOUR_MS,
  });
  app.addHook('onClose', () => postgres.close());
  scheduleCleanup(app, postgres);

  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('routeNotFound', 'No such route');
  });
  await app.register(helmet, {
    // `webApp` sets the policy on its pages.
    contentSecurityPolicy: false,
    strictTransportSecurity: { includeSubDomains: false },
  });
  // Any origin may call the API: the key travels in a header, and there are no cookies.
  await app.register(cors, {
    methods: ['GET', 'POST', 'DELETE'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });

  const checkHealth = createHealthCheck(() => postgres.queryRows('SELECT'));
  app.get('/health', { logLevel: 'warn' }, async () => {
    await checkHealth();
    return { status: 'ok' };
  });
  await app.register(libraryApi, { postgres, settings });
  return app;
}
