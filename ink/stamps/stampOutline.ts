import { makePath } from 'clipper2-ts';
import type { Point } from '../../protocol/geometry';
import type { Outline } from '../inkUnits';
import outlines from './outlines.json';
import { STAMP_UNITS_PER_EM, type StampName } from './stamps';

/** The outlines derive from Steinberg's Bravura font, under the LICENSE.txt in this directory. */
export function getStampOutline(name: StampName, center: Point, fontSize: number): Outline {
  const scale = fontSize / STAMP_UNITS_PER_EM;
  return outlines[name].map((coordinates) =>
    makePath(coordinates.split(' ').map(Number)).map(({ x, y }) => ({
      x: Math.round(center.x + x * scale),
      y: Math.round(center.y + y * scale),
    })),
  );
}
