import type { Size } from '../../../protocol/geometry';

/** Borders and spacing do not shrink with the font, so one pass may not be enough. */
const MAX_PASS_COUNT = 3;
const SHRINK_RESERVE = 0.94;
/** Below this size a table also breaks its words. */
const MIN_TABLE_FONT_SIZE_PX = 10;
const CONTAINER_SELECTOR = 'div, p, pre, section, article, aside, blockquote, figure, ol, ul, dl';

/** An inline ancestor has no client width. */
function getContainingWidth({ parentElement }: Element): number {
  return parentElement ? parentElement.clientWidth || getContainingWidth(parentElement) : Infinity;
}

/** A browser never divides an inline block or a clipping box between columns. */
function isUnbreakable(element: Element): boolean {
  const { display, overflow } = getComputedStyle(element);
  return display.startsWith('inline-') || overflow.includes('hidden');
}

/** Adjusts boxes that are larger than a column, so that no part of them is off the screen. */
export class OversizedContent {
  private readonly unbreakableBoxes: HTMLElement[];
  private readonly shrinkableBoxes: HTMLElement[];
  private readonly originalStyles = new Map<HTMLElement, string>();

  constructor(
    body: Element,
    private readonly isVertical: boolean,
  ) {
    // An element in an unknown namespace has no inline style.
    const selectElements = (selector: string) =>
      Array.from(body.querySelectorAll<HTMLElement>(selector)).filter(
        (element) => 'style' in element,
      );
    this.unbreakableBoxes = selectElements(CONTAINER_SELECTOR).filter(isUnbreakable);
    this.shrinkableBoxes = selectElements(':is(table, math):not(table *)');
  }

  /** Call for each new layout. It starts from the book's own styles. */
  fitToColumn(column: Size): void {
    for (const [element, cssText] of this.originalStyles) element.style.cssText = cssText;
    this.originalStyles.clear();
    this.makeLongBoxesBreakable(column);
    this.shrinkBoxes(column);
  }

  private makeLongBoxesBreakable({ width, height }: Size): void {
    const longBoxes = this.unbreakableBoxes.filter((box) =>
      this.isVertical ? box.offsetWidth > width : box.offsetHeight > height,
    );
    for (const box of longBoxes) {
      this.overrideStyle(box, 'display', 'flow-root');
      this.overrideStyle(box, 'overflow', 'visible');
    }
  }

  private shrinkBoxes(column: Size): void {
    for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
      // All reads come before the writes, so that a pass costs one layout.
      const changes = this.shrinkableBoxes.flatMap((element) => {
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
    const minFontSizePx = element.localName === 'table' ? MIN_TABLE_FONT_SIZE_PX : 0;
    this.overrideStyle(element, 'font-size', `${Math.max(fontSizePx, minFontSizePx)}px`);
    this.overrideStyle(element, 'inline-size', 'auto');
    if (fontSizePx < minFontSizePx) this.overrideStyle(element, 'overflow-wrap', 'anywhere');
  }

  private overrideStyle(element: HTMLElement, name: string, value: string): void {
    if (!this.originalStyles.has(element)) this.originalStyles.set(element, element.style.cssText);
    element.style.setProperty(name, value, 'important');
  }
}
