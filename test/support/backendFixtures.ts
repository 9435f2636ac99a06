import { mkdir, readdir, symlink } from 'node:fs/promises';
import path from 'node:path';
import type { CloudCredentials } from '../../src/ports/CloudStore';
import { TestBackend } from '../server/support/TestBackend';
import { PRODUCTION_APP_PATH } from './addresses';
import { LOOPBACK_ADDRESS } from './loopbackSite';
import { test as baseTest } from './webActions';

const TEST_BUILD_DIRECTORY = path.resolve('build/test-app');

/** Arranges the tests' build like dist/web, with the production entry point at the root. */
async function linkProductionApp(webDirectory: string): Promise<void> {
  await mkdir(webDirectory);
  for (const name of [...(await readdir(TEST_BUILD_DIRECTORY)), PRODUCTION_APP_PATH]) {
    await symlink(
      path.join(TEST_BUILD_DIRECTORY, name),
      path.join(webDirectory, path.basename(name)),
    );
  }
}

/** Adds `credentials` for an empty library, on a real server that also serves the app. */
export const test = baseTest.extend<
  { credentials: CloudCredentials },
  { server: { backend: TestBackend; url: string } }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const backend = await TestBackend.create();
      await linkProductionApp(path.join(backend.directory, 'web'));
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
