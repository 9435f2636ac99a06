import type { FastifyPluginCallback } from 'fastify';
import {
  PAGE_FETCHER_PATH,
  pageRequestSchema,
  type PageFetchFailure,
} from '../../protocol/web/pageFetcher';
import { ApiError } from '../ApiError';
import { fetchPage, type PageFetcherOptions } from './fetchPage';
import { PageFetchError } from './PageFetchError';

/** Each fetch holds its whole page in memory. */
export const MAX_CONCURRENT_FETCHES = 16;
const MAX_REQUEST_BYTES = 32 * 1024;

// A site's failure is 422 and not 502 or 504, whose bodies reverse proxies often replace.
const FAILURE_STATUSES: Partial<Record<PageFetchFailure['code'], number>> = {
  invalidAddress: 400,
  addressRefused: 403,
};

/** Needs no database and checks no credentials: register it in a scope that authorizes requests. */
export const pageFetcherRoutes: FastifyPluginCallback<PageFetcherOptions> = (
  app,
  options,
  done,
) => {
  let fetchCount = 0;
  app.post(PAGE_FETCHER_PATH, { bodyLimit: MAX_REQUEST_BYTES }, async (request, reply) => {
    if (fetchCount >= MAX_CONCURRENT_FETCHES) {
      reply.header('retry-after', 1);
      throw new ApiError(
        'rateLimited',
        `${MAX_CONCURRENT_FETCHES} pages are already being fetched`,
      );
    }
    fetchCount += 1;
    try {
      const { data } = pageRequestSchema.safeParse(request.body);
      if (!data) throw new PageFetchError('invalidAddress', '"url" must be an http(s) URL');
      return await fetchPage(data.url, options);
    } catch (error) {
      if (!(error instanceof PageFetchError)) throw error;
      const { failure, message } = error;
      return await reply.code(FAILURE_STATUSES[failure.code] ?? 422).send({ ...failure, message });
    } finally {
      fetchCount -= 1;
    }
  });
  done();
};
