import type { Face } from '../../../ports/FaceTracker';
import {
  GESTURE_SETTINGS,
  mapGestures,
  type GestureSettings,
} from '../../../storage/schemas/gestureSettings';
import { GestureRecognizer } from '../GestureRecognizer';
import { FaceNormalizer } from './FaceNormalizer';
import { mapMeasurements } from './measurements';

type ReadingScript = [changes: Partial<Face>, durationMs: number][];

const TYPICAL_FACE: Face = {
  ...mapMeasurements(() => 0),
  leftEyeOpening: 1,
  rightEyeOpening: 1,
  width: 0.2,
  isTooFar: false,
  outline: [],
};
const RIGHT_WINK = { rightEyeOpening: 0.3, leftEyeOpening: 0.75, rightSqueeze: 0.6 };
const HEAD_TILTS = { forwardGesture: 'headTiltRight', backGesture: 'headTiltLeft' } as const;
const MOUTH_OPEN = { forwardGesture: 'mouthOpen', backGesture: 'none' } as const;
const BROW_RAISE = { forwardGesture: 'browRaise', backGesture: 'none' } as const;
const SILENCE: ReadingScript = [[{}, 3000]];
const SPEECH = Array.from({ length: 10 }, (_, index): ReadingScript[0] => [
  { mouthOpening: 0.3 * (index % 2) },
  300,
]);

function normalizeScript(script: ReadingScript) {
  const normalizer = new FaceNormalizer();
  return script
    .flatMap(([changes, durationMs]) =>
      Array<Face>(durationMs / 50).fill({ ...TYPICAL_FACE, ...changes }),
    )
    .map((face, index) => normalizer.normalizeReading({ timestamp: index * 50, face }));
}

function getGestures(script: ReadingScript, changes?: Partial<GestureSettings>) {
  const recognizer = new GestureRecognizer();
  const settings = { ...GESTURE_SETTINGS.defaults, ...changes };
  return normalizeScript(script).flatMap(
    (frame) => recognizer.recognizeFrame(frame, settings).event?.gesture ?? [],
  );
}

test.each<[string, Partial<Face>]>([
  ['in which the open eye narrows', RIGHT_WINK],
  ['of the eyelid alone', { rightEyeOpening: 0.3, eyeBrightnessBalance: -0.1 }],
  ['that is firm and hides a dark eye', { ...RIGHT_WINK, eyeBrightnessBalance: -0.5 }],
  ['from a tracker without pixels', { ...RIGHT_WINK, eyeBrightnessBalance: undefined }],
])('a wink %s turns', (_, changes) => {
  expect(
    getGestures([
      [{}, 1000],
      [changes, 500],
    ]),
  ).toEqual(['rightWink']);
});

test.each<[string, Partial<Face>]>([
  ['an uneven blink', { rightEyeOpening: 0.1, leftEyeOpening: 0.4 }],
  ['an uneven downward glance', { rightEyeOpening: 0.25, leftEyeOpening: 0.65 }],
  ['a wink with the head turned', { ...RIGHT_WINK, yawDeg: 25 }],
  ['a wink with the head lowered', { ...RIGHT_WINK, pitchDeg: 25 }],
  ['a wink on a face elsewhere in the picture', { ...RIGHT_WINK, centerX: 0.4 }],
  ['a covered eye', { rightEyeOpening: 0.35, eyeBrightnessBalance: 0.5 }],
  ['a covered eye without pixels', { rightEyeOpening: 0.35, eyeBrightnessBalance: undefined }],
])('%s turns nothing', (_, changes) => {
  expect(
    getGestures([
      [{}, 4000],
      [changes, 3000],
      [{}, 1000],
    ]),
  ).toEqual([]);
});

test('an eye that stays covered for a minute turns nothing', () => {
  const covered = { rightEyeOpening: 0.35, eyeBrightnessBalance: 0.5 };
  expect(
    getGestures([
      [{}, 20_000],
      [covered, 60_000],
      [{}, 20_000],
    ]),
  ).toEqual([]);
});

test('a wink turns for a user who sits at an angle to the camera', () => {
  expect(
    getGestures([
      [{ yawDeg: 25 }, 1000],
      [{ ...RIGHT_WINK, yawDeg: 25 }, 500],
    ]),
  ).toEqual(['rightWink']);
});

test('a wink turns for a pianist who has just looked up from the keys', () => {
  const lookingDown = { pitchDeg: 30, leftEyeOpening: 0.55, rightEyeOpening: 0.55 };
  expect(
    getGestures([
      [lookingDown, 20_000],
      [{}, 500],
      [RIGHT_WINK, 500],
    ]),
  ).toEqual(['rightWink']);
});

test('opening an eye that was closed from the start turns nothing', () => {
  expect(
    getGestures([
      [RIGHT_WINK, 2000],
      [{}, 2000],
    ]),
  ).toEqual([]);
});

test('a half-closed eye turns only at a higher sensitivity', () => {
  const script: ReadingScript = [
    [{}, 1000],
    [{ rightEyeOpening: 0.65 }, 500],
  ];
  expect(getGestures(script)).toEqual([]);
  expect(getGestures(script, { sensitivity: mapGestures(() => 8) })).toEqual(['rightWink']);
});

test('a violinist who straightens their head turns nothing', () => {
  expect(
    getGestures(
      [
        [{ rollDeg: -20 }, 5000],
        [{ rollDeg: 2 }, 1000],
      ],
      HEAD_TILTS,
    ),
  ).toEqual([]);
});

test('a tilt that turns for a still player is ignored while they sway', () => {
  const tilt: ReadingScript = [[{ rollDeg: 17 }, 400]];
  const sway = [0, 4, 8, 4, 0, -4, -8, -4, 0, 4].map((rollDeg): ReadingScript[0] => [
    { rollDeg },
    300,
  ]);
  expect(getGestures([...SILENCE, ...tilt], HEAD_TILTS)).toEqual(['headTiltRight']);
  expect(getGestures([...sway, ...tilt], HEAD_TILTS)).toEqual([]);
});

test('during speech, only a firm wink turns', () => {
  const slightWink: ReadingScript = [[{ rightEyeOpening: 0.5 }, 400]];
  expect(getGestures([...SILENCE, ...slightWink])).toEqual(['rightWink']);
  expect(getGestures([...SPEECH, ...slightWink])).toEqual([]);
  expect(getGestures([...SPEECH, [RIGHT_WINK, 400]])).toEqual(['rightWink']);
});

test('a tilt turns during speech as it does in silence', () => {
  expect(getGestures([...SPEECH, [{ rollDeg: 17 }, 400]], HEAD_TILTS)).toEqual(['headTiltRight']);
});

test('a tilt that only accompanies a turn of the head is ignored', () => {
  expect(getGestures([...SILENCE, [{ rollDeg: 17, yawDeg: 14 }, 400]], HEAD_TILTS)).toEqual([]);
});

test('a mouth opening that turns in silence is a long vowel during speech', () => {
  const opening: ReadingScript = [[{ mouthOpening: 0.7 }, 500]];
  expect(getGestures([...SILENCE, ...opening], MOUTH_OPEN)).toEqual(['mouthOpen']);
  expect(getGestures([...SPEECH, ...opening], MOUTH_OPEN)).toEqual([]);
});

test('brows that rise with the first word after a silence turn nothing', () => {
  const raise: ReadingScript = [[{ browRaise: 0.9 }, 400]];
  expect(getGestures([...SILENCE, ...raise], BROW_RAISE)).toEqual(['browRaise']);
  expect(getGestures([...SILENCE, [{ mouthOpening: 0.3 }, 200], ...raise], BROW_RAISE)).toEqual([]);
});

test('a wink that the model misreads in every second frame turns', () => {
  const wink = Array.from({ length: 10 }, (_, index): ReadingScript[0] => [
    { rightEyeOpening: index % 2 === 0 ? 0.35 : 0.9 },
    50,
  ]);
  expect(getGestures([...SILENCE, ...wink])).toEqual(['rightWink']);
});

test('a long wink turns once although the other eye droops in the middle of it', () => {
  const droop = { rightEyeOpening: 0.3, leftEyeOpening: 0.62 };
  expect(getGestures([...SILENCE, [RIGHT_WINK, 1500], [droop, 200], [RIGHT_WINK, 1500]])).toEqual([
    'rightWink',
  ]);
});

test.each([
  ['mouthOpening', 'mouthOpen'],
  ['browRaise', 'browRaise'],
] as const)('%s is measured from its own rest', (measurementName, levelName) => {
  const frames = normalizeScript([
    [{ [measurementName]: 0.3 }, 1000],
    [{ [measurementName]: 1 }, 200],
  ]);
  expect(frames.at(-1)?.[levelName]).toBeCloseTo(0.7);
});

test('a face beyond the range of the tracker is reported as too far', () => {
  expect(normalizeScript([[{ isTooFar: true }, 50]])).toMatchObject([{ limitation: 'tooFar' }]);
});
