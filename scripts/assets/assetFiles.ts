import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { bundleClassicScript } from './bundleClassicScript';

export async function writeOutput(filePath: string, content: string | Buffer): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

/**
 * Inlines the stylesheets and the `main.ts` of `directory` into its `index.html`. `createPolicy`
 * receives the CSP source that allows that script.
 */
export async function buildInlinePage(
  directory: string,
  createPolicy: (scriptSource: string) => string,
  stylesheetPaths: string[] = [],
): Promise<string> {
  const script = await bundleClassicScript(`${directory}/main.ts`);
  const scriptSource = `'sha256-${createHash('sha256').update(script).digest('base64')}'`;
  const styles = await Promise.all(stylesheetPaths.map((filePath) => readFile(filePath, 'utf8')));
  const styleElement = styles.length > 0 ? `<style>${styles.join('')}</style>` : '';
  return (await readFile(`${directory}/index.html`, 'utf8'))
    .replace('{{contentSecurityPolicy}}', createPolicy(scriptSource))
    .replace('{{content}}', () => `${styleElement}<script>${script}</script>`);
}
