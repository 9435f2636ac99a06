import { createRect, normalizeRect, UNIT_RECT, type Rect } from '../../../protocol/geometry';
import { findSplitY } from '../viewLayout';
import { analyzePage } from './analyzePage';
import { createPrintMask } from './printMask';

const PAGE_SIZE = { width: 1000, height: 1400 };
const STAFF_HEIGHT = 41;

function createStaff(top: number): Rect[] {
  return [0, 10, 20, 30, 40].map((offset) => createRect(150, top + offset, 850, top + offset + 1));
}

/** Two staves that a barline joins. */
function createSystem(top: number, height: number): Rect[] {
  return [
    ...createStaff(top),
    ...createStaff(top + height - STAFF_HEIGHT),
    createRect(150, top, 152, top + height),
  ];
}

/** `skew` is the vertical shift per pixel of width, as on a crooked scan. */
function analyzeShapes(shapes: Rect[], { paperShade = 255, skew = 0 } = {}) {
  const rgba = new Uint8Array(PAGE_SIZE.width * PAGE_SIZE.height * 4).fill(paperShade);
  for (const shape of shapes) {
    for (let y = shape.y; y < shape.y + shape.height; y++) {
      for (let x = shape.x; x < shape.x + shape.width; x++) {
        const offset =
          ((y + Math.round(x * skew)) * PAGE_SIZE.width + x - Math.round(y * skew)) * 4;
        rgba.fill(20, offset, offset + 3);
      }
    }
  }
  return analyzePage(createPrintMask(rgba, PAGE_SIZE));
}

// The middle of the page lies between the two staves of the second system.
const THREE_SYSTEMS = [300, 590, 880].flatMap((top) => createSystem(top, 220));
const MUSIC_BOUNDS = normalizeRect(createRect(150, 300, 850, 1100), PAGE_SIZE);
const DARK_EDGES = [createRect(0, 0, 40, 1400), createRect(0, 1370, 1000, 1400)];

describe('the content bounds', () => {
  test('enclose the music on yellowed paper', () => {
    expect(analyzeShapes(THREE_SYSTEMS, { paperShade: 180 }).contentBounds).toEqual(MUSIC_BOUNDS);
  });

  test('leave out specks in the margins', () => {
    const specks = [createRect(60, 80, 63, 83), createRect(940, 1300, 944, 1303)];
    expect(analyzeShapes([...THREE_SYSTEMS, ...specks]).contentBounds).toEqual(MUSIC_BOUNDS);
  });

  test('leave out the dark edges of a scan', () => {
    expect(analyzeShapes([...THREE_SYSTEMS, ...DARK_EDGES]).contentBounds).toEqual(MUSIC_BOUNDS);
  });

  test('keep a staccato dot above the first staff', () => {
    const { contentBounds } = analyzeShapes([...THREE_SYSTEMS, createRect(400, 288, 403, 291)]);
    expect(contentBounds.y).toBe(288 / PAGE_SIZE.height);
  });

  test('keep music that runs into a dark edge', () => {
    const { contentBounds } = analyzeShapes([
      ...THREE_SYSTEMS,
      ...DARK_EDGES,
      createRect(30, 300, 150, 301),
    ]);
    expect(contentBounds.x).toBe(0);
  });

  test('of a blank page are the whole page', () => {
    expect(analyzeShapes([]).contentBounds).toEqual(UNIT_RECT);
  });
});

describe('the split', () => {
  const isBetweenSystems = (y: number) => (y > 535 && y < 590) || (y > 825 && y < 880);

  test.each([
    ['a clean page', THREE_SYSTEMS, 0],
    ['a scan with dark edges', [...THREE_SYSTEMS, ...DARK_EDGES], 0],
    ['a crooked scan', THREE_SYSTEMS, 0.015],
  ])('falls between two systems on %s', (_name, shapes, skew) => {
    const splitRow = findSplitY(analyzeShapes(shapes, { skew })) * PAGE_SIZE.height;
    expect(isBetweenSystems(splitRow)).toBe(true);
  });

  test('avoids the spaces of a single staff across the middle', () => {
    const splitRow =
      findSplitY(analyzeShapes([565, 675, 785].flatMap(createStaff))) * PAGE_SIZE.height;
    // The gaps on both sides of the middle staff are equally good.
    const distanceFromMiddleLine = Math.abs(splitRow - 695);
    expect(distanceFromMiddleLine).toBeGreaterThan(30);
    expect(distanceFromMiddleLine).toBeLessThan(80);
  });
});
