// tsconfig.phone.json rejects missing APIs only while no dependency's declarations pull in the DOM or
// Node.js types. These rules do not depend on that.

const message = 'Hermes and React Native do not provide this.';

const MISSING_GLOBALS = [
  'Buffer',
  'DOMException',
  'DOMParser',
  'FinalizationRegistry',
  'ReadableStream',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'structuredClone',
  'window',
];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
};

const MISSING_METHODS = ['throwIfAborted', 'toSorted'];

/** ESLint rules for the code that runs on phones, against APIs that browsers have and phones lack. */
export const phoneLintRules = {
  files: ['{src,protocol,ink}/**/*.{ts,tsx}'],
  ignores: ['src/adapters/browser/**', '**/*.test.{ts,tsx}'],
  rules: {
    'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
        properties.map((property) => ({ object, property, message })),
      ),
      ...MISSING_METHODS.map((property) => ({ property, message })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector:
          "MemberExpression[property.name='reason']:matches([object.name=/signal$/i], [object.property.name='signal'])",
        message: "React Native's AbortSignal has no `reason`.",
      },
      {
        selector:
          "JSXExpressionContainer > LogicalExpression[operator='&&'][left.property.name=/^(length|size)$/]",
        message: 'A count of 0 would be rendered outside <Text>, which is an error on phones.',
      },
    ],
  },
};
