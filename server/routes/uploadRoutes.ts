import multipart from '@fastify/multipart';
import type { FastifyPluginAsync } from 'fastify';
import { storeBlob } from '../storage/blobs';
import { storeFile } from '../storage/files';
import type { Postgres } from '../storage/Postgres';
import { MULTIPART_LIMITS, parseUpload } from './transfers';

/** A scope of its own, in which no parser reads or buffers the body. */
export const uploadRoutes: FastifyPluginAsync<{ postgres: Postgres }> = async (
  app,
  { postgres },
) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  await app.register(multipart, { limits: MULTIPART_LIMITS });

  app.post('/files', async (request, reply) => {
    const file = await storeFile(postgres, request.library, await parseUpload(request));
    return reply.code(201).send(file);
  });

  app.post('/blobs', async (request, reply) => {
    const upload = await parseUpload(request);
    const sha256 = await storeBlob(postgres, request.library, upload, (blob) => blob.sha256);
    return reply.code(201).send({ sha256 });
  });
};
