// Run after `npm run build` and `npm run bundle:phone`.
import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { checkBundleSources } from './bundleSources';
import { PHONE_OUTPUT_DIRECTORY, SERVER_OUTPUT_DIRECTORY, WEB_OUTPUT_DIRECTORY } from './paths';

/** The viewer and the workers ship without source maps, so they are bundled again with them. */
async function bundleViewerAndWorkers(): Promise<string> {
  const outdir = path.resolve('build/viewer-and-workers');
  const entryPoints = ['viewer', 'src'].flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => ['main.ts', 'injectedMain.ts'].includes(path.basename(fileName)))
      .map((fileName) => path.join(directory, fileName)),
  );
  rmSync(outdir, { recursive: true, force: true });
  await build({
    entryPoints,
    outdir,
    bundle: true,
    packages: 'external',
    format: 'esm',
    sourcemap: true,
  });
  return outdir;
}

for (const outputDirectory of [
  WEB_OUTPUT_DIRECTORY,
  SERVER_OUTPUT_DIRECTORY,
  PHONE_OUTPUT_DIRECTORY,
  await bundleViewerAndWorkers(),
]) {
  const sourceCount = checkBundleSources(outputDirectory);
  console.log(`${path.relative('.', outputDirectory)}: ${sourceCount} sources, all product code`);
}
