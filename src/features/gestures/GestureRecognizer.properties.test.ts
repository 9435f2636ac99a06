import fc from 'fast-check';
import { EXPRESSIONS, sampleScript, type FaceScript } from '../../../test/faces/faceScripts';
import {
  GESTURE_SETTINGS,
  GESTURES,
  mapGestures,
  SETTING_RANGES,
  type GestureSettings,
} from '../../storage/schemas/gestureSettings';
import { GestureRecognizer } from './GestureRecognizer';

fc.configureGlobal({ seed: 20_240_607, numRuns: 200 });

const anySettings = fc
  .record({
    sensitivity: fc.record(mapGestures(() => fc.integer(SETTING_RANGES.sensitivity))),
    holdMs: fc.integer(SETTING_RANGES.holdMs),
    cooldownMs: fc.integer(SETTING_RANGES.cooldownMs),
  })
  .map((changes): GestureSettings => ({ ...GESTURE_SETTINGS.defaults, ...changes }));

const anyFrameRate = fc.integer({ min: 10, max: 60 });
const anyLevel = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
/** Each interval is up to 20 % off the nominal one. */
const anyJitteredIntervals = fc
  .tuple(anyFrameRate, fc.array(anyLevel, { minLength: 1, maxLength: 12 }))
  .map(([frameRate, jitters]) =>
    jitters.map((jitter) => (1000 / frameRate) * (0.8 + 0.4 * jitter)),
  );

function getEvents(script: FaceScript, settings: GestureSettings, intervalsMs?: number[]) {
  const recognizer = new GestureRecognizer();
  return sampleScript([[EXPRESSIONS.rest, 300], ...script], intervalsMs).flatMap(
    (frame) => recognizer.recognizeFrame(frame, settings).event ?? [],
  );
}

test('a blink never turns, even when one eye leads by 20 ms', () => {
  const anyClosedEye = anyLevel.map((level) => level * 0.39);
  const anyBlink = fc.record({ leftEyeOpen: anyClosedEye, rightEyeOpen: anyClosedEye });
  const anyDurationMs = fc.integer({ min: 120, max: 2000 });
  fc.assert(
    fc.property(
      anySettings,
      anyJitteredIntervals,
      anyBlink,
      anyDurationMs,
      (settings, intervalsMs, blink, durationMs) => {
        const script: FaceScript = [
          [EXPRESSIONS.rightWink, 20],
          [blink, durationMs],
          [EXPRESSIONS.leftWink, 20],
          [EXPRESSIONS.rest, 300],
        ];
        expect(getEvents(script, settings, intervalsMs)).toEqual([]);
      },
    ),
  );
});

test('one gesture gives one turn, however long it is held', () => {
  const anyHold = fc.tuple(fc.constantFrom(...GESTURES), fc.integer({ min: 300, max: 5000 }));
  fc.assert(
    fc.property(
      anySettings,
      anyJitteredIntervals,
      anyHold,
      (settings, intervalsMs, [gesture, extraMs]) => {
        const events = getEvents(
          [[EXPRESSIONS[gesture], settings.holdMs + extraMs]],
          { ...settings, forwardGesture: gesture, backGesture: 'none' },
          intervalsMs,
        );
        expect(events).toMatchObject([{ gesture, direction: 'forward' }]);
      },
    ),
  );
});

test('nothing fires during a cooldown', () => {
  const { rest, blink, noFace, rightWink, leftWink } = EXPRESSIONS;
  const anyScript = fc.array(
    fc.tuple(
      fc.constantFrom(rest, blink, noFace, rightWink, leftWink),
      fc.integer({ min: 30, max: 1200 }),
    ),
    { minLength: 6 },
  );
  fc.assert(
    fc.property(anySettings, anyJitteredIntervals, anyScript, (settings, intervalsMs, script) => {
      const times = getEvents([[rightWink, 1100], ...script], settings, intervalsMs).map(
        ({ at }) => at,
      );
      const gapsMs = times.map((at, index) => at - (times[index - 1] ?? -Infinity));
      expect(times).not.toEqual([]);
      expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(settings.cooldownMs);
    }),
  );
});

test('a wink of 300 ms turns at every frame rate from 20 fps and at every phase', () => {
  fc.assert(
    fc.property(fc.integer({ min: 20, max: 60 }), fc.nat(100), (frameRate, delayMs) => {
      const script: FaceScript = [
        [EXPRESSIONS.rest, delayMs],
        [EXPRESSIONS.rightWink, 300],
      ];
      expect(getEvents(script, GESTURE_SETTINGS.defaults, [1000 / frameRate])).toHaveLength(1);
    }),
  );
});

test('a wink that turns at one sensitivity also turns at the next higher one', () => {
  fc.assert(
    fc.property(
      anyLevel,
      anyLevel,
      fc.integer({ min: 1, max: 9 }),
      (leftEyeOpen, rightEyeOpen, sensitivity) => {
        const countTurns = (value: number) =>
          getEvents([[{ leftEyeOpen, rightEyeOpen }, 400]], {
            ...GESTURE_SETTINGS.defaults,
            sensitivity: mapGestures(() => value),
          }).length;
        expect(countTurns(sensitivity + 1)).toBeGreaterThanOrEqual(countTurns(sensitivity));
      },
    ),
  );
});
