import { classifyContact } from './pointerContact';

const CENTER_TAP = { deltaX: 0, deltaY: 0, durationMs: 80, screenFraction: 0.5 };

test.each([
  ['a tap in the middle', {}, { kind: 'centerTap' }],
  ['a tap on the right', { screenFraction: 0.9 }, { kind: 'sideTap', direction: 'forward' }],
  ['a tap on the left', { screenFraction: 0.1 }, { kind: 'sideTap', direction: 'back' }],
  ['a swipe to the left', { deltaX: -100 }, { kind: 'swipe', direction: 'forward' }],
  ['a swipe to the right', { deltaX: 100 }, { kind: 'swipe', direction: 'back' }],
  ['a diagonal drag', { deltaX: 100, deltaY: 100 }, null],
  ['a resting hand', { screenFraction: 0.9, durationMs: 2000 }, null],
  ['a resting hand that slides', { deltaX: -100, durationMs: 5000 }, null],
])('classifies %s', (_name, contact, expected) => {
  expect(classifyContact({ ...CENTER_TAP, ...contact })).toEqual(expected);
});
