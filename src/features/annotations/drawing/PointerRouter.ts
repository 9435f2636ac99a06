import type { Point } from '../../../../protocol/geometry';
import { clampNumber } from '../../../../protocol/numbers';
import type { PointerListener, PointerSample, WheelStep } from '../../../ports/PointerSurface';
import type { Viewport } from './Viewport';

/** Smaller movements are sensor noise, and would only enlarge the record. */
const MIN_SAMPLE_DISTANCE = 0.75;
const WHEEL_ZOOM_RATE = 0.01;
/** A mouse wheel reports much larger steps than a trackpad pinch. */
const MAX_WHEEL_ZOOM_DELTA = 25;

/** What a tool does between the press and the release of a pointer. */
export interface PointerDrag {
  addSample(sample: PointerSample): void;
  commitDrag(): void;
  abortDrag(): void;
}

interface RouterOptions {
  startDrag: (sample: PointerSample) => PointerDrag;
  canFingerDraw: () => boolean;
}

function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Decides what each pointer does: draw, pan, pinch, or nothing because it is a palm. */
export class PointerRouter implements PointerListener {
  private readonly fingers = new Map<number, Point>();
  private drawing: { sample: PointerSample; drag: PointerDrag } | null = null;

  constructor(
    private readonly viewport: Viewport,
    private readonly options: RouterOptions,
  ) {}

  pressPointer(sample: PointerSample): void {
    // A contact that starts while the pen is down stays ignored after the pen lifts.
    if (sample.isFinger && this.drawing?.sample.isFinger === false) return;
    this.interruptDrawing();
    if (sample.isFinger) this.fingers.set(sample.pointerId, sample);
    else this.fingers.clear();
    if (!sample.isFinger || (this.fingers.size === 1 && this.options.canFingerDraw())) {
      this.drawing = { sample, drag: this.options.startDrag(sample) };
    }
  }

  movePointer(sample: PointerSample): void {
    if (this.drawing?.sample.pointerId === sample.pointerId) {
      if (getDistance(sample, this.drawing.sample) < MIN_SAMPLE_DISTANCE) return;
      this.drawing.sample = { ...sample, isFinger: this.drawing.sample.isFinger };
      this.drawing.drag.addSample(sample);
    } else if (this.fingers.has(sample.pointerId)) {
      const before = this.measureFingers();
      this.fingers.set(sample.pointerId, sample);
      const after = this.measureFingers();
      this.viewport.movePage(before.center, after.center, after.span / before.span);
    }
  }

  releasePointer(pointerId: number): void {
    this.fingers.delete(pointerId);
    if (this.drawing?.sample.pointerId !== pointerId) return;
    this.drawing.drag.commitDrag();
    this.drawing = null;
  }

  cancelPointer(pointerId: number): void {
    this.fingers.delete(pointerId);
    if (this.drawing?.sample.pointerId === pointerId) this.interruptDrawing();
  }

  turnWheel({ x, y, deltaX, deltaY, isZoom }: WheelStep): void {
    if (this.drawing) return;
    const zoomDelta = clampNumber(deltaY, -MAX_WHEEL_ZOOM_DELTA, MAX_WHEEL_ZOOM_DELTA);
    if (isZoom) this.viewport.zoomPage(Math.exp(-zoomDelta * WHEEL_ZOOM_RATE), { x, y });
    else this.viewport.movePage({ x, y }, { x: x - deltaX, y: y - deltaY });
  }

  /** An interrupted finger was a palm or the start of a pinch. A pen's stroke was intended. */
  private interruptDrawing(): void {
    if (this.drawing?.sample.isFinger) this.drawing.drag.abortDrag();
    else this.drawing?.drag.commitDrag();
    this.drawing = null;
  }

  private measureFingers(): { center: Point; span: number } {
    const [first = this.viewport.center, second = first] = this.fingers.values();
    return {
      center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
      span: Math.max(1, getDistance(first, second)),
    };
  }
}
