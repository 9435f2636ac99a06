import { EXPRESSIONS, sampleScript, type FaceScript } from '../../../../test/faces/faceScripts';
import { SETUP_STEPS, SetupRecorder } from './SetupRecorder';

function recordScript(script: FaceScript): SetupRecorder {
  const recorder = new SetupRecorder();
  for (const frame of sampleScript(script)) recorder.addFrame(frame);
  return recorder;
}

test('the set-up takes about a minute', () => {
  expect(recordScript([[EXPRESSIONS.rest, 66_000]]).stepIndex.getState()).toBe(SETUP_STEPS.length);
});

test('no time passes while no face is in view', () => {
  expect(recordScript([[EXPRESSIONS.noFace, 30_000]]).stepIndex.getState()).toBe(0);
});

test('skipping a gesture discards its attempt and prepares the next one', () => {
  const recorder = recordScript([[EXPRESSIONS.rest, 24_000]]);
  expect(recorder.recording.rightWink).not.toEqual([]);

  recorder.skipGesture('rightWink');

  expect(recorder.recording.rightWink).toEqual([]);
  expect(SETUP_STEPS[recorder.stepIndex.getState()]).toMatchObject({
    type: 'preparation',
    gesture: 'leftWink',
  });
});
