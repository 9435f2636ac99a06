import { expect } from '@playwright/test';
import { build } from 'esbuild';
import { CLOUD_STORE_CONTRACT } from '../contracts/cloudStoreContract';
import { hasTestDatabase } from '../server/support/testDatabase';
import { test } from '../support/backendFixtures';

test.skip(!hasTestDatabase("the browser's CloudStore"));

test("the browser's CloudStore meets the contract, from another origin", async ({
  page,
  server,
  startSite,
}) => {
  const entryPoints = ['test/contracts/cloudStoreBrowserEntry.ts'];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false });
  await page.goto((await startSite({ '/': '<!doctype html>' })).origin);
  await page.addScriptTag({ content: outputFiles[0]?.text });

  for (const [caseName, { expected }] of Object.entries(CLOUD_STORE_CONTRACT)) {
    const { libraryKey } = await server.backend.createLibrary();
    const observed = await page.evaluate(
      (input) => window.runCloudStoreCase(input.caseName, input.credentials),
      { caseName, credentials: { baseUrl: server.url, libraryKey } },
    );
    expect.soft(observed, caseName).toEqual(expected);
  }
});
