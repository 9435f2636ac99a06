import { createHash } from 'node:crypto';
import { expect, test } from '@playwright/test';
import {
  createEncryptionXml,
  createProse,
  createSvgPicture,
  createXhtml,
} from '../../fixtures/bookEpub';
import { createScriptedEpub } from '../../fixtures/scriptedEpub';
import { startLoopbackSite } from '../../support/loopbackSite';
import type { ViewerSuite } from '../ViewerSuite';

const CHAPTER_VARIANTS = {
  'is not well-formed XML': '<html><head><title/></head><body><p>Café&nbsp;<br>crème</body></html>',
  'is encoded as UTF-16': new Uint8Array(
    Buffer.from(`\uFEFF${createXhtml('Café crème')}`, 'utf16le'),
  ),
};

const OVERSIZED_CONTENT = {
  'a wide table': `<table><tr>${'<td>unbreakable</td>'.repeat(24)}</tr></table>`,
  'a long line of code': `<pre>${'const value = 1; '.repeat(20)}</pre>`,
  'a tall picture': '<img src="cover.svg" alt="" style="height: 4000px"/>',
};

export function defineContentTests(suite: ViewerSuite): void {
  const getFontSizePx = (selector: string) =>
    suite.evaluateOnElement(selector, 'parseFloat(getComputedStyle(element).fontSize)');

  test("from file://, a book's scripts do not run and it loads nothing", async () => {
    const site = await startLoopbackSite({});
    try {
      await suite.openFile(await createScriptedEpub('Scripted', site.origin));
      await suite.viewer.showBook();

      expect((await suite.viewer.readToEdge()).screenTexts.at(-1)).toBe('Theend');
      expect(await suite.driver.evaluateExpression(`'didBookScriptRun' in window`)).toBe(false);
      expect(await suite.viewer.callProbe('getEvents')).toEqual([]);
      expect(site.requests.map((request) => request.url)).toEqual([]);
    } finally {
      site.close();
    }
  });

  test('a pedal key is reported after a chapter frame has taken the focus', async () => {
    await suite.showChapter('<p>Text</p>');
    await suite.driver.evaluateExpression(
      'new Promise((resolve) => setTimeout(resolve, 0, frames[0].focus()))',
    );

    await suite.driver.pressRightArrow();

    await expect
      .poll(() => suite.viewer.callProbe('getEvents'))
      .toEqual([{ type: 'keyPressed', key: 'ArrowRight' }]);
  });

  for (const [description, chapter] of Object.entries(CHAPTER_VARIANTS)) {
    test(`a chapter that ${description} is shown`, async () => {
      await suite.showEpub({ chapters: [chapter] });

      expect(await suite.viewer.readScreen()).toBe('Cafécrème');
    });
  }

  for (const [description, body] of Object.entries(OVERSIZED_CONTENT)) {
    test(`${description} fits on one screen`, async () => {
      await suite.showChapter(body);

      expect(await suite.viewer.readToEdge()).toMatchObject({
        screenTexts: [expect.stringMatching(/./)],
        skippedTexts: [],
      });
    });
  }

  for (const style of ['overflow: auto', 'overflow: hidden', 'display: inline-block']) {
    test(`the text of a long box with ${style} is not cut off`, async () => {
      await suite.showChapter(`<div style="${style}">${createProse(1, 80)}</div>`);

      expect((await suite.viewer.readToEdge()).skippedTexts).toEqual([]);
    });
  }

  test('a chapter that is nested too deeply becomes a notice that one can turn past', async () => {
    const nestedBody = `${'<div>'.repeat(3000)}Text${'</div>'.repeat(3000)}`;
    await suite.showEpub({ chapters: [createXhtml(nestedBody), createXhtml('Next')] });

    expect((await suite.viewer.readToEdge()).screenTexts).toEqual([
      expect.stringContaining('damaged'),
      'Next',
    ]);
  });

  test('an absolute font size from a cycle of imports follows the text size setting', async () => {
    await suite.showChapter(
      '<p epub:type="note">Text</p>',
      '<link rel="stylesheet" href="css/a%20b.css"/>',
      {
        'EPUB/css/a b.css': '@import url(notes.css);',
        'EPUB/css/notes.css': `@import "a b.css"; @namespace epub url(http://www.idpf.org/2007/ops);
        [epub|type="note"] { font: 24pt serif }`,
      },
    );
    await suite.viewer.showBook({ fontSizePct: 150 });

    expect(await getFontSizePx('p')).toBe(2 * Number(await getFontSizePx('html')));
  });

  test('an obfuscated resource is restored', async () => {
    const key = createHash('sha1').update('Book').digest();
    const picture = new TextEncoder().encode(createSvgPicture('Picture'));
    await suite.showChapter('<img src="cover.svg" alt=""/>', '', {
      'EPUB/cover.svg': picture.map((byte, index) => byte ^ key.readUInt8(index % key.length)),
      'META-INF/encryption.xml': createEncryptionXml(
        'http://www.idpf.org/2008/embedding',
        'EPUB/cover.svg',
      ),
    });

    expect(await suite.evaluateOnElement('img', 'element.naturalWidth')).toBeGreaterThan(0);
  });

  test('a formula keeps the brackets of <mfenced>', async () => {
    await suite.showChapter(`<math xmlns="http://www.w3.org/1998/Math/MathML"><mi>f</mi>
      <mfenced close="]"><mi>x</mi><mi>y</mi></mfenced></math>`);

    expect(await suite.evaluateOnElement('mrow', 'element.textContent')).toBe('(x,y]');
  });
}
