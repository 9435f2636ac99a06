import { createBrowserServices } from '../../../src/adapters/browser/createBrowserServices';
import { createWebServices } from '../../../src/adapters/browser/web/createWebServices';
import { mountApp } from '../../../web/mountApp';
import { ScriptedFaceTracker } from '../../faces/ScriptedFaceTracker';
import type { StandIns } from './standIns';

const standIns: StandIns = { faceTracker: new ScriptedFaceTracker(), hapticTickCount: 0 };
window.standIns = standIns;

mountApp({
  ...createBrowserServices(),
  ...createWebServices(location.origin),
  faceTracker: standIns.faceTracker,
  haptics: { playTick: () => standIns.hapticTickCount++ },
});
