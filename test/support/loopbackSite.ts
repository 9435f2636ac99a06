import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo, LookupFunction } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Resolves `*.test` to loopback and no other name, so that a test cannot reach another host. */
export const lookupTestHost: LookupFunction = (hostname, options, callback) => {
  setImmediate(() => {
    if (!hostname.endsWith('.test')) callback(new Error(`${hostname} is not a test host`), '');
    else if (options.all) callback(null, [{ address: LOOPBACK_ADDRESS, family: 4 }]);
    else callback(null, LOOPBACK_ADDRESS, 4);
  });
};

/** Maps a path to its HTML or its handler. */
export type SiteRoutes = Record<string, string | RequestListener>;

export interface LoopbackSite {
  port: number;
  origin: string;
  requests: IncomingMessage[];
  close: () => void;
}

export function respondWith(
  contentType: string,
  body: string | Buffer,
  headers: Record<string, string> = {},
): RequestListener {
  return (_request, response) =>
    response.writeHead(200, { 'content-type': contentType, ...headers }).end(body);
}

/** Starts a website on a free loopback port. A path without a route answers 404. */
export async function startLoopbackSite(routes: SiteRoutes): Promise<LoopbackSite> {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    const route = routes[request.url ?? ''];
    if (route === undefined) response.writeHead(404).end();
    else if (typeof route === 'function') route(request, response);
    else respondWith('text/html; charset=utf-8', route)(request, response);
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    origin: `http://${LOOPBACK_ADDRESS}:${port}`,
    requests,
    close: () => server.close().closeAllConnections(),
  };
}
