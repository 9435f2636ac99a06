import path from 'node:path';

// npm runs every script in the project's root directory.

/** Static files that the app loads at run time: the viewer, the face model and icons. */
export const ASSETS_DIRECTORY = path.resolve('build/assets');
export const WEB_OUTPUT_DIRECTORY = path.resolve('dist/web');
export const SERVER_OUTPUT_DIRECTORY = path.resolve('dist/server');
export const PHONE_OUTPUT_DIRECTORY = path.resolve('dist/phone');
