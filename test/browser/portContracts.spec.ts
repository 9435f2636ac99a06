import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import { PORT_CONTRACTS } from '../contracts/portContracts';

async function bundleContracts(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['test/contracts/browserEntry.ts'],
    bundle: true,
    minify: true,
    write: false,
    alias: { 'react-native': 'react-native-web' },
  });
  return outputFiles.map((file) => file.text).join('');
}

test("the browser's adapters meet the contracts of their ports", async ({ page }) => {
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<!doctype html>' }),
  );
  await page.goto('/blank');
  await page.addScriptTag({ content: await bundleContracts() });

  for (const [portName, cases] of Object.entries(PORT_CONTRACTS)) {
    const observations = await page.evaluate((name) => window.runPortContract(name), portName);

    expect
      .soft(observations, portName)
      .toEqual(Object.fromEntries(cases.map(({ name, expected }) => [name, expected])));
  }
});
