const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveWorklets = require('react-native-worklets/jest/resolver');

/** As in Metro. The worklets plugin does not recognise gestures in a library's CommonJS build. */
function preferReactNativeEntry(manifest) {
  const entry = manifest['react-native'];
  return typeof entry === 'string' ? { ...manifest, main: entry } : manifest;
}

/** Jest takes one resolver, and both React Native and its worklets need their own. */
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: preferReactNativeEntry,
    defaultResolver: (innerRequest, innerOptions) =>
      resolveReactNative(innerRequest, {
        ...innerOptions,
        defaultResolver: options.defaultResolver,
      }),
  });
