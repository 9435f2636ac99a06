import { DOUBLE_TAP_ZOOM } from './PageController';

/** What a phone assumes for a page without a viewport tag. */
const DESKTOP_VIEWPORT = 'width=980';

/** Sets the width at which a phone lays out a live page, through the page's viewport tag. */
export class ViewportOverride {
  private isReadingView = false;
  private isZoomed = false;
  /** `null` while the page's own value is in force. */
  private originalContent: string | null = null;

  /** The Reading view is as wide as the screen, even over a page that was made for desktops. */
  setReadingView(isReadingView: boolean): void {
    this.isReadingView = isReadingView;
    this.updateViewport();
  }

  /** Unlike a pinch, this reflows the text, so that steps still show whole lines. */
  toggleZoom(): void {
    this.isZoomed = !this.isZoomed;
    this.updateViewport();
  }

  private updateViewport(): void {
    const meta =
      Array.from(document.querySelectorAll<HTMLMetaElement>('meta[name="viewport" i]')).at(-1) ??
      document.head.appendChild(
        Object.assign(document.createElement('meta'), { name: 'viewport' }),
      );
    const originalContent = this.originalContent ?? (meta.content || DESKTOP_VIEWPORT);
    const isOverridden = this.isReadingView || this.isZoomed;
    const scale = this.isZoomed ? DOUBLE_TAP_ZOOM : 1;
    // Without a `width`, the layout is as wide as the screen at the initial scale.
    meta.content = isOverridden
      ? `initial-scale=${scale}, minimum-scale=${scale}`
      : originalContent;
    this.originalContent = isOverridden ? originalContent : null;
  }
}
