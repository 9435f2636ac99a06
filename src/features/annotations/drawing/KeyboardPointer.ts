import type { Point } from '../../../../protocol/geometry';
import { clampNumber } from '../../../../protocol/numbers';
import { createStore } from '../../../core/store';
import type { PointerListener } from '../../../ports/PointerSurface';
import { ZOOM_STEP, type Viewport } from './Viewport';

const POINTER_ID = -2;
const STEP_DISTANCE = 8;
const LONG_STEP_DISTANCE = 48;
const EDGE_MARGIN = 16;
const ARROW_DIRECTIONS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const ZOOM_FACTORS: Record<string, number> = { '+': ZOOM_STEP, '=': ZOOM_STEP, '-': 1 / ZOOM_STEP };

/** Operates every tool by keyboard: arrows move a cursor, Enter taps, and Space lowers or lifts it. */
export class KeyboardPointer {
  /** `null` until a key is used. */
  readonly cursor = createStore<(Point & { isDown: boolean }) | null>(null);

  constructor(
    private readonly viewport: Viewport,
    private readonly listener: PointerListener,
  ) {}

  /** Returns `false` for a key that it does not use. */
  handleKey(key: string, isLongStep: boolean): boolean {
    const direction = ARROW_DIRECTIONS[key];
    const zoomFactor = ZOOM_FACTORS[key];
    if (direction) {
      this.moveCursor(direction, isLongStep ? LONG_STEP_DISTANCE : STEP_DISTANCE);
    } else if (zoomFactor) {
      this.viewport.zoomPage(zoomFactor, this.getCursor());
    } else if (key === ' ') {
      this.setDown(!this.getCursor().isDown);
    } else if (key === 'Enter') {
      this.setDown(true);
      this.setDown(false);
    } else {
      return false;
    }
    return true;
  }

  setDown(isDown: boolean): void {
    if (isDown === this.getCursor().isDown) return;
    this.cursor.setState({ ...this.getCursor(), isDown });
    if (isDown) this.listener.pressPointer(this.getSample());
    else this.listener.releasePointer(POINTER_ID);
  }

  private getCursor() {
    return this.cursor.getState() ?? { ...this.viewport.center, isDown: false };
  }

  private getSample() {
    const { x, y } = this.getCursor();
    return { x, y, pointerId: POINTER_ID, isFinger: false, pressure: null };
  }

  /** At the edge of the viewport, the page moves instead of the cursor. */
  private moveCursor(direction: Point, distance: number): void {
    const { x, y, isDown } = this.getCursor();
    const { width, height } = this.viewport.size;
    const target = { x: x + direction.x * distance, y: y + direction.y * distance };
    const position = {
      x: clampNumber(target.x, EDGE_MARGIN, width - EDGE_MARGIN),
      y: clampNumber(target.y, EDGE_MARGIN, height - EDGE_MARGIN),
    };
    this.viewport.movePage(target, position);
    this.cursor.setState({ ...position, isDown });
    this.listener.movePointer(this.getSample());
  }
}
