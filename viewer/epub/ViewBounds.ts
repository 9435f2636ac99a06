import { clampNumber } from '../../protocol/numbers';
import type { TextView, ViewEntry } from '../../protocol/viewer/views';
import { parseAnchor } from './book/anchors';
import type { PageMap } from './book/PageMap';

type PageRange = Pick<TextView, 'startPageIndex' | 'endPageIndex'>;

/** The part of a book that a view covers, in sections and text offsets. */
export class ViewBounds {
  readonly firstSectionIndex: number;
  readonly lastSectionIndex: number;

  constructor(
    private readonly pages: PageMap,
    private readonly range: PageRange,
  ) {
    this.firstSectionIndex = pages.getSectionIndex(range.startPageIndex);
    this.lastSectionIndex = pages.getSectionIndex(range.endPageIndex);
  }

  includesSection(sectionIndex: number): boolean {
    return sectionIndex >= this.firstSectionIndex && sectionIndex <= this.lastSectionIndex;
  }

  /** Returns the part of a section's text that is in the view. `endOffset` is exclusive. */
  getOffsetRange(sectionIndex: number, textLength: number) {
    const { startPageIndex, endPageIndex } = this.range;
    return {
      startOffset: this.pages.getPageStartOffset(startPageIndex, sectionIndex, textLength),
      endOffset: this.pages.getPageStartOffset(endPageIndex + 1, sectionIndex, textLength),
    };
  }

  /** A screen may start before the view does, but its page number stays in the view. */
  getPageIndex(sectionIndex: number, offset: number, textLength: number): number {
    const pageIndex = this.pages.getPageIndex({ sectionIndex, offset }, textLength);
    return clampNumber(pageIndex, this.range.startPageIndex, this.range.endPageIndex);
  }

  /** An entry outside the view leads to its nearer end, and an invalid one to its start. */
  getEntrySectionIndex(entry: ViewEntry): number {
    return clampNumber(this.findSectionIndex(entry), this.firstSectionIndex, this.lastSectionIndex);
  }

  getEntryOffset(entry: ViewEntry, sectionIndex: number, textLength: number): number {
    const { startOffset, endOffset } = this.getOffsetRange(sectionIndex, textLength);
    const offset = this.findOffset(entry, sectionIndex, textLength);
    return Math.max(startOffset, Math.min(offset, endOffset - 1));
  }

  private findSectionIndex(entry: ViewEntry): number {
    if (entry.at === 'page') return this.pages.getSectionIndex(entry.pageIndex);
    if (entry.at === 'anchor') return parseAnchor(entry.anchor)?.sectionIndex ?? 0;
    return entry.at === 'end' ? Infinity : 0;
  }

  private findOffset(entry: ViewEntry, sectionIndex: number, textLength: number): number {
    if (entry.at === 'page')
      return this.pages.getPageStartOffset(entry.pageIndex, sectionIndex, textLength);
    const position = entry.at === 'anchor' ? parseAnchor(entry.anchor) : null;
    if (!position || position.sectionIndex < sectionIndex) return 0;
    return position.sectionIndex > sectionIndex ? textLength : position.offset;
  }
}
