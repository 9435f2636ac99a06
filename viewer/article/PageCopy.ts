import { resolveLazyImages } from '../webpage/lazyImages';

const SOURCE_INDEX_ATTRIBUTE = 'data-source-index';

export interface SourcePair {
  element: Element;
  /** The element of the page that `element` was copied from. */
  source: Element;
}

/** Returns `NaN` for an element that Readability has created. */
function getSourceIndex(element: Element): number {
  return Number(element.getAttribute(SOURCE_INDEX_ATTRIBUTE) ?? NaN);
}

/** A copy of the page for Readability to change, whose elements can be traced to their sources. */
export class PageCopy {
  readonly document: Document;
  private readonly sources: Element[];

  constructor(page: Document) {
    this.sources = Array.from(page.querySelectorAll('*'));
    this.document = page.cloneNode(true) as Document;
    this.document.querySelectorAll('*').forEach((element, index) => {
      element.setAttribute(SOURCE_INDEX_ATTRIBUTE, String(index));
    });
    resolveLazyImages(this.document);
  }

  /** Pairs each element of `content` that matches `selector` with its source. */
  listSourcePairs(content: Element, selector: string): SourcePair[] {
    return Array.from(content.querySelectorAll(selector)).flatMap((element) => {
      const source = this.sources[getSourceIndex(element)];
      return source ? [{ element, source }] : [];
    });
  }

  /** Moves the content of the matching elements into a <pre>, which Readability leaves intact. */
  markAsPreformatted(isPreformatted: (source: Element) => boolean): void {
    for (const { element, source } of this.listSourcePairs(this.document.documentElement, '*')) {
      if (!isPreformatted(source) || element.closest('pre')) continue;
      const block = this.document.createElement('pre');
      block.setAttribute(SOURCE_INDEX_ATTRIBUTE, String(getSourceIndex(element)));
      block.append(...element.childNodes);
      element.append(block);
    }
  }

  /**
   * Inserts each element at its source's position in `content`, replacing what was copied from that
   * source. `elementsBySource` is in document order.
   */
  insertElements(content: Element, elementsBySource: Map<Element, Element>): void {
    const remainingPairs = this.listSourcePairs(content, '*').reverse();
    let pair = remainingPairs.pop();
    for (const [source, element] of elementsBySource) {
      const sourceIndex = this.sources.indexOf(source);
      element.setAttribute(SOURCE_INDEX_ATTRIBUTE, String(sourceIndex));
      while (pair && getSourceIndex(pair.element) < sourceIndex) pair = remainingPairs.pop();
      if (pair) pair.element.before(element);
      else content.append(element);
      while (pair && source.contains(pair.source)) {
        pair.element.remove();
        pair = remainingPairs.pop();
      }
    }
  }
}
