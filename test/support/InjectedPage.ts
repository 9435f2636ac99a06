import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { Direction } from '../../protocol/viewer/views';
import {
  pageMessageSchema,
  type PageCommand,
  type PageMessage,
  type PageOptions,
  type ScrollTarget,
} from '../../protocol/web/pageMessages';
import { createCommandScript, createInjectedScript } from '../../protocol/web/pageScript';
import { PAGE_SCRIPT_PATH } from '../../scripts/assets/webpage';
import { listReadableLines } from '../fixtures/webpages';

const BRIDGE_TOKEN = 'test-token';
const MAX_TURN_COUNT = 500;

export const DEFAULT_PAGE_OPTIONS: PageOptions = {
  isReadingView: false,
  isLocked: false,
  colors: {
    background: 'white',
    surface: 'white',
    text: 'black',
    textMuted: 'dimgray',
    divider: 'silver',
    accent: 'navy',
  },
};

const INSTALL_BRIDGE_SCRIPT = `window.bridgeMessages = [];
  window.ReactNativeWebView = { postMessage: (json) => bridgeMessages.push(JSON.parse(json)) };`;

const envelopesSchema = z.array(
  z.object({ token: z.literal(BRIDGE_TOKEN), message: pageMessageSchema }),
);

type EvaluateExpression = (expression: string) => Promise<unknown>;

/** A top-level page under the script that phones inject, driven as the phone adapter drives it. */
export class InjectedPage {
  private readonly evaluateExpression: EvaluateExpression;

  constructor(evaluateExpression: EvaluateExpression) {
    this.evaluateExpression = evaluateExpression;
  }

  async injectScript(): Promise<void> {
    const bundledScript = z.string().parse(JSON.parse(await readFile(PAGE_SCRIPT_PATH, 'utf8')));
    const script = createInjectedScript(bundledScript, BRIDGE_TOKEN);
    // A WebView injects it both before and after the page loads.
    await this.runScript(INSTALL_BRIDGE_SCRIPT + script + script);
  }

  async getMessages<Type extends PageMessage['type']>(type: Type) {
    const envelopes = envelopesSchema.parse(await this.evaluateExpression('bridgeMessages'));
    return envelopes
      .map(({ message }) => message)
      .filter((message): message is Extract<PageMessage, { type: Type }> => message.type === type);
  }

  async getReportedScrollY(): Promise<number> {
    return (await this.getMessages('scrolled')).at(-1)?.scrollY ?? 0;
  }

  configurePage(options: Partial<PageOptions>, scrollTarget: ScrollTarget | null = null) {
    return this.sendCommand({
      type: 'configure',
      options: { ...DEFAULT_PAGE_OPTIONS, ...options },
      scrollTarget,
    });
  }

  /** Resolves to whether the page moved. */
  async turnPage(direction: Direction, scrollStepPct: number | null = null): Promise<boolean> {
    await this.sendCommand({ type: 'turn', requestId: 1, step: { direction, scrollStepPct } });
    return (await this.getMessages('turned')).at(-1)?.didMove ?? false;
  }

  /** Turns to that end of the page, and counts the different lines that were readable on the way. */
  async countLinesRead(direction: Direction, scrollStepPct: number | null): Promise<number> {
    const lineNumbers = new Set<number>();
    for (let turnCount = 0; turnCount < MAX_TURN_COUNT; turnCount++) {
      const readableLines = await this.evaluateExpression(`(${listReadableLines.toString()})()`);
      for (const number of z.array(z.number()).parse(readableLines)) lineNumbers.add(number);
      if (!(await this.turnPage(direction, scrollStepPct))) return lineNumbers.size;
    }
    throw new Error(`The page still moved after ${MAX_TURN_COUNT} turns`);
  }

  private sendCommand(command: PageCommand): Promise<void> {
    return this.runScript(createCommandScript(command));
  }

  private async runScript(script: string): Promise<void> {
    await this.evaluateExpression(`(() => { ${script} })()`);
  }
}
