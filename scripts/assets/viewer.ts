import { createHash } from 'node:crypto';
import { cp, mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { FALLBACK_FONT_FILES } from '../../viewer/pdf/fallbackFontFiles';
import { buildInlinePage } from './assetFiles';
import { bundleClassicScript } from './bundleClassicScript';

const STYLESHEET_PATHS = ['viewer/viewer.css', 'viewer/epub/epub.css'];

/**
 * Allows exactly one script, by hash. On a file:// page `'self'` would match every local file, so a
 * book could load an imported document as a script. Chapter frames inherit this policy.
 */
function createContentSecurityPolicy(scriptSource: string): string {
  return [
    "default-src 'none'",
    `script-src ${scriptSource} 'wasm-unsafe-eval'`,
    'worker-src blob:',
    "connect-src 'self' file: blob:",
    "style-src 'unsafe-inline' blob:",
    'img-src blob: data:',
    'font-src blob: data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
}

/** Phones copy the viewer beside the documents whenever this hash changes. */
async function hashDirectory(directory: string): Promise<string> {
  const hash = createHash('sha256');
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    if (entry.isFile()) hash.update(await readFile(path.join(entry.parentPath, entry.name)));
  }
  return hash.digest('hex');
}

export async function buildViewer(outputDirectory: string): Promise<void> {
  const resolveOutput = (name: string) => path.join(outputDirectory, 'viewer', name);
  await mkdir(resolveOutput('fonts'), { recursive: true });
  await writeFile(
    resolveOutput('index.html'),
    await buildInlinePage('viewer', createContentSecurityPolicy, STYLESHEET_PATHS),
  );
  await writeFile(
    resolveOutput('pdf.worker.js'),
    await bundleClassicScript('viewer/pdf/worker/main.ts'),
  );
  await writeFile(
    resolveOutput('export.worker.js'),
    await bundleClassicScript('viewer/ink/export/worker/main.ts'),
  );
  await cp('node_modules/@embedpdf/pdfium/dist/pdfium.wasm', resolveOutput('pdfium.wasm'));
  for (const { packageName, fileName } of FALLBACK_FONT_FILES) {
    await cp(`node_modules/${packageName}/fonts/${fileName}`, resolveOutput(`fonts/${fileName}`));
  }
  await writeFile(resolveOutput('version.txt'), await hashDirectory(resolveOutput('')));
}
