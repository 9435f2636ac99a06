// Runs in the viewer page. It judges from what is painted, and shares no code with the engine.

/** A character that is not white space, or a picture or formula. */
export interface Glyph {
  /** Unique within its section. */
  id: string;
  text: string;
}

const PICTURE_SELECTOR = 'img, svg, math';

export function getVisibleFrame(): HTMLIFrameElement {
  const frames = Array.from(document.querySelectorAll('iframe')).filter(
    (frame) => getComputedStyle(frame).visibility === 'visible',
  );
  if (frames.length !== 1 || !frames[0]) throw new Error(`${frames.length} frames are visible`);
  return frames[0];
}

function containsRect(outer: DOMRect, { left, top, right, bottom }: DOMRect): boolean {
  return left >= outer.left && right <= outer.right && top >= outer.top && bottom <= outer.bottom;
}

function overlapsRect(outer: DOMRect, { left, top, right, bottom }: DOMRect): boolean {
  return right > outer.left && left < outer.right && bottom > outer.top && top < outer.bottom;
}

/** A glyph's box exceeds its ink, so only the middle half of the box must be inside `area`. */
function isLegible(area: DOMRect, rects: DOMRectList): boolean {
  // WebKit gives no width to the second letter of a ligature.
  const rect =
    Array.from(rects).findLast(({ width, height }) => width > 0 && height > 0) ?? rects[0];
  if (!rect) return false;
  const { x, y, width, height } = rect;
  return containsRect(area, new DOMRect(x + width / 4, y + height / 4, width / 2, height / 2));
}

function listTextGlyphs(node: Text, nodeIndex: number, area: DOMRect, range: Range): Glyph[] {
  range.selectNodeContents(node);
  const bounds = range.getBoundingClientRect();
  if (bounds.width === 0 || bounds.height === 0 || !overlapsRect(area, bounds)) return [];
  const isWhollyInside = containsRect(area, bounds);
  return Array.from(node.data.matchAll(/[^\s\p{Cf}\p{M}]/gu))
    .filter(({ 0: text, index }) => {
      if (isWhollyInside) return true;
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      return isLegible(area, range.getClientRects());
    })
    .map(({ 0: text, index }) => ({ id: `${nodeIndex}:${index}`, text }));
}

function listLeafNodes(node: Node): Node[] {
  if (node.nodeType === Node.TEXT_NODE) return node.nodeValue?.trim() ? [node] : [];
  const isPicture =
    node.nodeType === Node.ELEMENT_NODE && (node as Element).matches(PICTURE_SELECTOR);
  return isPicture ? [node] : Array.from(node.childNodes).flatMap(listLeafNodes);
}

/** `area` is in the coordinates of the visible frame's viewport. */
function listGlyphs(area: DOMRect): Glyph[] {
  const frameDocument = getVisibleFrame().contentDocument;
  if (!frameDocument) return [];
  const range = frameDocument.createRange();
  return listLeafNodes(frameDocument.body).flatMap((node, nodeIndex) => {
    if (node.nodeType === Node.TEXT_NODE)
      return listTextGlyphs(node as Text, nodeIndex, area, range);
    const isVisible = isLegible(area, (node as Element).getClientRects());
    return isVisible ? { id: String(nodeIndex), text: `<${node.nodeName}>` } : [];
  });
}

export function listVisibleGlyphs(): Glyph[] {
  const frame = getVisibleFrame();
  const { left, top, right, bottom, width } = frame.getBoundingClientRect();
  const scale = width / frame.offsetWidth;
  const [startX, startY] = [Math.max(0, left), Math.max(0, top)];
  const [endX, endY] = [Math.min(innerWidth, right), Math.min(innerHeight, bottom)];
  const lengths = [startX - left, startY - top, endX - startX, endY - startY];
  return listGlyphs(new DOMRect(...lengths.map((length) => length / scale)));
}

/** Omits text for screen readers, which books position about 999em before the page. */
export function listRenderedGlyphs(): Glyph[] {
  const root = getVisibleFrame().contentDocument?.documentElement;
  const limitPx = 1e8;
  const isRightToLeft = root && getComputedStyle(root).direction === 'rtl';
  const left = isRightToLeft ? -limitPx : -(root?.scrollLeft ?? 0) - 2000;
  return listGlyphs(new DOMRect(left, -limitPx, 2 * limitPx, 2 * limitPx));
}
