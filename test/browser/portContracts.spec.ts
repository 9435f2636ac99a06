import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import { PORT_CONTRACTS } from '../contracts/portContracts';

let contractScript: string;

test.beforeAll(async () => {
  const { outputFiles } = await build({
    entryPoints: ['test/contracts/browserEntry.ts'],
    bundle: true,
    minify: true,
    write: false,
    alias: { 'react-native': 'react-native-web' },
  });
  contractScript = outputFiles.map((file) => file.text).join('');
});

for (const [portName, cases] of Object.entries(PORT_CONTRACTS)) {
  test(`the browser's adapters meet the ${portName} contract`, async ({ page }) => {
    await page.route('/blank', (route) =>
      route.fulfill({ contentType: 'text/html', body: '<!doctype html>' }),
    );
    await page.goto('/blank');
    await page.addScriptTag({ content: contractScript });

    const observations = await page.evaluate((name) => window.runPortContract(name), portName);

    expect(observations).toEqual(
      Object.fromEntries(cases.map(({ name, expected }) => [name, expected])),
    );
  });
}
