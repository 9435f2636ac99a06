import type { CameraFailure, FaceFrame } from '../../src/ports/FaceTracker';
import { createEmitter } from '../../src/core/emitter';
import { waitForNextTask, type ContractCase, type TestDevice } from './ContractCase';

type Report = FaceFrame | CameraFailure;

function startCapture({ services }: TestDevice) {
  const { emit, subscribe } = createEmitter<Report>();
  const firstReport = new Promise<Report>(subscribe);
  const session = services.faceTracker.startCapture({
    canPrompt: true,
    onSample: emit,
    onFailure: emit,
  });
  return { session, firstReport };
}

const FAILURE_CASES = (['denied', 'missing', 'busy'] as const).map((failure): ContractCase => ({
  name: `reports a ${failure} camera`,
  run(device) {
    device.setCameraFailure(failure);
    return startCapture(device).firstReport;
  },
  expected: failure,
}));

export const FACE_TRACKER_CONTRACT: ContractCase[] = [
  ...FAILURE_CASES,
  {
    name: 'reports frames without a face until it is stopped',
    async run(device) {
      const { session, firstReport } = startCapture(device);
      const report = await firstReport;
      const wasRunning = device.isCameraRunning();
      session.stop();
      return {
        faceFound: typeof report === 'string' ? report : report.faceFound,
        wasRunning,
        isRunning: device.isCameraRunning(),
      };
    },
    expected: { faceFound: false, wasRunning: true, isRunning: false },
  },
  {
    name: 'releases a camera that is stopped while it starts',
    async run(device) {
      startCapture(device).session.stop();
      await waitForNextTask();
      return device.isCameraRunning();
    },
    expected: false,
  },
  {
    name: 'reports no failure after it is stopped',
    run(device) {
      device.setCameraFailure('denied');
      const { session, firstReport } = startCapture(device);
      session.stop();
      return Promise.race([firstReport, waitForNextTask().then(() => 'no report')]);
    },
    expected: 'no report',
  },
];
