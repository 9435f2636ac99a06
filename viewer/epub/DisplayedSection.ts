import type { Direction, TextView, ViewEntry, ViewOffset } from '../../protocol/viewer/views';
import type { TextScreen } from '../ink/InkLayer';
import { formatAnchor, parseAnchor } from './book/anchors';
import type { Book } from './book/Book';
import type { SectionView } from './display/SectionView';
import type { SectionRequest } from './SectionCache';
import { ViewBounds } from './ViewBounds';

/** A section as part of a view, which may start or end in the middle of it. */
export class DisplayedSection implements SectionRequest {
  readonly book: Book;
  readonly sectionIndex: number;
  readonly bounds: ViewBounds;
  private readonly textLength: number;

  constructor(
    readonly section: SectionView,
    readonly view: TextView,
  ) {
    this.book = section.frame.book;
    this.sectionIndex = section.frame.sectionIndex;
    this.bounds = new ViewBounds(this.book.pages, view);
    this.textLength = section.frame.text.length;
  }

  showEntry(entry: ViewEntry): void {
    const { section, bounds, sectionIndex, textLength } = this;
    section.applyLayout(this.view);
    if (entry.at === 'end')
      section.showUntil(bounds.getOffsetRange(sectionIndex, textLength).endOffset);
    else section.showFrom(bounds.getEntryOffset(entry, sectionIndex, textLength));
  }

  /** Keeps the reading position on a screen of another size. */
  refreshLayout(): void {
    this.section.applyLayout(this.view);
    this.section.showFrom(this.section.offset);
  }

  /** Tells whether the view ends within this section, at text that the screen has reached. */
  isAtInnerBoundary(direction: Direction): boolean {
    const { section, textLength } = this;
    const { startOffset, endOffset } = this.bounds.getOffsetRange(this.sectionIndex, textLength);
    return direction === 'forward'
      ? endOffset < textLength && section.getScreenRelation(endOffset - 1) !== 'after'
      : startOffset > 0 && section.getScreenRelation(startOffset) !== 'before';
  }

  /** Returns `null` if the view has no section at that distance. */
  findNeighbor(distance: number): SectionRequest | null {
    const { book, view } = this;
    const sectionIndex = this.sectionIndex + distance;
    return this.bounds.includesSection(sectionIndex) ? { book, view, sectionIndex } : null;
  }

  getOffset(): Extract<ViewOffset, { kind: 'text' }> {
    const { sectionIndex, textLength } = this;
    const { offset } = this.section;
    const pageIndex = this.bounds.getPageIndex(sectionIndex, offset, textLength);
    return { kind: 'text', anchor: formatAnchor({ sectionIndex, offset }), pageIndex };
  }

  /** A turn to the view's last screen reports its last page, even if the screen starts earlier. */
  getOffsetAfterTurn(): ViewOffset {
    const { endOffset } = this.bounds.getOffsetRange(this.sectionIndex, this.textLength);
    const showsEnd =
      !this.findNeighbor(1) && this.section.getScreenRelation(endOffset - 1) !== 'after';
    return { ...this.getOffset(), ...(showsEnd && { pageIndex: this.view.endPageIndex }) };
  }

  isAnchorVisible(anchor: string): boolean {
    const position = parseAnchor(anchor);
    return (
      position?.sectionIndex === this.sectionIndex &&
      this.section.getScreenRelation(position.offset) === 'visible'
    );
  }

  describeScreen(container: HTMLElement): TextScreen {
    const { book, section, sectionIndex } = this;
    return {
      documentId: book.documentId,
      theme: this.view.theme,
      isFixedLayout: book.sections[sectionIndex]?.isFixedLayout ?? false,
      container,
      viewport: section.getViewport(),
      sections: [{ index: sectionIndex, document: section.frame.document }],
    };
  }
}
