import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { CommandName, CommandParams, CommandResult } from '../../protocol/viewer/commands';
import type { TextView, TurnStep, View, ViewEntry } from '../../protocol/viewer/views';
import { bundleClassicScript } from '../../scripts/assets/bundleClassicScript';
import { ASSETS_DIRECTORY } from '../../scripts/paths';
import { expectNewContent } from './screenPixels';
import type { ViewerProbe } from './viewerProbe';
import type { WebViewDriver } from './WebViewDriver';

const VIEWER_FILE_URL = pathToFileURL(path.join(ASSETS_DIRECTORY, 'viewer/index.html')).href;
export const FORWARD: TurnStep = { direction: 'forward', scrollStepPct: null };
export const BACK: TurnStep = { direction: 'back', scrollStepPct: null };

export const DOCUMENT_ID = 'book';
const VIEW_DEFAULTS = { documentId: DOCUMENT_ID, theme: 'light', fit: 'page' } as const;

export function createPageView(pageIndex: number): View {
  return { ...VIEW_DEFAULTS, kind: 'page', pageIndex, cropMargins: false };
}

export function createTextView(changes: Partial<TextView> = {}): TextView {
  return {
    ...VIEW_DEFAULTS,
    kind: 'text',
    startPageIndex: 0,
    endPageIndex: 0,
    fontSizePct: 100,
    flow: 'paginated',
    ...changes,
  };
}

/** Drives the built viewer, from file://, through its protocol, without the app. */
export class FileUrlViewer {
  private view = createTextView();

  private constructor(private readonly page: WebViewDriver) {}

  static async loadViewer(page: WebViewDriver): Promise<FileUrlViewer> {
    await page.loadUrl(VIEWER_FILE_URL);
    await page.evaluateExpression(
      `(() => { ${await bundleClassicScript('test/viewer/viewerProbe.ts')} })()`,
    );
    return new FileUrlViewer(page);
  }

  callProbe<Name extends keyof ViewerProbe>(name: Name, ...args: Parameters<ViewerProbe[Name]>) {
    const result = this.page.evaluateExpression(`viewerProbe.${name}(...${JSON.stringify(args)})`);
    return result as Promise<Awaited<ReturnType<ViewerProbe[Name]>>>;
  }

  sendCommand<Name extends CommandName>(name: Name, params: CommandParams<Name>) {
    return this.callProbe('sendCommand', name, params) as Promise<CommandResult<Name>>;
  }

  async openDocument(filePath: string, documentId = DOCUMENT_ID) {
    const type = filePath.endsWith('.pdf') ? 'pdf' : 'epub';
    const file = pathToFileURL(filePath).href;
    const summary = await this.sendCommand('openDocument', {
      documentId,
      type,
      file,
      password: null,
    });
    this.view = createTextView({ documentId, endPageIndex: summary.pageCount - 1 });
    return summary;
  }

  /** Shows the book that was opened last. `changes` add to those of earlier calls. */
  async showBook(changes: Partial<TextView> = {}, entry: ViewEntry = { at: 'start' }) {
    this.view = { ...this.view, ...changes };
    const offset = await this.sendCommand('showView', { view: this.view, entry });
    if (offset.kind !== 'text') throw new Error(`Unexpected offset kind "${offset.kind}"`);
    return offset;
  }

  /** Resolves to `null` at the edge of the view. */
  async turnView(step = FORWARD) {
    const result = await this.sendCommand('turnView', { ...step, adjacentView: null });
    return result.outcome !== 'atEdge' && result.offset.kind === 'text' ? result.offset : null;
  }

  /** Fails unless the page becomes visible. */
  async showPdfPage(pageIndex: number): Promise<void> {
    const params = { view: createPageView(pageIndex), entry: { at: 'start' } } as const;
    await expectNewContent(this.page, () => this.sendCommand('showView', params));
  }

  /** Turns forward and returns the outcome. Fails unless other content becomes visible. */
  async turnToNewContent(adjacentView: View | null): Promise<string> {
    const params = { ...FORWARD, adjacentView };
    return (await expectNewContent(this.page, () => this.sendCommand('turnView', params))).outcome;
  }

  readScreen(): Promise<string> {
    return this.callProbe('readScreen');
  }

  readToEdge(step = FORWARD) {
    return this.callProbe('readToEdge', step);
  }
}
