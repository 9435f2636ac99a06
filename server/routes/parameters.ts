import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../ApiError';

const idParametersSchema = z.object({ id: z.guid() });

/** A malformed ID gets the same answer as an unknown one. */
export function parseIdParameter(
  request: FastifyRequest,
  notFoundCode: 'fileNotFound' | 'backupNotFound',
): string {
  const { data } = idParametersSchema.safeParse(request.params);
  if (!data) throw new ApiError(notFoundCode, 'The ID is not a UUID');
  return data.id;
}
