import { build } from 'esbuild';

/** Bundles an entry point as one classic script, because WebViews load no modules from file://. */
export async function bundleClassicScript(entryPoint: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    bundle: true,
    minify: true,
    write: false,
    format: 'iife',
    target: ['safari16.4', 'chrome111'],
    define: { 'import.meta.url': 'self.location.href' },
  });
  return outputFiles.map((file) => file.text).join('');
}
