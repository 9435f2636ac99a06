module.exports = {
  displayName: 'server',
  rootDir: '../..',
  roots: ['<rootDir>/server', '<rootDir>/test/server'],
  testMatch: ['**/*.test.ts'],
};
