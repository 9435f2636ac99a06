import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleClassicScript } from '../bundleClassicScript';

/** Modules run in alphabetical order, so the viewer's version hash covers this file. */
export async function buildAssets(outputDirectory: string): Promise<void> {
  const viewerDirectory = path.join(outputDirectory, 'viewer');
  await mkdir(viewerDirectory, { recursive: true });
  await writeFile(
    path.join(viewerDirectory, 'export.worker.js'),
    await bundleClassicScript('viewer/ink/export/worker/main.ts'),
  );
}
