import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const TOOLING_DIRECTORIES = new Set(['dev', 'test', 'bench', 'detox']);

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns the inputs of the bundles in `outputDirectory`, relative to the project's root. */
function readBundleSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('js.map'))
    .flatMap((fileName) => {
      const mapPath = path.join(outputDirectory, fileName);
      const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(mapPath, 'utf8')));
      return sources.map((source) =>
        path.relative('.', path.resolve(path.dirname(mapPath), source)),
      );
    });
}

/**
 * Throws if a source map in `outputDirectory` lists development or test code, or if there is no
 * source map to check. Returns the number of sources.
 */
export function checkBundleSources(outputDirectory: string): number {
  const sources = new Set(readBundleSources(outputDirectory));
  if (sources.size === 0) throw new Error(`${outputDirectory} has no source map`);
  const toolingSources = [...sources].filter((source) =>
    TOOLING_DIRECTORIES.has(source.split(path.sep)[0] ?? ''),
  );
  if (toolingSources.length > 0) {
    throw new Error(`${outputDirectory} contains non-product code: ${toolingSources.join(', ')}`);
  }
  return sources.size;
}
