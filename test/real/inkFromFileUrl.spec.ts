import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { UNIT_RECT } from '../../protocol/geometry';
import { EXPORT_CHUNK_BYTES } from '../../protocol/viewer/inkMessages';
import { getScanPdf } from '../fixtures/largeScanPdf';
import { createStroke } from '../fixtures/strokes';
import { requireDataDirectory } from '../support/externalData';
import { expectSameEdges, findColorEdges } from '../support/inkPixels';
import { DOCUMENT_ID as documentId, FileUrlViewer } from '../support/webView/FileUrlViewer';
import { WEB_VIEW_LAUNCHERS } from '../support/webView/launchers';
import type { WebViewDriver } from '../support/webView/WebViewDriver';

const resolveDocument = requireDataDirectory('DOCUMENTS_DIR');

const STROKE = createStroke('pen', '0.3 0.4 0.7 0.45');
const NOTE = { x: 0.2, y: 0.2, text: 'ゆっくり', color: '#000000', fontSize: 0.03 };
const SAVED_PAGE = { annotationId: 'annotation', pageIndex: 0, strokes: [STROKE], notes: [NOTE] };

for (const [engineName, launchWebView] of Object.entries(WEB_VIEW_LAUNCHERS)) {
  test.describe(`ink from file:// in ${engineName}`, () => {
    let driver: WebViewDriver;

    test.beforeEach(async () => {
      driver = await launchWebView();
    });

    test.afterEach(() => driver.close());

    test('an export crosses the JSON bridge in chunks', async () => {
      const viewer = new FileUrlViewer(driver);
      const pageCount = await viewer.openDocument((await getScanPdf(2)).filePath, 'pdf');
      await viewer.sendCommand('updateInk', { documentId, pages: [SAVED_PAGE] });
      const { file, sizeBytes } = await viewer.sendCommand('exportPdf', { documentId });
      const chunks: Buffer[] = [];
      for (let offset = 0; offset < sizeBytes; offset += EXPORT_CHUNK_BYTES) {
        chunks.push(Buffer.from(await viewer.sendCommand('readExportChunk', { offset }), 'base64'));
      }

      expect(file).toBeNull();
      expect(chunks.length).toBeGreaterThan(1);
      expect((await PDFDocument.load(Buffer.concat(chunks))).getPageCount()).toBe(pageCount);
    });

    test('an EPUB screen can be recorded, drawn again and marked', async () => {
      const viewer = new FileUrlViewer(driver);
      await viewer.openDocument(resolveDocument('epub/moby-dick.epub'), 'epub');
      const appearance = {
        theme: 'light',
        fit: 'page',
        fontSizePct: 100,
        flow: 'paginated',
      } as const;
      await viewer.showView({
        kind: 'text',
        documentId,
        startPageIndex: 40,
        endPageIndex: 50,
        ...appearance,
      });
      const textPage = (await viewer.sendCommand('captureTextPage', {}))?.textPage;
      const { dataUri } = await viewer.sendCommand('renderBackdrop', {
        documentId,
        textPage,
        pageIndex: 40,
        theme: 'light',
        pageWidthPx: 800,
        bounds: UNIT_RECT,
      });
      await viewer.sendCommand('updateInk', {
        documentId,
        pages: [{ ...SAVED_PAGE, textLayout: textPage?.layout }],
      });

      const { channels } = await sharp(await (await fetch(dataUri)).arrayBuffer()).stats();
      expect(channels[0]?.stdev).toBeGreaterThan(20);
      expectSameEdges(
        await findColorEdges(await driver.takeScreenshot(), STROKE.color),
        STROKE.points.flat(),
      );
    });
  });
}
