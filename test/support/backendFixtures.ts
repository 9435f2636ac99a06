import { symlink } from 'node:fs/promises';
import path from 'node:path';
import type { CloudCredentials } from '../../src/ports/CloudStore';
import { TestBackend } from '../server/support/TestBackend';
import { PRODUCTION_BUILD_DIRECTORY } from './addresses';
import { LOOPBACK_ADDRESS } from './loopbackSite';
import { test as baseTest } from './webActions';

/** Adds `credentials` for an empty library, on a real server that also serves the app. */
export const test = baseTest.extend<
  { credentials: CloudCredentials },
  { server: { backend: TestBackend; url: string } }
>({
  // Precaching takes seconds, and would hide requests from `page.route`.
  serviceWorkers: 'block',
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const backend = await TestBackend.create();
      await symlink(PRODUCTION_BUILD_DIRECTORY, path.join(backend.directory, 'web'));
      const { url } = await backend.startServer({ PAGE_FETCHER_ALLOWED_HOSTS: LOOPBACK_ADDRESS });
      await use({ backend, url });
      await backend.stop();
    },
    { scope: 'worker' },
  ],
  async credentials({ server }, use) {
    await use({
      baseUrl: server.url,
      libraryKey: (await server.backend.createLibrary()).libraryKey,
    });
  },
});
