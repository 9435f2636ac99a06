import { expect, test } from '@playwright/test';
import { createComicEpub, createNovelEpub, createProse } from '../../fixtures/bookEpub';
import { BACK, createTextView, FORWARD } from '../FileUrlViewer';
import type { ViewerSuite } from '../ViewerSuite';

const WRITING_STYLES = {
  'left-to-right': 'direction: ltr',
  'right-to-left': 'direction: rtl',
  vertical: '-epub-writing-mode: vertical-rl',
};

function removeMarkupAndSpaces(html: string): string {
  return html.replace(/<[^>]*>|\s/g, '');
}

export function defineReadingTests(suite: ViewerSuite): void {
  const listFrameTitles = () =>
    suite.driver.evaluateExpression(
      `[...document.querySelectorAll('iframe')].map(({ title }) => title)`,
    );

  for (const [name, style] of Object.entries(WRITING_STYLES)) {
    test(`paging through ${name} text shows every character once`, async () => {
      const prose = createProse(1, 150);
      await suite.showChapter(prose, `<style>body { ${style} }</style>`);

      const { screenTexts } = await suite.viewer.readToEdge();

      expect(screenTexts.length).toBeGreaterThan(2);
      expect(screenTexts.join('')).toBe(removeMarkupAndSpaces(prose));
    });
  }

  test('paging back through a book shows the same screens in reverse', async () => {
    await suite.openFile(await createNovelEpub('Novel'));
    await suite.viewer.showBook();

    const forward = await suite.viewer.readToEdge(FORWARD);
    const back = await suite.viewer.readToEdge(BACK);

    expect(forward.sectionCount).toBe(3);
    expect(back.screenTexts.reverse()).toEqual(forward.screenTexts);
  });

  test('a burst of turns visits the same positions as single turns', async () => {
    await suite.openFile(await createNovelEpub('Novel', 6, 60));
    await suite.viewer.showBook();
    const burstResults = await suite.viewer.callProbe('sendTurnBurst', FORWARD, 11);
    await suite.viewer.showBook();

    for (const result of burstResults)
      expect(result).toEqual({ outcome: 'movedWithinView', offset: await suite.viewer.turnView() });
  });

  test('scrolling by whole screens shows every line', async () => {
    await suite.openFile(await createNovelEpub('Novel'));
    await suite.viewer.showBook({ flow: 'scrolled' });

    const reading = await suite.viewer.readToEdge({ direction: 'forward', scrollStepPct: 100 });

    expect(reading).toMatchObject({ sectionCount: 3, skippedTexts: [] });
  });

  test('a position survives repeated changes of font size and flow', async () => {
    await suite.openFile(await createNovelEpub('Novel'));
    await suite.viewer.showBook();
    let anchor = (await suite.viewer.turnView())?.anchor ?? '';
    const screenText = await suite.viewer.readScreen();

    for (const flow of ['scrolled', 'paginated'] as const) {
      for (const fontSizePct of [250, 70, 100])
        ({ anchor } = await suite.viewer.showBook({ fontSizePct, flow }, { at: 'anchor', anchor }));
    }

    expect(await suite.viewer.readScreen()).toBe(screenText);
  });

  test('only the anchors on the screen count as visible', async () => {
    await suite.openFile(await createNovelEpub('Novel'));
    const offsets = [
      await suite.viewer.showBook(),
      await suite.viewer.turnView(),
      await suite.viewer.turnView(),
    ];
    const anchors = offsets.map((offset) => offset?.anchor ?? '');
    await suite.viewer.turnView(BACK);

    expect(await suite.viewer.sendCommand('filterVisibleAnchors', { anchors })).toEqual([
      anchors[1],
    ]);
  });

  test('a page range starts and ends on the screens of its first and last text', async () => {
    await suite.openFile(await createNovelEpub('Novel', 1, 400));
    await suite.viewer.showBook({}, { at: 'page', pageIndex: 5 });
    const firstScreenText = await suite.viewer.readScreen();
    await suite.viewer.showBook({}, { at: 'page', pageIndex: 10 });
    const followingScreenText = (await suite.viewer.readToEdge()).screenTexts[1];

    await suite.viewer.showBook({ startPageIndex: 5, endPageIndex: 9 });
    const forward = await suite.viewer.readToEdge(FORWARD);
    const endOffset = await suite.viewer.showBook({}, { at: 'end' });
    const back = await suite.viewer.readToEdge(BACK);

    expect(forward.screenTexts[0]).toBe(firstScreenText);
    expect(forward.screenTexts).not.toContain(followingScreenText);
    expect(endOffset.pageIndex).toBe(9);
    expect(back.screenTexts.reverse()).toEqual(forward.screenTexts);
  });

  test('only the neighbouring chapters and the next view are loaded ahead', async () => {
    await suite.openFile(await createNovelEpub('Next'), 'next');
    await suite.openFile(await createNovelEpub('Novel', 9, 5));
    await suite.viewer.showBook();
    await suite.viewer.showBook({}, { at: 'page', pageIndex: 4 });
    await suite.viewer.sendCommand('prepareViews', {
      views: [createTextView({ documentId: 'next' })],
    });

    await expect
      .poll(listFrameTitles)
      .toEqual([...[5, 6, 4, 7].map((number) => `Novel, part ${number}`), 'Next, part 1']);
  });

  test('closing a book releases its chapters', async () => {
    await suite.showChapter('<p>Text</p>');

    await suite.viewer.sendCommand('closeDocument', { documentId: 'book' });

    await expect.poll(listFrameTitles).toEqual([]);
  });

  test('a screen without content is skipped', async () => {
    await suite.showChapter('<p>First</p><div style="height: 5000px"></div><p>Last</p>');

    expect((await suite.viewer.readToEdge()).screenTexts).toEqual(['First', 'Last']);
  });

  test('a fixed-layout book shows one page for each turn', async () => {
    await suite.openFile(await createComicEpub('Comic'));
    await suite.viewer.showBook();

    expect((await suite.viewer.readToEdge()).screenTexts).toEqual(['Panel1', 'Panel2', 'Panel3']);
  });
}
