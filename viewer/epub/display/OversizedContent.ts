import type { Size } from '../../../protocol/geometry';

/** Borders and spacing do not shrink with the font, so one pass may not be enough. */
const MAX_PASS_COUNT = 3;
const SHRINK_RESERVE = 0.94;
/** Below this size a table also breaks its words. */
const MIN_TABLE_FONT_SIZE_PX = 10;

/** An inline ancestor has no client width. */
function getContainingWidth({ parentElement }: Element): number {
  return parentElement ? parentElement.clientWidth || getContainingWidth(parentElement) : Infinity;
}

/** Shrinks tables and formulas that cannot wrap, so that no part of them is off the screen. */
export class OversizedContent {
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
  shrinkToFit(column: Size): void {
    for (const [element, cssText] of this.originalStyles) element.style.cssText = cssText;
    this.originalStyles.clear();
    for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
      // All reads come before the writes, so that a pass costs one layout.
      const changes = this.elements.flatMap((element) => {
        const factor = this.getFitFactor(element, column);
        if (factor >= 1) return [];
        const fontSizePx = parseFloat(getComputedStyle(element).fontSize);
        return { element, fontSizePx: fontSizePx * factor * SHRINK_RESERVE };
      });
      if (changes.length === 0) return;
      for (const { element, fontSizePx } of changes) this.setFontSize(element, fontSizePx);
    }
  }

  /** A table may continue in the next column, but a formula may not. One pixel is for rounding. */
  private getFitFactor(element: Element, column: Size): number {
    const widthFactor =
      (Math.min(column.width, getContainingWidth(element)) + 1) / element.scrollWidth;
    const heightFactor = (column.height + 1) / element.scrollHeight;
    if (element.localName === 'math') return Math.min(widthFactor, heightFactor);
    return this.isVertical ? heightFactor : widthFactor;
  }

  private setFontSize(element: HTMLElement, fontSizePx: number): void {
    const { style, localName } = element;
    const minFontSizePx = localName === 'table' ? MIN_TABLE_FONT_SIZE_PX : 0;
    if (!this.originalStyles.has(element)) this.originalStyles.set(element, style.cssText);
    style.setProperty('font-size', `${Math.max(fontSizePx, minFontSizePx)}px`, 'important');
    style.setProperty('inline-size', 'auto', 'important');
    if (fontSizePx < minFontSizePx) style.overflowWrap = 'anywhere';
  }
}
