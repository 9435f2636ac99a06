// WebKitGTK stands in for iOS's WebView and for Safari.

import { expect } from '@playwright/test';
import type { FrameCommand } from '../../protocol/web/pageMessages';
import {
  createWebpage,
  LINE_COUNT,
  RECIPE_PAGES,
  RECIPE_STEPS,
  SCROLL_LAYOUTS,
} from '../fixtures/webpages';
import { TEST_ORIGIN } from '../support/addresses';
import { InjectedPage } from '../support/InjectedPage';
import { test } from '../support/webActions';
import { launchWebKitWebView } from '../viewer/launchWebKitWebView';
import type { WebViewDriver } from '../viewer/WebViewDriver';

let driver: WebViewDriver;

test.describe.configure({ mode: 'default' });
test.beforeAll(async () => {
  driver = await launchWebKitWebView();
});
test.afterAll(() => driver.close());

async function openInWebKit(url: string): Promise<InjectedPage> {
  await driver.loadUrl(url);
  const livePage = new InjectedPage((expression) => driver.evaluateExpression(expression));
  await livePage.injectScript();
  return livePage;
}

for (const [name, html] of Object.entries(SCROLL_LAYOUTS)) {
  test(`in WebKit, a page with ${name} loses no line`, async ({ startSite }) => {
    const livePage = await openInWebKit((await startSite({ '/': html })).origin);
    expect(await livePage.countLinesRead('forward', 100)).toBe(LINE_COUNT);
  });
}

test('in WebKit, a turn shows the first step of a recipe', async ({ startSite }) => {
  const livePage = await openInWebKit((await startSite({ '/': RECIPE_PAGES['JSON-LD'] })).origin);
  await livePage.configurePage({ isReadingView: true });
  await livePage.turnPage('forward');

  const stepText = await driver.evaluateExpression(
    "document.querySelector('body ~ div').shadowRoot.querySelector('.step-text').innerText",
  );
  expect(stepText).toBe(RECIPE_STEPS[0]);
});

test("in WebKit, the browser app's frame reports a link and runs no script", async ({
  startSite,
}) => {
  const { origin: url } = await startSite({});
  const content = createWebpage('Links', '<a href="/next">Next</a>');
  const command: FrameCommand = {
    type: 'showPage',
    page: { url, format: 'html', content },
    url,
    scrollY: null,
  };
  // As a top-level page, the frame is its own parent and receives its own messages.
  await driver.loadUrl(`${TEST_ORIGIN}/webpage/index.html`);
  await driver.evaluateExpression(`new Promise((resolve) => {
    window.messages = [];
    onmessage = ({ data }) => (data.type === 'ready' ? resolve() : messages.push(data));
    postMessage(${JSON.stringify(command)});
  })`);

  // The script and the handler are added after sanitizing, to test the layer behind it.
  const title = await driver.evaluateExpression(`((page) => {
    const attack = 'parent.document.title = "attacked"';
    page.body.append(Object.assign(page.createElement('script'), { text: attack }));
    page.links[0].setAttribute('onclick', attack);
    page.links[0].click();
    return document.title;
  })(frames[0].document)`);

  expect(title).toBe('Webpage');
  await expect
    .poll(() => driver.evaluateExpression('messages'))
    .toContainEqual({ type: 'linkPressed', url: `${url}/next` });
});
