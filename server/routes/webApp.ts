import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

/** The viewer and the webpage frame carry policies of their own, in their HTML. */
const APP_CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  // react-native-web writes its style sheets at run time.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  // The user may connect the app to another server.
  'connect-src * data: blob:',
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** Serves the built browser app from `directory`. */
export const webApp: FastifyPluginAsync<{ directory: string }> = async (app, { directory }) => {
  await app.register(fastifyStatic, {
    root: directory,
    cacheControl: false,
    setHeaders(response, filePath) {
      const hasHashedName = path.dirname(filePath) === path.join(directory, 'assets');
      response.setHeader(
        'cache-control',
        hasHashedName ? 'max-age=31536000, immutable' : 'no-cache',
      );
      if (filePath === path.join(directory, 'index.html')) {
        response.setHeader('content-security-policy', APP_CONTENT_SECURITY_POLICY);
      }
    },
  });
};
