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

/**
 * Adds samples along a Hermite spline, about `maxSpacing` apart. A fast stroke has few samples, and
 * would otherwise be drawn as a polygon that cuts its own curves.
 */
export function interpolateSamples(samples: StrokeSample[], maxSpacing: number): StrokeSample[] {
  return samples.flatMap((end, index) => {
    const start = samples[index - 1] ?? end;
    const length = Math.hypot(end.x - start.x, end.y - start.y);
    const stepCount = Math.ceil(length / maxSpacing);
    if (stepCount <= 1) return end;

    const direction = getDirection(start, end);
    const startTangent = getTangent(direction, getDirection(samples[index - 2] ?? start, start));
    const endTangent = getTangent(direction, getDirection(end, samples[index + 1] ?? end));
    return Array.from({ length: stepCount }, (_, stepIndex) => {
      const t = (stepIndex + 1) / stepCount;
      const interpolateAxis = (axis: keyof Point) =>
        start[axis] +
        (end[axis] - start[axis]) * t * t * (3 - 2 * t) +
        length * t * (1 - t) * (startTangent[axis] * (1 - t) - endTangent[axis] * t);
      return {
        x: interpolateAxis('x'),
        y: interpolateAxis('y'),
        pressure: start.pressure + (end.pressure - start.pressure) * t,
      };
    });
  });
}
