import { getPageTheme } from '../../../ink/textPage';
import { intersectRects, type Rect } from '../../../protocol/geometry';
import { clampNumber } from '../../../protocol/numbers';
import type { CapturedPage, SavedPage } from '../../../protocol/viewer/inkMessages';
import { createCanvasContext, releaseCanvas } from '../../canvas';
import type { SavedInk } from '../SavedInk';
import { captureTextPage } from './captureTextPage';
import { createMarker, MARKER_SIZE_PX } from './createMarker';
import { locateLayout, type LayoutPosition } from './landmarks';
import { measureScreen, type TextScreen } from './TextScreen';

/** An annotation that covers this share of the screen is continued instead of starting another. */
const MIN_CONTINUED_COVERAGE = 0.9;
/** Keeps markers below the top bar of the Reader and its camera indicator. */
const MIN_MARKER_TOP_PX = 112;

type LocatedPage = LayoutPosition & { page: SavedPage };

function getArea(rect: Rect | null): number {
  return rect ? rect.width * rect.height : 0;
}

/** Draws an EPUB's ink where its words are laid out as recorded, and a marker where they are not. */
export class TextInkOverlay {
  private readonly element = document.createElement('div');
  private screen: TextScreen | null = null;

  constructor(
    private readonly savedInk: SavedInk,
    private readonly onMarkerPress: (annotationId: string) => void,
  ) {
    this.element.style.cssText = 'position: absolute; inset: 0; z-index: 1; pointer-events: none';
  }

  get chapterDocument(): Document | undefined {
    return this.screen?.sections[0].document;
  }

  showScreen(screen: TextScreen | null): void {
    this.screen = screen;
    this.redrawInk();
  }

  redrawInk(): void {
    const { screen, element } = this;
    element.querySelectorAll('canvas').forEach(releaseCanvas);
    element.replaceChildren();
    if (!screen) return;
    const locatedPages = this.locatePages(screen);
    if (locatedPages.length === 0) return;
    const reflowedPages = locatedPages.filter(({ pageRect }) => !pageRect);
    element.append(
      this.renderInk(screen, locatedPages),
      ...this.createMarkers(screen, reflowedPages),
    );
    screen.container.append(element);
  }

  async captureScreen(): Promise<CapturedPage | null> {
    const { screen } = this;
    if (!screen) throw new Error('No EPUB screen is displayed');
    const screenRect = measureScreen(screen).pageRect;
    const minArea = MIN_CONTINUED_COVERAGE * getArea(screenRect);
    const continued = this.locatePages(screen).find(
      ({ pageRect }) => pageRect && getArea(intersectRects(pageRect, screenRect)) >= minArea,
    );
    const textPage = await captureTextPage(screen);
    return textPage && { textPage, annotationId: continued?.page.annotationId ?? null };
  }

  private locatePages(screen: TextScreen): LocatedPage[] {
    const [section] = screen.sections;
    return this.savedInk.listPages(screen.documentId).flatMap((page) => {
      if (page.textLayout?.sectionIndex !== section.index) return [];
      const { textRect } = measureScreen(screen);
      const position = locateLayout(page.textLayout, section.document.body, textRect);
      return position ? { ...position, page } : [];
    });
  }

  private renderInk(screen: TextScreen, locatedPages: LocatedPage[]): HTMLCanvasElement {
    const { containerRect, scale } = measureScreen(screen);
    const pixelScale = scale * devicePixelRatio;
    const context = createCanvasContext({
      width: containerRect.width * pixelScale,
      height: containerRect.height * pixelScale,
    });
    context.scale(pixelScale, pixelScale);
    context.translate(-containerRect.x, -containerRect.y);
    for (const { page, pageRect } of locatedPages) {
      const theme = getPageTheme(page.textLayout, screen.theme);
      if (pageRect) this.savedInk.getDrawing(page, pageRect).paintOnto(context, pageRect, theme);
    }
    context.canvas.style.cssText = 'display: block; width: 100%; height: 100%';
    return context.canvas;
  }

  private createMarkers(screen: TextScreen, reflowedPages: LocatedPage[]): HTMLElement[] {
    const { containerRect, scale } = measureScreen(screen);
    let minTopPx = MIN_MARKER_TOP_PX;
    return reflowedPages
      .toSorted((first, second) => first.visibleRect.y - second.visibleRect.y)
      .map(({ page, visibleRect }, index, { length }) => {
        const maxTopPx = screen.container.clientHeight - (length - index) * MARKER_SIZE_PX;
        const topPx = clampNumber((visibleRect.y - containerRect.y) * scale, minTopPx, maxTopPx);
        minTopPx = topPx + MARKER_SIZE_PX;
        return createMarker(topPx, () => this.onMarkerPress(page.annotationId));
      });
  }
}
