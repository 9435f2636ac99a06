import { intersectRects, type Rect } from '../../../protocol/geometry';
import { measureSpan, type NodeSpan } from './landmarks';

/** A word or a picture, and where it is displayed. */
export interface Fragment extends NodeSpan {
  rect: Rect;
  /** The picture, or the element that styles the word. */
  element: Element;
  /** `null` for a picture. */
  text: string | null;
}

function findWords(node: Node, element: Element): Fragment[] {
  function measureSegments(
    text: string,
    offset: number,
    granularity: 'word' | 'grapheme',
  ): Fragment[] {
    const segments = [...new Intl.Segmenter(undefined, { granularity }).segment(text)];
    return segments.flatMap(({ segment, index }) => {
      const span = {
        node,
        startOffset: offset + index,
        endOffset: offset + index + segment.length,
      };
      const [rect, nextLineRect] = segment.trim() ? measureSpan(span) : [];
      if (nextLineRect && granularity === 'word') {
        return measureSegments(segment, span.startOffset, 'grapheme');
      }
      return rect ? { ...span, rect, element, text: segment } : [];
    });
  }
  return measureSegments(node.nodeValue ?? '', 0, 'word');
}

/** Lists the words and pictures of `element` that lie in `area`, in document order. */
export function findFragments(element: Element, area: Rect): Fragment[] {
  const box = element.getBoundingClientRect();
  // An empty box can still have positioned or floating children.
  const isOutside = box.width > 0 && box.height > 0 && !intersectRects(box, area);
  const { visibility, opacity } = getComputedStyle(element);
  if (isOutside || visibility !== 'visible' || opacity === '0') return [];

  const fragments = [...element.childNodes].flatMap((child, index): Fragment[] => {
    if (child.nodeType === Node.TEXT_NODE) return findWords(child, element);
    if (child.nodeType !== Node.ELEMENT_NODE) return [];
    const childElement = child as Element;
    if (!childElement.matches('img, svg')) return findFragments(childElement, area);
    const span = { node: element, startOffset: index, endOffset: index + 1 };
    const [rect] = measureSpan(span);
    return rect ? [{ ...span, rect, element: childElement, text: null }] : [];
  });
  return fragments.filter(({ rect }) => intersectRects(rect, area));
}
