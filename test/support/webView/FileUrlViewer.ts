import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { z } from 'zod';
import {
  commandSchemas,
  type CommandName,
  type CommandParams,
  type CommandResult,
} from '../../../protocol/viewer/commands';
import type { FileType } from '../../../protocol/viewer/documents';
import { viewerMessageSchema } from '../../../protocol/viewer/messages';
import type { View } from '../../../protocol/viewer/views';
import { ASSETS_DIRECTORY } from '../../../scripts/paths';
import type { WebViewDriver } from './WebViewDriver';

export const DOCUMENT_ID = 'document';

const MAX_INK_LEVEL = 140;
const MIN_CHANGED_PIXEL_COUNT = 40;

const INSTALL_BRIDGE_EXPRESSION = `void Object.assign(window, {
  viewerEvents: [],
  ReactNativeWebView: {
    postMessage(json) {
      const message = JSON.parse(json);
      if (message.type === 'event') viewerEvents.push(message.event);
      else resolveRequest(message);
    },
  },
})`;

export function createPageView(pageIndex: number): View {
  return {
    kind: 'page',
    documentId: DOCUMENT_ID,
    pageIndex,
    theme: 'light',
    fit: 'page',
    cropMargins: false,
  };
}

/** The built viewer as a phone runs it: a top-level file:// page that exchanges JSON strings. */
export class FileUrlViewer {
  private readonly driver: WebViewDriver;

  constructor(driver: WebViewDriver) {
    this.driver = driver;
  }

  /** Loads the viewer and opens the file. Returns its page count. */
  async openDocument(filePath: string, type: FileType): Promise<number> {
    await this.driver.loadUrl(pathToFileURL(path.join(ASSETS_DIRECTORY, 'viewer/index.html')).href);
    await this.driver.evaluateExpression(INSTALL_BRIDGE_EXPRESSION);
    const file = pathToFileURL(filePath).href;
    const summary = await this.sendCommand('openDocument', {
      documentId: DOCUMENT_ID,
      type,
      file,
      password: null,
    });
    return summary.pageCount;
  }

  /** Fails unless the view becomes visible. */
  async showView(view: View): Promise<void> {
    await this.expectNewInk(() => this.sendCommand('showView', { view, entry: { at: 'start' } }));
  }

  /** Fails unless other content becomes visible. Returns the turn's outcome. */
  async turnForward(adjacentView: View | null): Promise<string> {
    const { outcome } = await this.expectNewInk(() =>
      this.sendCommand('turnView', { direction: 'forward', scrollStepPct: null, adjacentView }),
    );
    return outcome;
  }

  async getEvents(): Promise<unknown[]> {
    return z.array(z.unknown()).parse(await this.driver.evaluateExpression('viewerEvents'));
  }

  async sendCommand<Name extends CommandName>(
    name: Name,
    params: CommandParams<Name>,
  ): Promise<CommandResult<Name>> {
    const eventInit = JSON.stringify({ data: JSON.stringify({ requestId: 1, name, params }) });
    const answer = viewerMessageSchema.parse(
      await this.driver.evaluateExpression(`new Promise((resolve) => {
        window.resolveRequest = resolve;
        document.dispatchEvent(new MessageEvent('message', ${eventInit}));
      })`),
    );
    if (answer.type !== 'result') throw new Error(`${name} failed: ${JSON.stringify(answer)}`);
    return commandSchemas[name].result.parse(answer.result) as CommandResult<Name>;
  }

  /** Returns one byte per pixel of the screen: 0 for ink and 255 for paper. */
  private async captureInk(): Promise<Buffer> {
    return sharp(await this.driver.takeScreenshot())
      .flatten({ background: 'white' })
      .threshold(MAX_INK_LEVEL)
      .extractChannel(0)
      .raw()
      .toBuffer();
  }

  /** Runs `action`, and waits until the screen has ink where it had none before. */
  private async expectNewInk<Result>(action: () => Promise<Result>): Promise<Result> {
    const previousPixels = await this.captureInk();
    const result = await action();
    const countNewInkPixels = async () =>
      (await this.captureInk()).filter((level, index) => level === 0 && previousPixels[index] !== 0)
        .length;
    await expect.poll(countNewInkPixels).toBeGreaterThan(MIN_CHANGED_PIXEL_COUNT);
    return result;
  }
}
