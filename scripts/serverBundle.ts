import { cp, rm } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

/** Packages stay external, so `outputDirectory` must be able to resolve the project's modules. */
export async function bundleServer(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: ['server/main.ts', 'server/keyCommand.ts'],
    outdir: outputDirectory,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    sourcemap: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
  });
  await cp('server/migrations', path.join(outputDirectory, 'migrations'), { recursive: true });
}
