import path from 'node:path';
import { writeOutput } from '../assetFiles';
import { bundleClassicScript } from '../bundleClassicScript';

/** Modules run in alphabetical order, so the viewer's version hash covers this file. */
export async function buildAssets(outputDirectory: string): Promise<void> {
  await writeOutput(
    path.join(outputDirectory, 'viewer/export.worker.js'),
    await bundleClassicScript('viewer/ink/export/worker/main.ts'),
  );
}
