module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Without this plugin the bundle builds, but swipe and drag gestures do nothing.
    'react-native-worklets/plugin',
  ],
};
