const MAX_PASS_COUNT = 2;
const MIN_FONT_SIZE_PX = 7;
/** Borders and spacing do not shrink with the font. */
const SHRINK_RESERVE = 0.96;

/** Shrinks tables and formulas that cannot wrap, so that they stay out of the next column. */
export class WideContent {
  private readonly elements: HTMLElement[];
  private readonly originalStyles = new Map<HTMLElement, string>();

  constructor(
    body: Element,
    private readonly isVertical: boolean,
  ) {
    const candidates = body.querySelectorAll<HTMLElement>(':is(table, math):not(table *)');
    // An element in an unknown namespace has no inline style.
    this.elements = Array.from(candidates).filter((element) => 'style' in element);
  }

  /** Call for each new layout. It starts from the book's own sizes. */
  shrinkToFit(lineLengthPx: number): void {
    for (const [element, cssText] of this.originalStyles) element.style.cssText = cssText;
    this.originalStyles.clear();
    for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
      // All reads come before the writes, so that a pass costs one layout.
      const changes = this.elements.flatMap((element) => {
        const lengthPx = this.isVertical ? element.scrollHeight : element.scrollWidth;
        if (lengthPx <= lineLengthPx + 1) return [];
        const factor = (SHRINK_RESERVE * lineLengthPx) / lengthPx;
        return { element, fontSizePx: parseFloat(getComputedStyle(element).fontSize) * factor };
      });
      if (changes.length === 0) return;
      for (const { element, fontSizePx } of changes) this.setFontSize(element, fontSizePx);
    }
  }

  private setFontSize(element: HTMLElement, fontSizePx: number): void {
    const { style } = element;
    if (!this.originalStyles.has(element)) this.originalStyles.set(element, style.cssText);
    style.setProperty('font-size', `${Math.max(fontSizePx, MIN_FONT_SIZE_PX)}px`, 'important');
    if (fontSizePx < MIN_FONT_SIZE_PX) style.overflowWrap = 'anywhere';
  }
}
