const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const FEATURES_DIRECTORY = './src/ui/features';

const LAYER_ZONES = [
  { target: './src', from: ['./dev', './e2e'] },
  { target: ['./src/domain', './src/data', './src/ui'], from: './src/platform' },
  { target: ['./src/domain', './src/data', './src/platform'], from: './src/ui' },
  { target: './src/domain', from: './src/data', except: ['./api/generated/types.gen.ts'] },
  { target: './src/domain', from: './node_modules' },
  { target: './src/platform', from: './src/data' },
  { target: './src/ui/shared', from: [FEATURES_DIRECTORY, './src/ui/app'] },
  { target: FEATURES_DIRECTORY, from: './src/ui/app' },
  ...readdirSync(FEATURES_DIRECTORY).map(feature => ({
    target: `${FEATURES_DIRECTORY}/${feature}`,
    from: FEATURES_DIRECTORY,
    except: [`./${feature}`],
  })),
];

const MISSING_INTL_CLASSES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const MISSING_METHODS = ['toSorted', 'throwIfAborted', 'groupBy'];
const message = 'Hermes does not have this.';

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'server', 'src/data/api/generated'] },
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@(assets|data|dev|domain|platform|ui)/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
    rules: {
      curly: 'error',
      'import/no-duplicates': ['error', { 'prefer-inline': true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'document', 'localStorage', 'window'].map(name => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_CLASSES.map(property => ({ object: 'Intl', property, message })),
        ...MISSING_METHODS.map(property => ({ property, message })),
      ],
    },
  },
]);
