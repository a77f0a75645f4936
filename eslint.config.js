const { defineConfig, globalIgnores } = require('eslint/config');
const universeNative = require('eslint-config-universe/flat/native');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/playwright-report/',
    '**/storybook-static/',
    '**/test-results/',
    '**/*.d.ts',
    'captures/',
    'packages/app/android/',
    'packages/app/ios/',
    'server/'
  ]),
  universeNative,
  {
    // React Native provides these too.
    languageOptions: {
      globals: { AbortController: false, URL: false, URLSearchParams: false }
    },
    rules: {
      // The resolver does not read `exports`, the only entry that these packages declare.
      'import/no-unresolved': ['error', { ignore: ['^vite$', '^@?storybook'] }],
      'prettier/prettier': 'error'
    }
  },
  {
    files: ['packages/app/{App.jsx,index.js}', 'packages/*/src/**'],
    ignores: ['**/*.test.{js,jsx}', '**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [{ target: 'packages', from: 'packages/app/dev' }]
        }
      ]
    }
  },
  {
    files: [
      '**/*.config.{js,cjs,mjs}',
      '**/{scripts,plugins,.storybook}/**',
      'e2e/**',
      'packages/desktop/**',
      'packages/runner/node.js'
    ],
    languageOptions: { globals: globals.node }
  },
  {
    files: [
      '**/*.test.{js,jsx}',
      '**/{__tests__,__mocks__,jest,test,tests,testing}/**',
      '**/jest.*.js'
    ],
    languageOptions: { globals: { ...globals.node, ...globals.jest } }
  },
  {
    files: ['e2e/**'],
    // Functions passed to `evaluate` and `addInitScript` run in the page.
    languageOptions: { globals: globals.browser },
    // Playwright fixtures destructure their first parameter and call a function named `use`.
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' }
  }
]);
