module.exports = {
  displayName: 'pageFetcher',
  rootDir: '../..',
  roots: ['<rootDir>/test/pageFetcher'],
  // These packages are published only as ES modules.
  transformIgnorePatterns: [
    '/node_modules/(?!request-filtering-agent|encoding-sniffer|@exodus/bytes)',
  ],
};
