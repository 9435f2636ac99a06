import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { hashListSchema } from '../../protocol/api/backups';
import { sha256Schema } from '../../protocol/api/files';
import { ApiError } from '../ApiError';
import { findBlobs } from '../storage/blobs';
import { deleteFile, getFileBlob, listFiles } from '../storage/files';
import type { Postgres } from '../storage/Postgres';
import { parseIdParameter } from './parameters';
import { sendBlob } from './transfers';

const blobParametersSchema = z.object({ sha256: sha256Schema });

export function addFileRoutes(app: FastifyInstance, postgres: Postgres): void {
  app.get('/files', (request) => listFiles(postgres, request.library.id));

  app.get('/files/:id', async (request, reply) => {
    const fileId = parseIdParameter(request, 'fileNotFound');
    return sendBlob(reply, postgres, await getFileBlob(postgres, request.library.id, fileId));
  });

  app.delete('/files/:id', async (request, reply) => {
    await deleteFile(postgres, request.library.id, parseIdParameter(request, 'fileNotFound'));
    return reply.code(204).send();
  });

  app.get('/blobs/:sha256', async (request, reply) => {
    const { sha256 } = blobParametersSchema.parse(request.params);
    const [blob] = await findBlobs(postgres, request.library.id, [sha256]);
    if (!blob) throw new ApiError('fileNotFound', `The library has no blob ${sha256}`);
    return sendBlob(reply, postgres, blob);
  });

  app.post('/blobs/missing', async (request) => {
    const hashes = hashListSchema.parse(request.body);
    const blobs = await findBlobs(postgres, request.library.id, hashes);
    const storedHashes = new Set(blobs.map((blob) => blob.sha256));
    return hashes.filter((hash) => !storedHashes.has(hash));
  });
}
