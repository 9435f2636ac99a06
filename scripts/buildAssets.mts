import { rm } from 'node:fs/promises';
import { buildFaceTracker } from './assets/faceTracker';
import { buildIcons } from './assets/icons';
import { buildViewer } from './assets/viewer';
import { buildWebpageAssets } from './assets/webpage';
import { ASSETS_DIRECTORY } from './paths';

await rm(ASSETS_DIRECTORY, { recursive: true, force: true });
await Promise.all([
  buildFaceTracker(ASSETS_DIRECTORY),
  buildIcons(ASSETS_DIRECTORY),
  buildViewer(ASSETS_DIRECTORY),
  buildWebpageAssets(ASSETS_DIRECTORY),
]);
