import { createNativeFrame } from '../../../../test/phone/nativeFaceFrames';
import { PLATFORMS } from '../../../../test/phone/PhoneDevice';
import { parseNativeFrame } from './nativeFrame';

test.each(PLATFORMS)("a closed left eye is the user's left on %s", (platform) => {
  const face = parseNativeFrame(createNativeFrame(platform, 0, { left: true }))?.face;

  expect(face?.leftEyeOpening).toBeLessThan(0.2);
  expect(face?.rightEyeOpening).toBeGreaterThan(0.8);
});

test.each([{ timestamp: 7 }, { timestamp: 7, landmarks: null }])('%j has no face', (event) => {
  expect(parseNativeFrame(event)).toEqual({ timestamp: 7, face: null });
});

test.each([
  ['no timestamp', {}],
  [
    'too few landmarks',
    { timestamp: 7, landmarks: { coordinates: [0], frameWidth: 1, frameHeight: 1 } },
  ],
  [
    'NaN in its transform',
    { timestamp: 7, anchor: { blendShapes: {}, transform: Array(16).fill(NaN) } },
  ],
])('an event with %s is dropped', (_description, event) => {
  expect(parseNativeFrame(event)).toBeNull();
});
