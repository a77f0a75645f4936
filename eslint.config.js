const { defineConfig, globalIgnores } = require('eslint/config');
const universeNative = require('eslint-config-universe/flat/native');
const globals = require('globals');

const getSourcePaths = names => names.map(name => `packages/app/src/${name}`);

// A file in `target` may not import one in `from`.
const IMPORT_ZONES = [
  {
    target: ['packages', 'scripts'],
    from: ['packages/app/dev', 'packages/app/stories', 'packages/app/testing'],
    message: 'Production code imports no development code.'
  },
  {
    target: getSourcePaths(['components']),
    from: getSourcePaths(['api', 'navigation', 'screens']),
    message: 'Components get their data and actions through props.'
  },
  {
    target: getSourcePaths([
      'api',
      'format',
      'i18n',
      'platform',
      'store',
      'theme'
    ]),
    from: getSourcePaths(['components', 'navigation', 'screens']),
    message: 'Only components, screens and navigation import the UI.'
  },
  {
    target: 'packages/runner',
    from: ['packages/app', 'packages/desktop'],
    message: 'The runner gets its platform through its constructor.'
  }
];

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
      globals: {
        AbortController: false,
        performance: false,
        URL: false,
        URLSearchParams: false
      }
    },
    rules: {
      // The resolver does not read `exports`, the only entry that these packages declare.
      'import/no-unresolved': ['error', { ignore: ['^vite$', '^@?storybook'] }],
      'prettier/prettier': 'error'
    }
  },
  {
    files: ['packages/**', 'scripts/**'],
    ignores: [
      '**/*.test.{js,jsx}',
      'packages/app/{.storybook,dev,stories,testing}/**'
    ],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: IMPORT_ZONES }
      ]
    }
  },
  {
    files: ['packages/app/src/components/**'],
    ignores: ['**/*.test.{js,jsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['@tanstack/*', 'axios', 'socket.io-client'],
              message: 'Components get their data through props.'
            }
          ]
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
