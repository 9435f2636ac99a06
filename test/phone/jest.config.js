/** The phone adapters and the phone entry point, over doubles of the native modules. */
module.exports = {
  displayName: 'phone',
  preset: '@react-native/jest-preset',
  rootDir: '../..',
  roots: ['<rootDir>/test/phone', '<rootDir>/src/adapters/phone'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: '<rootDir>/test/phone/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/installDoubles.ts'],
  // Metro handles `import()` itself, so the preset leaves it untransformed.
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  transformIgnorePatterns: [
    'node_modules/(?!([^/]*react-native|@[^/]+/react-native|@react-navigation|@exodus|clipper2-ts|react-freeze|standard-navigation))',
  ],
};
