import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { runInNewContext } from 'node:vm';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import type { CameraFailure } from '../../src/ports/FaceTracker';
import type { KeyPress, TestDevice, TextFile } from '../contracts/ContractCase';
import { fileSystem, nativeModules } from './doubles/nativeModules';
import { CONTENT_URI_PREFIX, type PhonePlatform } from './doubles/reactNativeFs';
import { WebView } from './doubles/reactNativeWebView';
import { ScriptedViewerPage } from './ScriptedViewerPage';

export const PLATFORMS: PhonePlatform[] = ['ios', 'android'];

/** A phone with a fresh installation of the app. Creating one resets the native doubles. */
export class PhoneDevice implements Omit<TestDevice, 'services'> {
  /** One entry for each time that the viewer page was loaded. */
  readonly viewerPages: ScriptedViewerPage[] = [];

  constructor(platform: PhonePlatform) {
    jest.clearAllMocks();
    jest.replaceProperty(Platform, 'OS', platform);
    Object.assign(fileSystem, { platform, isDiskFull: false });
    Object.assign(nativeModules.FaceTracker, { failure: null, isTracking: false, promptCount: 0 });
    nativeModules.RNAsyncStorage.databases.clear();
    nativeModules.RNShare.open.mockResolvedValue({ success: true });
    rmSync(fileSystem.DocumentDirectoryPath, { recursive: true, force: true });
    this.bundleViewer('1');
    WebView.onMount = (webView) => {
      if (webView.props.testID === 'viewer') this.viewerPages.push(new ScriptedViewerPage(webView));
    };
  }

  /** Writes a viewer into the app bundle whose files all hold `version`. */
  bundleViewer(version: string): void {
    const directory = path.join(fileSystem.MainBundlePath, 'viewer');
    mkdirSync(directory, { recursive: true });
    for (const fileName of ['version.txt', 'index.html'])
      writeFileSync(path.join(directory, fileName), version);
  }

  getViewerPage(): ScriptedViewerPage {
    const viewerPage = this.viewerPages.at(-1);
    if (!viewerPage) throw new Error('The viewer page has not been loaded');
    return viewerPage;
  }

  renderElement(element: ReactElement): void {
    render(element);
  }

  preparePickerSelection(files: TextFile[]): void {
    const { pick } = nativeModules.RNDocumentPicker;
    if (files.length > 0) pick.mockResolvedValue(files.map(createExternalFile));
    else pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  }

  sendFiles(files: TextFile[]): void {
    nativeModules.IncomingFiles.addFiles(files.map(createExternalFile));
  }

  getSharedFile(): Promise<TextFile> {
    const [options] = nativeModules.RNShare.open.mock.lastCall ?? [];
    const filePath = fileURLToPath(options?.url ?? options?.urls?.[0] ?? '');
    if (Platform.OS === 'android' && !filePath.startsWith(fileSystem.CachesDirectoryPath)) {
      throw new Error(`The content provider does not expose ${filePath}`);
    }
    return Promise.resolve({ name: path.basename(filePath), text: readFileSync(filePath, 'utf8') });
  }

  /** Runs the script of the WebView's inline page, and passes the key to its listener. */
  pressKey(keyPress: KeyPress): void {
    const webView = screen.UNSAFE_getByType(WebView).instance as WebView;
    const { html } = webView.props.source as { html: string };
    const event = {
      repeat: false,
      altKey: false,
      ctrlKey: false,
      metaKey: false,
      preventDefault: jest.fn(),
      ...keyPress,
    };
    runInNewContext(/<script>(.*)<\/script>/s.exec(html)?.[1] ?? '', {
      addEventListener: (_type: string, listener: (event: object) => void) => listener(event),
      ReactNativeWebView: {
        postMessage: (data: string) => webView.emitNativeEvent('onMessage', { data }),
      },
    });
  }

  setOnline(isConnected: boolean): void {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type: isConnected ? 'wifi' : 'none',
      isConnected,
    });
  }

  setVisible(isVisible: boolean): void {
    DeviceEventEmitter.emit('appStateDidChange', isVisible ? 'active' : 'background');
  }

  setCameraFailure(failure: CameraFailure): void {
    nativeModules.FaceTracker.failure = failure;
  }

  isCameraRunning(): boolean {
    return nativeModules.FaceTracker.isTracking;
  }

  isScreenKeptOn(): boolean {
    return nativeModules.ReactNativeKCKeepAwake.isActive;
  }

  getHapticTickCount(): number {
    return nativeModules.RNHapticFeedback.trigger.mock.calls.length;
  }
}

/** iOS hands over a copy by its file URI. Android hands over the original by a content URI. */
function createExternalFile({ name, text }: TextFile): object {
  const filePath = path.join(fileSystem.externalDirectory, name);
  writeFileSync(filePath, text);
  const uri = Platform.OS === 'ios' ? pathToFileURL(filePath).href : CONTENT_URI_PREFIX + name;
  return { uri, name, size: Buffer.byteLength(text), nativeType: 'application/octet-stream' };
}
