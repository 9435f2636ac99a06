import { createHash } from 'node:crypto';
import { cp, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { FALLBACK_FONT_FILES } from '../../viewer/pdf/fallbackFontFiles';
import { bundleClassicScript, getScriptHashSource } from '../bundleClassicScript';

const STYLESHEET_PATHS = ['viewer/viewer.css', 'viewer/epub/epub.css'];

/**
 * Allows exactly one script, by hash. On a file:// page `'self'` would match every local file, so a
 * book could load an imported document as a script. Chapter frames inherit this policy.
 */
function createContentSecurityPolicy(script: string): string {
  return [
    "default-src 'none'",
    `script-src ${getScriptHashSource(script)} 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "connect-src 'self' file: blob:",
    "style-src 'unsafe-inline' blob:",
    'img-src blob: data:',
    'font-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

async function buildPage(): Promise<string> {
  const script = await bundleClassicScript('viewer/main.ts');
  const styles = await Promise.all(STYLESHEET_PATHS.map((filePath) => readFile(filePath, 'utf8')));
  return (await readFile('viewer/index.html', 'utf8'))
    .replace('{{contentSecurityPolicy}}', createContentSecurityPolicy(script))
    .replace('{{content}}', () => `<style>${styles.join('')}</style><script>${script}</script>`);
}

/** Phones copy the viewer beside the documents whenever this hash changes. */
async function hashDirectory(directory: string): Promise<string> {
  const hash = createHash('sha256');
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    if (entry.isFile()) hash.update(await readFile(path.join(entry.parentPath, entry.name)));
  }
  return hash.digest('hex');
}

export async function buildAssets(outputDirectory: string): Promise<void> {
  const resolveOutput = (name: string) => path.join(outputDirectory, 'viewer', name);
  await mkdir(resolveOutput('fonts'), { recursive: true });
  await writeFile(resolveOutput('index.html'), await buildPage());
  await writeFile(
    resolveOutput('pdf.worker.js'),
    await bundleClassicScript('viewer/pdf/worker/main.ts'),
  );
  await cp('node_modules/@embedpdf/pdfium/dist/pdfium.wasm', resolveOutput('pdfium.wasm'));
  for (const { packageName, fileName } of FALLBACK_FONT_FILES) {
    await cp(`node_modules/${packageName}/fonts/${fileName}`, resolveOutput(`fonts/${fileName}`));
  }
  await writeFile(resolveOutput('version.txt'), await hashDirectory(resolveOutput('')));
}
