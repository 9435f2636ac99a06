import type { FastifyInstance } from 'fastify';
import { backupManifestSchema } from '../../protocol/api/backups';
import { createBackup, deleteBackup, getManifestJson, listBackups } from '../storage/backups';
import type { Postgres } from '../storage/Postgres';
import { parseIdParameter } from './parameters';

export function addBackupRoutes(app: FastifyInstance, postgres: Postgres): void {
  app.get('/backups', (request) => listBackups(postgres, request.library.id));

  app.post('/backups', async (request, reply) => {
    const manifest = backupManifestSchema.parse(request.body);
    return reply.code(201).send(await createBackup(postgres, request.library, manifest));
  });

  app.get('/backups/:id', async (request, reply) => {
    const backupId = parseIdParameter(request, 'backupNotFound');
    const manifestJson = await getManifestJson(postgres, request.library.id, backupId);
    return reply.type('application/json').send(manifestJson);
  });

  app.delete('/backups/:id', async (request, reply) => {
    await deleteBackup(postgres, request.library.id, parseIdParameter(request, 'backupNotFound'));
    return reply.code(204).send();
  });
}
