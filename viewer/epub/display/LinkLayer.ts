import { intersectRects, type Rect } from '../../../protocol/geometry';
import { LINK_ATTRIBUTE } from '../content/sanitizeContent';
import type { SectionFrame } from '../content/SectionFrame';
import { setElementRect } from './elements';

interface MeasuredLink {
  source: Element;
  /** One for each line, relative to the frame's unscrolled document. */
  rects: Rect[];
}

function getLinkLabel(source: Element): string {
  return source.textContent.trim() || source.querySelector('img')?.alt || 'Link';
}

/** Covers the visible links of a frame, which receives no input, with links of the viewer page. */
export class LinkLayer {
  private readonly element = document.createElement('div');
  private links: MeasuredLink[] = [];

  constructor(
    private readonly frame: SectionFrame,
    private readonly onLinkPressed: (href: string) => void,
  ) {
    this.element.className = 'book-links';
    frame.iframe.after(this.element);
  }

  /** Call after each layout, while the frame's document is not scrolled. */
  measureLinks(): void {
    const sources = this.frame.document.querySelectorAll(`[${LINK_ATTRIBUTE}]`);
    this.links = Array.from(sources, (source) => ({
      source,
      rects: [source, ...source.querySelectorAll('img')].flatMap((part) => [
        ...part.getClientRects(),
      ]),
    }));
  }

  /** `visibleRect` is relative to the frame's unscrolled document. */
  showLinks(visibleRect: Rect): void {
    // Most chapters have no link, and then a turn needs no layout at all.
    if (this.links.length === 0) return;
    const { iframe, document: frameDocument } = this.frame;
    const { scrollLeft, scrollTop } = frameDocument.documentElement;
    this.element.style.translate = `${iframe.offsetLeft - scrollLeft}px ${iframe.offsetTop - scrollTop}px`;
    this.element.replaceChildren(
      ...this.links.flatMap(({ source, rects }) =>
        rects
          .flatMap((rect) => intersectRects(rect, visibleRect) ?? [])
          .map((rect, lineIndex) => this.createLink(source, rect, lineIndex)),
      ),
    );
  }

  private createLink(source: Element, rect: Rect, lineIndex: number): HTMLElement {
    const link = document.createElement('a');
    Object.assign(link, { href: '#', draggable: false, ariaLabel: getLinkLabel(source) });
    // A link that wraps is announced and focused once.
    if (lineIndex > 0) Object.assign(link, { tabIndex: -1, ariaHidden: 'true' });
    setElementRect(link, rect);
    link.addEventListener('click', (event) => {
      event.preventDefault();
      // A pedal's Enter must not press the link again.
      link.blur();
      this.onLinkPressed(source.getAttribute(LINK_ATTRIBUTE) ?? '');
    });
    link.addEventListener('keydown', (event) => {
      if (event.key === 'Enter') event.stopPropagation();
    });
    return link;
  }
}
