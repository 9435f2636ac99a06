import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const MODEL_DIRECTORY = 'node_modules/@mediapipe/face_mesh';

/** Builds the browser's face worker, beside the model files that it loads by relative URL. */
export async function buildFaceTracker(outputDirectory: string): Promise<void> {
  const faceDirectory = path.join(outputDirectory, 'face');
  await cp(MODEL_DIRECTORY, faceDirectory, {
    recursive: true,
    filter: (source) => path.basename(source).startsWith('face_mesh'),
  });
  // A classic script, since the model loads its parts with importScripts.
  await build({
    entryPoints: ['src/adapters/browser/face/worker/main.ts'],
    outfile: path.join(faceDirectory, 'worker.js'),
    bundle: true,
    minify: true,
    format: 'iife',
    target: 'es2022',
  });
}
