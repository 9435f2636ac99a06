import path from 'node:path';
import { buildInlinePage, writeOutput } from './assetFiles';
import { bundleClassicScript } from './bundleClassicScript';

/** Hermes cannot turn a function back into text, so phones import their script as a string. */
export const PAGE_SCRIPT_PATH = 'build/generated/pageScript.json';

/** The frame of the fetched page inherits this policy, and so may load only styles and media. */
function createContentSecurityPolicy(scriptSource: string): string {
  return [
    "default-src 'none'",
    `script-src ${scriptSource}`,
    "style-src http: https: data: 'unsafe-inline'",
    'img-src http: https: data:',
    'font-src http: https: data:',
    'media-src http: https:',
    "form-action 'none'",
  ].join('; ');
}

export async function buildWebpageAssets(outputDirectory: string): Promise<void> {
  await writeOutput(
    path.join(outputDirectory, 'webpage/index.html'),
    await buildInlinePage('viewer/webpage/frame', createContentSecurityPolicy),
  );
  const pageScript = await bundleClassicScript('viewer/webpage/injectedMain.ts');
  await writeOutput(PAGE_SCRIPT_PATH, JSON.stringify(pageScript));
}
