import { findMainScroller, findScrollers } from './findScrollers';
import type { PageView } from './PageView';
import { getReadableRect } from './readableArea';
import { scrollByStep, setScrollTop } from './scrollStep';

export function createOriginalView(page: Document): PageView {
  return {
    turnPage: (step) =>
      findScrollers(page).some((scroller) => scrollByStep(scroller, step, getReadableRect)),
    getScroller: () => findMainScroller(page),
    getScrollY: () => findMainScroller(page).scrollTop,
    scrollTo(target) {
      const scroller = findMainScroller(page);
      setScrollTop(scroller, target === 'end' ? scroller.scrollHeight : target);
    },
  };
}
