import type { FaceMesh } from '@mediapipe/face_mesh';

declare function importScripts(url: string): void;
declare const self: { FaceMesh: typeof FaceMesh };

class ScriptElement extends EventTarget {
  src = '';

  setAttribute(name: string, value: string): void {
    if (name === 'src') this.src = value;
  }
}

/** Loads @mediapipe/face_mesh into this worker, after defining the few page globals that it uses. */
export function loadFaceMesh(): typeof FaceMesh {
  Object.assign(self, {
    window: self,
    HTMLCanvasElement: OffscreenCanvas,
    document: {
      createElement: (tagName: string) =>
        tagName === 'canvas' ? new OffscreenCanvas(1, 1) : new ScriptElement(),
      body: {
        appendChild(script: ScriptElement) {
          importScripts(script.src);
          script.dispatchEvent(new Event('load'));
        },
      },
    },
  });
  importScripts('face_mesh.js');
  return self.FaceMesh;
}
