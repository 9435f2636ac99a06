import type { FrameCommand } from '../../../../protocol/web/pageMessages';
import type { WebNavigation } from '../../../ports/WebPageHost';
import { BrowsingHistory } from './BrowsingHistory';
import type { PageResult } from './requestPage';

const FIRST_URL = 'https://songs.test/first';
const SECOND_URL = 'https://songs.test/second';
const THIRD_URL = 'https://songs.test/third';

function createHistory() {
  const requests = new Map<string, (result: PageResult) => void>();
  const frameCommands: FrameCommand[] = [];
  const navigation: Partial<WebNavigation> = {};
  const history = new BrowsingHistory({
    requestPage: (url) => new Promise((resolve) => requests.set(url, resolve)),
    postToFrame: (command) => frameCommands.push(command),
    onNavigationChange: (changes) => Object.assign(navigation, changes),
  });

  async function answerRequest(url: string, result?: PageResult): Promise<void> {
    requests.get(url)?.(result ?? { page: { url, format: 'html', content: '' } });
    await Promise.resolve();
  }

  async function visitUrl(url: string, result?: PageResult): Promise<void> {
    history.loadUrl(url);
    await answerRequest(url, result);
    history.handleFrameMessage({ type: 'ready', title: '' });
  }
  return { history, requests, frameCommands, navigation, answerRequest, visitUrl };
}

test('Back shows the earlier page where it was left', async () => {
  const { history, frameCommands, visitUrl } = createHistory();
  await visitUrl(FIRST_URL);
  history.handleFrameMessage({ type: 'scrolled', scrollY: 700 });
  await visitUrl(SECOND_URL);

  history.moveBy(-1);

  expect(frameCommands.at(-1)).toMatchObject({ type: 'showPage', url: FIRST_URL, scrollY: 700 });
});

test('a link within the page needs no request', async () => {
  const { history, requests, frameCommands, visitUrl } = createHistory();
  await visitUrl(FIRST_URL);

  history.handleFrameMessage({ type: 'linkPressed', url: `${FIRST_URL}#coda` });

  expect(requests.size).toBe(1);
  expect(frameCommands.at(-1)?.type).toBe('moveWithinPage');
});

test('a new address discards the entries after the current one', async () => {
  const { history, navigation, visitUrl } = createHistory();
  await visitUrl(FIRST_URL);
  await visitUrl(SECOND_URL);
  history.moveBy(-1);

  await visitUrl(THIRD_URL);

  expect(navigation).toMatchObject({ url: THIRD_URL, canGoBack: true, canGoForward: false });
});

test('a slow answer does not replace a page that was requested later', async () => {
  const { history, frameCommands, answerRequest, visitUrl } = createHistory();
  history.loadUrl(FIRST_URL);
  await visitUrl(SECOND_URL);

  await answerRequest(FIRST_URL);

  expect(frameCommands).toMatchObject([{ url: SECOND_URL }]);
});

test('Stop returns to the page that is still displayed', async () => {
  const { history, navigation, visitUrl } = createHistory();
  await visitUrl(FIRST_URL);
  history.loadUrl(SECOND_URL);

  history.stopLoading();

  expect(navigation).toMatchObject({ url: FIRST_URL, loadProgress: 1 });
});

test('Back leaves a failure', async () => {
  const { history, navigation, visitUrl } = createHistory();
  await visitUrl(FIRST_URL);
  await visitUrl(SECOND_URL, { failure: { code: 'siteTimeout' } });
  expect(navigation.failure).toEqual({ code: 'siteTimeout' });

  history.moveBy(-1);

  expect(navigation).toMatchObject({ url: FIRST_URL, failure: null });
});
