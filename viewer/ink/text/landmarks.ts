import type { Landmark, TextLayout } from '../../../ink/textPage';
import { intersectRects, type Point, type Rect } from '../../../protocol/geometry';

const POSITION_TOLERANCE_PX = 1.5;

/** A DOM range within one node. */
export interface NodeSpan {
  node: Node;
  startOffset: number;
  endOffset: number;
}

/** Returns one rectangle for each line that the span is on. */
export function measureSpan({ node, startOffset, endOffset }: NodeSpan): Rect[] {
  const range = new Range();
  range.setStart(node, startOffset);
  range.setEnd(node, endOffset);
  return [...range.getClientRects()].filter((rect) => rect.width > 0 && rect.height > 0);
}

export function getNodePath(node: Node): number[] {
  const parent = node.parentNode;
  if (!parent || node === node.ownerDocument?.body) return [];
  return [...getNodePath(parent), [...parent.childNodes].indexOf(node as ChildNode)];
}

function measureLandmark(body: Node, { nodePath, startOffset, endOffset }: Landmark) {
  const node = nodePath.reduce<Node | undefined>(
    (parent, index) => parent?.childNodes[index],
    body,
  );
  if (!node || endOffset > (node.nodeValue ?? node.childNodes).length) return undefined;
  return measureSpan({ node, startOffset, endOffset })[0];
}

function isAtRecordedPosition(recorded: Rect, current: Rect | undefined, origin: Point): boolean {
  if (!current) return false;
  return [
    current.x - origin.x - recorded.x,
    current.y - origin.y - recorded.y,
    current.width - recorded.width,
    current.height - recorded.height,
  ].every((difference) => Math.abs(difference) <= POSITION_TOLERANCE_PX);
}

export interface LayoutPosition {
  /** The first of the recorded words that is on the screen. */
  visibleRect: Rect;
  /** Where the recorded screen lies now; `null` if its words have moved relative to each other. */
  pageRect: Rect | null;
}

/** Returns `null` if nothing of the recorded screen is within `textRect`. */
export function locateLayout(
  { landmarks, width, height }: TextLayout,
  body: Node,
  textRect: Rect,
): LayoutPosition | null {
  const pairs = landmarks.map((landmark) => ({
    recorded: landmark.rect,
    current: measureLandmark(body, landmark),
  }));
  const visible = pairs.find(({ current }) => current && intersectRects(current, textRect));
  if (!visible?.current) return null;
  const origin = {
    x: visible.current.x - visible.recorded.x,
    y: visible.current.y - visible.recorded.y,
  };
  const isUnchanged = pairs.every(({ recorded, current }) =>
    isAtRecordedPosition(recorded, current, origin),
  );
  return {
    visibleRect: visible.current,
    pageRect: isUnchanged ? { ...origin, width, height } : null,
  };
}
