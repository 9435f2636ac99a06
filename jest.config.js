const ES_MODULE_PACKAGES = '@exodus/bytes|clipper2-ts|encoding-sniffer|request-filtering-agent';
const REACT_NATIVE_PACKAGES =
  '[^/]*react-native|@[^/]+/react-native|@react-navigation|react-freeze|standard-navigation';

const cacheDirectory = '<rootDir>/.cache/jest';

/** Platform-independent logic and the server, in plain Node.js. */
const nodeProject = {
  displayName: 'node',
  cacheDirectory,
  roots: ['src', 'viewer', 'protocol', 'ink', 'bench', 'scripts', 'server', 'test/server'].map(
    (name) => `<rootDir>/${name}`,
  ),
  testMatch: ['**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/phone/'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
  // Global lookups are slow in Jest's sandbox, which matters in per-pixel loops.
  sandboxInjectedGlobals: ['Math'],
};

/** The phone adapters and the phone entry point, over doubles of the native modules. */
const phoneProject = {
  displayName: 'phone',
  cacheDirectory,
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/phone', '<rootDir>/src/adapters/phone'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: '<rootDir>/test/phone/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/installDoubles.ts'],
  // Metro handles `import()` itself, so the preset leaves it untransformed.
  transform: {
    '\\.(m?js|tsx?)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  transformIgnorePatterns: [`/node_modules/(?!${REACT_NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})`],
};

module.exports = { projects: [nodeProject, phoneProject], cacheDirectory, testTimeout: 30_000 };
