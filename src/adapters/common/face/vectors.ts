export type Vector = readonly [x: number, y: number, z: number];

export function subtractVectors(first: Vector, second: Vector): Vector {
  return [first[0] - second[0], first[1] - second[1], first[2] - second[2]];
}

export function getDotProduct(first: Vector, second: Vector): number {
  return first[0] * second[0] + first[1] * second[1] + first[2] * second[2];
}

export function getDistance(first: Vector, second: Vector): number {
  return Math.hypot(...subtractVectors(first, second));
}

/** Returns the unit vector that points from `start` to `end`. */
export function getDirection(start: Vector, end: Vector): Vector {
  const [x, y, z] = subtractVectors(end, start);
  const length = Math.hypot(x, y, z);
  return [x / length, y / length, z / length];
}

export function convertToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function getCentroid(points: Vector[]): Vector {
  const getMean = (axis: 0 | 1 | 2) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return [getMean(0), getMean(1), getMean(2)];
}
