import { GESTURE_SETTINGS } from '../../storage/schemas/gestureSettings';
import { getAssignmentChanges } from './gestureAssignments';

const { defaults } = GESTURE_SETTINGS;

test('choosing a mouth gesture lengthens a default hold', () => {
  expect(getAssignmentChanges(defaults, { backGesture: 'mouthLeft' }).holdMs).toBe(400);
});

test('removing the last mouth gesture restores the default hold', () => {
  const settings = { ...defaults, forwardGesture: 'mouthOpen', holdMs: 400 } as const;
  expect(getAssignmentChanges(settings, { forwardGesture: 'rightWink' }).holdMs).toBe(250);
});

test('a hold that the user has set is kept', () => {
  const settings = { ...defaults, holdMs: 150 };
  expect(getAssignmentChanges(settings, { forwardGesture: 'mouthOpen' }).holdMs).toBe(150);
});
