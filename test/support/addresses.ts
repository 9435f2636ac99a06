import path from 'node:path';

export const TEST_PORT = Number(process.env.TEST_PORT ?? 5273);
export const TEST_ORIGIN = `http://127.0.0.1:${TEST_PORT}`;

/** The app with stand-ins, such as the scripted face. */
export const TEST_APP_PATH = '/test/browser/entry/index.html';
/** The production entry point, with the real adapters. */
export const PRODUCTION_APP_PATH = '/web/index.html';
/** The whole production build, with its service worker. The test server writes it at start. */
export const PRODUCTION_BUILD_DIRECTORY = path.resolve('build/production-app');
