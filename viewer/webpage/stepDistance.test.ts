import { getStepDistance } from './stepDistance';

test('page mode moves 90% of the height that no bar covers', () => {
  expect(getStepDistance(null, 1000, 800)).toBe(720);
});

test('scroll mode moves its share of the visible height', () => {
  expect(getStepDistance(50, 1000, 800)).toBe(500);
});

test('a full step repeats one line and never passes under a bar', () => {
  expect(getStepDistance(100, 1000, 800)).toBe(760);
});

test('a step still advances when less than two lines are visible', () => {
  expect(getStepDistance(null, 30, 30)).toBe(15);
});
