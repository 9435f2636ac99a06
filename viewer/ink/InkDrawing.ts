import { getDisplayColor } from '../../ink/inkColor';
import { createInkShapes } from '../../ink/inkShapes';
import { getInkPageSize, type Outline } from '../../ink/inkUnits';
import { layOutNote } from '../../ink/noteLayout';
import type { PageInk } from '../../ink/pageInk';
import { normalizeRect, uniteRects, type Rect, type Size } from '../../protocol/geometry';
import type { PageTheme } from '../../protocol/viewer/views';
import { fillNoteLine, getNoteFont } from './canvasText';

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
  private readonly shapes;
  private readonly notes;

  constructor({ strokes, notes }: PageInk, pageSize: Size) {
    this.size = getInkPageSize(pageSize);
    this.shapes = createInkShapes(strokes, this.size).map(({ outline, ...shape }) => ({
      ...shape,
      path: createPath(outline),
    }));
    this.notes = notes.map((note) => ({ ...layOutNote(note, this.size), color: note.color }));
  }

  /** In fractions of the page's size; `null` if everything is erased. */
  getBounds(): Rect | null {
    const allBounds = [...this.shapes, ...this.notes].map(({ bounds }) => bounds);
    return allBounds.length > 0 ? normalizeRect(allBounds.reduce(uniteRects), this.size) : null;
  }

  /** `pageRect` is where the whole page lies in the context's coordinates. */
  paintOnto(context: CanvasRenderingContext2D, pageRect: Rect, theme: PageTheme): void {
    context.save();
    context.translate(pageRect.x, pageRect.y);
    context.scale(pageRect.width / this.size.width, pageRect.height / this.size.height);
    for (const { path, color, opacity } of this.shapes) {
      context.globalAlpha = opacity;
      context.fillStyle = getDisplayColor(color, theme);
      context.fill(path);
    }
    context.globalAlpha = 1;
    for (const { bounds, lines, fontSize, color } of this.notes) {
      context.font = getNoteFont(fontSize);
      context.fillStyle = getDisplayColor(color, theme);
      for (const { text, baselineY } of lines) fillNoteLine(context, text, bounds.x, baselineY);
    }
    context.restore();
  }
}
