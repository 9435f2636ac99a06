import { writeFile } from 'node:fs/promises';
import { test } from '@playwright/test';
import { createEpub, createXhtml, type EpubOptions } from '../fixtures/bookEpub';
import { DOCUMENT_ID, FileUrlViewer } from './FileUrlViewer';
import type { WebViewDriver } from './WebViewDriver';

/** Gives each test of the enclosing suite a fresh viewer page, in one shared browser. */
export class ViewerSuite {
  driver!: WebViewDriver;
  viewer!: FileUrlViewer;

  constructor(launchWebView: () => Promise<WebViewDriver>) {
    test.describe.configure({ mode: 'default' });
    test.beforeAll(async () => {
      this.driver = await launchWebView();
    });
    test.beforeEach(async () => {
      this.viewer = await FileUrlViewer.loadViewer(this.driver);
    });
    test.afterAll(() => this.driver.close());
  }

  async openFile(
    { name = 'book.epub', buffer }: { name?: string; buffer: Buffer },
    documentId = DOCUMENT_ID,
  ) {
    const filePath = test.info().outputPath(`${documentId} ${name}`);
    await writeFile(filePath, buffer);
    return this.viewer.openDocument(filePath, documentId);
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
