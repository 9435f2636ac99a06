import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { CommandName, CommandParams, CommandResult } from '../../protocol/viewer/commands';
import type { TextView, TurnStep, ViewEntry } from '../../protocol/viewer/views';
import { bundleClassicScript } from '../../scripts/assets/bundleClassicScript';
import { ASSETS_DIRECTORY } from '../../scripts/paths';
import type { WebViewDriver } from '../support/webView/WebViewDriver';
import type { ViewerProbe } from './viewerProbe';

const VIEWER_FILE_URL = pathToFileURL(path.join(ASSETS_DIRECTORY, 'viewer/index.html')).href;
export const FORWARD: TurnStep = { direction: 'forward', scrollStepPct: null };
export const BACK: TurnStep = { direction: 'back', scrollStepPct: null };

type ViewerPage = Pick<WebViewDriver, 'loadUrl' | 'evaluateExpression'>;

export function createTextView(changes: Partial<TextView> = {}): TextView {
  return {
    kind: 'text',
    documentId: 'book',
    startPageIndex: 0,
    endPageIndex: 0,
    theme: 'light',
    fit: 'page',
    fontSizePct: 100,
    flow: 'paginated',
    ...changes,
  };
}

/** Drives the built viewer, from file://, through its protocol, without the app. */
export class BookViewer {
  private view = createTextView();

  private constructor(private readonly page: ViewerPage) {}

  static async loadViewer(page: ViewerPage): Promise<BookViewer> {
    await page.loadUrl(VIEWER_FILE_URL);
    await page.evaluateExpression(
      `(() => { ${await bundleClassicScript('test/ebooks/viewerProbe.ts')} })()`,
    );
    return new BookViewer(page);
  }

  callProbe<Name extends keyof ViewerProbe>(name: Name, ...args: Parameters<ViewerProbe[Name]>) {
    const result = this.page.evaluateExpression(`viewerProbe.${name}(...${JSON.stringify(args)})`);
    return result as Promise<Awaited<ReturnType<ViewerProbe[Name]>>>;
  }

  sendCommand<Name extends CommandName>(name: Name, params: CommandParams<Name>) {
    return this.callProbe('sendCommand', name, params) as Promise<CommandResult<Name>>;
  }

  async openBook(url: string, documentId = 'book') {
    const request = { documentId, type: 'epub', file: url, password: null } as const;
    const summary = await this.sendCommand('openDocument', request);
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

  readScreen(): Promise<string> {
    return this.callProbe('readScreen');
  }

  readToEdge(step = FORWARD) {
    return this.callProbe('readToEdge', step);
  }
}
