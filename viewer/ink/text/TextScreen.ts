import { intersectRects, type Rect } from '../../../protocol/geometry';
import type { PageTheme } from '../../../protocol/viewer/views';

/** What the EPUB engine is displaying. */
export interface TextScreen {
  documentId: string;
  theme: PageTheme;
  isFixedLayout: boolean;
  /** Receives the ink's overlay. */
  container: HTMLElement;
  /** The element whose box clips the text. */
  viewport: HTMLElement;
  /** The displayed spine item. */
  sections: [{ index: number; document: Document }];
}

/** The rectangles are in the client coordinates of the chapter's document. */
interface ScreenGeometry {
  containerRect: Rect;
  /** The area that can be annotated. */
  pageRect: Rect;
  /** The part of `pageRect` in which the chapter shows. */
  textRect: Rect;
  /** Screen pixels per pixel of the chapter. */
  scale: number;
}

export function measureScreen(screen: TextScreen): ScreenGeometry {
  const frame = screen.sections[0].document.defaultView?.frameElement ?? screen.viewport;
  const frameBox = frame.getBoundingClientRect();
  const scale = frameBox.width / frame.clientWidth;

  function measureElement(element: Element): Rect {
    const { x, y, width, height } = element.getBoundingClientRect();
    return {
      x: (x - frameBox.x) / scale,
      y: (y - frameBox.y) / scale,
      width: width / scale,
      height: height / scale,
    };
  }

  const containerRect = measureElement(screen.container);
  const frameRect = measureElement(frame);
  if (screen.isFixedLayout)
    return { containerRect, pageRect: frameRect, textRect: frameRect, scale };
  const textRect = intersectRects(frameRect, measureElement(screen.viewport)) ?? frameRect;
  return { containerRect, pageRect: containerRect, textRect, scale };
}
