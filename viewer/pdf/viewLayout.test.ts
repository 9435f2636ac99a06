import { UNIT_RECT } from '../../protocol/geometry';
import { layOutHalves, layOutPage, layOutSpread, type AnalyzedPage } from './viewLayout';

const PORTRAIT_SCREEN = { size: { width: 1200, height: 1600 }, fit: 'page' } as const;
const LANDSCAPE_SIZE = { width: 2400, height: 1200 };

/** A 600 by 800 page that is printed everywhere except at `gapPct` of its height. */
function createPage(pageIndex: number, gapPct = 50): AnalyzedPage {
  const rowCosts = Float32Array.from({ length: 800 }, (_, row) => (row === gapPct * 8 ? 0 : 1000));
  return {
    pageIndex,
    size: { width: 600, height: 800 },
    bounds: UNIT_RECT,
    contentBounds: UNIT_RECT,
    rowCosts,
  };
}

test('fit page shows the whole page', () => {
  expect(layOutPage(createPage(0), { size: LANDSCAPE_SIZE, fit: 'page' }).size).toEqual({
    width: 900,
    height: 1200,
  });
});

test('fit width fills the width and overflows downward', () => {
  expect(layOutPage(createPage(0), { size: LANDSCAPE_SIZE, fit: 'width' }).size).toEqual({
    width: 2400,
    height: 3200,
  });
});

test('cropping enlarges the content to the screen', () => {
  const page = { ...createPage(0), bounds: { x: 0.25, y: 0.25, width: 0.5, height: 0.5 } };
  expect(layOutPage(page, PORTRAIT_SCREEN).tiles[0]?.region.clip).toEqual({
    x: 600,
    y: 800,
    width: 1200,
    height: 1600,
  });
});

test('a spread puts the second page to the right of the first', () => {
  const { tiles } = layOutSpread(createPage(0), createPage(1), {
    size: LANDSCAPE_SIZE,
    fit: 'page',
  });
  expect(tiles.map(({ region, origin }) => [region.pageIndex, origin.x])).toEqual([
    [0, 0],
    [1, 904],
  ]);
});

describe('halves', () => {
  const layOutWithNextGap = (gapPct: number, splitY: number | null = null) =>
    layOutHalves(createPage(0), createPage(1, gapPct), splitY, PORTRAIT_SCREEN).tiles;

  test('leave the bottom where the whole page had it', () => {
    const [, bottom] = layOutWithNextGap(50);
    expect(bottom?.region.pageSize).toEqual(PORTRAIT_SCREEN.size);
    expect(bottom?.origin).toEqual({ x: 0, y: bottom?.region.clip.y });
  });

  test("end the top at the next page's own gap", () => {
    expect(layOutWithNextGap(40)[0]?.region.clip.height).toBe(641);
  });

  test('shrink a top that is slightly too tall instead of cutting a system', () => {
    const [top, bottom] = layOutWithNextGap(55);
    expect(top?.region.clip.height).toBe(bottom?.origin.y);
    expect(top?.region.pageSize.height).toBeCloseTo(1600 * (50 / 55), -1);
  });

  test('use a split that the user has moved', () => {
    expect(layOutWithNextGap(50, 0.75)[1]?.origin.y).toBe(1200);
  });
});
