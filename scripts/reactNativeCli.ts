import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

export const PHONE_PLATFORMS = ['ios', 'android'] as const;

/**
 * Runs a `react-native` command and returns its standard output. Throws if the command fails.
 * Codegen and Metro never remove their temporary files, so those go to `temporaryDirectory`.
 */
export function runReactNativeCli(
  command: string,
  options: Record<string, string> = {},
  temporaryDirectory = '.cache/react-native',
): string {
  mkdirSync(temporaryDirectory, { recursive: true });
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', command, ...args], {
    encoding: 'utf8',
    env: { ...process.env, TMPDIR: path.resolve(temporaryDirectory) },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
