import { difference, FillRule, getBoundsPaths } from 'clipper2-ts';
import { createRect, intersectRects, type Rect, type Size } from '../protocol/geometry';
import type { Outline } from './inkUnits';
import type { Stroke } from './pageInk';
import { getStrokeOutline } from './strokeOutline';

const HIGHLIGHTER_OPACITY = 0.35;

/** What the erasers have left of one stroke. Every renderer fills it as one path. */
export interface InkShape {
  strokeIndex: number;
  color: string;
  opacity: number;
  outline: Outline;
  bounds: Rect;
}

export function getOutlineBounds(outline: Outline): Rect {
  const { left, top, right, bottom } = getBoundsPaths(outline);
  return createRect(left, top, right, bottom);
}

function eraseShapes(shapes: InkShape[], eraser: Outline, firstErasedIndex = 0): InkShape[] {
  const eraserBounds = getOutlineBounds(eraser);
  return shapes.flatMap((shape) => {
    if (shape.strokeIndex < firstErasedIndex || !intersectRects(shape.bounds, eraserBounds)) {
      return shape;
    }
    const outline = difference(shape.outline, eraser, FillRule.NonZero);
    return outline.length > 0 ? { ...shape, outline, bounds: getOutlineBounds(outline) } : [];
  });
}

/** The shapes of the first `strokeCount` strokes of a page. */
export interface ShapePrefix {
  strokeCount: number;
  shapes: readonly InkShape[];
}

/** Returns the visible ink in painting order. `prefix` saves computing the first strokes again. */
export function createInkShapes(
  strokes: readonly Stroke[],
  pageSize: Size,
  prefix: ShapePrefix = { strokeCount: 0, shapes: [] },
): InkShape[] {
  let shapes = [...prefix.shapes];
  strokes.slice(prefix.strokeCount).forEach((stroke, offset) => {
    const outline = getStrokeOutline(stroke, pageSize);
    if (stroke.tool === 'eraser') {
      shapes = eraseShapes(shapes, outline, stroke.firstErasedIndex);
      return;
    }
    shapes.push({
      strokeIndex: prefix.strokeCount + offset,
      color: stroke.color,
      opacity: stroke.tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1,
      outline,
      bounds: getOutlineBounds(outline),
    });
  });
  return shapes;
}
