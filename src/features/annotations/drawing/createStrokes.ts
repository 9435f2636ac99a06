import type { Stroke } from '../../../../ink/pageInk';
import type { Point } from '../../../../protocol/geometry';
import { clampNumber } from '../../../../protocol/numbers';

/** A pointer's position in fractions of the page. It can lie outside the page. */
export interface PageSample extends Point {
  pressure: number | null;
}

export type StrokeStyle = Pick<Stroke, 'tool' | 'color' | 'width' | 'stamp'>;

/** Five decimals are finer than a pixel at the highest zoom. */
export function roundFraction(fraction: number): number {
  return Math.round(clampNumber(fraction, 0, 1) * 1e5) / 1e5;
}

export function isOnPage({ x, y }: Point): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1;
}

/** Returns where the line from `inside` to `outside` leaves the page. */
function findEdgeCrossing(inside: PageSample, outside: Point): PageSample {
  const getInsideShare = (start: number, end: number) =>
    start === end ? 1 : (clampNumber(end, 0, 1) - start) / (end - start);
  const share = Math.min(getInsideShare(inside.x, outside.x), getInsideShare(inside.y, outside.y));
  return {
    x: inside.x + (outside.x - inside.x) * share,
    y: inside.y + (outside.y - inside.y) * share,
    pressure: inside.pressure,
  };
}

function splitAtPageEdges(samples: PageSample[]): PageSample[][] {
  const runs: PageSample[][] = [];
  samples.forEach((sample, index) => {
    if (!isOnPage(sample)) return;
    const [previous, next] = [samples[index - 1], samples[index + 1]];
    if (!previous) runs.push([]);
    else if (!isOnPage(previous)) runs.push([findEdgeCrossing(sample, previous)]);
    runs.at(-1)?.push(sample);
    if (next && !isOnPage(next)) runs.at(-1)?.push(findEdgeCrossing(sample, next));
  });
  return runs;
}

function createStroke(style: StrokeStyle, samples: PageSample[]): Stroke {
  const stroke: Stroke = {
    ...style,
    points: samples.map(({ x, y }) => [roundFraction(x), roundFraction(y)]),
  };
  // A stylus can report no pressure as it lands or lifts.
  const firstPressure = samples.find(({ pressure }) => pressure !== null)?.pressure ?? null;
  if (firstPressure === null) return stroke;
  const pressures: number[] = [];
  for (const { pressure } of samples) {
    pressures.push(Math.round((pressure ?? pressures.at(-1) ?? firstPressure) * 100) / 100);
  }
  return { ...stroke, pressures };
}

/** As on paper, a pointer leaves no mark beside the page, and starts a new stroke on returning. */
export function createStrokes(style: StrokeStyle, samples: PageSample[]): Stroke[] {
  return splitAtPageEdges(samples).map((run) => createStroke(style, run));
}
