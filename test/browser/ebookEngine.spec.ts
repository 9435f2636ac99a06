import { defineEngineTests } from '../viewer/epub/engineTests';
import { launchChromiumWebView } from '../viewer/launchChromiumWebView';

defineEngineTests(launchChromiumWebView);
