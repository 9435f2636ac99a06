import { ViewerSuite } from '../ViewerSuite';
import type { WebViewDriver } from '../WebViewDriver';
import { defineContentTests } from './contentTests';
import { defineOpeningTests } from './openingTests';
import { defineReadingTests } from './readingTests';

/** What the EPUB engine must do in every browser engine, on generated books. */
export function defineEngineTests(launchWebView: () => Promise<WebViewDriver>): void {
  const suite = new ViewerSuite(launchWebView);
  defineOpeningTests(suite);
  defineContentTests(suite);
  defineReadingTests(suite);
}
