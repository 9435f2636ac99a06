import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { createScorePdf } from '../fixtures/scorePdf';
import { createPageView, FileUrlViewer } from '../support/webView/FileUrlViewer';
import { launchChromiumWebView } from '../support/webView/launchChromiumWebView';
import type { WebViewDriver } from '../support/webView/WebViewDriver';

let driver: WebViewDriver;

test.beforeEach(async () => {
  driver = await launchChromiumWebView();
});

test.afterEach(() => driver.close());

test('the viewer opens and turns a PDF from file:// without fetch', async () => {
  const filePath = test.info().outputPath('Étude #1.pdf');
  await writeFile(filePath, (await createScorePdf('Etude', 3)).buffer);
  const viewer = new FileUrlViewer(driver);

  expect(await viewer.openDocument(filePath, 'pdf')).toBe(3);
  await viewer.showView(createPageView(0));

  expect(await viewer.turnForward(createPageView(1))).toBe('showedAdjacentView');
  expect(await driver.evaluateExpression('typeof fetch')).toBe('undefined');
});
