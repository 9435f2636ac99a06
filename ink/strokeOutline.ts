import { EndType, inflatePaths, JoinType } from 'clipper2-ts';
import { getStroke } from 'perfect-freehand';
import simplify from 'simplify-js';
import type { Point, Size } from '../protocol/geometry';
import type { Outline } from './inkUnits';
import { interpolateSamples, type StrokeSample } from './interpolateSamples';
import type { Stroke } from './pageInk';
import { getStampOutline } from './stamps/stampOutline';

/** The pressure at which a pen has its nominal width. */
const NEUTRAL_PRESSURE = 0.5;
const PEN_THINNING = 0.6;
const SAMPLE_SPACING_UNITS = 70;
const OUTLINE_TOLERANCE_UNITS = 2;
/** A fraction of the tip's width. Offsetting a curve with all of its jitter is too slow to draw. */
const WIDE_TIP_TOLERANCE = 0.04;

function simplifyPoints(points: Point[], tolerance: number): Point[] {
  return simplify(points, tolerance).map(({ x, y }) => ({
    x: Math.round(x),
    y: Math.round(y),
  }));
}

function getPenOutline(samples: StrokeSample[], size: number): Outline {
  const polygon = getStroke(samples, {
    size,
    thinning: PEN_THINNING,
    smoothing: 0.15,
    streamline: 0.45,
    simulatePressure: false,
    last: true,
  });
  return [
    simplifyPoints(
      polygon.map(([x, y]) => ({ x, y })),
      OUTLINE_TOLERANCE_UNITS,
    ),
  ];
}

/** Returns the area that a stroke covers on a page of `pageSize`, in ink units. */
export function getStrokeOutline(stroke: Stroke, pageSize: Size): Outline {
  const { tool, stamp, points, pressures } = stroke;
  const size = stroke.width * pageSize.width;
  const samples = points.map(([x, y], index) => ({
    x: x * pageSize.width,
    y: y * pageSize.height,
    pressure: pressures?.[index] ?? NEUTRAL_PRESSURE,
  }));
  if (stamp) return samples.flatMap((center) => getStampOutline(stamp, center, size));

  const curve = interpolateSamples(samples, SAMPLE_SPACING_UNITS);
  if (tool === 'pen') return getPenOutline(curve, size);
  // A freehand outline has gaps where a wide tip turns tightly. An offset of the curve has none.
  const centerLine = simplifyPoints(curve, size * WIDE_TIP_TOLERANCE);
  return inflatePaths([centerLine], size / 2, JoinType.Round, EndType.Round);
}
