/** Platform-independent logic, in plain Node.js. */
const logicProject = {
  displayName: 'logic',
  roots: ['src', 'viewer', 'protocol', 'ink', 'bench', 'scripts'].map(
    (name) => `<rootDir>/${name}`,
  ),
  testMatch: ['**/*.test.ts'],
  // clipper2-ts is published only as an ES module.
  transformIgnorePatterns: ['/node_modules/(?!clipper2-ts/)'],
  // Global lookups are slow in Jest's sandbox, which matters in per-pixel loops.
  sandboxInjectedGlobals: ['Math'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/phone/'],
};

module.exports = {
  projects: [logicProject, '<rootDir>/test/*/jest.config.js'],
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  testTimeout: 30_000,
};
