import type { Rect } from '../../../protocol/geometry';

/** Hides an element that must keep its layout. */
export const INACTIVE_CLASS = 'book-inactive';

export function appendDiv(parent: Element, className: string): HTMLElement {
  return parent.appendChild(Object.assign(document.createElement('div'), { className }));
}

export function setElementRect({ style }: HTMLElement, { x, y, width, height }: Rect): void {
  Object.assign(style, {
    left: `${x}px`,
    top: `${y}px`,
    width: `${width}px`,
    height: `${height}px`,
  });
}
