import { writeFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { test } from '@playwright/test';
import { createEpub, createXhtml, type EpubOptions } from '../fixtures/bookEpub';
import type { WebViewDriver } from '../support/webView/WebViewDriver';
import { BookViewer } from './BookViewer';

/** Gives each test of the enclosing suite a fresh viewer page, in one shared browser. */
export class ViewerSuite {
  driver!: WebViewDriver;
  viewer!: BookViewer;

  constructor(launchWebView: () => Promise<WebViewDriver>) {
    test.describe.configure({ mode: 'default' });
    test.beforeAll(async () => {
      this.driver = await launchWebView();
    });
    test.beforeEach(async () => {
      this.viewer = await BookViewer.loadViewer(this.driver);
    });
    test.afterAll(() => this.driver.close());
  }

  async openFile({ buffer }: { buffer: Buffer }, documentId = 'book') {
    const filePath = test.info().outputPath(`${documentId}.epub`);
    await writeFile(filePath, buffer);
    return this.viewer.openBook(pathToFileURL(filePath).href, documentId);
  }

  async showEpub(options: EpubOptions): Promise<void> {
    await this.openFile(await createEpub('Book', options));
    await this.viewer.showBook();
  }

  showChapter(body: string, head = '', files: EpubOptions['files'] = {}): Promise<void> {
    return this.showEpub({ chapters: [createXhtml(body, head)], files });
  }

  /** Evaluates `expression` with `element` bound to the match of `selector` in the first frame. */
  evaluateOnElement(selector: string, expression: string): Promise<unknown> {
    const element = `frames[0].document.querySelector(${JSON.stringify(selector)})`;
    return this.driver.evaluateExpression(`((element) => ${expression})(${element})`);
  }
}
