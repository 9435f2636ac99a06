import { createTaskQueue } from '../../protocol/taskQueue';
import {
  getTurnEntry,
  type TurnStep,
  type ViewEntry,
  type ViewOffset,
} from '../../protocol/viewer/views';
import type { EngineContext } from '../DocumentEngine';
import { formatAnchor } from './book/anchors';
import { findSectionIndex, type Book } from './book/Book';
import { resolveReference } from './book/bookPaths';
import { DisplayedSection } from './DisplayedSection';
import { getSectionKey, SectionCache, type SectionRequest } from './SectionCache';

/** Laying out a chapter blocks the page, so it waits until the turn has been painted. */
const PREPARATION_DELAY_MS = 50;
/** Most urgent first. */
const PREPARED_NEIGHBOR_DISTANCES = [1, -1, 2];

/** Nobody awaits these tasks. A command that needs the same section reports its failure. */
function ignoreFailure(): void {}

/** Displays one section at a time, and prepares those that a turn can lead to. */
export class BookDisplay {
  private readonly enqueueTask = createTaskQueue();
  private readonly sections: SectionCache;
  private displayed: DisplayedSection | null = null;
  private upcomingSections: SectionRequest[] = [];
  private preparation = new AbortController();
  private preparationTimer: number | null = null;

  constructor(private readonly context: EngineContext) {
    this.sections = new SectionCache(context, {
      getFontSizePct: () => this.displayed?.view.fontSizePct ?? 100,
      isRightToLeft: () => this.displayed?.book.isRightToLeft ?? false,
      onScreenChange: () => this.updateInk(),
      onOffsetChange: () => this.emitOffset(),
      onLinkPressed: (href) =>
        void this.enqueueTask(() => this.followLink(href)).catch(ignoreFailure),
    });
    window.addEventListener('resize', () => {
      this.displayed?.refreshLayout();
      this.updateInk();
      this.schedulePreparation();
    });
  }

  showSection(request: SectionRequest, entry: ViewEntry): Promise<ViewOffset> {
    return this.enqueueTask(async () => {
      const displayed = await this.displaySection(request, entry);
      return entry.at === 'end' ? displayed.getOffsetAfterTurn() : displayed.getOffset();
    });
  }

  moveByStep(step: TurnStep): Promise<ViewOffset | null> {
    return this.enqueueTask(async () => {
      const { displayed } = this;
      if (!displayed || displayed.isAtInnerBoundary(step.direction)) return null;
      if (displayed.section.moveByStep(step)) {
        this.updateInk();
        return displayed.getOffsetAfterTurn();
      }
      const neighbor = displayed.findNeighbor(step.direction === 'forward' ? 1 : -1);
      if (!neighbor) return null;
      return (
        await this.displaySection(neighbor, getTurnEntry(step.direction))
      ).getOffsetAfterTurn();
    });
  }

  /** Replaces the list of other views' sections to prepare. */
  setUpcomingSections(requests: SectionRequest[]): void {
    this.upcomingSections = requests;
    this.schedulePreparation();
  }

  hideSection(): Promise<void> {
    return this.enqueueTask(() => this.clearDisplay());
  }

  /** Resolves once no section of `book` is in use. */
  releaseBook(book: Book): Promise<void> {
    return this.enqueueTask(() => {
      if (this.displayed?.book === book) this.clearDisplay();
      this.setUpcomingSections(this.upcomingSections.filter((request) => request.book !== book));
      this.releaseUnneededSections();
    });
  }

  isAnchorVisible(anchor: string): boolean {
    return this.displayed?.isAnchorVisible(anchor) ?? false;
  }

  /** The previous section stays on the screen until this one replaces it, within one task. */
  private async displaySection(request: SectionRequest, entry: ViewEntry) {
    this.preparation.abort();
    const displayed = new DisplayedSection(await this.sections.loadSection(request), request.view);
    if (this.displayed?.section !== displayed.section) this.displayed?.section.hide();
    this.displayed = displayed;
    displayed.showEntry(entry);
    this.updateInk();
    this.schedulePreparation();
    return displayed;
  }

  private clearDisplay(): void {
    this.displayed?.section.hide();
    this.displayed = null;
    this.sections.resetZoom();
    this.updateInk();
    this.schedulePreparation();
  }

  /** A link to a chapter outside the view, which in a set is one item, does nothing. */
  private async followLink(href: string): Promise<void> {
    const { displayed } = this;
    if (!displayed) return;
    if (/^https?:\/\//i.test(href))
      this.context.emitEvent({ type: 'externalLinkPressed', url: href });
    const target = resolveReference(href, displayed.section.frame.path);
    if (!target) return;
    const sectionIndex = findSectionIndex(displayed.book, target.path);
    const request = displayed.findNeighbor(sectionIndex - displayed.sectionIndex);
    if (!request) return;
    const { frame } = await this.sections.loadSection(request);
    const anchor = formatAnchor({
      sectionIndex,
      offset: frame.text.getFragmentOffset(target.fragment),
    });
    await this.displaySection(request, { at: 'anchor', anchor });
    this.emitOffset();
  }

  private emitOffset(): void {
    if (this.displayed)
      this.context.emitEvent({ type: 'offsetChanged', offset: this.displayed.getOffset() });
  }

  private updateInk(): void {
    this.context.ink.showTextScreen(this.displayed?.describeScreen(this.context.container) ?? null);
  }

  private listNeededSections(): SectionRequest[] {
    const neighbors = [0, ...PREPARED_NEIGHBOR_DISTANCES].flatMap(
      (distance) => this.displayed?.findNeighbor(distance) ?? [],
    );
    return [...neighbors, ...this.upcomingSections];
  }

  /** Must run in the task queue, or it could release a section that is about to be displayed. */
  private releaseUnneededSections(): void {
    this.preparation.abort();
    this.sections.releaseOtherSections(this.listNeededSections().map(getSectionKey));
  }

  /** Not debounced, because sections must also be released during a long burst of turns. */
  private schedulePreparation(): void {
    const startPreparation = () => {
      this.preparationTimer = null;
      this.releaseUnneededSections();
      this.preparation = new AbortController();
      void this.prepareSections(this.preparation.signal);
    };
    this.preparationTimer ??= window.setTimeout(
      () => void this.enqueueTask(startPreparation),
      PREPARATION_DELAY_MS,
    );
  }

  private async prepareSections(signal: AbortSignal): Promise<void> {
    for (const request of this.listNeededSections()) {
      const section = await this.sections.loadSection(request).catch(ignoreFailure);
      if (signal.aborted) return;
      if (section !== this.displayed?.section) section?.applyLayout(request.view);
    }
  }
}
