import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { buildSync } from 'esbuild';
import { checkBundleSources } from './bundleSources';

let outputDirectory: string;

beforeEach(() => {
  mkdirSync('.cache', { recursive: true });
  outputDirectory = mkdtempSync('.cache/bundle-');
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

function bundleModule(modulePath: string, { sourcemap } = { sourcemap: true }): void {
  buildSync({
    stdin: { contents: `export * from './${modulePath}';`, resolveDir: '.' },
    outfile: `${outputDirectory}/assets/index.js`,
    bundle: true,
    format: 'esm',
    sourcemap,
  });
}

test('accepts a bundle of product code', () => {
  bundleModule('src/core/store');

  expect(checkBundleSources(outputDirectory)).toBe(2);
});

test('rejects a bundle that holds a stand-in, and names it', () => {
  bundleModule('test/support/MemoryKeyValueStore');

  expect(() => checkBundleSources(outputDirectory)).toThrow('MemoryKeyValueStore.ts');
});

test('rejects a bundle that has no source map', () => {
  bundleModule('src/core/store', { sourcemap: false });

  expect(() => checkBundleSources(outputDirectory)).toThrow('has no source map');
});
