import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ASSETS_DIRECTORY } from './paths';

/** Each module in scripts/assets builds one group of static files. */
interface AssetModule {
  buildAssets: (outputDirectory: string) => Promise<void>;
}

await rm(ASSETS_DIRECTORY, { recursive: true, force: true });
await mkdir(ASSETS_DIRECTORY, { recursive: true });
for (const fileName of await readdir('scripts/assets')) {
  const moduleUrl = pathToFileURL(path.resolve('scripts/assets', fileName));
  const { buildAssets } = (await import(moduleUrl.href)) as AssetModule;
  await buildAssets(ASSETS_DIRECTORY);
}
