import { launchChromiumWebView } from './launchChromiumWebView';
import { launchWebKitWebView } from './launchWebKitWebView';

export const WEB_VIEW_LAUNCHERS = {
  Chromium: launchChromiumWebView,
  WebKitGTK: launchWebKitWebView,
};
