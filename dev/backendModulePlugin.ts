import type { Plugin } from 'vite';

const MODULE_ID = 'virtual:development-backend';
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;

export interface DevelopmentBackend {
  path: string;
  libraryId: string;
  libraryKey: string;
}

/**
 * Gives `backend` to dev/main.ts as an ES module, which another origin cannot load without CORS.
 * Vite serves `define` values in a classic script, from which any site could read the key.
 */
export function createBackendModulePlugin(backend: DevelopmentBackend | null): Plugin {
  return {
    name: 'backendModule',
    // The default admits every other port of localhost.
    config: () => ({ server: { cors: false } }),
    resolveId: (id) => (id === MODULE_ID ? RESOLVED_MODULE_ID : null),
    load: (id) =>
      id === RESOLVED_MODULE_ID ? `export const backend = ${JSON.stringify(backend)};` : null,
  };
}
