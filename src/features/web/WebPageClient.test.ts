import type { PageCommand, PageOptions } from '../../../protocol/web/pageMessages';
import { TURN_TIMEOUT_MS, WebPageClient } from './WebPageClient';

const PAGE_URL = 'https://songs.test/';
const FORWARD_STEP = { direction: 'forward', scrollStepPct: null } as const;
const SAVED_SCROLL_Y = 900;

function createClient() {
  const commands: PageCommand[] = [];
  const reloadPage = jest.fn();
  const client = new WebPageClient(PAGE_URL, SAVED_SCROLL_Y);
  const host = client.hostCallbacks;
  client.setOptions({ isReadingView: false, isLocked: false } as PageOptions);
  host.onConnect({
    postCommand: (command) => commands.push(command),
    reloadPage,
    loadUrl: jest.fn(),
    stopLoading: jest.fn(),
    goBack: jest.fn(),
    goForward: jest.fn(),
    focus: jest.fn(),
  });

  function finishLoading(): void {
    host.onMessage({ type: 'ready', title: 'Songs' });
    host.onMessage({ type: 'configured', isReadingView: false });
  }
  return { client, host, commands, reloadPage, finishLoading };
}

function turnWithoutAnswer(client: WebPageClient): Promise<boolean> {
  const turn = client.turnPage(FORWARD_STEP);
  jest.advanceTimersByTime(TURN_TIMEOUT_MS);
  return turn;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('turns', () => {
  test('a turn during loading is made after the saved position is restored', async () => {
    const { client, host, commands, finishLoading } = createClient();
    const turn = client.turnPage(FORWARD_STEP);

    finishLoading();
    host.onMessage({ type: 'turned', requestId: 1, didMove: true });

    expect(commands).toMatchObject([{ scrollTarget: SAVED_SCROLL_Y }, { type: 'turn' }]);
    expect(await turn).toBe(true);
  });

  test('a turn that has timed out is not made later', async () => {
    const { client, commands, finishLoading } = createClient();
    const turn = client.turnPage(FORWARD_STEP);

    jest.advanceTimersByTime(TURN_TIMEOUT_MS);
    finishLoading();

    expect(await turn).toBe(true);
    expect(commands).toMatchObject([{ type: 'configure' }]);
  });

  test('a frozen page is left only at the second unanswered turn', async () => {
    const { client, finishLoading } = createClient();
    finishLoading();

    expect(await turnWithoutAnswer(client)).toBe(true);
    expect(await turnWithoutAnswer(client)).toBe(false);
  });

  test('a late answer restarts the count of unanswered turns', async () => {
    const { client, host, finishLoading } = createClient();
    finishLoading();
    await turnWithoutAnswer(client);

    host.onMessage({ type: 'turned', requestId: 1, didMove: true });

    expect(await turnWithoutAnswer(client)).toBe(true);
  });

  test('a waiting turn is made on the page that is reloaded after a crash', async () => {
    const { client, host, finishLoading } = createClient();
    const turn = client.turnPage(FORWARD_STEP);

    host.onNavigationChange({ failure: { code: 'pageCrashed' } });
    host.onNavigationChange({ failure: null });
    finishLoading();
    host.onMessage({ type: 'turned', requestId: 1, didMove: true });

    expect(await turn).toBe(true);
  });

  test('the offline card can be turned past at once', async () => {
    const { client } = createClient();
    client.canLoad = false;

    expect(await client.turnPage(FORWARD_STEP)).toBe(false);
  });

  test('a page that fails can be turned past at once', async () => {
    const { client, host } = createClient();
    const turn = client.turnPage(FORWARD_STEP);

    host.onNavigationChange({ failure: { code: 'siteUnreachable' } });

    expect(await turn).toBe(false);
  });
});

describe('the reading position', () => {
  test("survives the site's error page", () => {
    const { host, commands, finishLoading } = createClient();
    host.onNavigationChange({ failure: { code: 'siteError', siteStatus: 503 } });
    finishLoading();
    host.onMessage({ type: 'scrolled', scrollY: 0 });

    host.onNavigationChange({ failure: null });
    finishLoading();

    expect(commands.at(-1)).toMatchObject({ scrollTarget: SAVED_SCROLL_Y });
  });

  test('is restored after the system has killed the WebView', () => {
    const { host, commands, reloadPage, finishLoading } = createClient();
    finishLoading();
    host.onMessage({ type: 'scrolled', scrollY: 2400 });

    host.onNavigationChange({ failure: { code: 'pageCrashed' } });
    host.onNavigationChange({ failure: null });
    finishLoading();

    expect(reloadPage).toHaveBeenCalled();
    expect(commands.at(-1)).toMatchObject({ scrollTarget: 2400 });
  });

  test.each([
    ['follows a redirect', false, true],
    ['does not follow a link', true, false],
  ])('%s', (_name, canGoBack, expected) => {
    const { client, host, finishLoading } = createClient();
    finishLoading();

    host.onNavigationChange({ url: 'https://songs.test/other', canGoBack });
    finishLoading();

    expect(client.isShowingFirstPage()).toBe(expected);
  });
});

test('a page that keeps crashing is reloaded only once', () => {
  const { host, reloadPage } = createClient();

  host.onNavigationChange({ failure: { code: 'pageCrashed' } });
  host.onNavigationChange({ failure: { code: 'pageCrashed' } });

  expect(reloadPage).toHaveBeenCalledTimes(1);
});

test.each([
  null,
  'ready',
  { type: 'ready', title: 7 },
  { type: 'scrolled', scrollY: -1 },
  { type: 'scrolled', scrollY: 1e300 },
  { type: 'input', input: { type: 'externalLinkPressed', url: PAGE_URL } },
  { requestId: 1, name: 'openDocument', params: {} },
])('the message %j from a page is ignored', (message) => {
  const { client, host, commands } = createClient();
  const listener = jest.fn();
  client.subscribeToInput(listener);
  client.scrollY.subscribe(listener);

  host.onMessage(message);

  expect(listener).not.toHaveBeenCalled();
  expect(commands).toEqual([]);
});
