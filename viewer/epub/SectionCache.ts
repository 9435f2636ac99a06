import type { TextView } from '../../protocol/viewer/views';
import type { EngineContext } from '../DocumentEngine';
import { observeKeys } from '../input/pageInput';
import type { Book } from './book/Book';
import { loadSectionFrame } from './content/SectionFrame';
import { appendDiv, INACTIVE_CLASS } from './display/elements';
import { FixedPageScroller } from './display/FixedPageScroller';
import { FixedSection } from './display/FixedSection';
import { ReflowedSection } from './display/ReflowedSection';
import type { SectionCallbacks, SectionView } from './display/SectionView';
import { observeTextInput, type TextInputOptions } from './display/textInput';

export interface SectionRequest {
  book: Book;
  sectionIndex: number;
  view: TextView;
}

export function getSectionKey({ book, sectionIndex }: Omit<SectionRequest, 'view'>): string {
  return `${book.documentId}/${sectionIndex}`;
}

/** WebKit reports no key press from a frame that forbids scripts, so a pedal would stop working. */
function reclaimFocusFromFrames(): void {
  window.addEventListener('blur', () =>
    window.setTimeout(() => {
      if (document.activeElement?.matches('.book-frame')) window.focus();
    }),
  );
}

/** The sections that are in the page: the displayed one, and those prepared for a turn. */
export class SectionCache {
  private readonly sections = new Map<string, Promise<SectionView>>();
  private readonly reflowedContainer: HTMLElement;
  private readonly fixedScroller: FixedPageScroller;

  constructor(
    private readonly context: EngineContext,
    private readonly callbacks: SectionCallbacks & TextInputOptions,
  ) {
    const { isRightToLeft, onScreenChange } = callbacks;
    this.fixedScroller = new FixedPageScroller(context, isRightToLeft, onScreenChange);
    this.reflowedContainer = appendDiv(context.container, 'book-chapters');
    observeTextInput(this.reflowedContainer, context, callbacks);
    reclaimFocusFromFrames();
  }

  loadSection(request: SectionRequest): Promise<SectionView> {
    const key = getSectionKey(request);
    const section = this.sections.get(key) ?? this.createSection(request);
    this.sections.set(key, section);
    return section;
  }

  releaseOtherSections(retainedKeys: string[]): void {
    for (const [key, section] of this.sections) {
      if (retainedKeys.includes(key)) continue;
      this.sections.delete(key);
      section.then(
        ({ element, frame }) => {
          element.remove();
          frame.resources.revokeUrls();
        },
        () => undefined,
      );
    }
  }

  resetZoom(): void {
    this.fixedScroller.resetZoom();
  }

  private async createSection({ book, sectionIndex, view }: SectionRequest): Promise<SectionView> {
    const isFixedLayout = book.sections[sectionIndex]?.isFixedLayout;
    const element = isFixedLayout
      ? appendDiv(this.fixedScroller.pageContainer, INACTIVE_CLASS)
      : appendDiv(this.reflowedContainer, `scroller ${INACTIVE_CLASS}`);
    try {
      const frame = await loadSectionFrame(book, sectionIndex, element);
      observeKeys(frame.document, this.context.emitEvent);
      return isFixedLayout
        ? new FixedSection(frame, element, view, this.callbacks, this.fixedScroller)
        : new ReflowedSection(frame, element, view, this.callbacks);
    } catch (error) {
      element.remove();
      throw error;
    }
  }
}
