export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = Point & Size;

/** A whole page, in fractions of its size. */
export const UNIT_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function createRect(left: number, top: number, right: number, bottom: number): Rect {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function uniteRects(first: Rect, second: Rect): Rect {
  return createRect(
    Math.min(first.x, second.x),
    Math.min(first.y, second.y),
    Math.max(first.x + first.width, second.x + second.width),
    Math.max(first.y + first.height, second.y + second.height),
  );
}

export function intersectRects(first: Rect, second: Rect): Rect | null {
  const intersection = createRect(
    Math.max(first.x, second.x),
    Math.max(first.y, second.y),
    Math.min(first.x + first.width, second.x + second.width),
    Math.min(first.y + first.height, second.y + second.height),
  );
  return intersection.width > 0 && intersection.height > 0 ? intersection : null;
}

export function expandRect({ x, y, width, height }: Rect, margin: number): Rect {
  return createRect(x - margin, y - margin, x + width + margin, y + height + margin);
}

/** Converts `rect` to fractions of `size`. */
export function normalizeRect(rect: Rect, size: Size): Rect {
  return {
    x: rect.x / size.width,
    y: rect.y / size.height,
    width: rect.width / size.width,
    height: rect.height / size.height,
  };
}
