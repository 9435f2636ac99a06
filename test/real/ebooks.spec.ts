import { readdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { requireDataDirectory } from '../support/externalData';
import { FORWARD } from '../viewer/FileUrlViewer';
import { WEB_VIEW_LAUNCHERS } from '../viewer/launchers';
import { ViewerSuite } from '../viewer/ViewerSuite';

const resolveDocument = requireDataDirectory('DOCUMENTS_DIR');

const SECTION_COUNTS = {
  'childrens-literature.epub': 3,
  'gutenberg-alice.epub': 15,
  'haruko-html-jpeg.epub': 13,
  'kusamakura-japanese-vertical-writing.epub': 16,
  'moby-dick.epub': 144,
  'regime-anticancer-arabic.epub': 3,
  'svg-in-spine.epub': 6,
  'wasteland-woff-obf.epub': 1,
};

for (const [engineName, launchWebView] of Object.entries(WEB_VIEW_LAUNCHERS)) {
  test.describe(`real books in ${engineName}`, () => {
    const suite = new ViewerSuite(launchWebView);

    async function showBook(fileName: string) {
      const filePath = resolveDocument(`epub/${fileName}`);
      const summary = await suite.viewer.openDocument(filePath, fileName);
      await suite.viewer.showBook();
      return summary;
    }

    test('every book opens with its title, contents and first page', async () => {
      for (const documentId of readdirSync(resolveDocument('epub'))) {
        expect((await showBook(documentId)).title, documentId).toBeTruthy();
        expect(
          await suite.viewer.sendCommand('getOutline', { documentId }),
          documentId,
        ).not.toEqual([]);
        expect(await suite.viewer.readScreen(), documentId).not.toBe('');
        await suite.viewer.sendCommand('closeDocument', { documentId });
      }
    });

    for (const [fileName, sectionCount] of Object.entries(SECTION_COUNTS)) {
      test(`paging through ${fileName} skips and repeats nothing`, async () => {
        await showBook(fileName);

        const { screenTexts, ...coverage } = await suite.viewer.readToEdge();

        expect(coverage).toEqual({ sectionCount, skippedTexts: [], repeatedTexts: [] });
      });
    }

    test('one burst through a whole book stops on every screen, up to its last page', async () => {
      const { pageCount } = await showBook('gutenberg-alice.epub');
      const { screenTexts } = await suite.viewer.readToEdge();
      await suite.viewer.showBook();

      const results = await suite.viewer.callProbe('sendTurnBurst', FORWARD, screenTexts.length);

      expect(results.slice(-2)).toMatchObject([
        { offset: { pageIndex: pageCount - 1 } },
        { outcome: 'atEdge' },
      ]);
    });

    test('an obfuscated font loads', async () => {
      await showBook('w3c-font-obfuscation.epub');
      const expression = '[...element.ownerDocument.fonts].map((font) => font.status)';

      expect(await suite.evaluateOnElement('body', expression)).toEqual(['loaded']);
    });

    test('a scripted book shows its text for readers without scripts', async () => {
      await showBook('w3c-scripted.epub');

      expect(await suite.viewer.readScreen()).toContain('doesnotsupportscripting');
    });
  });
}
