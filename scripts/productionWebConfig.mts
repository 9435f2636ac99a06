import { mergeConfig, type InlineConfig, type Plugin } from 'vite';
import { VitePWA, type VitePWAOptions } from 'vite-plugin-pwa';
import app from '../app.json' with { type: 'json' };
import { WEB_OUTPUT_DIRECTORY } from './paths';
import { createReactNativeWebConfig } from './reactNativeWebConfig.mjs';

const PWA_OPTIONS: Partial<VitePWAOptions> = {
  injectRegister: false,
  includeManifestIcons: false,
  manifest: {
    id: '/',
    name: app.displayName,
    short_name: 'Page Turner',
    display: 'standalone',
    background_color: '#F7F2E8',
    theme_color: '#F7F2E8',
    icons: [
      { src: 'icons/icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icons/icon-512.png', sizes: '512x512', type: 'image/png' },
      {
        src: 'icons/icon-maskable-512.png',
        sizes: '512x512',
        type: 'image/png',
        purpose: 'maskable',
      },
    ],
  },
  workbox: {
    // Everything, since the first use of an engine, a font or the face model may be offline.
    globPatterns: ['**/*'],
    globIgnores: ['**/*.map', 'manifest.webmanifest'],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    // Makes the first visit work offline without a reload.
    clientsClaim: true,
    // A new version waits until every window has closed, so a running app never changes.
    skipWaiting: false,
    // Only precached URLs are answered. The backend's routes on this origin go to the network.
    navigateFallback: null,
    ignoreURLParametersMatching: [/./],
    inlineWorkboxRuntime: true,
    sourcemap: false,
  },
};

const REGISTRATION_PLUGIN: Plugin = {
  name: 'register-service-worker',
  transformIndexHtml: {
    order: 'pre',
    handler: () => [
      {
        tag: 'script',
        attrs: { type: 'module', src: './registerServiceWorker.ts' },
        injectTo: 'body',
      },
    ],
  },
};

export function createProductionWebConfig(): InlineConfig {
  return mergeConfig(createReactNativeWebConfig('web', 'production'), {
    plugins: [VitePWA(PWA_OPTIONS), REGISTRATION_PLUGIN],
    // scripts/checkBundles.mts reads the source maps.
    build: { outDir: WEB_OUTPUT_DIRECTORY, sourcemap: true },
  });
}
