const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const PRODUCTION_DIRECTORIES = ['app', 'components', 'constants', 'hooks', 'lib', 'modules'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** The project directories that each one may import; docs/architecture.md gives the reasons. */
const ALLOWED_IMPORTS = {
  'index.ts': ['app', 'components/ads', 'lib/adapters', 'lib/services'],
  app: [
    'components',
    'constants',
    'hooks',
    'lib/domain',
    'lib/catalog',
    'lib/services',
    'lib/store',
    'global.css',
  ],
  'components/ui': ['constants'],
  components: [
    'assets/images',
    'constants',
    'hooks',
    'lib/domain',
    'lib/catalog',
    'lib/coach',
    'lib/services',
    'lib/store/actions',
  ],
  hooks: ['constants', 'lib/domain', 'lib/catalog', 'lib/services', 'lib/store'],
  constants: ['assets/generated/fonts'],
  'lib/domain': [],
  'lib/catalog': ['assets', 'data', 'lib/domain'],
  'lib/store': ['lib/domain', 'lib/catalog', 'lib/services'],
  'lib/services': ['lib/domain'],
  'lib/adapters': ['assets', 'lib/domain', 'lib/services', 'modules'],
  'lib/coach': ['assets'],
  modules: [],
  scripts: ['assets', 'constants', 'data', 'dev', 'e2e/support', 'lib'],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedPaths]) => ({
  target,
  from: '.',
  except: [target, 'node_modules', ...allowedPaths],
  message: `${target} may import only: ${allowedPaths.join(', ') || 'packages'}.`,
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'output/', 'assets/generated/', 'test-results/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', ...PRODUCTION_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`)],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Pass a browser stand-in from dev/ instead of branching on the web platform.',
        },
      ],
    },
  },
]);
