import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { phoneLintRules } from './scripts/phoneLintRules.mjs';

export default defineConfig(
  globalIgnores(['**/build', 'vendor', 'dist', '.cache', 'android', 'ios', 'test-results']),
  js.configs.recommended,
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx', '**/*.mts'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 350 }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import from lucide-react-native/icons/NAME: the barrel adds megabytes.',
            },
            {
              name: 'react-native',
              importNames: ['Alert'],
              message: 'Alert does nothing in a browser. Use the dialogs in src/ui.',
            },
          ],
        },
      ],
    },
  },
  phoneLintRules,
  // The Detox package has its own dependencies, which `npm ci` does not install.
  { files: ['detox/**'], extends: [tseslint.configs.disableTypeChecked] },
);
