import { defineEngineTests } from '../ebooks/engineTests';
import { launchChromiumWebView } from '../support/webView/launchChromiumWebView';

defineEngineTests(launchChromiumWebView);
