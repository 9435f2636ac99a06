import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from './ApiError';

const MAX_REPORTED_ISSUE_COUNT = 5;

function convertToApiError(error: FastifyError | z.ZodError): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) {
    const issues = error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT);
    return new ApiError('invalidRequest', z.prettifyError({ issues }));
  }
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return new ApiError('internal', 'Internal server error');
  return new ApiError(statusCode === 413 ? 'tooLarge' : 'invalidRequest', message);
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message } = convertToApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, message);
  // Browsers read the response only after sending the whole body, so the rest is discarded.
  request.raw.unpipe().resume();
  return reply.code(statusCode).type('application/json').send({ code, message });
}
