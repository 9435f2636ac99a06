import { measureFaceAnchor } from './blendShapeMapping';

const [SIN, COS] = [0.5, Math.sqrt(3) / 2];

function createTransform(xAxis: number[], yAxis: number[]): number[] {
  return [...xAxis, 0, ...yAxis, 0, 0, 0, 1, 0, 0, 0, -0.5, 1];
}

test.each([
  ['eyeBlinkLeft', { rightEyeOpening: 1 - 0.7, leftEyeOpening: 1 }],
  ['mouthLeft', { mouthOffset: -1 }],
  ['jawOpen', { mouthOpening: 1 }],
])('%s moves the matching measurement', (shapeName, expected) => {
  const transform = createTransform([1, 0, 0], [0, 1, 0]);
  expect(measureFaceAnchor({ blendShapes: { [shapeName]: 0.7 }, transform })).toMatchObject(
    expected,
  );
});

test.each([
  ['yawDeg', [COS, 0, -SIN], [0, 1, 0]],
  ['pitchDeg', [1, 0, 0], [0, COS, SIN]],
  ['rollDeg', [COS, -SIN, 0], [SIN, COS, 0]],
] as const)(
  'a rotation to the right or downwards gives a positive %s',
  (angleName, xAxis, yAxis) => {
    const transform = createTransform([...xAxis], [...yAxis]);
    expect(measureFaceAnchor({ blendShapes: {}, transform })[angleName]).toBeCloseTo(30);
  },
);
