import { LEFT_SIDE, MIDLINE, RIGHT_SIDE } from './landmarkIndexes';
import { measureLandmarks } from './landmarkMapping';

/** Measures a flat face, 200 px wide in 1280×720, whose eye at the picture's left is closed. */
function measureWinkingFace({
  rotationDeg = 0,
  mouthShiftPx = 0,
  scale = 1,
  areSidesExchanged = false,
} = {}) {
  const coordinates = new Float32Array(478 * 3);
  const [sin, cos] = [Math.sin, Math.cos].map(
    (getRatio) => scale * getRatio((rotationDeg * Math.PI) / 180),
  ) as [number, number];
  const setPoints = (indexes: number[], x: number, y: number) => {
    const point = [0.5 + (x * cos - y * sin) / 1280, 0.5 + (x * sin + y * cos) / 720];
    for (const index of indexes) coordinates.set(point, index * 3);
  };
  setPoints([MIDLINE.forehead], 0, -80);
  setPoints(MIDLINE.noseBridge, 0, 0);
  setPoints(MIDLINE.lips, mouthShiftPx, 90);
  setPoints([MIDLINE.chin], 0, 150);
  for (const side of [RIGHT_SIDE, LEFT_SIDE]) {
    const sign = (side === LEFT_SIDE) === areSidesExchanged ? -1 : 1;
    setPoints(side.temple, sign * 100, 0);
    setPoints(side.brow, sign * 45, -25);
    setPoints([side.innerEyeCorner], sign * 25, 0);
    setPoints([side.outerEyeCorner], sign * 65, 0);
    setPoints(side.upperLid, sign * 45, sign > 0 ? -11.6 : 0);
    setPoints(side.lowerLid, sign * 45, 0);
    setPoints([side.mouthCorner], sign * 35 + mouthShiftPx, 90);
  }
  return measureLandmarks({ coordinates, frameWidth: 1280, frameHeight: 720, areSidesExchanged });
}

describe.each([false, true])('when areSidesExchanged is %s', (areSidesExchanged) => {
  test("the eye at the picture's left is the user's right eye", () => {
    const face = measureWinkingFace({ areSidesExchanged });
    expect(face.rightEyeOpening).toBeCloseTo(0);
    expect(face.leftEyeOpening).toBeCloseTo(1);
  });

  test("a mouth at the picture's left has a positive offset", () => {
    expect(measureWinkingFace({ areSidesExchanged, mouthShiftPx: -10 }).mouthOffset).toBeCloseTo(1);
  });

  test('an anticlockwise rotation is a tilt to the right', () => {
    expect(measureWinkingFace({ areSidesExchanged, rotationDeg: -20 }).rollDeg).toBeCloseTo(20);
  });
});

test('tilt and distance do not change an expression', () => {
  const face = measureWinkingFace({ rotationDeg: 30, scale: 0.5 });
  expect(face.leftEyeOpening).toBeCloseTo(1);
  expect(face.mouthOffset).toBeCloseTo(0);
});

test('a face of 40 px is too far', () => {
  expect(measureWinkingFace({ scale: 0.2 }).isTooFar).toBe(true);
});
