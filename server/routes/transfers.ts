import { Readable } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  FILE_NAME_HEADER,
  FILE_SHA256_HEADER,
  MAX_FILE_SIZE_BYTES,
  MULTIPART_FILE_FIELD,
  nameSchema,
  sha256Schema,
} from '../../protocol/api/files';
import { ApiError } from '../ApiError';
import { readChunks, type StoredBlob } from '../storage/blobChunks';
import type { Upload } from '../storage/blobs';
import type { Sql } from '../storage/Postgres';

/** The parser truncates a file silently at `fileSize`, so the size is checked while storing it. */
export const MULTIPART_LIMITS = { fileSize: 2 * MAX_FILE_SIZE_BYTES, parts: 10, fieldSize: 1024 };

const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;
const DEFAULT_FILE_NAME = 'Untitled';

const uploadHeadersSchema = z.object({
  'content-length': z.coerce.number().default(0),
  [FILE_NAME_HEADER]: z.string().optional(),
  [FILE_SHA256_HEADER]: sha256Schema.optional(),
});

function rethrowBodyError(cause: unknown): never {
  throw new ApiError('invalidRequest', 'The request body is malformed or incomplete', { cause });
}

/** Leaves the stream open when the reader stops, so that the client can still receive an error. */
async function* readBody(stream: Readable): AsyncGenerator<Buffer> {
  try {
    yield* stream.iterator({ destroyOnReturn: false });
  } catch (cause) {
    rethrowBodyError(cause);
  }
}

function decodeFileName(header: string): string {
  try {
    return decodeURIComponent(header);
  } catch {
    throw new ApiError('invalidRequest', `${FILE_NAME_HEADER} must be percent-encoded UTF-8`);
  }
}

async function parseForm(request: FastifyRequest) {
  const fileParts = request.files();
  const first = await fileParts.next().catch(rethrowBodyError);
  if (first.done || first.value.fieldname !== MULTIPART_FILE_FIELD) {
    throw new ApiError('invalidRequest', `Expected a file in the field "${MULTIPART_FILE_FIELD}"`);
  }
  const { file, filename } = first.value;

  async function* readContent(): AsyncGenerator<Buffer> {
    yield* readBody(file);
    const { done } = await fileParts.next().catch(rethrowBodyError);
    if (!done) throw new ApiError('invalidRequest', 'Expected one file per request');
  }
  return { filename, content: readContent() };
}

/** Accepts a multipart form or a raw body. Neither is buffered. */
export async function parseUpload(request: FastifyRequest): Promise<Upload & { name: string }> {
  const headers = uploadHeadersSchema.parse(request.headers);
  const form = request.isMultipart() ? await parseForm(request) : undefined;
  const name = decodeFileName(headers[FILE_NAME_HEADER] ?? '') || form?.filename;
  return {
    name: nameSchema.parse(name || DEFAULT_FILE_NAME),
    content: form?.content ?? readBody(request.raw),
    minSizeBytes: Math.max(
      0,
      headers['content-length'] - (form ? MAX_MULTIPART_OVERHEAD_BYTES : 0),
    ),
    expectedSha256: headers[FILE_SHA256_HEADER],
  };
}

/** The content is always an attachment, so an uploaded page can never run on the app's origin. */
export function sendBlob(reply: FastifyReply, sql: Sql, blob: StoredBlob): FastifyReply {
  return reply
    .type('application/octet-stream')
    .headers({ 'content-length': blob.sizeBytes, 'content-disposition': 'attachment' })
    .send(Readable.from(readChunks(sql, blob), { objectMode: false }));
}
