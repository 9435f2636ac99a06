const TEST_FILE = '\\.test\\.tsx?$';
const REACT_PACKAGE =
  'node_modules/(react|react-dom|[^/]*react-nat[^/]*|@[^/]+/react-native[^/]*|@react-navigation)/';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

/** The layering rules of docs/architecture.md. */
module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'logic-imports-no-ui',
      { path: '^(src/(features|storage|core)|protocol|ink)/', pathNot: ['/ui/', TEST_FILE] },
      { path: [REACT_PACKAGE, '^src/.*ui/', '^src/(app|runtime)/'] },
    ),
    forbid(
      'gestures-imports-no-feature',
      { path: '^src/features/gestures/' },
      { path: '^src/features/', pathNot: '^src/features/gestures/' },
    ),
    forbid(
      'shared-layers-import-no-feature',
      { path: '^src/(core|ports|storage|runtime|ui)/', pathNot: TEST_FILE },
      { path: '^src/(features|app)/' },
    ),
    forbid(
      'only-entry-points-import-adapters',
      { path: '^src/', pathNot: ['^src/adapters/', TEST_FILE] },
      { path: '^src/adapters/' },
    ),
    forbid(
      'platforms-share-only-common-adapters',
      { path: '^src/adapters/(phone|browser|common)/', pathNot: TEST_FILE },
      { path: '^src/adapters/(phone|browser)/', pathNot: '^src/adapters/$1/' },
    ),
    forbid(
      'runtimes-share-only-protocol-and-ink',
      { path: '^(src|viewer|server|protocol|ink)/', pathNot: TEST_FILE },
      { path: '^(src|viewer|server)/', pathNot: '^$1/' },
    ),
    forbid(
      'product-imports-no-tooling',
      { path: '^(index\\.js$|(web|src|viewer|server|protocol|ink)/)', pathNot: TEST_FILE },
      { path: '^(dev|test|bench|detox|scripts)/' },
    ),
    {
      name: 'no-platform-twins',
      severity: 'error',
      from: {},
      module: {
        path: '^(?!node_modules).+\\.(web|native|ios|android|e2e)\\.[jt]sx?$',
        numberOfDependentsLessThan: 100,
      },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
