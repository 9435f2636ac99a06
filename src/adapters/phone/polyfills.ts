// React Native's own URL is a set of regular expressions that neither validates nor normalises.
import 'react-native-url-polyfill/auto';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Hermes has no TextDecoder.
Object.assign(globalThis, { TextDecoder });
