import type { ScriptedFaceTracker } from '../../faces/ScriptedFaceTracker';

/** What the test entry point exposes to Playwright. */
export interface StandIns {
  faceTracker: ScriptedFaceTracker;
  hapticTickCount: number;
}

declare global {
  interface Window {
    standIns: StandIns;
  }
}
