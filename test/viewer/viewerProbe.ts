// Runs in the viewer page, and talks to it as a phone's WebView does.
import { PendingRequests } from '../../protocol/pendingRequests';
import type { CommandName, CommandParams, CommandResult } from '../../protocol/viewer/commands';
import type { ViewerEvent, ViewerMessage } from '../../protocol/viewer/messages';
import type { TurnStep } from '../../protocol/viewer/views';
import { getVisibleFrame, listRenderedGlyphs, listVisibleGlyphs, type Glyph } from './visibleText';

const pendingRequests = new PendingRequests();
const events: ViewerEvent[] = [];

function receiveMessage(json: string): void {
  const message = JSON.parse(json) as ViewerMessage;
  if (message.type === 'event') events.push(message.event);
  if (message.type === 'result') pendingRequests.resolveRequest(message.requestId, message.result);
  if (message.type === 'error')
    pendingRequests.rejectRequest(
      message.requestId,
      new Error(Object.values(message.error).join(': ')),
    );
}

function sendCommand<Name extends CommandName>(name: Name, params: CommandParams<Name>) {
  return pendingRequests.addRequest((requestId) => {
    const data = JSON.stringify({ requestId, name, params });
    // Android dispatches on the document and iOS on the window, so requests alternate between them.
    (requestId % 2 === 0 ? document : window).dispatchEvent(new MessageEvent('message', { data }));
  }) as Promise<CommandResult<Name>>;
}

function joinGlyphs(glyphs: Glyph[]): string {
  return glyphs.map((glyph) => glyph.text).join('');
}

/** Turns until the view's edge, and compares what the screens showed with what the sections hold. */
async function readToEdge(step: TurnStep) {
  const sections = new Map<string, { rendered: Glyph[]; viewCounts: Map<string, number> }>();
  const screenTexts: string[] = [];
  do {
    const { title } = getVisibleFrame();
    const section = sections.get(title) ?? {
      rendered: listRenderedGlyphs(),
      viewCounts: new Map<string, number>(),
    };
    sections.set(title, section);
    const glyphs = listVisibleGlyphs();
    for (const { id } of glyphs) section.viewCounts.set(id, (section.viewCounts.get(id) ?? 0) + 1);
    screenTexts.push(joinGlyphs(glyphs));
  } while ((await sendCommand('turnView', { ...step, adjacentView: null })).outcome !== 'atEdge');

  const selectTexts = (hasViewCount: (viewCount: number) => boolean) =>
    Array.from(sections).flatMap(([title, { rendered, viewCounts }]) => {
      const text = joinGlyphs(rendered.filter(({ id }) => hasViewCount(viewCounts.get(id) ?? 0)));
      return text ? `${title}: ${text}` : [];
    });
  return {
    screenTexts,
    sectionCount: sections.size,
    skippedTexts: selectTexts((viewCount) => viewCount === 0),
    repeatedTexts: selectTexts((viewCount) => viewCount > 1),
  };
}

/** Sends every turn before the first is answered. */
function sendTurnBurst(step: TurnStep, turnCount: number) {
  const sendTurn = () => sendCommand('turnView', { ...step, adjacentView: null });
  return Promise.all(Array.from({ length: turnCount }, sendTurn));
}

const viewerProbe = {
  sendCommand,
  sendTurnBurst,
  readToEdge,
  /** Returns the text on the screen, without white space. */
  readScreen: () => joinGlyphs(listVisibleGlyphs()),
  getEvents: () => events,
};
export type ViewerProbe = typeof viewerProbe;

Object.assign(window, { viewerProbe, ReactNativeWebView: { postMessage: receiveMessage } });
