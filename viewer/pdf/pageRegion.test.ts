import { UNIT_RECT } from '../../protocol/geometry';
import { createPageRegion, padRegion } from './pageRegion';

const SCREEN = { width: 1640, height: 2360 };

function padPage(width: number, height: number) {
  return padRegion(createPageRegion(0, { width, height }, UNIT_RECT, 1), SCREEN).clip;
}

test.each([
  [1640, 2122],
  [1457, 2360],
])('a page of %d by %d pixels is padded to the screen', (width, height) => {
  expect(padPage(width, height)).toEqual({ x: 0, y: 0, ...SCREEN });
});

test.each([
  ['fills half of the screen', 1640, 1160],
  ['is taller than the screen', 1640, 2600],
  ['is smaller in both directions', 1600, 2300],
])('a page that %s is not padded', (_, width, height) => {
  expect(padPage(width, height)).toMatchObject({ width, height });
});
