/** A desktop browser engine with the file access of a phone's WebView. */
export interface WebViewDriver {
  loadUrl(url: string): Promise<void>;
  /** Evaluates a JavaScript expression in the page, and awaits its value. */
  evaluateExpression(expression: string): Promise<unknown>;
  pressRightArrow(): Promise<void>;
  takeScreenshot(): Promise<Buffer>;
  close(): Promise<void>;
}
