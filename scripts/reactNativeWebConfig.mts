import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import type { InlineConfig, Plugin } from 'vite';
import { ASSETS_DIRECTORY } from './paths';

// The `.web` variants belong to React Native libraries; this project has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js'];

/** Babel takes most of a build's time, and the test server builds twice in one process. */
const transformCache = new Map<string, Awaited<ReturnType<typeof transformWorklets>>>();

async function transformWorklets(code: string, filename: string) {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: ['jsx', 'typescript'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ? { code: result.code, map: result.map } : null;
}

/** Libraries publish their worklets untransformed, so the Babel plugin must also run on them. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: [
          /node_modules\/react-native-(gesture-handler|reanimated|worklets|sortables)\/.*\.js$/,
          /^(?!.*node_modules).*\.tsx?$/,
        ],
        code: /['"]worklet['"]|useAnimated|useDerivedValue/,
      },
      async handler(code, filename) {
        const key = filename + code;
        if (!transformCache.has(key))
          transformCache.set(key, await transformWorklets(code, filename));
        return transformCache.get(key);
      },
    },
  };
}

/** Creates the Vite configuration for the entry point whose index.html is in `entryDirectory`. */
export function createReactNativeWebConfig(
  entryDirectory: string,
  mode: 'development' | 'production',
): InlineConfig {
  const define = {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    configFile: false,
    mode,
    root: entryDirectory,
    publicDir: ASSETS_DIRECTORY,
    cacheDir: path.resolve('.cache/vite'),
    define,
    plugins: [react(), createWorkletsPlugin()],
    resolve: {
      extensions: EXTENSIONS,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 2500,
      // react-native-sortables tests for exports that only a later gesture-handler has.
      rolldownOptions: { checks: { bundlerTimings: false, importIsUndefined: false } },
    },
  };
}
