import { clampNumber } from '../../../protocol/numbers';
import type { TextPosition } from './anchors';

/** About one printed page of a novel, with its markup. */
const BYTES_PER_PAGE = 2048;
/** Prose needs more than this. Text that compresses further is mostly markup, such as MathML. */
const MIN_COMPRESSED_BYTES_PER_PAGE = 640;

/** Uses only the archive's directory, so that opening a book reads none of its chapters. */
export function estimatePageCount(entry: { uncompressedSize: number; compressedSize: number }) {
  const pageCount = Math.min(
    entry.uncompressedSize / BYTES_PER_PAGE,
    entry.compressedSize / MIN_COMPRESSED_BYTES_PER_PAGE,
  );
  return Math.max(1, Math.round(pageCount));
}

interface SectionPages {
  firstPageIndex: number;
  pageCount: number;
}

/** Divides each section's text into pages of equal length, whatever the layout. */
export class PageMap {
  readonly pageCount: number = 0;
  private readonly sections: SectionPages[] = [];

  constructor(sectionPageCounts: number[]) {
    for (const pageCount of sectionPageCounts) {
      this.sections.push({ firstPageIndex: this.pageCount, pageCount });
      this.pageCount += pageCount;
    }
  }

  /** A `pageIndex` beyond the book belongs to the last section. */
  getSectionIndex(pageIndex: number): number {
    return this.sections.findLastIndex(({ firstPageIndex }) => firstPageIndex <= pageIndex);
  }

  getPageIndex({ sectionIndex, offset }: TextPosition, textLength: number): number {
    const { firstPageIndex, pageCount } = this.getSectionPages(sectionIndex);
    const indexInSection = Math.floor((offset * pageCount) / Math.max(1, textLength));
    return firstPageIndex + Math.min(indexInSection, pageCount - 1);
  }

  /** Returns 0 for a page before the section, and `textLength` for a page after it. */
  getPageStartOffset(pageIndex: number, sectionIndex: number, textLength: number): number {
    const { firstPageIndex, pageCount } = this.getSectionPages(sectionIndex);
    const indexInSection = clampNumber(pageIndex - firstPageIndex, 0, pageCount);
    return Math.ceil((indexInSection * textLength) / pageCount);
  }

  private getSectionPages(sectionIndex: number): SectionPages {
    const pages = this.sections[sectionIndex];
    if (!pages) throw new RangeError(`No section at sectionIndex ${sectionIndex}`);
    return pages;
  }
}
