import type { SectionFrame } from '../content/SectionFrame';
import { isTextNode, type TextRun } from '../content/SectionText';

/** An interval along the axis on which screens follow each other, from the section's start. */
export interface Span {
  startPx: number;
  endPx: number;
}

type MeasuredRun = TextRun & Span;

/** Maps offsets to coordinates and back, for one layout. Runs are measured once, before any turn. */
export class TextGeometry {
  /** From the start of the first content to the end of the last. */
  readonly extent: Span;
  private readonly runs: MeasuredRun[] = [];
  private readonly range: Range;

  constructor(
    frame: SectionFrame,
    private readonly projectRect: (rect: DOMRect) => Span,
  ) {
    this.range = frame.document.createRange();
    for (const run of frame.text.runs) {
      const rect = this.measureNode(run.node);
      const span = projectRect(rect);
      // Books hide text with `display: none`, or by moving it far before the page.
      if (rect.width > 0 && rect.height > 0 && span.endPx > 0) this.runs.push({ ...run, ...span });
    }
    const endPx = this.runs.reduce((maxPx, run) => Math.max(maxPx, run.endPx), 0);
    const startPx = this.runs.reduce((minPx, run) => Math.min(minPx, run.startPx), endPx);
    this.extent = { startPx, endPx };
  }

  /** Returns the first character that starts within `screen`, or a picture that overlaps it. */
  findFirstOffset(screen: Span): number | null {
    for (const run of this.runs) {
      if (run.endPx <= screen.startPx || run.startPx >= screen.endPx) continue;
      if (!isTextNode(run.node)) return run.startOffset;
      const offset = this.searchRun(run, screen.startPx);
      const span = this.measureCharacter(run, offset);
      if (span && span.startPx < screen.endPx) return offset;
    }
    return null;
  }

  /** Locates the first rendered character at or after `offset`, or else the end of the content. */
  locateOffset(offset: number): Span {
    for (const run of this.runs) {
      const span = run.endOffset > offset && this.measureCharacter(run, offset);
      if (span) return span;
    }
    return { startPx: this.extent.endPx - 1, endPx: this.extent.endPx };
  }

  /** Binary search for the first character of `run` that starts at or after `minStartPx`. */
  private searchRun(run: MeasuredRun, minStartPx: number): number {
    let lowOffset = run.startOffset;
    let highOffset = run.startPx >= minStartPx ? lowOffset : run.endOffset;
    while (lowOffset < highOffset) {
      const middleOffset = Math.floor((lowOffset + highOffset) / 2);
      const span = this.measureCharacter(run, middleOffset);
      if (span && span.startPx < minStartPx) lowOffset = middleOffset + 1;
      else highOffset = middleOffset;
    }
    return lowOffset;
  }

  private measureNode(node: Text | Element): DOMRect {
    if (!isTextNode(node)) return node.getBoundingClientRect();
    this.range.selectNodeContents(node);
    return this.range.getBoundingClientRect();
  }

  /** Skips white space, which has no box where it collapses. Returns `null` if nothing follows. */
  private measureCharacter(run: MeasuredRun, offset: number): Span | null {
    if (!isTextNode(run.node)) return run;
    const characterPattern = /[^\s\p{Cf}]/gu;
    characterPattern.lastIndex = Math.max(0, offset - run.startOffset);
    const match = characterPattern.exec(run.node.data);
    if (!match) return null;
    this.range.setStart(run.node, match.index);
    this.range.setEnd(run.node, characterPattern.lastIndex);
    // The first letter after a hyphenation also reports the hyphen on the previous line.
    const rects = Array.from(this.range.getClientRects());
    const rect = rects.findLast(({ width, height }) => width > 0 && height > 0) ?? rects[0];
    return rect ? this.projectRect(rect) : run;
  }
}
