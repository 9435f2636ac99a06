import {
  EXPRESSIONS,
  sampleScript,
  type Expression,
  type FaceScript,
} from '../../../test/faces/faceScripts';
import {
  GESTURE_SETTINGS,
  GESTURES,
  mapGestures,
  type GestureSettings,
} from '../../storage/schemas/gestureSettings';
import { GestureRecognizer } from './GestureRecognizer';

const { rest, blink, noFace, rightWink, leftWink } = EXPRESSIONS;

function recognizeScript(script: FaceScript, changes: Partial<GestureSettings> = {}) {
  const recognizer = new GestureRecognizer();
  const settings = { ...GESTURE_SETTINGS.defaults, ...changes };
  return sampleScript(script).map((frame) => recognizer.recognizeFrame(frame, settings));
}

/** Plays `script` after a rest. */
function getTurns(script: FaceScript, changes?: Partial<GestureSettings>) {
  return recognizeScript([[rest, 200], ...script], changes).flatMap(
    ({ event }) => event?.direction ?? [],
  );
}

describe('thresholds', () => {
  test.each(GESTURES)('%s turns when it is assigned', (gesture) => {
    const pair = { forwardGesture: 'none', backGesture: gesture } as const;
    const everyGesture = GESTURES.flatMap((name): FaceScript => [
      [EXPRESSIONS[name], 300],
      [rest, 1200],
    ]);
    expect(getTurns(everyGesture, pair)).toEqual(['back']);
  });

  test.each<[Expression, string[]]>([
    [{ mouthOpen: 0.6 }, ['back']],
    [{ mouthOpen: 0.59 }, []],
    [{ rightEyeOpen: 0.39, leftEyeOpen: 0.61 }, ['forward']],
    [{ rightEyeOpen: 0.4 }, []],
    [{ rightEyeOpen: 0.1, leftEyeOpen: 0.6 }, []],
  ])('at sensitivity 5, %j gives %j', (expression, expectedTurns) => {
    expect(getTurns([[expression, 500]], { backGesture: 'mouthOpen' })).toEqual(expectedTurns);
  });

  test.each([
    [0.85, ['forward']],
    [0.84, []],
  ])('at sensitivity 10, eyes at 0.65 and %d give %j', (leftEyeOpen, expectedTurns) => {
    const turns = getTurns([[{ rightEyeOpen: 0.65, leftEyeOpen }, 500]], {
      sensitivity: mapGestures(() => 10),
    });
    expect(turns).toEqual(expectedTurns);
  });

  test('swapSides reverses the direction of a wink', () => {
    expect(getTurns([[rightWink, 300]], { swapSides: true })).toEqual(['back']);
  });

  test('a frame with a limitation turns nothing', () => {
    expect(getTurns([[{ ...rightWink, limitation: 'turnedAway' }, 800]])).toEqual([]);
  });
});

describe('holds', () => {
  test('a closure under 150 ms is ignored even at the shortest hold time', () => {
    expect(getTurns([[rightWink, 130]], { holdMs: 100 })).toEqual([]);
  });

  test('a blink resets a wink that has not fired', () => {
    expect(
      getTurns([
        [rightWink, 200],
        [blink, 60],
        [rightWink, 200],
      ]),
    ).toEqual([]);
  });

  test('a stall in the frames resets a hold', () => {
    const recognizer = new GestureRecognizer();
    const events = sampleScript([
      [rest, 200],
      [rightWink, 700],
    ])
      .filter(({ timestamp }) => timestamp < 300 || timestamp > 750)
      .flatMap((frame) => recognizer.recognizeFrame(frame, GESTURE_SETTINGS.defaults).event ?? []);
    expect(events).toEqual([]);
  });

  test.each<[string, Expression]>([
    ['a blink', blink],
    ['a lost face', noFace],
    ['a level just under the threshold', { rightEyeOpen: 0.45 }],
  ])('%s does not release a wink', (_, interruption) => {
    const script: FaceScript = [
      [rightWink, 1500],
      [interruption, 300],
      [rightWink, 1500],
    ];
    expect(getTurns(script)).toEqual(['forward']);
  });

  test('a face that is found with one eye closed turns nothing', () => {
    expect(
      getTurns([
        [noFace, 1500],
        [rightWink, 2000],
      ]),
    ).toEqual([]);
  });

  test('an expression that contains both gestures turns once', () => {
    const turns = getTurns([[{ ...rightWink, mouthOpen: 0.9 }, 3000]], {
      backGesture: 'mouthOpen',
    });
    expect(turns).toEqual(['forward']);
  });

  test('only the onset of an assigned gesture ends the idle frame rate', () => {
    const recognitions = recognizeScript([
      [EXPRESSIONS.mouthOpen, 30],
      [{ leftEyeOpen: 0.6 }, 30],
    ]);
    expect(recognitions.map(({ isIdle }) => isIdle)).toEqual([true, false]);
  });
});

describe('tracker states', () => {
  function getStates(script: FaceScript) {
    const states = recognizeScript(script).map(({ state }) => state);
    return states.filter((state, index) => state !== states[index - 1]);
  }

  test('a gesture passes through fired and cooldown', () => {
    const states = getStates([
      [noFace, 100],
      [rest, 100],
      [rightWink, 300],
      [rest, 1100],
    ]);
    expect(states).toEqual(['searching', 'tracking', 'fired', 'cooldown', 'tracking']);
  });

  test.each([
    [900, ['tracking']],
    [1100, ['tracking', 'searching']],
  ])('losing the face for %d ms gives %j', (lossMs, expectedStates) => {
    expect(
      getStates([
        [rest, 100],
        [noFace, lossMs],
      ]),
    ).toEqual(expectedStates);
  });

  test('a cooldown outlasts the loss of the face', () => {
    const script: FaceScript = [
      [rightWink, 300],
      [noFace, 1200],
      [rest, 200],
      [leftWink, 400],
    ];
    expect(getTurns(script, { cooldownMs: 3000 })).toEqual(['forward']);
  });
});
