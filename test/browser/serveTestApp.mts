import { build, mergeConfig, preview } from 'vite';
import { createPageFetcherPlugin } from '../../dev/pageFetcherPlugin';
import { createReactNativeWebConfig } from '../../scripts/reactNativeWebConfig.mjs';
import { PRODUCTION_APP_PATH, TEST_APP_PATH, TEST_PORT } from '../support/addresses';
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
  preview: { host: '127.0.0.1', port: TEST_PORT, strictPort: true },
});
await build(config);
await preview(config);
