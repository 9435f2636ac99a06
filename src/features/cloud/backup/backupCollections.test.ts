import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { ANNOTATION_DRAFTS } from '../../../storage/schemas/annotation';
import { BACKUP_SETTINGS, CLOUD_TRANSFERS } from '../../../storage/schemas/cloud';
import { BACKUP_COLLECTIONS } from './backupCollections';

const SCHEMAS_DIRECTORY = path.resolve('src/storage/schemas');
const DEVICE_ONLY_COLLECTIONS = [ANNOTATION_DRAFTS, BACKUP_SETTINGS, CLOUD_TRANSFERS];

const definitionSchema = z.object({ name: z.string(), schema: z.instanceof(z.ZodType) });

it('backs up every collection that is not explicitly device-only', () => {
  const storedNames = readdirSync(SCHEMAS_DIRECTORY)
    .filter((fileName) => !fileName.includes('.test.'))
    .map((fileName) => jest.requireActual<object>(path.join(SCHEMAS_DIRECTORY, fileName)))
    .flatMap((moduleExports): unknown[] => Object.values(moduleExports))
    .flatMap((value) => definitionSchema.safeParse(value).data?.name ?? []);

  const backedUp = BACKUP_COLLECTIONS.map(({ definition }) => definition);
  const classifiedNames = [...backedUp, ...DEVICE_ONLY_COLLECTIONS].map(({ name }) => name);
  expect(classifiedNames.sort()).toEqual(storedNames.sort());
});
