import { build, mergeConfig, preview } from 'vite';
import { createPageFetcherPlugin } from '../../dev/pageFetcherPlugin';
import { createProductionWebConfig } from '../../scripts/productionWebConfig.mjs';
import { createReactNativeWebConfig } from '../../scripts/reactNativeWebConfig.mjs';
import {
  PRODUCTION_APP_PATH,
  PRODUCTION_BUILD_DIRECTORY,
  TEST_APP_PATH,
  TEST_PORT,
} from '../support/addresses';
import { LOOPBACK_ADDRESS, lookupTestHost } from '../support/loopbackSite';

// The test and production entry points are built together, so that they share their chunks.
const config = mergeConfig(createReactNativeWebConfig('.', 'production'), {
  appType: 'mpa',
  logLevel: 'warn',
  plugins: [createPageFetcherPlugin({ allowedHosts: [LOOPBACK_ADDRESS], lookup: lookupTestHost })],
  build: {
    outDir: 'build/test-app',
    rolldownOptions: { input: [`.${TEST_APP_PATH}`, `.${PRODUCTION_APP_PATH}`] },
  },
  preview: {
    host: '127.0.0.1',
    port: TEST_PORT,
    strictPort: true,
    // Vite would otherwise compress the bundle again for every test.
    headers: { 'Content-Encoding': 'identity' },
  },
});
await build(config);
await build(
  mergeConfig(createProductionWebConfig(), {
    logLevel: 'warn',
    build: { outDir: PRODUCTION_BUILD_DIRECTORY, sourcemap: false },
  }),
);
await preview(config);
