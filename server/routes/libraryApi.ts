import rateLimit from '@fastify/rate-limit';
import type { FastifyPluginAsync } from 'fastify';
import type { CloudLibrary } from '../../protocol/api/files';
import { ApiError } from '../ApiError';
import { parseAllowedHosts } from '../pageFetcher/guardedRequest';
import { pageFetcherRoutes } from '../pageFetcher/pageFetcherRoutes';
import type { Settings } from '../settings';
import { findLibraryId } from '../storage/libraries';
import type { Postgres } from '../storage/Postgres';
import { getUsedBytes, type Library } from '../storage/quota';
import { addBackupRoutes } from './backupRoutes';
import { addFileRoutes } from './fileRoutes';
import { uploadRoutes } from './uploadRoutes';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of `libraryApi`. */
    library: Library;
  }
}

/** Every route that needs a library key. */
export const libraryApi: FastifyPluginAsync<{ postgres: Postgres; settings: Settings }> = async (
  app,
  { postgres, settings },
) => {
  await app.register(rateLimit, {
    global: false,
    max: settings.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { after }) =>
      new ApiError('rateLimited', `Too many requests; retry in ${after}`),
  });
  // The limit comes first, so that requests with a wrong key cannot flood the database.
  app.addHook('onRequest', app.rateLimit());

  app.decorateRequest('library');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const libraryKey = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const id = libraryKey && (await findLibraryId(postgres, libraryKey));
    if (!id) {
      reply.header('www-authenticate', 'Bearer');
      throw new ApiError('unauthorized', 'Send a valid library key as "Authorization: Bearer KEY"');
    }
    request.library = { id, quotaBytes: settings.quotaBytes };
  });

  app.get('/library', async ({ library }): Promise<CloudLibrary> => {
    return { ...library, usedBytes: await getUsedBytes(postgres, library.id) };
  });
  addFileRoutes(app, postgres);
  addBackupRoutes(app, postgres);
  await app.register(uploadRoutes, { postgres });
  await app.register(pageFetcherRoutes, {
    allowedHosts: parseAllowedHosts(settings.pageFetcherAllowedHosts),
  });
};
