const reactNative = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const hermesLacks = 'Hermes, the engine on the phone, lacks it.';
const waysToTheNetwork = ['fetch', 'XMLHttpRequest', 'WebSocket'].map(name => ({
  name,
  message:
    'Requests go through api/send.js, where the import rules can see them.',
}));

module.exports = [
  { ignores: ['**/dist/', '**/build/', 'coverage/', 'test-results/'] },
  // The project has neither Flow nor TypeScript, so their blocks are left out.
  ...reactNative.filter(
    ({ plugins = {} }) => !plugins['ft-flow'] && !plugins['@typescript-eslint'],
  ),
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: {
      parser: require('@babel/eslint-parser'),
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          configFile: false,
          parserOpts: { plugins: ['jsx', 'decorators-legacy'] },
        },
      },
      globals: globals.es2022,
    },
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
      'import/resolver': {
        alias: {
          map: Object.entries(require('./tools/importAliases').resolve.alias),
          extensions: ['.js', '.jsx'],
        },
      },
    },
    rules: {
      'import/default': 'error',
      'import/named': 'error',
      'import/order': [
        'error',
        {
          groups: [
            'builtin',
            'external',
            'internal',
            'parent',
            ['sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          named: true,
        },
      ],
      'no-duplicate-imports': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/react-in-jsx-scope': 'off',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['frontend/mobile/src/**', 'database/**'],
    ignores: ['**/*.test.*', '**/*.web.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'WebAssembly', 'structuredClone', 'Buffer'].map(
          name => ({ name, message: hermesLacks }),
        ),
        ...waysToTheNetwork,
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'throwIfAborted' },
          { object: 'AbortSignal' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          ...[
            'DisplayNames',
            'ListFormat',
            'Locale',
            'PluralRules',
            'RelativeTimeFormat',
            'Segmenter',
            'supportedValuesOf',
          ].map(property => ({ object: 'Intl', property })),
        ].map(rule => ({ ...rule, message: hermesLacks })),
      ],
    },
  },
  {
    files: ['frontend/mobile/src/**/*.web.*'],
    rules: { 'no-restricted-globals': ['error', ...waysToTheNetwork] },
  },
  {
    files: ['**/*.web.*', 'frontend/mobile/web/**', 'e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: [
      '**/*.config.*',
      '{bench,bin,e2e,services,tools}/**',
      '**/*.test.*',
      '**/test/**',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{test,spec}.*', '**/test/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    // Vite's `?url` imports are not paths that the resolver can follow.
    files: ['**/*.web.*', 'frontend/mobile/web/**'],
    rules: { 'import/default': 'off', 'import/order': 'off' },
  },
];
