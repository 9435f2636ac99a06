import { mergeInk } from '../../../ink/mergeInk';
import { countMarkings } from '../../../ink/pageInk';
import type { ViewerCommands } from '../../core/ViewerClient';
import type { AppVisibility } from '../../ports/device';
import type { Database } from '../../storage/Database';
import { ANNOTATIONS, type AnnotationFields } from '../../storage/schemas/annotation';
import { replaceDrafts, saveAnnotations } from './annotationRecords';
import { EditHistory, type Revision } from './EditHistory';
import { sendInk } from './sendSavedInk';

const DRAFT_INTERVAL_MS = 10_000;

export interface AnnotationDependencies {
  database: Database;
  viewer: ViewerCommands;
}

/** One visit to the editor: its changes, their drafts, and Save or Cancel. */
export class EditingSession {
  readonly history: EditHistory;
  private draftedPages: Revision['pages'];
  /** A draft written after Save or Cancel would offer work that is already settled. */
  private isFinishing = false;

  /** `savedPages` holds the stored version of each of `revision.pages`. */
  constructor(
    private readonly dependencies: AnnotationDependencies,
    private readonly documentId: string,
    private readonly savedPages: Revision['pages'],
    revision: Revision,
  ) {
    this.history = new EditHistory(revision);
    this.draftedPages = revision.pages;
  }

  listChangedPages(): AnnotationFields[] {
    return this.history.state
      .getState()
      .pages.filter((page, index) => page !== this.savedPages[index]);
  }

  /** Writes drafts until the returned function is called, and a last one then. */
  startDrafts(appVisibility: AppVisibility, onError: (error: unknown) => void): () => void {
    const writeDraft = () => void this.writeDraft().catch(onError);
    const timer = setInterval(writeDraft, DRAFT_INTERVAL_MS);
    const unsubscribe = appVisibility.subscribe(writeDraft);
    return () => {
      clearInterval(timer);
      unsubscribe();
      writeDraft();
    };
  }

  /** If it rejects, nothing was stored and editing can continue. */
  async saveChanges(): Promise<void> {
    const { database, viewer } = this.dependencies;
    const pages = this.listChangedPages().map((page) => this.addRestoredInk(page));
    this.isFinishing = true;
    try {
      await saveAnnotations(database, this.documentId, pages);
    } catch (error) {
      this.isFinishing = false;
      throw error;
    }
    // This fails only if the viewer has restarted, and the Reader then sends all stored ink again.
    await sendInk(viewer, this.documentId, pages).catch(() => undefined);
  }

  discardChanges(): Promise<void> {
    this.isFinishing = true;
    return replaceDrafts(this.dependencies.database, this.documentId, []);
  }

  /** A restore from the cloud can store another version of a page while it is being edited. */
  private addRestoredInk(page: AnnotationFields): AnnotationFields {
    const stored = this.dependencies.database.getCollection(ANNOTATIONS).getRecord(page.id);
    return !stored || this.savedPages.includes(stored)
      ? page
      : { ...page, ...mergeInk(page, stored) };
  }

  private async writeDraft(): Promise<void> {
    const { pages } = this.history.state.getState();
    if (this.isFinishing || pages === this.draftedPages) return;
    const drafts = this.savedPages.flatMap((savedPage, index) => {
      const page = pages[index] ?? savedPage;
      return page === savedPage ? [] : { ...page, baseMarkingCount: countMarkings(savedPage) };
    });
    await replaceDrafts(this.dependencies.database, this.documentId, drafts);
    this.draftedPages = pages;
  }
}
