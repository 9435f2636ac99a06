import { createFrame, createGestureScript, type Expression } from '../../../test/faces/faceScripts';
import { ScriptedFaceTracker } from '../../../test/faces/ScriptedFaceTracker';
import type { FaceTracker } from '../../ports/FaceTracker';
import { GESTURE_SETTINGS } from '../../storage/schemas/gestureSettings';
import { GestureCamera } from './GestureCamera';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function addClient(camera: GestureCamera, needsEveryFrame = false) {
  const directions: string[] = [];
  const removeClient = camera.addClient({
    needsEveryFrame,
    getSettings: () => GESTURE_SETTINGS.defaults,
    onRecognition: ({ event }) => event && directions.push(event.direction),
  });
  return { directions, removeClient };
}

describe('lifecycle', () => {
  let tracker: ScriptedFaceTracker;
  let camera: GestureCamera;
  beforeEach(() => {
    tracker = new ScriptedFaceTracker();
    camera = new GestureCamera(tracker);
  });

  test('the camera stops with its last client', () => {
    const [first, second] = [addClient(camera), addClient(camera)];
    first.removeClient();
    expect(tracker.isCapturing).toBe(true);
    second.removeClient();
    expect(tracker.isCapturing).toBe(false);
  });

  test('only the newest client receives a gesture', () => {
    const clients = [addClient(camera), addClient(camera)];
    tracker.playScript(createGestureScript('rightWink'));
    expect(clients.map(({ directions }) => directions)).toEqual([[], ['forward']]);
  });

  test('the camera pauses while the app is in the background', () => {
    addClient(camera);
    camera.setAppVisible(false);
    expect(tracker.isCapturing).toBe(false);
    camera.setAppVisible(true);
    expect(tracker.isCapturing).toBe(true);
  });

  test('a denied permission is checked again on return, without a prompt', () => {
    const startCapture = jest.spyOn(tracker, 'startCapture');
    tracker.failure = 'denied';
    addClient(camera);
    expect(camera.failure.getState()).toBe('denied');

    camera.setAppVisible(false);
    tracker.failure = null;
    camera.setAppVisible(true);

    expect(camera.failure.getState()).toBeNull();
    expect(startCapture.mock.calls.map(([{ canPrompt }]) => canPrompt)).toEqual([true, false]);
  });
});

describe('frames', () => {
  /** Emits 1.5 s of `expression`, and then no more frames. */
  function runCamera(expression: Expression, { intervalMs = 50, needsEveryFrame = false } = {}) {
    const setIdle = jest.fn();
    const startCapture: jest.MockedFunction<FaceTracker['startCapture']> = jest.fn();
    startCapture.mockReturnValue({ setIdle, stop: jest.fn() });
    const camera = new GestureCamera({ startCapture, openSystemSettings: null });
    addClient(camera, needsEveryFrame);
    for (let timestamp = 0; timestamp <= 1500; timestamp += intervalMs) {
      startCapture.mock.lastCall?.[0].onSample(createFrame(timestamp, expression));
    }
    return { camera, setIdle };
  }

  test.each<[Expression, number, string | null]>([
    [{}, 100, null],
    [{ faceFound: false }, 50, 'noFace'],
    [{ limitation: 'tooFar' }, 50, 'tooFar'],
    [{ limitation: 'turnedAway' }, 50, 'turnedAway'],
    [{}, 200, 'cameraTooSlow'],
  ])('%j every %d ms has the problem %s', (expression, intervalMs, expectedProblem) => {
    expect(runCamera(expression, { intervalMs }).camera.problem.getState()).toBe(expectedProblem);
  });

  test('a camera that stops delivering frames is no longer shown as tracking', () => {
    const { camera } = runCamera({});
    jest.advanceTimersByTime(1000);
    expect(camera.state.getState()).toBe('searching');
  });

  test('a face at rest sets the tracker idle once', () => {
    expect(runCamera({}).setIdle.mock.calls).toEqual([[true]]);
  });

  test('a client that needs every frame keeps the full rate', () => {
    expect(runCamera({}, { needsEveryFrame: true }).setIdle).not.toHaveBeenCalled();
  });
});
