import { getDisplayColor } from '../../ink/inkColor';
import { createInkShapes, type InkShape, type ShapePrefix } from '../../ink/inkShapes';
import { getInkPageSize, type Outline } from '../../ink/inkUnits';
import { layOutNote } from '../../ink/noteLayout';
import type { PageInk } from '../../ink/pageInk';
import { normalizeRect, uniteRects, type Rect, type Size } from '../../protocol/geometry';
import type { PageTheme } from '../../protocol/viewer/views';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { fillNoteLine, getNoteFont } from './canvasText';

const STROKES_PER_TASK = 16;

function createPath(outline: Outline): Path2D {
  const path = new Path2D();
  for (const polygon of outline) {
    polygon.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
  }
  return path;
}

/** A page's ink, with its geometry computed once for painting at any scale. */
export class InkDrawing {
  private readonly size;
  private readonly strokes;
  private readonly notes;
  private readonly paths = new WeakMap<InkShape, Path2D>();
  private computed: ShapePrefix = { strokeCount: 0, shapes: [] };

  constructor({ strokes, notes }: PageInk, pageSize: Size) {
    this.size = getInkPageSize(pageSize);
    this.strokes = strokes;
    this.notes = notes.map((note) => ({ ...layOutNote(note, this.size), color: note.color }));
  }

  /** Computes the geometry in short tasks, so that a densely marked page cannot delay a turn. */
  async prepareGeometry(): Promise<void> {
    while (this.computed.strokeCount < this.strokes.length) {
      const shapes = this.computeShapes(this.computed.strokeCount + STROKES_PER_TASK);
      for (const shape of shapes) this.getPath(shape);
      await yieldToEventLoop();
    }
  }

  /** In fractions of the page's size; `null` if everything is erased. */
  getBounds(): Rect | null {
    const allBounds = [...this.computeShapes(), ...this.notes].map(({ bounds }) => bounds);
    return allBounds.length > 0 ? normalizeRect(allBounds.reduce(uniteRects), this.size) : null;
  }

  /** `pageRect` is where the whole page lies in the context's coordinates. */
  paintOnto(context: CanvasRenderingContext2D, pageRect: Rect, theme: PageTheme): void {
    context.save();
    context.translate(pageRect.x, pageRect.y);
    context.scale(pageRect.width / this.size.width, pageRect.height / this.size.height);
    for (const shape of this.computeShapes()) {
      context.globalAlpha = shape.opacity;
      context.fillStyle = getDisplayColor(shape.color, theme);
      context.fill(this.getPath(shape));
    }
    context.globalAlpha = 1;
    for (const { bounds, lines, fontSize, color } of this.notes) {
      context.font = getNoteFont(fontSize);
      context.fillStyle = getDisplayColor(color, theme);
      for (const { text, baselineY } of lines) fillNoteLine(context, text, bounds.x, baselineY);
    }
    context.restore();
  }

  private computeShapes(strokeCount = this.strokes.length): readonly InkShape[] {
    const strokes = this.strokes.slice(0, strokeCount);
    const shapes = createInkShapes(strokes, this.size, this.computed);
    this.computed = { strokeCount: strokes.length, shapes };
    return shapes;
  }

  private getPath(shape: InkShape): Path2D {
    const path = this.paths.get(shape) ?? createPath(shape.outline);
    this.paths.set(shape, path);
    return path;
  }
}
