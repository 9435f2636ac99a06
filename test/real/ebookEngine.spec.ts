import { defineEngineTests } from '../viewer/epub/engineTests';
import { launchWebKitWebView } from '../viewer/launchWebKitWebView';

defineEngineTests(launchWebKitWebView);
