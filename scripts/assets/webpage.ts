import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleClassicScript, getScriptHashSource } from '../bundleClassicScript';

/** Hermes cannot turn a function back into text, so phones import their script as a string. */
export const PAGE_SCRIPT_PATH = 'build/generated/pageScript.json';

/** The frame of the fetched page inherits this policy, and so may load only styles and media. */
function createContentSecurityPolicy(script: string): string {
  return [
    "default-src 'none'",
    `script-src ${getScriptHashSource(script)}`,
    "style-src http: https: data: 'unsafe-inline'",
    'img-src http: https: data:',
    'font-src http: https: data:',
    'media-src http: https:',
    "form-action 'none'",
  ].join('; ');
}

async function buildFramePage(): Promise<string> {
  const script = await bundleClassicScript('viewer/webpage/frame/main.ts');
  return (await readFile('viewer/webpage/frame/index.html', 'utf8'))
    .replace('{{contentSecurityPolicy}}', createContentSecurityPolicy(script))
    .replace('{{content}}', () => `<script>${script}</script>`);
}

async function writeOutput(filePath: string, content: string): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

export async function buildAssets(outputDirectory: string): Promise<void> {
  await writeOutput(path.join(outputDirectory, 'webpage/index.html'), await buildFramePage());
  const pageScript = await bundleClassicScript('viewer/webpage/injectedMain.ts');
  await writeOutput(PAGE_SCRIPT_PATH, JSON.stringify(pageScript));
}
