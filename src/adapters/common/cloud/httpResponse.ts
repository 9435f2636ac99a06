import type { z } from 'zod';
import { apiErrorSchema, type ApiErrorCode } from '../../../../protocol/api/errors';
import { CloudError, type CloudErrorReason } from '../../../core/CloudError';

export interface HttpResponse {
  status: number;
  body: string;
}

export const NETWORK_FAILURE: HttpResponse = { status: 0, body: '' };

const REASONS_BY_API_CODE: Partial<Record<ApiErrorCode, CloudErrorReason>> = {
  unauthorized: 'unauthorized',
  tooLarge: 'tooLarge',
  quotaExceeded: 'quotaExceeded',
  checksumMismatch: 'checksumMismatch',
  fileNotFound: 'fileNotFound',
  backupNotFound: 'backupNotFound',
  blobsMissing: 'blobsMissing',
};

function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Only the API's own error body counts: any web server can answer 404 or 401. */
function getFailureReason({ status, body }: HttpResponse): CloudErrorReason {
  if (status === NETWORK_FAILURE.status) return 'unreachable';
  if (status < 400) return 'unexpectedResponse';
  if (status === 408 || status === 429 || status >= 500) return 'unavailable';
  const apiError = parseJson(body, apiErrorSchema);
  if (apiError) return REASONS_BY_API_CODE[apiError.code] ?? 'refused';
  // A reverse proxy may have a size limit of its own.
  return status === 413 ? 'tooLarge' : 'refused';
}

export function checkStatus(response: HttpResponse, ...expectedStatuses: number[]): void {
  if (!expectedStatuses.includes(response.status)) throw new CloudError(getFailureReason(response));
}

export function parseResponse<Value>(response: HttpResponse, schema: z.ZodType<Value>): Value {
  checkStatus(response, 200, 201);
  const value = parseJson(response.body, schema);
  if (value === undefined) throw new CloudError('unexpectedResponse');
  return value;
}
