// Builds both release bundles with the steps and flags of React Native's Xcode and Gradle builds.
import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { PHONE_OUTPUT_DIRECTORY } from './paths';
import { PHONE_PLATFORMS, runReactNativeCli } from './reactNativeCli';

const HERMESC_BY_HOST: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_BY_HOST[host];
  if (!hermescPath) {
    console.warn(`hermes-compiler has no binary for ${host}: ${bundlePath} was not compiled.`);
    return;
  }
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', hermescPath),
    ['-emit-binary', '-O', '-w', '-max-diagnostic-width=80', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${path.relative('.', bytecodePath)}: ${sizeMb.toFixed(1)} MB`);
}

rmSync(PHONE_OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(PHONE_OUTPUT_DIRECTORY, { recursive: true });
for (const platform of PHONE_PLATFORMS) {
  const outputPrefix = path.join(PHONE_OUTPUT_DIRECTORY, platform);
  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': `${outputPrefix}.js`,
    'sourcemap-output': `${outputPrefix}.js.map`,
    'assets-dest': `${outputPrefix}-assets`,
  });
  compileBytecode(`${outputPrefix}.js`, `${outputPrefix}.hbc`);
}
