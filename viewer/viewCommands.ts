import { createTaskQueue } from '../protocol/taskQueue';
import type { CommandHandlers, CommandParams, TurnResult } from '../protocol/viewer/commands';
import type { FileType } from '../protocol/viewer/documents';
import {
  getTurnEntry,
  type PdfView,
  type TextView,
  type View,
  type ViewEntry,
} from '../protocol/viewer/views';
import { removeContinuationMarker } from './continuationMarker';
import type { DocumentEngine } from './DocumentEngine';

interface Engines {
  pdf: DocumentEngine<PdfView>;
  epub: DocumentEngine<TextView>;
}

const FRAME_TIMEOUT_MS = 100;

/** Times out because a hidden page gets no animation frames. */
function waitForFrame(): Promise<unknown> {
  return new Promise((resolve) => {
    requestAnimationFrame(resolve);
    setTimeout(resolve, FRAME_TIMEOUT_MS);
  });
}

/** Routes each view to its engine. The commands run in the order of their arrival. */
export function createViewCommands(
  engines: Engines,
  containers: Record<FileType, HTMLElement>,
): CommandHandlers<'showView' | 'turnView' | 'prepareViews' | 'hideView'> {
  const enqueueCommand = createTaskQueue();
  let activeType: FileType | null = null;

  function activateEngine(type: FileType | null): null {
    if (activeType && activeType !== type) {
      containers[activeType].classList.remove('active');
      engines[activeType].hideView();
    }
    if (type) containers[type].classList.add('active');
    activeType = type;
    return null;
  }

  async function showView(view: View, entry: ViewEntry) {
    const isText = view.kind === 'text';
    const offset = await (isText
      ? engines.epub.showView(view, entry)
      : engines.pdf.showView(view, entry));
    activateEngine(isText ? 'epub' : 'pdf');
    removeContinuationMarker(document);
    document.body.dataset.theme = view.theme;
    return offset;
  }

  async function turnView({
    adjacentView,
    ...step
  }: CommandParams<'turnView'>): Promise<TurnResult> {
    const offset = activeType && (await engines[activeType].moveWithinView(step));
    if (offset) return { outcome: 'movedWithinView', offset };
    if (!adjacentView) return { outcome: 'atEdge' };
    return {
      outcome: 'showedAdjacentView',
      offset: await showView(adjacentView, getTurnEntry(step.direction)),
    };
  }

  function prepareViews(views: View[]): null {
    engines.pdf.prepareViews(views.filter((view) => view.kind !== 'text'));
    engines.epub.prepareViews(views.filter((view) => view.kind === 'text'));
    return null;
  }

  async function runDisplayCommand<Result>(command: () => Promise<Result>): Promise<Result> {
    const result = await enqueueCommand(command);
    // In a browser the app shares this thread, and its reaction would delay the new page's frame.
    await waitForFrame();
    return result;
  }

  return {
    showView: ({ view, entry }) => runDisplayCommand(() => showView(view, entry)),
    turnView: (params) => runDisplayCommand(() => turnView(params)),
    prepareViews: ({ views }) => enqueueCommand(() => prepareViews(views)),
    hideView: () => enqueueCommand(() => activateEngine(null)),
  };
}
