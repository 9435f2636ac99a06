import { findElementAt, listAncestors } from './elementTree';
import { getReadableRect } from './readableArea';
import { setScrollTop } from './scrollStep';

/** The content at the top of the screen, in a form that survives a reflow. */
export interface ScrollAnchor {
  element: Element;
  /** The share of the element's height that is above the readable area. */
  hiddenFraction: number;
}

/** Finds the first block in the normal flow of `parent` that reaches below `clientY`. */
function findBlockBelow(parent: Element, clientY: number): Element | undefined {
  return Array.from(parent.children).find((child) => {
    const { bottom, height } = child.getBoundingClientRect();
    if (height === 0 || bottom <= clientY) return false;
    const { display, position, cssFloat } = getComputedStyle(child);
    return !display.startsWith('inline') && /static|relative/.test(position) && cssFloat === 'none';
  });
}

/** Returns `null` at the top of the page, which needs no anchor. */
export function findScrollAnchor(scroller: Element): ScrollAnchor | null {
  if (scroller.scrollTop === 0) return null;
  const { x, y, width } = getReadableRect(scroller, ['top']);
  const topElement = findElementAt(scroller.ownerDocument, { x: x + width / 2, y: y + 1 });
  let block = listAncestors(topElement).find(
    (ancestor) => getComputedStyle(ancestor).display !== 'inline',
  );
  let element = scroller;
  while (block) {
    element = block;
    block = findBlockBelow(element, y);
  }
  const { top, height } = element.getBoundingClientRect();
  return height > 0 ? { element, hiddenFraction: (y - top) / height } : null;
}

export function scrollToAnchor(scroller: Element, { element, hiddenFraction }: ScrollAnchor): void {
  const { top, height } = element.getBoundingClientRect();
  // A responsive layout may have hidden the element.
  if (height === 0) return;
  const distance = top + height * hiddenFraction - getReadableRect(scroller, ['top']).y;
  setScrollTop(scroller, scroller.scrollTop + distance);
}
