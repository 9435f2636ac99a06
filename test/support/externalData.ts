import path from 'node:path';
import { test } from '@playwright/test';

/** Skips the enclosing suite unless `variableName` is set. Returns a resolver for paths in it. */
export function requireDataDirectory(variableName: 'DOCUMENTS_DIR' | 'FACES_DIR') {
  const directory = process.env[variableName];
  if (!directory && process.env.TEST_WORKER_INDEX === undefined) {
    console.warn(`${variableName} is not set: skipping a suite that reads it.`);
  }
  test.skip(!directory, `${variableName} is not set`);
  return (relativePath: string) => path.resolve(directory ?? '', relativePath);
}
