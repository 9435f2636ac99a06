import { Component } from 'react';
import { View } from 'react-native';
import type { WebViewProps } from 'react-native-webview';
import { createEmitter } from '../../../src/core/emitter';

type EventName = Extract<keyof WebViewProps, `on${string}`>;

/** Stands for the component of react-native-webview. A test plays the part of its page. */
export class WebView extends Component<WebViewProps> {
  static onMount: ((webView: WebView) => void) | undefined;

  /** What the app has sent to the page with `postMessage`. */
  readonly messagesToPage = createEmitter<string>();
  readonly postMessage = this.messagesToPage.emit;
  readonly injectJavaScript = jest.fn<undefined, [script: string]>();
  readonly requestFocus = jest.fn();
  readonly reload = jest.fn();
  readonly goBack = jest.fn();
  readonly goForward = jest.fn();
  readonly stopLoading = jest.fn();

  override componentDidMount(): void {
    WebView.onMount?.(this);
  }

  emitNativeEvent(name: EventName, nativeEvent: object = {}): void {
    const listener = this.props[name] as ((event: object) => void) | undefined;
    listener?.({ nativeEvent, preventDefault: () => undefined });
  }

  /** Acts as `window.ReactNativeWebView.postMessage(JSON.stringify(message))`. */
  postFromPage(message: unknown): void {
    this.emitNativeEvent('onMessage', { data: JSON.stringify(message) });
  }

  override render() {
    return <View testID={this.props.testID} />;
  }
}
