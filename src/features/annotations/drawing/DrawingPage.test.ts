import type { PointerSample } from '../../../ports/PointerSurface';
import { TOOL_SETTINGS, type Tool } from '../../../storage/schemas/annotationTools';
import { EditHistory } from '../EditHistory';
import { DrawingPage } from './DrawingPage';

type Pointer = Omit<PointerSample, 'x' | 'y'>;
type Position = [x: number, y: number];

const PEN: Pointer = { pointerId: 1, isFinger: false, pressure: 0.8 };
const FINGER: Pointer = { pointerId: 2, isFinger: true, pressure: null };
const THUMB: Pointer = { ...FINGER, pointerId: 3 };
/** The square page fits into 1000 points, inside this margin. */
const MARGIN = 8;

let history: EditHistory;
let page: DrawingPage;
let tool: Tool;
let canFingerDraw: boolean;
let noteAnswer: string | null;

beforeEach(() => {
  const annotation = { id: 'a/0', documentId: 'a', page: 0, strokes: [], notes: [] };
  history = new EditHistory({ pages: [annotation], currentIndex: 0 });
  tool = 'pen';
  canFingerDraw = false;
  const context = {
    history,
    getToolSettings: () => ({ ...TOOL_SETTINGS.defaults, tool }),
    canFingerDraw: () => canFingerDraw,
    askForNoteText: () => Promise.resolve(noteAnswer),
  };
  const areaLength = 1000 + 2 * MARGIN;
  page = new DrawingPage(
    context,
    { width: 1, height: 1 },
    { width: areaLength, height: areaLength },
  );
});

function pressPointer(pointer: Pointer, [x, y]: Position): void {
  page.pointers.pressPointer({ ...pointer, x: x + MARGIN, y: y + MARGIN });
}

function movePointer(pointer: Pointer, [x, y]: Position): void {
  page.pointers.movePointer({ ...pointer, x: x + MARGIN, y: y + MARGIN });
}

function dragPointer(pointer: Pointer, start: Position, ...positions: Position[]): void {
  pressPointer(pointer, start);
  for (const position of positions) movePointer(pointer, position);
  page.pointers.releasePointer(pointer.pointerId);
}

function formatStrokes(): string[] {
  return page.getInk().strokes.map(({ points }) => points.join(' '));
}

describe('a pen', () => {
  test('records fractions of the page and pressures', () => {
    dragPointer(PEN, [100, 200], [300, 400]);

    expect(formatStrokes()).toEqual(['0.1,0.2 0.3,0.4']);
    expect(page.getInk().strokes[0]?.pressures).toEqual([0.8, 0.8]);
  });

  test('leaves no mark beside the page', () => {
    dragPointer(PEN, [900, 200], [1100, 400], [900, 600]);

    expect(formatStrokes()).toEqual(['0.9,0.2 1,0.3', '1,0.5 0.9,0.6']);
  });

  test('draws at the right position on a zoomed page', () => {
    page.viewport.zoomPage(2);
    dragPointer(PEN, [0, 1000]);

    expect(formatStrokes()).toEqual(['0.25,0.75']);
  });

  test('keeps a stroke that the system interrupts', () => {
    pressPointer(PEN, [100, 100]);
    page.pointers.cancelPointer(PEN.pointerId);

    expect(formatStrokes()).toHaveLength(1);
  });
});

describe.each([false, true])('with fingerDraws %s', (fingerDraws) => {
  beforeEach(() => {
    canFingerDraw = fingerDraws;
  });

  test.each([
    ['before', [FINGER, PEN]],
    ['after', [PEN, FINGER]],
  ])('a palm that lands %s the pen neither draws nor pans', (_order, pointers) => {
    const initialRect = page.viewport.pageRect.getState();
    for (const pointer of pointers) pressPointer(pointer, [500, 500]);
    movePointer(FINGER, [700, 700]);
    movePointer(PEN, [400, 400]);
    page.pointers.releasePointer(PEN.pointerId);
    movePointer(FINGER, [800, 800]);
    page.pointers.releasePointer(FINGER.pointerId);

    expect(formatStrokes()).toEqual(['0.5,0.5 0.4,0.4']);
    expect(page.viewport.pageRect.getState()).toEqual(initialRect);
  });

  test('two fingers pinch without drawing', () => {
    pressPointer(FINGER, [400, 500]);
    dragPointer(THUMB, [600, 500], [800, 500]);
    page.pointers.releasePointer(FINGER.pointerId);

    expect(page.viewport.pageRect.getState().width).toBe(2000);
    expect(formatStrokes()).toEqual([]);
  });
});

test('a stamp lands where the pointer lifts', () => {
  tool = 'stamp';
  dragPointer(PEN, [100, 100], [200, 300]);

  expect(page.getInk().strokes).toMatchObject([{ stamp: 'fingering1', points: [[0.2, 0.3]] }]);
});

describe('the eraser', () => {
  beforeEach(() => {
    dragPointer(PEN, [100, 100], [200, 100]);
    tool = 'eraser';
  });

  test('records nothing away from the ink', () => {
    dragPointer(PEN, [500, 500], [600, 600]);

    expect(history.state.getState().undoStack).toHaveLength(1);
  });

  test('leaves no stroke when all ink is gone', () => {
    dragPointer(PEN, [50, 100], [250, 100]);

    expect(formatStrokes()).toEqual([]);
  });

  test('can be undone and redone', () => {
    const countPieces = () => page.shapeCache.getShapes(page.getInk().strokes)[0]?.outline.length;
    dragPointer(PEN, [150, 50], [150, 150]);

    history.undoChange();
    expect(countPieces()).toBe(1);
    history.redoChange();
    expect(countPieces()).toBe(2);
  });
});

describe('a note', () => {
  async function answerTap(position: Position, answer: string | null): Promise<void> {
    noteAnswer = answer;
    dragPointer(PEN, position);
    await Promise.resolve();
  }

  beforeEach(async () => {
    tool = 'note';
    await answerTap([100, 100], 'breathe');
  });

  test('is moved by dragging', () => {
    dragPointer(PEN, [110, 110], [310, 510]);

    expect(page.getInk().notes).toMatchObject([{ text: 'breathe', x: 0.3, y: 0.5 }]);
  });

  test('is edited by tapping', async () => {
    await answerTap([110, 110], 'do not breathe');

    expect(page.getInk().notes).toMatchObject([{ text: 'do not breathe', x: 0.1, y: 0.1 }]);
  });

  test('can be deleted', async () => {
    await answerTap([110, 110], null);

    expect(page.getInk().notes).toEqual([]);
  });
});
