import { expect, test } from '@playwright/test';
import { createScorePdf } from '../fixtures/scorePdf';
import { createPageView } from '../viewer/FileUrlViewer';
import { launchChromiumWebView } from '../viewer/launchChromiumWebView';
import { ViewerSuite } from '../viewer/ViewerSuite';

const suite = new ViewerSuite(launchChromiumWebView);

test('the viewer opens and turns a PDF from file:// without fetch', async () => {
  expect(await suite.openFile(await createScorePdf('Étude #1', 3))).toMatchObject({ pageCount: 3 });
  await suite.viewer.showPdfPage(0);

  expect(await suite.viewer.turnToNewContent(createPageView(1))).toBe('showedAdjacentView');
  expect(await suite.driver.evaluateExpression('typeof fetch')).toBe('undefined');
});
