import { expect, test } from '@playwright/test';
import { getScanPdf } from '../fixtures/largeScanPdf';
import { requireDataDirectory } from '../support/externalData';
import { createPageView } from '../viewer/FileUrlViewer';
import { WEB_VIEW_LAUNCHERS } from '../viewer/launchers';
import { expectNewContent } from '../viewer/screenPixels';
import { ViewerSuite } from '../viewer/ViewerSuite';

const resolveDocument = requireDataDirectory('DOCUMENTS_DIR');

for (const [engineName, launchWebView] of Object.entries(WEB_VIEW_LAUNCHERS)) {
  test.describe(`the viewer from file:// in ${engineName}`, () => {
    const suite = new ViewerSuite(launchWebView);

    async function showBook(relativePath: string, startPageIndex: number): Promise<void> {
      await suite.viewer.openDocument(resolveDocument(relativePath));
      await expectNewContent(suite.driver, () => suite.viewer.showBook({ startPageIndex }));
    }

    test('opens and turns a scan', async () => {
      await suite.viewer.openDocument(resolveDocument('pdf/scan-ccitt600-chopin-op17.pdf'));
      await suite.viewer.showPdfPage(1);

      expect(await suite.viewer.turnToNewContent(createPageView(2))).toBe('showedAdjacentView');
    });

    test('opens and turns an EPUB', async () => {
      await showBook('epub/moby-dick.epub', 20);

      expect(await suite.viewer.turnToNewContent(null)).toBe('movedWithinView');
    });

    test('opens a 190 MB PDF and turns to its last page', async () => {
      const { filePath, pageCount } = await getScanPdf(190);

      expect(await suite.viewer.openDocument(filePath)).toMatchObject({ pageCount });
      await suite.viewer.showPdfPage(pageCount - 2);

      expect(await suite.viewer.turnToNewContent(createPageView(pageCount - 1))).toBe(
        'showedAdjacentView',
      );
    });

    test('reports a pedal key while an EPUB is shown', async () => {
      await showBook('epub/gutenberg-alice.epub', 5);

      await suite.driver.pressRightArrow();

      await expect
        .poll(() => suite.viewer.callProbe('getEvents'))
        .toContainEqual({ type: 'keyPressed', key: 'ArrowRight' });
    });
  });
}
