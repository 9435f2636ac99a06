import { defineEngineTests } from '../ebooks/engineTests';
import { launchWebKitWebView } from '../support/webView/launchWebKitWebView';

defineEngineTests(launchWebKitWebView);
