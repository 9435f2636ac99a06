import type { TextView } from '../../protocol/viewer/views';
import type { Rect, Size } from '../geometry';

/** What a book has on the screen. Rectangles are in the CSS pixels of `overlay`. */
export interface TextScreen {
  view: TextView;
  /** The first visible text. */
  anchor: string;
  pageIndex: number;
  /** The size that the text is laid out for. `null` on a fixed-layout page, which never reflows. */
  screenSize: Size | null;
  /** An empty element for the listener's own content. It moves and scales with the chapter. */
  overlay: HTMLElement;
  /** The part of `overlay` that the whole viewer page covers. */
  viewportRect: Rect;
  /** Returns the box of an anchor's character, or `null` if it is in another chapter. */
  locateAnchor: (anchor: string) => Rect | null;
}
