import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';
import { UNIT_RECT } from '../../protocol/geometry';
import { EXPORT_CHUNK_BYTES } from '../../protocol/viewer/inkMessages';
import { getScanPdf } from '../fixtures/largeScanPdf';
import { createStroke } from '../fixtures/strokes';
import { requireDataDirectory } from '../support/externalData';
import { expectSameEdges, findColorEdges } from '../support/inkPixels';
import { DOCUMENT_ID as documentId } from '../viewer/FileUrlViewer';
import { WEB_VIEW_LAUNCHERS } from '../viewer/launchers';
import { expectNewContent } from '../viewer/screenPixels';
import { ViewerSuite } from '../viewer/ViewerSuite';

const resolveDocument = requireDataDirectory('DOCUMENTS_DIR');

const STROKE = createStroke('pen', '0.3 0.4 0.7 0.45');
const NOTE = { x: 0.2, y: 0.2, text: 'ゆっくり', color: '#000000', fontSize: 0.03 };
const SAVED_PAGE = { annotationId: 'annotation', pageIndex: 0, strokes: [STROKE], notes: [NOTE] };

for (const [engineName, launchWebView] of Object.entries(WEB_VIEW_LAUNCHERS)) {
  test.describe(`ink from file:// in ${engineName}`, () => {
    const suite = new ViewerSuite(launchWebView);

    test('an export crosses the JSON bridge in chunks', async () => {
      const { pageCount } = await suite.viewer.openDocument((await getScanPdf(2)).filePath);
      await suite.viewer.sendCommand('updateInk', { documentId, pages: [SAVED_PAGE] });
      const { file, sizeBytes } = await suite.viewer.sendCommand('exportPdf', { documentId });
      const chunks: Buffer[] = [];
      for (let offset = 0; offset < sizeBytes; offset += EXPORT_CHUNK_BYTES) {
        chunks.push(
          Buffer.from(await suite.viewer.sendCommand('readExportChunk', { offset }), 'base64'),
        );
      }

      expect(file).toBeNull();
      expect(chunks.length).toBeGreaterThan(1);
      expect((await PDFDocument.load(Buffer.concat(chunks))).getPageCount()).toBe(pageCount);
    });

    test('an EPUB screen can be recorded, drawn again and marked', async () => {
      await suite.viewer.openDocument(resolveDocument('epub/moby-dick.epub'));
      await expectNewContent(suite.driver, () => suite.viewer.showBook({ startPageIndex: 40 }));

      const textPage = (await suite.viewer.sendCommand('captureTextPage', {}))?.textPage;
      const { dataUri } = await suite.viewer.sendCommand('renderBackdrop', {
        documentId,
        textPage,
        pageIndex: 40,
        theme: 'light',
        pageWidthPx: 800,
        bounds: UNIT_RECT,
      });
      await suite.viewer.sendCommand('updateInk', {
        documentId,
        pages: [{ ...SAVED_PAGE, textLayout: textPage?.layout }],
      });

      const { channels } = await sharp(await (await fetch(dataUri)).arrayBuffer()).stats();
      expect(channels[0]?.stdev).toBeGreaterThan(20);
      expectSameEdges(
        await findColorEdges(await suite.driver.takeScreenshot(), STROKE.color),
        STROKE.points.flat(),
      );
    });
  });
}
