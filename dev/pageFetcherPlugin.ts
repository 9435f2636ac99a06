import type { IncomingMessage } from 'node:http';
import Fastify from 'fastify';
import type { Connect, Plugin } from 'vite';
import { PAGE_FETCHER_PATH } from '../protocol/web/pageFetcher';
import type { PageFetcherOptions } from '../server/pageFetcher/fetchPage';
import { parseAllowedHosts } from '../server/pageFetcher/guardedRequest';
import { pageFetcherRoutes } from '../server/pageFetcher/pageFetcherRoutes';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** Browsers send `Origin` with every POST, and another site cannot forge it. */
function isFromOwnOrigin({ headers, socket }: IncomingMessage): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOOPBACK_HOSTS.some((host) => headers.origin === `http://${host}:${socket.localPort ?? ''}`)
  );
}

/** Mounts the page fetcher without a library key, for the app's own origin on loopback. */
export function createPageFetcherPlugin(
  options: PageFetcherOptions = {
    allowedHosts: parseAllowedHosts(process.env.PAGE_FETCHER_ALLOWED_HOSTS),
  },
): Plugin {
  async function mountPageFetcher({ middlewares }: { middlewares: Connect.Server }) {
    const app = Fastify();
    await app.register(pageFetcherRoutes, options).ready();
    middlewares.use((request, response, next) => {
      if (request.url !== PAGE_FETCHER_PATH) next();
      else if (isFromOwnOrigin(request)) app.routing(request, response);
      else response.writeHead(403).end('The page fetcher serves only the app on this origin.');
    });
  }
  return {
    name: 'pageFetcher',
    configureServer: mountPageFetcher,
    configurePreviewServer: mountPageFetcher,
  };
}
