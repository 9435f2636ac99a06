import type { Point } from '../../protocol/geometry';

// The page may be in another frame, so code for both targets avoids `instanceof` and the global `document`.

/** Returns the topmost element at `point`, looking into open shadow roots. */
export function findElementAt(page: Document, { x, y }: Point): Element | null {
  let element = page.elementFromPoint(x, y);
  while (element?.shadowRoot) {
    const innerElement = element.shadowRoot.elementFromPoint(x, y);
    if (!innerElement || innerElement === element) break;
    element = innerElement;
  }
  return element;
}

/** Lists `element` and its ancestors as they are rendered, through slots and shadow roots. */
export function listAncestors(element: Element | null): Element[] {
  // A form field named "parentElement" shadows that property, and so creates a cycle.
  const ancestors = new Set<Element>();
  let current = element;
  while (current && !ancestors.has(current)) {
    ancestors.add(current);
    const shadowHost = (current.parentNode as Partial<ShadowRoot> | null)?.host;
    current = current.assignedSlot ?? current.parentElement ?? shadowHost ?? null;
  }
  return [...ancestors];
}

/** Returns the element that an event happened on, also inside an open shadow root. */
export function getEventElement(event: Event): HTMLElement {
  return event.composedPath()[0] as HTMLElement;
}

/** Returns the absolute URL of the link that an event happened on. */
export function findLinkUrl(event: Event): string | null {
  const link = getEventElement(event).closest<HTMLAnchorElement>(':is(a, area)[href]:not(svg a)');
  return link?.href ?? null;
}

/** Finds the element that the fragment of `url` names. */
export function findFragmentTarget(root: ParentNode, url: string): Element | null {
  const fragment = new URL(url).hash.slice(1);
  // Unlike decodeURIComponent, URLSearchParams accepts a stray percent sign.
  const decodedFragment = new URLSearchParams(`id=${fragment}`).get('id') ?? '';
  const selectors = [fragment, decodedFragment]
    .map((name) => CSS.escape(name))
    .map((name) => `[id="${name}"], a[name="${name}"]`);
  return fragment ? root.querySelector(selectors.join()) : null;
}
