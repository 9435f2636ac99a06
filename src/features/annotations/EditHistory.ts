import type { PageInk } from '../../../ink/pageInk';
import { createStore, type Store } from '../../core/store';
import type { AnnotationFields } from '../../storage/schemas/annotation';

/** The pages that can be edited, and the index of the one that is displayed. */
export interface Revision {
  pages: readonly AnnotationFields[];
  currentIndex: number;
}

interface HistoryState extends Revision {
  undoStack: readonly Revision[];
  redoStack: readonly Revision[];
}

/** The unsaved ink of a document. Undo and redo go to the page that they change. */
export class EditHistory {
  readonly state: Store<HistoryState>;

  constructor(revision: Revision) {
    this.state = createStore<HistoryState>({ ...revision, undoStack: [], redoStack: [] });
  }

  getCurrentPage(): AnnotationFields {
    const { pages, currentIndex } = this.state.getState();
    const page = pages[currentIndex];
    if (!page) throw new RangeError(`No page at currentIndex ${currentIndex}`);
    return page;
  }

  selectPage(currentIndex: number): void {
    this.state.setState({ ...this.state.getState(), currentIndex });
  }

  changeInk(changes: Partial<PageInk>): void {
    const { pages, currentIndex, undoStack } = this.state.getState();
    this.state.setState({
      pages: pages.map((page, index) => (index === currentIndex ? { ...page, ...changes } : page)),
      currentIndex,
      undoStack: [...undoStack, { pages, currentIndex }],
      redoStack: [],
    });
  }

  undoChange(): void {
    const { pages, undoStack, redoStack } = this.state.getState();
    const revision = undoStack.at(-1);
    if (!revision) return;
    this.state.setState({
      ...revision,
      undoStack: undoStack.slice(0, -1),
      redoStack: [...redoStack, { ...revision, pages }],
    });
  }

  redoChange(): void {
    const { pages, undoStack, redoStack } = this.state.getState();
    const revision = redoStack.at(-1);
    if (!revision) return;
    this.state.setState({
      ...revision,
      undoStack: [...undoStack, { ...revision, pages }],
      redoStack: redoStack.slice(0, -1),
    });
  }
}
