import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import Fastify from 'fastify';
import { webApp } from '../../server/routes/webApp';
import { PRODUCTION_BUILD_DIRECTORY } from './addresses';
import { openApp } from './appActions';

export interface ProductionSite {
  origin: string;
  /** A copy of the build, which a test may change to publish an update. */
  directory: string;
  stop: () => Promise<void>;
}

/** Serves the production build with the backend's headers. `/files` stands for its API. */
export async function startProductionSite(): Promise<ProductionSite> {
  const directory = await mkdtemp(path.join(tmpdir(), 'production-site-'));
  await cp(PRODUCTION_BUILD_DIRECTORY, directory, { recursive: true });
  const server = Fastify({ forceCloseConnections: true });
  server.get('/files', () => 'API response');
  await server.register(webApp, { directory });
  return {
    origin: await server.listen({ host: '127.0.0.1', port: 0 }),
    directory,
    async stop() {
      await server.close();
      await rm(directory, { recursive: true, force: true });
    },
  };
}

/** Opens the Library, and waits until the service worker has precached the app and controls it. */
export async function installApp(page: Page, { origin }: ProductionSite): Promise<void> {
  await openApp(page, origin);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}
