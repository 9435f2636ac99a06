import { expect, test } from '@playwright/test';
import { getScanPdf } from '../fixtures/largeScanPdf';
import { requireDataDirectory } from '../support/externalData';
import { createPageView, DOCUMENT_ID, FileUrlViewer } from '../support/webView/FileUrlViewer';
import { WEB_VIEW_LAUNCHERS } from '../support/webView/launchers';
import type { WebViewDriver } from '../support/webView/WebViewDriver';

const resolveDocument = requireDataDirectory('DOCUMENTS_DIR');

for (const [engineName, launchWebView] of Object.entries(WEB_VIEW_LAUNCHERS)) {
  test.describe(`the viewer from file:// in ${engineName}`, () => {
    let driver: WebViewDriver;
    let viewer: FileUrlViewer;

    test.beforeEach(async () => {
      driver = await launchWebView();
      viewer = new FileUrlViewer(driver);
    });

    test.afterEach(() => driver.close());

    async function showBook(relativePath: string, startPageIndex: number): Promise<void> {
      const pageCount = await viewer.openDocument(resolveDocument(relativePath), 'epub');
      await viewer.showView({
        kind: 'text',
        documentId: DOCUMENT_ID,
        startPageIndex,
        endPageIndex: pageCount - 1,
        theme: 'light',
        fit: 'page',
        fontSizePct: 100,
        flow: 'paginated',
      });
    }

    test('opens and turns a scan', async () => {
      await viewer.openDocument(resolveDocument('pdf/scan-ccitt600-chopin-op17.pdf'), 'pdf');
      await viewer.showView(createPageView(1));

      expect(await viewer.turnForward(createPageView(2))).toBe('showedAdjacentView');
    });

    test('opens and turns an EPUB', async () => {
      await showBook('epub/moby-dick.epub', 20);

      expect(await viewer.turnForward(null)).toBe('movedWithinView');
    });

    test('opens a 190 MB PDF and turns to its last page', async () => {
      const { filePath, pageCount } = await getScanPdf(190);

      expect(await viewer.openDocument(filePath, 'pdf')).toBe(pageCount);
      await viewer.showView(createPageView(pageCount - 2));

      expect(await viewer.turnForward(createPageView(pageCount - 1))).toBe('showedAdjacentView');
    });

    test('reports a pedal key while an EPUB is shown', async () => {
      await showBook('epub/gutenberg-alice.epub', 5);

      await driver.pressRightArrow();

      await expect
        .poll(() => viewer.getEvents())
        .toContainEqual({ type: 'keyPressed', key: 'ArrowRight' });
    });
  });
}
