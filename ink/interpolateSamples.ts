import type { Point } from '../protocol/geometry';

export interface StrokeSample extends Point {
  pressure: number;
}

function getDirection(start: Point, end: Point): Point {
  const length = Math.hypot(end.x - start.x, end.y - start.y) || 1;
  return { x: (end.x - start.x) / length, y: (end.y - start.y) / length };
}

/** Returns the tangent where a segment meets its neighbor. A turn over 60° stays a corner. */
function getTangent(direction: Point, neighbor: Point): Point {
  if (direction.x * neighbor.x + direction.y * neighbor.y < 0.5) return direction;
  return { x: (direction.x + neighbor.x) / 2, y: (direction.y + neighbor.y) / 2 };
}

/** Evaluates one coordinate of a cubic Hermite curve at `t`, from 0 to 1. */
function evaluateHermite(
  start: number,
  end: number,
  startSlope: number,
  endSlope: number,
  t: number,
): number {
  return (
    start +
    (end - start) * t * t * (3 - 2 * t) +
    t * (1 - t) * (startSlope * (1 - t) - endSlope * t)
  );
}

/**
 * Adds samples along a spline, about `maxSpacing` apart. A fast stroke has few samples, and would
 * otherwise be drawn as a polygon that cuts its own curves.
 */
export function interpolateSamples(samples: StrokeSample[], maxSpacing: number): StrokeSample[] {
  const curve: StrokeSample[] = [];
  samples.forEach((end, index) => {
    const start = samples[index - 1] ?? end;
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const stepCount = Math.ceil(length / maxSpacing);
    const direction = getDirection(start, end);
    const startTangent = getTangent(direction, getDirection(samples[index - 2] ?? start, start));
    const endTangent = getTangent(direction, getDirection(end, samples[index + 1] ?? end));
    for (let step = 1; step < stepCount; step++) {
      const t = step / stepCount;
      curve.push({
        x: evaluateHermite(start.x, end.x, startTangent.x * length, endTangent.x * length, t),
        y: evaluateHermite(start.y, end.y, startTangent.y * length, endTangent.y * length, t),
        pressure: start.pressure + (end.pressure - start.pressure) * t,
      });
    }
    curve.push(end);
  });
  return curve;
}
