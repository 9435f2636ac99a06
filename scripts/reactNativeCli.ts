import { execFileSync } from 'node:child_process';

export const PHONE_PLATFORMS = ['ios', 'android'] as const;

/** Runs a `react-native` command and returns its standard output. Throws if the command fails. */
export function runReactNativeCli(command: string, options: Record<string, string> = {}): string {
  const args = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', command, ...args], {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
